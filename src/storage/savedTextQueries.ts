import type { SqlExecutor } from "@/platform/adapters";

import { JSON_VALUES, queryColumn } from "./sqlHelpers";

/** Returns those of `normalizedTexts` that are saved, without computing an id for each text. */
export async function getSavedTexts(
  sql: SqlExecutor,
  normalizedTexts: string[],
): Promise<Set<string>> {
  const statement = `SELECT normalized FROM words
    WHERE is_deleted = 0 AND normalized IN ${JSON_VALUES}`;
  return new Set(await queryColumn<string>(sql, statement, [JSON.stringify(normalizedTexts)]));
}
