import type { LessonRecord } from "@/api/types";
import { getLesson, getLessons } from "@/storage/lessonRepository";

import { useLocalQuery } from "./useLocalQuery";

export function useLessons(): LessonRecord[] | undefined {
  return useLocalQuery(["lessons", "words"], ["lessons"], getLessons);
}

/** Null when the lesson is deleted or was never stored. */
export function useLesson(lessonId: string): LessonRecord | null | undefined {
  return useLocalQuery(["lessons", "words"], ["lesson", lessonId], (sql) =>
    getLesson(sql, lessonId),
  );
}
