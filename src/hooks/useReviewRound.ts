import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { ReviewAnswer, ReviewEvent } from "@/domain/schedule";
import type { Word } from "@/domain/word";
import { getDueWords, getSoonestDueWords, getWords } from "@/storage/wordQueries";

import { useLocalQuery } from "./useLocalQuery";
import { useServices } from "./useServices";
import { useToday } from "./useToday";

const ROUND_SIZE = 20;

/** Chooses a round's words once: the requested ones, else the due ones, else those due soonest. */
export function useRoundWords(roundKey: string, wordIds?: string[]): Word[] | undefined {
  const today = useToday();
  return useLocalQuery([], ["reviewRound", roundKey], async (sql) => {
    if (wordIds) return (await getWords(sql, wordIds)).filter((word) => word.definition !== null);
    const dueWords = await getDueWords(sql, today, ROUND_SIZE);
    return dueWords.length > 0 ? dueWords : getSoonestDueWords(sql, ROUND_SIZE);
  });
}

export interface AnsweredWord {
  word: Word;
  answer: ReviewAnswer;
  /** Null when the word was deleted during the round. */
  event: ReviewEvent | null;
}

interface ReviewRound {
  /** Undefined when every word is answered. */
  currentWord: Word | undefined;
  answeredWords: AnsweredWord[];
  recordAnswer(answer: ReviewAnswer): void;
  undoAnswer(): void;
}

export function useReviewRound(words: Word[]): ReviewRound {
  const { adapters, reviews } = useServices();
  const [answeredWords, setAnsweredWords] = useState<AnsweredWord[]>([]);
  const currentWord = words[answeredWords.length];

  const record = useMutation({
    mutationFn: ({ word, answer }: Omit<AnsweredWord, "event">) =>
      reviews.recordAnswer(word.id, answer),
    onSuccess: (event, variables) => setAnsweredWords([...answeredWords, { ...variables, event }]),
  });
  const undo = useMutation({
    async mutationFn() {
      const event = answeredWords.at(-1)?.event;
      if (event) await reviews.undoEvent(event);
    },
    onSuccess: () => setAnsweredWords(answeredWords.slice(0, -1)),
  });
  const isBusy = record.isPending || undo.isPending;

  return {
    currentWord,
    answeredWords,
    recordAnswer(answer) {
      if (!currentWord || isBusy) return;
      if (answer === "knew") adapters.haptics.playSuccess();
      else adapters.haptics.playTick();
      record.mutate({ word: currentWord, answer });
    },
    undoAnswer() {
      if (!isBusy) undo.mutate();
    },
  };
}
