import { useMutation } from "@tanstack/react-query";

import type { Stage } from "@/domain/schedule";
import type { Word } from "@/domain/word";
import {
  countDueWords,
  countWordsByStage,
  getDueWords,
  getSoonestDueWords,
  getSuggestedWords,
  getWords,
  searchWords,
  type WordFilter,
} from "@/storage/wordQueries";

import { useLocalQuery } from "./useLocalQuery";
import { useServices } from "./useServices";
import { useToday } from "./useToday";

export type StageCounts = Record<Stage, number>;

export function sumStageCounts(counts: StageCounts): number {
  return counts.new + counts.learning + counts.learned;
}

export function useStageCounts(): StageCounts | undefined {
  return useLocalQuery(["words"], ["stageCounts"], countWordsByStage);
}

export function useWords(wordIds: string[]): Word[] | undefined {
  return useLocalQuery(["words"], ["words", wordIds], (sql) => getWords(sql, wordIds));
}

/** Null when the word is deleted or was never saved. */
export function useWord(wordId: string): Word | null | undefined {
  const words = useWords([wordId]);
  return words && (words[0] ?? null);
}

export function useWordSearch(filter: WordFilter, limit: number): Word[] | undefined {
  return useLocalQuery(["words"], ["wordSearch", filter, limit], (sql) =>
    searchWords(sql, filter, limit),
  );
}

export function useDueWords(limit: number): { words: Word[]; dueCount: number } | undefined {
  const today = useToday();
  return useLocalQuery(["words"], ["dueWords", today, limit], async (sql) => ({
    words: await getDueWords(sql, today, limit),
    dueCount: await countDueWords(sql, today),
  }));
}

export function useSoonestDueWords(limit: number): Word[] | undefined {
  return useLocalQuery(["words"], ["soonestDueWords", limit], (sql) =>
    getSoonestDueWords(sql, limit),
  );
}

export function useSuggestedWords(limit: number): Word[] | undefined {
  const today = useToday();
  return useLocalQuery(["words"], ["suggestedWords", today, limit], (sql) =>
    getSuggestedWords(sql, today, limit),
  );
}

/** Returns a function that deletes a word and offers Undo. */
export function useDeleteWord(): (word: Pick<Word, "id" | "text">) => void {
  const { toasts, words } = useServices();
  const restoreWord = useMutation({ mutationFn: (wordId: string) => words.restoreWord(wordId) });
  return useMutation({
    mutationFn: (word: Pick<Word, "id" | "text">) => words.deleteWord(word.id),
    onSuccess: (_result, word) =>
      toasts.show(`Deleted “${word.text}”`, {
        label: "Undo",
        onPress: () => restoreWord.mutate(word.id),
      }),
  }).mutate;
}
