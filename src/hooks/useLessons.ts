import type { LessonRecord } from "@/api/types";
import { findLessonInProgress } from "@/domain/listening";
import { getReadyLessonIds } from "@/storage/downloadRepository";
import { getLessons } from "@/storage/lessonRepository";

import { useLocalQuery } from "./useLocalQuery";

/** Reads every lesson, so it does not rerun after writes to words: `wordIds` may be outdated. */
export function useLessonInProgress(): LessonRecord | null | undefined {
  return useLocalQuery(
    ["lessons"],
    ["lessonInProgress"],
    async (sql) => findLessonInProgress(await getLessons(sql)) ?? null,
  );
}

export function useLatestLessons(limit: number): LessonRecord[] | undefined {
  return useLocalQuery(["lessons", "words"], ["latestLessons", limit], (sql) =>
    getLessons(sql, limit),
  );
}

export function useReadyLessonIds(): string[] | undefined {
  return useLocalQuery(["lessons"], ["readyLessonIds"], getReadyLessonIds);
}
