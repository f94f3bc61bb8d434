import type { WordRecord } from "@/api/types";
import { getWordContent } from "@/domain/word";
import { foldForSearch, normalizeWordText } from "@/domain/wordText";
import type { SqlExecutor } from "@/platform/adapters";

import { insertRows, JSON_VALUES, queryColumn, queryJsonColumn } from "./sqlHelpers";

export function saveWordRecords(sql: SqlExecutor, records: WordRecord[]): Promise<void> {
  return insertRows(
    sql,
    "words",
    records.map((record) => {
      const { definition } = getWordContent(record);
      return {
        id: record.id,
        is_deleted: record.isDeleted,
        has_definition: definition !== null,
        needs_enrichment: record.enrichStatus === "pending" && !record.isDeleted,
        created_at_ms: Date.parse(record.createdAt),
        created_local_date: record.createdLocalDate,
        normalized: normalizeWordText(record.text),
        search_word: foldForSearch(record.text),
        search_meaning: foldForSearch(`${definition ?? record.gloss ?? ""} ${record.note ?? ""}`),
        record: JSON.stringify(record),
      };
    }),
  );
}

/** Includes tombstones. */
export function getWordRecords(sql: SqlExecutor, wordIds: string[]): Promise<WordRecord[]> {
  return queryJsonColumn(sql, `SELECT record FROM words WHERE id IN ${JSON_VALUES}`, [
    JSON.stringify(wordIds),
  ]);
}

/** Includes tombstones. */
export function getAllWordRecords(sql: SqlExecutor): Promise<WordRecord[]> {
  return queryJsonColumn(sql, "SELECT record FROM words ORDER BY created_at_ms, normalized");
}

/** Returns those of `wordIds` that are stored and not deleted. */
export async function getSavedWordIds(sql: SqlExecutor, wordIds: string[]): Promise<Set<string>> {
  const statement = `SELECT id FROM words WHERE id IN ${JSON_VALUES} AND NOT is_deleted`;
  return new Set(await queryColumn<string>(sql, statement, [JSON.stringify(wordIds)]));
}
