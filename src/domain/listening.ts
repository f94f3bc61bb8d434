import type { LessonRecord } from "@/api/types";

import { getListenedAtMs } from "./lesson";

export const PLAYBACK_SPEEDS = [0.75, 1, 1.25, 1.5, 2];
export const SKIP_INTERVAL_SEC = 15;

export function formatSpeed(speed: number): string {
  return `${speed}×`;
}

/** The unfinished lesson that was heard last, on any device. */
export function findLessonInProgress(lessons: LessonRecord[]): LessonRecord | undefined {
  return lessons
    .filter((lesson) => lesson.status === "ready" && lesson.positionSec > 0)
    .sort((first, second) => getListenedAtMs(second) - getListenedAtMs(first))[0];
}

/** Oldest first. */
export function getUnplayedLessons(lessons: LessonRecord[]): LessonRecord[] {
  return lessons
    .filter((lesson) => lesson.status === "ready" && lesson.completedAt === null)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}
