import type { OperationResult, PullResponse } from "@/api/types";
import type { SqlExecutor } from "@/platform/adapters";
import { mergeServerLessons } from "@/storage/lessonRepository";
import { getPendingRowIds, SETTINGS_ROW_ID } from "@/storage/outboxRepository";
import { insertReviewEvents } from "@/storage/reviewEventRepository";
import {
  getWordIdsWithHistory,
  insertMissingSchedules,
  markSchedulesStale,
} from "@/storage/scheduleRepository";
import { SETTINGS } from "@/storage/storedValues";
import { setValue } from "@/storage/valueRepository";
import { saveWordRecords } from "@/storage/wordRepository";

import { parseReviewEventRecord } from "./operations";

export type ServerRows = Pick<PullResponse, "words" | "reviewEvents" | "lessons" | "settings">;

/**
 * Stores rows from the server, except those with pending operations. Pushing such an operation
 * gives its row a new revision, so the next pull delivers the merged result.
 */
export async function saveServerRows(sql: SqlExecutor, rows: ServerRows): Promise<void> {
  const pendingRowIds = await getPendingRowIds(sql);
  const words = rows.words.filter((word) => !pendingRowIds.has(word.id));
  // Any other word gets its final schedule below, which spares a first sync most of its replay.
  const knownWordIds = await getWordIdsWithHistory(
    sql,
    words.map((word) => word.id),
  );
  await saveWordRecords(sql, words);
  await insertMissingSchedules(sql, words);
  await insertReviewEvents(sql, rows.reviewEvents.map(parseReviewEventRecord));
  await markSchedulesStale(sql, [
    ...knownWordIds,
    ...rows.reviewEvents.map((event) => event.wordId),
  ]);
  await mergeServerLessons(sql, rows.lessons);
  if (rows.settings && !pendingRowIds.has(SETTINGS_ROW_ID)) {
    await setValue(sql, SETTINGS, rows.settings);
  }
}

/** Collects the rows that the server returned with its rejections. */
export function getRejectedRows(results: OperationResult[]): ServerRows {
  return {
    words: results.flatMap((result) => result.word ?? []),
    reviewEvents: [],
    lessons: results.flatMap((result) => result.lesson ?? []),
    settings: results.flatMap((result) => result.settings ?? []).at(-1) ?? null,
  };
}
