import type { WordRecord } from "@/api/types";
import type { LocalDate } from "@/domain/localDate";
import type { Schedule, Stage } from "@/domain/schedule";
import { buildWord, type Word } from "@/domain/word";
import { foldForSearch } from "@/domain/wordText";
import type { SqlExecutor, SqlParameter } from "@/platform/adapters";

import { JSON_VALUES, queryColumn, queryCount } from "./sqlHelpers";

/** Every query on this join must also filter on `words.is_deleted`. */
export const SCHEDULED_WORDS = "words JOIN schedules ON schedules.word_id = words.id";
export const IS_REVIEWABLE = "NOT is_deleted AND has_definition";

export interface WordFilter {
  searchText: string;
  stage: Stage | null;
}

interface WordRow {
  record: string;
  schedule: string;
  failure_count: number | null;
}

/** Returns the words that are not deleted, in the order of `wordIds`. */
export async function getWords(sql: SqlExecutor, wordIds: string[]): Promise<Word[]> {
  const rows = await sql.query<WordRow>(
    `SELECT record, schedule, failure_count FROM ${SCHEDULED_WORDS}
     LEFT JOIN enrichment_attempts USING (word_id)
     WHERE words.id IN ${JSON_VALUES} AND NOT is_deleted`,
    [JSON.stringify(wordIds)],
  );
  const wordsById = new Map(rows.map(parseWordRow).map((word) => [word.id, word]));
  return wordIds.flatMap((wordId) => wordsById.get(wordId) ?? []);
}

/** Selects ids first, so that sorting and filtering never load the large `record` column. */
export async function selectWords(
  sql: SqlExecutor,
  clauses: string,
  parameters: SqlParameter[],
): Promise<Word[]> {
  const statement = `SELECT words.id FROM ${SCHEDULED_WORDS} ${clauses}`;
  return getWords(sql, await queryColumn<string>(sql, statement, parameters));
}

/** Newest first. With search text, matches in the word come before matches in its meaning. */
export function searchWords(sql: SqlExecutor, filter: WordFilter, limit: number): Promise<Word[]> {
  const searchText = foldForSearch(filter.searchText);
  const matchesStage = "is_deleted = 0 AND (?1 IS NULL OR stage = ?1)";
  if (searchText === "") {
    return selectWords(
      sql,
      `WHERE ${matchesStage} ORDER BY created_at_ms DESC, normalized LIMIT ?2`,
      [filter.stage, limit],
    );
  }
  return selectWords(
    sql,
    `WHERE ${matchesStage} AND (instr(search_word, ?3) OR instr(search_meaning, ?3))
     ORDER BY instr(search_word, ?3) = 0, instr(search_word, ?3), search_word LIMIT ?2`,
    [filter.stage, limit, searchText],
  );
}

export async function countWordsByStage(sql: SqlExecutor): Promise<Record<Stage, number>> {
  const rows = await sql.query<{ stage: Stage; word_count: number }>(
    `SELECT stage, count(*) AS word_count FROM schedules
     WHERE word_id NOT IN (SELECT id FROM words WHERE is_deleted = 1) GROUP BY stage`,
  );
  const counts = { new: 0, learning: 0, learned: 0 };
  for (const row of rows) counts[row.stage] = row.word_count;
  return counts;
}

export function countDueWords(sql: SqlExecutor, today: LocalDate): Promise<number> {
  return queryCount(
    sql,
    `SELECT count(*) FROM ${SCHEDULED_WORDS} WHERE ${IS_REVIEWABLE} AND due_date <= ?`,
    [today],
  );
}

/** Learning words come first and New words last, so that a large import delays no review. */
export function getDueWords(sql: SqlExecutor, today: LocalDate, limit: number): Promise<Word[]> {
  return selectWords(
    sql,
    `WHERE ${IS_REVIEWABLE} AND due_date <= ?
     ORDER BY stage != 'learning', stage = 'new', due_date, words.id LIMIT ?`,
    [today, limit],
  );
}

export function getSoonestDueWords(sql: SqlExecutor, limit: number): Promise<Word[]> {
  return selectWords(sql, `WHERE ${IS_REVIEWABLE} ORDER BY due_date, word_id LIMIT ?`, [limit]);
}

/** Words that are due, New or lapsed, most urgent first. */
export function getSuggestedWords(
  sql: SqlExecutor,
  today: LocalDate,
  limit: number,
): Promise<Word[]> {
  return selectWords(
    sql,
    `WHERE ${IS_REVIEWABLE}
       AND (due_date <= ?1 OR stage = 'new' OR (lapses > 0 AND stage = 'learning'))
     ORDER BY due_date > ?1, lapses DESC, due_date, words.id LIMIT ?2`,
    [today, limit],
  );
}

function parseWordRow(row: WordRow): Word {
  const record = JSON.parse(row.record) as WordRecord;
  return buildWord(record, JSON.parse(row.schedule) as Schedule, row.failure_count ?? 0);
}
