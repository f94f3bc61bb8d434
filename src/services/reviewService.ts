import type { WordRecord } from "@/api/types";
import { toLocalDate } from "@/domain/localDate";
import {
  applyReviewEvent,
  getEffectiveEvents,
  type ReviewAnswer,
  type ReviewEvent,
} from "@/domain/schedule";
import type { SqlExecutor } from "@/platform/adapters";
import { enqueueOperations } from "@/storage/outboxRepository";
import { getReviewEventsByWordId, insertReviewEvents } from "@/storage/reviewEventRepository";
import { replaySchedules, saveSchedules } from "@/storage/scheduleRepository";
import { getWords } from "@/storage/wordQueries";

import type { ServiceContext } from "./context";
import { buildAddEventOperation } from "./sync/operations";

export class ReviewService {
  constructor(private readonly context: Pick<ServiceContext, "adapters" | "database">) {}

  /** Resolves to the recorded event, or null when the word has been deleted. */
  recordAnswer(wordId: string, answer: ReviewAnswer): Promise<ReviewEvent | null> {
    return this.recordEvent(wordId, answer);
  }

  resetWord(wordId: string): Promise<ReviewEvent | null> {
    return this.recordEvent(wordId, "reset");
  }

  undoEvent(event: ReviewEvent): Promise<void> {
    return this.context.database.write(["words", "outbox"], async (sql) => {
      await this.appendEvents(sql, [event.wordId], "undo", event.id);
      await replaySchedules(sql, [event.wordId]);
    });
  }

  /** Records one event for each saved word, inside the caller's `words` and `outbox` write. */
  async appendEvents(
    sql: SqlExecutor,
    wordIds: string[],
    type: ReviewEvent["type"],
    targetEventId: string | null = null,
  ): Promise<ReviewEvent[]> {
    const { createId, getNow } = this.context.adapters;
    const now = getNow();
    const localDate = toLocalDate(now);
    const earlierEvents = await getReviewEventsByWordId(sql, wordIds);
    const updates = (await getWords(sql, wordIds)).map(({ id: wordId, schedule }) => {
      const atMs = Math.max(now.getTime(), getMinEventTimeMs(earlierEvents.get(wordId)));
      const event = { id: createId(), wordId, type, atMs, localDate, targetEventId };
      return { wordId, event, schedule: applyReviewEvent(schedule, event) };
    });
    const events = updates.map((update) => update.event);
    await this.saveEvents(sql, events);
    await saveSchedules(sql, updates);
    return events;
  }

  /** Gives `targetWordId` the schedule of `source`, inside the caller's write. */
  async copyHistory(sql: SqlExecutor, source: WordRecord, targetWordId: string): Promise<void> {
    const eventsByWordId = await getReviewEventsByWordId(sql, [source.id, targetWordId]);
    const sourceEvents = getEffectiveEvents(eventsByWordId.get(source.id) ?? []);
    if (!sourceEvents[0]) return;
    // Without the source's first due date, the replay would treat its answers as practice.
    const resetEvent: ReviewEvent = {
      ...sourceEvents[0],
      type: "reset",
      localDate: source.createdLocalDate,
    };
    let minAtMs = getMinEventTimeMs(eventsByWordId.get(targetWordId));
    const copiedEvents = [resetEvent, ...sourceEvents].map((event) => {
      const atMs = Math.max(event.atMs, minAtMs);
      minAtMs = atMs + 1;
      return { ...event, id: this.context.adapters.createId(), wordId: targetWordId, atMs };
    });
    await this.saveEvents(sql, copiedEvents);
    await replaySchedules(sql, [targetWordId]);
  }

  private async recordEvent(
    wordId: string,
    type: ReviewEvent["type"],
  ): Promise<ReviewEvent | null> {
    const [event = null] = await this.context.database.write(["words", "outbox"], (sql) =>
      this.appendEvents(sql, [wordId], type),
    );
    return event;
  }

  private async saveEvents(sql: SqlExecutor, events: ReviewEvent[]): Promise<void> {
    const { createId } = this.context.adapters;
    await insertReviewEvents(sql, events);
    await enqueueOperations(
      sql,
      events.map((event) => buildAddEventOperation(createId(), event)),
    );
  }
}

/** A new event must sort after its word's `earlierEvents`, even when the clock has gone back. */
function getMinEventTimeMs(earlierEvents: ReviewEvent[] = []): number {
  return Math.max(0, ...earlierEvents.map((event) => event.atMs + 1));
}
