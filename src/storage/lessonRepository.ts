import type { LessonLine, LessonRecord } from "@/api/types";
import { mergeLessonRecords } from "@/domain/lesson";
import type { SqlExecutor } from "@/platform/adapters";

import { insertRows, JSON_VALUES, queryJsonColumn } from "./sqlHelpers";
import { getSavedWordIds } from "./wordRepository";

const NO_LIMIT = -1;

export async function saveLessonRecords(sql: SqlExecutor, records: LessonRecord[]): Promise<void> {
  const rows = records.map((record) => ({
    id: record.id,
    is_deleted: record.isDeleted,
    created_at_ms: Date.parse(record.createdAt),
    record: JSON.stringify(record),
  }));
  await insertRows(sql, "lessons", rows);
  const deletedIds = records.filter((record) => record.isDeleted).map((record) => record.id);
  if (deletedIds.length === 0) return;
  await sql.run(`DELETE FROM lesson_transcripts WHERE lesson_id IN ${JSON_VALUES}`, [
    JSON.stringify(deletedIds),
  ]);
}

export async function mergeServerLessons(sql: SqlExecutor, records: LessonRecord[]): Promise<void> {
  const localRecords = await getLessonRecords(
    sql,
    records.map((record) => record.id),
  );
  const localRecordsById = new Map(localRecords.map((record) => [record.id, record]));
  await saveLessonRecords(
    sql,
    records.map((record) => mergeLessonRecords(localRecordsById.get(record.id), record)),
  );
}

/** Includes tombstones. */
function getLessonRecords(sql: SqlExecutor, lessonIds: string[]): Promise<LessonRecord[]> {
  return queryJsonColumn(sql, `SELECT record FROM lessons WHERE id IN ${JSON_VALUES}`, [
    JSON.stringify(lessonIds),
  ]);
}

/** Newest first. `wordIds` leaves deleted words out; `words` still names all that are spoken. */
export async function getLessons(sql: SqlExecutor, limit = NO_LIMIT): Promise<LessonRecord[]> {
  const statement =
    "SELECT record FROM lessons WHERE NOT is_deleted ORDER BY created_at_ms DESC, id LIMIT ?";
  return omitDeletedWordIds(sql, await queryJsonColumn(sql, statement, [limit]));
}

export async function getLesson(sql: SqlExecutor, lessonId: string): Promise<LessonRecord | null> {
  const [lesson] = await omitDeletedWordIds(sql, await getLessonRecords(sql, [lessonId]));
  return lesson && !lesson.isDeleted ? lesson : null;
}

export function getGeneratingLessons(sql: SqlExecutor): Promise<LessonRecord[]> {
  return queryJsonColumn(
    sql,
    "SELECT record FROM lessons WHERE NOT is_deleted AND record ->> 'status' = 'generating'",
  );
}

export function saveTranscript(
  sql: SqlExecutor,
  lessonId: string,
  lines: LessonLine[],
): Promise<void> {
  return insertRows(sql, "lesson_transcripts", [
    { lesson_id: lessonId, lines: JSON.stringify(lines) },
  ]);
}

export async function getTranscript(
  sql: SqlExecutor,
  lessonId: string,
): Promise<LessonLine[] | null> {
  const statement = "SELECT lines FROM lesson_transcripts WHERE lesson_id = ?";
  const [lines = null] = await queryJsonColumn<LessonLine[]>(sql, statement, [lessonId]);
  return lines;
}

async function omitDeletedWordIds(
  sql: SqlExecutor,
  records: LessonRecord[],
): Promise<LessonRecord[]> {
  // `words` has the deleted words, which Undo can restore; `wordIds` has the duplicates of a word.
  const getAllWordIds = (record: LessonRecord): string[] => [
    ...new Set([...record.words.map((word) => word.wordId), ...record.wordIds]),
  ];
  const savedWordIds = await getSavedWordIds(sql, records.flatMap(getAllWordIds));
  return records.map((record) => ({
    ...record,
    wordIds: getAllWordIds(record).filter((wordId) => savedWordIds.has(wordId)),
  }));
}
