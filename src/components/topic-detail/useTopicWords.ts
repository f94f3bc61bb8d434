import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";

import type { Topic, TopicWord } from "@/data/topics";
import { formatCount } from "@/domain/formatting";
import { selectLessonWords } from "@/domain/topicLesson";
import type { Word } from "@/domain/word";
import { normalizeWordText } from "@/domain/wordText";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import type { AddWordsResult } from "@/services/wordService";

interface TopicWords {
  savedCount: number;
  isMakingLesson: boolean;
  findSavedWord(word: TopicWord): Word | undefined;
  addWords(words: TopicWord[]): void;
  makeLesson(): void;
}

/** Undefined until the saved words are read. */
export function useTopicWords(topic: Topic): TopicWords | undefined {
  const navigation = useNavigation();
  const { adapters, toasts, words } = useServices();
  const wordIds = useMemo(
    () => topic.words.map(({ text }) => words.getWordId(text)),
    [topic, words],
  );
  const savedWords = useWords(wordIds);

  const findSavedWord = ({ text }: TopicWord): Word | undefined => {
    const normalized = normalizeWordText(text);
    return savedWords?.find((word) => word.normalized === normalized);
  };
  const saveWords = (topicWords: TopicWord[]): Promise<AddWordsResult> =>
    words.addWords(topicWords.map((word) => ({ ...word, source: "topic" })));

  const addWords = useMutation({
    mutationFn: saveWords,
    onSuccess({ addedWordIds }, topicWords) {
      adapters.haptics.playSuccess();
      if (topicWords.length > 1) toasts.show(`${formatCount(addedWordIds.length, "word")} added`);
    },
  });
  const makeLesson = useMutation({
    mutationFn: saveWords,
    onSuccess: (_result, topicWords) =>
      navigation.navigate("CreateLesson", {
        wordIds: topicWords.map(({ text }) => words.getWordId(text)),
      }),
  });

  return (
    savedWords && {
      savedCount: savedWords.length,
      isMakingLesson: makeLesson.isPending,
      findSavedWord,
      addWords: addWords.mutate,
      makeLesson: () =>
        makeLesson.mutate(
          selectLessonWords(topic.words, (word) => findSavedWord(word)?.schedule.stage),
        ),
    }
  );
}
