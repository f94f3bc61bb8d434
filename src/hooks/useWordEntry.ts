import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { formatCount, WORD_VIOLATION_MESSAGES } from "@/domain/formatting";
import { MAX_WORDS_PER_ENTRY, splitWordEntries } from "@/domain/wordText";
import type { AddWordsResult } from "@/services/wordService";

import { useServices } from "./useServices";

/** The input settings of every field that takes new words. */
export const WORD_INPUT_PROPS = { autoCapitalize: "none", autoComplete: "off" } as const;

export interface WordEntry {
  text: string;
  errorMessages: string[];
  /** Describes the saved part of an entry whose other words were rejected. */
  partialResultMessage: string | null;
  setText(text: string): void;
  submitText(): void;
}

interface WordEntryOptions {
  initialText?: string;
  onTextChange?(text: string): void;
  onSaved(result: AddWordsResult): void;
}

export function describeAddResult({ addedWordIds, duplicates }: AddWordsResult): string {
  const addedText = `${addedWordIds.length} added`;
  if (duplicates.length === 0) return addedText;
  return `${addedText}, ${formatCount(duplicates.length, "duplicate")}`;
}

/** The state of a field that saves words. Rejected entries stay in the field, with the reason. */
export function useWordEntry({
  initialText = "",
  onTextChange,
  onSaved,
}: WordEntryOptions): WordEntry {
  const { adapters, words } = useServices();
  const [text, setTextState] = useState(initialText);
  const [errorMessages, setErrorMessages] = useState<string[]>([]);
  const [partialResultMessage, setPartialResultMessage] = useState<string | null>(null);

  function setText(newText: string): void {
    setTextState(newText);
    setErrorMessages([]);
    setPartialResultMessage(null);
    onTextChange?.(newText);
  }

  const addWords = useMutation({
    mutationFn: (entries: string[]) =>
      words.addWords(entries.map((entry) => ({ text: entry, source: "manual" }))),
    onSuccess(result, entries) {
      const { addedWordIds, rejectedWords } = result;
      if (addedWordIds.length > 0) adapters.haptics.playSuccess();
      setText(rejectedWords.map((word) => word.text).join(", "));
      const messages = rejectedWords.map(
        (word) => `“${word.text}”: ${WORD_VIOLATION_MESSAGES[word.violation]}`,
      );
      setErrorMessages([...new Set(messages)]);
      if (rejectedWords.length === entries.length) return;
      if (rejectedWords.length > 0) setPartialResultMessage(describeAddResult(result));
      onSaved(result);
    },
  });

  function submitText(): void {
    const entries = splitWordEntries(text);
    if (entries.length === 0) {
      setErrorMessages([WORD_VIOLATION_MESSAGES.empty]);
    } else if (entries.length > MAX_WORDS_PER_ENTRY) {
      setErrorMessages([
        `That is ${formatCount(entries.length, "word")}. Add up to ${MAX_WORDS_PER_ENTRY} at a time, or import a file.`,
      ]);
    } else if (!addWords.isPending) {
      addWords.mutate(entries);
    }
  }

  return { text, errorMessages, partialResultMessage, setText, submitText };
}
