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
  async recordAnswer(wordId: string, answer: ReviewAnswer): Promise<ReviewEvent | null> {
    const [event = null] = await this.context.database.write(["words", "outbox"], (sql) =>
      this.appendEvents(sql, [wordId], answer),
    );
    return event;
  }

  async resetWord(wordId: string): Promise<ReviewEvent | null> {
    const [event = null] = await this.context.database.write(["words", "outbox"], (sql) =>
      this.appendEvents(sql, [wordId], "reset"),
    );
    return event;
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
      // A new event must sort after the word's history, even when the clock has gone back.
      const minTimesMs = (earlierEvents.get(wordId) ?? []).map((event) => event.atMs + 1);
      const atMs = Math.max(now.getTime(), ...minTimesMs);
      const event = { id: createId(), wordId, type, atMs, localDate, targetEventId };
      return { wordId, event, schedule: applyReviewEvent(schedule, event) };
    });
    const events = updates.map((update) => update.event);
    await this.saveEvents(sql, events);
    await saveSchedules(sql, updates);
    return events;
  }

  /** Gives a word without reviews the history of another, inside the caller's write. */
  async copyHistory(sql: SqlExecutor, sourceWordId: string, targetWordId: string): Promise<void> {
    const { createId } = this.context.adapters;
    const eventsByWordId = await getReviewEventsByWordId(sql, [sourceWordId, targetWordId]);
    if (eventsByWordId.get(targetWordId)?.length) return;
    const sourceEvents = getEffectiveEvents(eventsByWordId.get(sourceWordId) ?? []);
    await this.saveEvents(
      sql,
      sourceEvents.map((event) => ({ ...event, id: createId(), wordId: targetWordId })),
    );
    await replaySchedules(sql, [targetWordId]);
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
