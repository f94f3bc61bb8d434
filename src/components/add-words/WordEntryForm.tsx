import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { SheetTextField } from "@/components/ui/Sheet";
import { useIsOnline } from "@/hooks/useServices";
import { useWordEntry, WORD_INPUT_PROPS } from "@/hooks/useWordEntry";
import type { AddWordsResult } from "@/services/wordService";

/** Holds the typed text while the sheet, and the form with it, is unmounted. */
export class WordEntryDraft {
  text = "";

  readonly save = (text: string): void => {
    this.text = text;
  };
}

interface WordEntryFormProps {
  draft: WordEntryDraft;
  onSaved(result: AddWordsResult): void;
}

export function WordEntryForm({ draft, onSaved }: WordEntryFormProps): ReactElement {
  const isOnline = useIsOnline();
  const entry = useWordEntry({ initialText: draft.text, onTextChange: draft.save, onSaved });
  return (
    <>
      <SheetTextField
        {...WORD_INPUT_PROPS}
        label="Words or phrases"
        placeholder="Use commas or new lines: resilient, candid, put up with"
        autoFocus
        multiline
        value={entry.text}
        errorMessages={entry.errorMessages}
        onChangeText={entry.setText}
      />
      {entry.partialResultMessage && (
        <Banner
          icon="check-circle-outline"
          message={`${entry.partialResultMessage}. Please check the rest.`}
        />
      )}
      {!isOnline && (
        <Banner icon="cloud-off-outline" message="You're offline. Meanings will arrive later." />
      )}
      <Button label="Add" onPress={entry.submitText} />
    </>
  );
}
