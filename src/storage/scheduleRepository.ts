import type { WordRecord } from "@/api/types";
import { createSchedule, replayReviewEvents, type Schedule } from "@/domain/schedule";
import type { SqlExecutor } from "@/platform/adapters";

import { getReviewEventsByWordId } from "./reviewEventRepository";
import { insertRows, JSON_VALUES, queryColumn } from "./sqlHelpers";

interface WordSchedule {
  wordId: string;
  schedule: Schedule;
}

export function saveSchedules(
  sql: SqlExecutor,
  wordSchedules: WordSchedule[],
  onConflict: "REPLACE" | "IGNORE" = "REPLACE",
): Promise<void> {
  const rows = wordSchedules.map(({ wordId, schedule }) => ({
    word_id: wordId,
    stage: schedule.stage,
    due_date: schedule.dueDate,
    lapses: schedule.lapses,
    schedule: JSON.stringify(schedule),
  }));
  return insertRows(sql, "schedules", rows, onConflict);
}

export function insertMissingSchedules(sql: SqlExecutor, records: WordRecord[]): Promise<void> {
  const wordSchedules = records.map((record) => ({
    wordId: record.id,
    schedule: createSchedule(record.createdLocalDate),
  }));
  return saveSchedules(sql, wordSchedules, "IGNORE");
}

/** The mark is stored, so a pull that is interrupted between pages still ends in a replay. */
export function markSchedulesStale(sql: SqlExecutor, wordIds: string[]): Promise<void> {
  const rows = [...new Set(wordIds)].map((wordId) => ({ word_id: wordId }));
  return insertRows(sql, "stale_schedules", rows, "IGNORE");
}

/** Returns those of `wordIds` that have a schedule or a review event. */
export function getWordIdsWithHistory(sql: SqlExecutor, wordIds: string[]): Promise<string[]> {
  return queryColumn(
    sql,
    `SELECT value FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM schedules WHERE word_id = value)
       OR EXISTS (SELECT 1 FROM review_events WHERE word_id = value)`,
    [JSON.stringify(wordIds)],
  );
}

export function getStaleScheduleWordIds(sql: SqlExecutor, limit: number): Promise<string[]> {
  return queryColumn(sql, "SELECT word_id FROM stale_schedules LIMIT ?", [limit]);
}

export async function replaySchedules(sql: SqlExecutor, wordIds: string[]): Promise<void> {
  const parameters = [JSON.stringify(wordIds)];
  const words = await sql.query<{ id: string; created_local_date: string }>(
    `SELECT id, created_local_date FROM words WHERE id IN ${JSON_VALUES}`,
    parameters,
  );
  const eventsByWordId = await getReviewEventsByWordId(sql, wordIds);
  const wordSchedules = words.map((word) => ({
    wordId: word.id,
    schedule: replayReviewEvents(word.created_local_date, eventsByWordId.get(word.id) ?? []),
  }));
  await saveSchedules(sql, wordSchedules);
  await sql.run(`DELETE FROM stale_schedules WHERE word_id IN ${JSON_VALUES}`, parameters);
}
