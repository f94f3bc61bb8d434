import type { LessonRecord } from "@/api/types";
import { getReadyLessonIds } from "@/storage/downloadRepository";
import { getLesson, getLessons } from "@/storage/lessonRepository";

import { useLocalQuery } from "./useLocalQuery";

export function useLessons(): LessonRecord[] | undefined {
  return useLocalQuery(["lessons", "words"], ["lessons"], getLessons);
}

export function useLatestLessons(limit: number): LessonRecord[] | undefined {
  return useLocalQuery(["lessons", "words"], ["latestLessons", limit], (sql) =>
    getLessons(sql, limit),
  );
}

export function useReadyLessonIds(): string[] | undefined {
  return useLocalQuery(["lessons"], ["readyLessonIds"], getReadyLessonIds);
}

/** Null when the lesson is deleted or was never stored. */
export function useLesson(lessonId: string): LessonRecord | null | undefined {
  return useLocalQuery(["lessons", "words"], ["lesson", lessonId], (sql) =>
    getLesson(sql, lessonId),
  );
}
