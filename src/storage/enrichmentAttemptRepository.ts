import type { SqlExecutor } from "@/platform/adapters";

import { insertRows, JSON_VALUES } from "./sqlHelpers";

export interface EnrichmentAttempt {
  wordId: string;
  failureCount: number;
  /** Null once the automatic retries are used up. */
  nextAttemptAtMs: number | null;
}

/** Returns the words that await an automatic enrichment attempt, earliest attempt first. */
export function getQueuedEnrichmentAttempts(
  sql: SqlExecutor,
  limit: number,
): Promise<(EnrichmentAttempt & { nextAttemptAtMs: number })[]> {
  return sql.query(
    `SELECT id AS wordId, ifnull(failure_count, 0) AS failureCount,
       ifnull(next_attempt_at_ms, 0) AS nextAttemptAtMs
     FROM words LEFT JOIN enrichment_attempts ON word_id = id
     WHERE needs_enrichment AND (word_id IS NULL OR next_attempt_at_ms IS NOT NULL)
     ORDER BY nextAttemptAtMs LIMIT ?`,
    [limit],
  );
}

export function saveEnrichmentAttempts(
  sql: SqlExecutor,
  attempts: EnrichmentAttempt[],
): Promise<void> {
  const rows = attempts.map((attempt) => ({
    word_id: attempt.wordId,
    failure_count: attempt.failureCount,
    next_attempt_at_ms: attempt.nextAttemptAtMs,
  }));
  return insertRows(sql, "enrichment_attempts", rows);
}

export function deleteEnrichmentAttempts(sql: SqlExecutor, wordIds: string[]): Promise<void> {
  return sql.run(`DELETE FROM enrichment_attempts WHERE word_id IN ${JSON_VALUES}`, [
    JSON.stringify(wordIds),
  ]);
}

export function expediteEnrichmentAttempts(sql: SqlExecutor): Promise<void> {
  return sql.run("UPDATE enrichment_attempts SET next_attempt_at_ms = 0");
}
