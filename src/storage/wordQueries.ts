import type { WordRecord } from "@/api/types";
import type { LocalDate } from "@/domain/localDate";
import type { Schedule, Stage } from "@/domain/schedule";
import { buildWord, type Word } from "@/domain/word";
import { foldForSearch } from "@/domain/wordText";
import type { SqlExecutor, SqlParameter } from "@/platform/adapters";

import { JSON_VALUES, queryColumn, queryCount } from "./sqlHelpers";

/** Reads the few exceptions from the index words_unreviewable, which saves a join per schedule. */
const IS_REVIEWABLE =
  "word_id NOT IN (SELECT id FROM words WHERE is_deleted OR NOT has_definition)";

const STAGES_IN_REVIEW_ORDER: Stage[] = ["learning", "learned", "new"];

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
    `SELECT record, schedule, failure_count FROM words JOIN schedules ON word_id = id
     LEFT JOIN enrichment_attempts USING (word_id)
     WHERE words.id IN ${JSON_VALUES} AND NOT is_deleted`,
    [JSON.stringify(wordIds)],
  );
  const wordsById = new Map(rows.map(parseWordRow).map((word) => [word.id, word]));
  return wordIds.flatMap((wordId) => wordsById.get(wordId) ?? []);
}

/** `idStatement` selects only ids, so sorting and filtering never load the large `record` column. */
async function selectWords(
  sql: SqlExecutor,
  idStatement: string,
  parameters: SqlParameter[],
): Promise<Word[]> {
  return getWords(sql, await queryColumn<string>(sql, idStatement, parameters));
}

/** In alphabetical order. */
export function getAllWords(sql: SqlExecutor): Promise<Word[]> {
  return selectWords(sql, "SELECT id FROM words WHERE is_deleted = 0 ORDER BY normalized", []);
}

/** Newest first. With search text, matches in the word come before matches in its meaning. */
export async function searchWords(
  sql: SqlExecutor,
  filter: WordFilter,
  limit: number,
): Promise<Word[]> {
  const searchText = foldForSearch(filter.searchText);
  const selectStageIds = `SELECT id FROM words WHERE is_deleted = 0
    AND (?1 IS NULL OR id IN (SELECT word_id FROM schedules WHERE stage = ?1))`;
  if (searchText === "") {
    return selectWords(sql, `${selectStageIds} ORDER BY created_at_ms DESC, normalized LIMIT ?2`, [
      filter.stage,
      limit,
    ]);
  }
  const parameters = [filter.stage, limit, searchText];
  // The first letters typed match most words. Their prefix matches fill the page without a scan.
  const prefixMatchIds = await queryColumn<string>(
    sql,
    `${selectStageIds} AND search_word BETWEEN ?3 AND ?3 || char(0x10ffff)
     ORDER BY search_word LIMIT ?2`,
    parameters,
  );
  if (prefixMatchIds.length === limit) return getWords(sql, prefixMatchIds);
  return selectWords(
    sql,
    `${selectStageIds} AND (instr(search_word, ?3) OR instr(search_meaning, ?3))
     ORDER BY instr(search_word, ?3) = 0, instr(search_word, ?3), search_word LIMIT ?2`,
    parameters,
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
  const statement = `SELECT count(*) FROM schedules WHERE ${IS_REVIEWABLE} AND due_date <= ?`;
  return queryCount(sql, statement, [today]);
}

/** Learning words come first and New words last, so that a large import delays no review. */
export async function getDueWords(
  sql: SqlExecutor,
  today: LocalDate,
  limit: number,
): Promise<Word[]> {
  const words: Word[] = [];
  // One query per stage reads the index in order, where a single query would sort all due words.
  for (const stage of STAGES_IN_REVIEW_ORDER) {
    if (words.length === limit) break;
    const stageWords = await selectWords(
      sql,
      `SELECT word_id FROM schedules WHERE ${IS_REVIEWABLE} AND stage = ? AND due_date <= ?
       ORDER BY due_date, word_id LIMIT ?`,
      [stage, today, limit - words.length],
    );
    words.push(...stageWords);
  }
  return words;
}

export function getSoonestDueWords(sql: SqlExecutor, limit: number): Promise<Word[]> {
  return selectWords(
    sql,
    `SELECT word_id FROM schedules WHERE ${IS_REVIEWABLE} ORDER BY due_date, word_id LIMIT ?`,
    [limit],
  );
}

/** Words that are due, New or lapsed, soonest due first. */
export function getSuggestedWords(
  sql: SqlExecutor,
  today: LocalDate,
  limit: number,
): Promise<Word[]> {
  return selectWords(
    sql,
    `SELECT word_id FROM schedules WHERE ${IS_REVIEWABLE}
       AND (due_date <= ?1 OR stage = 'new' OR (lapses > 0 AND stage = 'learning'))
     ORDER BY due_date, stage LIMIT ?2`,
    [today, limit],
  );
}

function parseWordRow(row: WordRow): Word {
  const record = JSON.parse(row.record) as WordRecord;
  return buildWord(record, JSON.parse(row.schedule) as Schedule, row.failure_count ?? 0);
}
