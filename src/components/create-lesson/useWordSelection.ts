import { useState } from "react";

import { MAX_LESSON_WORD_COUNT } from "@/domain/lesson";
import type { Word } from "@/domain/word";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";

export interface WordSelection {
  words: Word[];
  isFull: boolean;
  includes(wordId: string): boolean;
  add(wordIds: string[]): void;
  remove(wordId: string): void;
}

export function useWordSelection(initialWordIds: string[]): WordSelection {
  const { toasts } = useServices();
  const [wordIds, setWordIds] = useState(initialWordIds.slice(0, MAX_LESSON_WORD_COUNT));
  const words = useWords(wordIds) ?? [];
  return {
    words,
    isFull: wordIds.length >= MAX_LESSON_WORD_COUNT,
    includes: (wordId) => wordIds.includes(wordId),
    add(addedWordIds) {
      const mergeIds = (currentIds: string[]): string[] => [
        ...new Set([...currentIds, ...addedWordIds]),
      ];
      if (mergeIds(wordIds).length > MAX_LESSON_WORD_COUNT) {
        toasts.show(`A lesson has room for ${MAX_LESSON_WORD_COUNT} words.`);
      }
      setWordIds((currentIds) => mergeIds(currentIds).slice(0, MAX_LESSON_WORD_COUNT));
    },
    remove: (wordId) => setWordIds((currentIds) => currentIds.filter((id) => id !== wordId)),
  };
}
