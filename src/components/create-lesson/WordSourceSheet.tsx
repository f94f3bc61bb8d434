import { type ReactElement, useState } from "react";

import { WordEntryDraft, WordEntryForm } from "@/components/add-words/WordEntryForm";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListItem } from "@/components/ui/ListItem";
import { Sheet } from "@/components/ui/Sheet";
import { type AddWordsResult, getSavedIds } from "@/services/wordService";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { MyWordsPicker } from "./MyWordsPicker";
import { Suggestions } from "./Suggestions";
import { TopicPicker } from "./TopicPicker";
import type { WordSelection } from "./useWordSelection";

const WORD_SOURCES = [
  { title: "From my words", subtitle: "Words that you saved", icon: "book-open-variant-outline" },
  { title: "Type words", subtitle: "New words, with commas", icon: "keyboard-outline" },
  { title: "From topic", subtitle: "Ready-made word lists", icon: "shape-outline" },
  { title: "Suggestions", subtitle: "Due, new or forgotten", icon: "lightbulb-on-outline" },
] as const;

export type WordSourceView = "Add words" | (typeof WORD_SOURCES)[number]["title"];

interface WordSourceSheetProps {
  selection: WordSelection;
  view: WordSourceView;
  isOpen: boolean;
  onChangeView(view: WordSourceView): void;
  onClose(): void;
}

export function WordSourceSheet(props: WordSourceSheetProps): ReactElement {
  const { selection, view, isOpen, onChangeView, onClose } = props;
  const isLargeText = useIsLargeText();
  const [draft] = useState(() => new WordEntryDraft());

  function handleTypedWords(result: AddWordsResult): void {
    selection.add(getSavedIds(result));
    if (result.rejectedWords.length === 0) onClose();
  }

  const isPicker = view !== "Add words" && view !== "Type words";
  const doneLabel = isLargeText ? "Done" : `Done (${selection.words.length})`;
  return (
    <Sheet
      title={view}
      isOpen={isOpen}
      action={isPicker && <Button label={doneLabel} isCompact onPress={onClose} />}
      onClose={onClose}
    >
      {view === "Add words" && (
        <Card>
          {WORD_SOURCES.map((source) => (
            <ListItem key={source.title} {...source} onPress={() => onChangeView(source.title)} />
          ))}
        </Card>
      )}
      {view === "From my words" && <MyWordsPicker selection={selection} />}
      {view === "Type words" && <WordEntryForm draft={draft} onSaved={handleTypedWords} />}
      {view === "From topic" && <TopicPicker selection={selection} />}
      {view === "Suggestions" && <Suggestions selection={selection} />}
    </Sheet>
  );
}
