import type { ReviewEvent } from "@/domain/schedule";
import type { SqlExecutor } from "@/platform/adapters";

import { insertRows, JSON_VALUES } from "./sqlHelpers";

const SELECT_EVENTS = `SELECT id, word_id AS wordId, type, at_ms AS atMs, local_date AS localDate,
  target_event_id AS targetEventId FROM review_events`;

export function insertReviewEvents(sql: SqlExecutor, events: ReviewEvent[]): Promise<void> {
  const rows = events.map((event) => ({
    word_id: event.wordId,
    id: event.id,
    type: event.type,
    at_ms: event.atMs,
    local_date: event.localDate,
    target_event_id: event.targetEventId,
  }));
  return insertRows(sql, "review_events", rows, "IGNORE");
}

export function getAllReviewEvents(sql: SqlExecutor): Promise<ReviewEvent[]> {
  return sql.query(`${SELECT_EVENTS} ORDER BY at_ms, id`);
}

export async function getReviewEventsByWordId(
  sql: SqlExecutor,
  wordIds: string[],
): Promise<Map<string, ReviewEvent[]>> {
  const events = await sql.query<ReviewEvent>(`${SELECT_EVENTS} WHERE word_id IN ${JSON_VALUES}`, [
    JSON.stringify(wordIds),
  ]);
  const eventsByWordId = new Map(wordIds.map((wordId): [string, ReviewEvent[]] => [wordId, []]));
  for (const event of events) eventsByWordId.get(event.wordId)?.push(event);
  return eventsByWordId;
}
