import { MAX_LESSON_WORD_COUNT } from "./lesson";
import type { Stage } from "./schedule";

/** Words that no lesson has taught come first, so that successive lessons cover the topic. */
const STAGE_PRIORITIES: Record<Stage | "unsaved", number> = {
  new: 0,
  unsaved: 1,
  learning: 2,
  learned: 3,
};

/** `getStage` returns undefined for a word that is not saved. Ties keep the topic's order. */
export function selectLessonWords<TopicWord>(
  topicWords: TopicWord[],
  getStage: (word: TopicWord) => Stage | undefined,
): TopicWord[] {
  const getPriority = (word: TopicWord): number => STAGE_PRIORITIES[getStage(word) ?? "unsaved"];
  return [...topicWords]
    .sort((first, second) => getPriority(first) - getPriority(second))
    .slice(0, MAX_LESSON_WORD_COUNT);
}
