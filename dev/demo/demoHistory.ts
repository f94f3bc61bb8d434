import type { SyncOperation } from "@/api/types";
import { TOPICS } from "@/data/topics";
import { toLocalDate } from "@/domain/localDate";
import { applyReviewEvent, createSchedule, isDue, type ReviewEvent } from "@/domain/schedule";
import { createWordId } from "@/domain/wordText";
import { buildAddEventOperation } from "@/services/sync/operations";
import { subDays } from "date-fns/subDays";

const WORDS_PER_TOPIC = [18, 16, 14, 20, 3, 12];
const HISTORY_DAY_COUNT = 96;
const NEW_WORD_COUNT = 6;
const FORGOT_FREQUENCY = 13;
const STREAK_DAY_COUNT = 12;

/** Newest first. */
export const DEMO_WORDS = TOPICS.slice(0, WORDS_PER_TOPIC.length).flatMap((topic, topicIndex) =>
  topic.words.slice(0, WORDS_PER_TOPIC[topicIndex]),
);

/** Three months of a learner who saves about a word a day and reviews on most days. */
export function buildDemoOperations(userId: string, createId: () => string): SyncOperation[] {
  const now = new Date();
  let reviewCount = 0;
  return DEMO_WORDS.flatMap((word, wordIndex) => {
    const wordId = createWordId(userId, word.text);
    const ageFraction = Math.max(0, wordIndex - NEW_WORD_COUNT + 1) / DEMO_WORDS.length;
    const ageDays = 1 + Math.round(ageFraction * HISTORY_DAY_COUNT);
    const createdAt = subDays(now, ageDays);
    const createdLocalDate = toLocalDate(createdAt);
    const operations: SyncOperation[] = [
      {
        ...word,
        operationId: createId(),
        type: "addWord",
        wordId,
        source: "topic",
        note: null,
        createdAt: createdAt.toISOString(),
        createdLocalDate,
      },
    ];

    let schedule = createSchedule(createdLocalDate);
    for (let daysAgo = ageDays - 1; daysAgo >= 1; daysAgo--) {
      const at = subDays(now, daysAgo);
      const localDate = toLocalDate(at);
      if (daysAgo === STREAK_DAY_COUNT + 1 || !isDue(schedule, localDate)) continue;
      const type = ++reviewCount % FORGOT_FREQUENCY === 0 ? "forgot" : "knew";
      const atMs = at.getTime();
      const event: ReviewEvent = {
        id: createId(),
        wordId,
        type,
        atMs,
        localDate,
        targetEventId: null,
      };
      schedule = applyReviewEvent(schedule, event);
      operations.push(buildAddEventOperation(createId(), event));
    }
    return operations;
  });
}
