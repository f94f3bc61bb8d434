import type { LessonRecord } from "@/api/types";

export const MIN_LESSON_WORD_COUNT = 3;
export const MAX_LESSON_WORD_COUNT = 10;

export type LessonProgress = Pick<LessonRecord, "positionSec" | "listenedAt" | "completedAt">;

/** The server's row wins, except that the latest listening and a deletion are kept. */
export function mergeLessonRecords(
  localRecord: LessonRecord | undefined,
  serverRecord: LessonRecord,
): LessonRecord {
  if (!localRecord) return serverRecord;
  const isLocalProgressNewer = getListenedAtMs(localRecord) > getListenedAtMs(serverRecord);
  const { positionSec, listenedAt, completedAt } = isLocalProgressNewer
    ? localRecord
    : serverRecord;
  const isDeleted = localRecord.isDeleted || serverRecord.isDeleted;
  return { ...serverRecord, positionSec, listenedAt, completedAt, isDeleted };
}

export function getListenedAtMs(progress: LessonProgress): number {
  return progress.listenedAt === null ? 0 : Date.parse(progress.listenedAt);
}
