import type { ReactElement } from "react";

import type { Word } from "@/domain/word";

import type { WordSelection } from "./useWordSelection";
import { WordOption } from "./WordOption";

interface SavedWordOptionsProps {
  words: Word[];
  selection: WordSelection;
  getCaption(word: Word): string;
}

export function SavedWordOptions({
  words,
  selection,
  getCaption,
}: SavedWordOptionsProps): ReactElement[] {
  return words.map((word) => (
    <WordOption
      key={word.id}
      text={word.text}
      caption={getCaption(word)}
      isSelected={selection.includes(word.id)}
      isDisabled={selection.isFull || word.enrichStatus !== "ready"}
      onSelect={() => selection.add([word.id])}
      onDeselect={() => selection.remove(word.id)}
    />
  ));
}
