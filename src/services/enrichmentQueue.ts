import { readBody } from "@/api/client";
import { isRequestError } from "@/api/errors";
import type { WordRecord } from "@/api/types";
import type { SqlExecutor, Unsubscribe } from "@/platform/adapters";
import {
  deleteEnrichmentAttempts,
  type EnrichmentAttempt,
  expediteEnrichmentAttempts,
  getQueuedEnrichmentAttempts,
  saveEnrichmentAttempts,
} from "@/storage/enrichmentAttemptRepository";
import { getWordRecords, saveWordRecords } from "@/storage/wordRepository";

import { BackgroundTask, logUnexpectedError } from "./backgroundTask";
import type { BackgroundService, ServiceContext } from "./context";
import type { Synchronizer } from "./sync/synchronizer";

const BATCH_SIZE = 500;
const RETRY_DELAYS_MS = [1, 5, 30].map((minutes) => minutes * 60_000);

/** Requests the meaning of every pending word, with retries. Time offline costs no attempt. */
export class EnrichmentQueue implements BackgroundService {
  private readonly task = new BackgroundTask(() => this.processQueue());
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly synchronizer: Synchronizer,
  ) {}

  start(): void {
    const { connectivity, database } = this.context;
    this.subscriptions = [
      connectivity.onReconnect(() => {
        database.write(["words"], expediteEnrichmentAttempts).catch(logUnexpectedError);
      }),
      connectivity.onForeground(() => this.task.request()),
      database.subscribe((scopes) => {
        if (scopes.includes("words")) this.task.request();
      }),
    ];
    this.task.request();
  }

  stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    return this.task.stop();
  }

  /** Returns a failed word to the queue with all of its attempts. */
  retry(wordId: string): Promise<void> {
    return this.context.database.write(["words"], async (sql) => {
      const records = await getWordRecords(sql, [wordId]);
      await saveWordRecords(
        sql,
        records.map((record) => ({ ...record, enrichStatus: "pending" })),
      );
      await deleteEnrichmentAttempts(sql, [wordId]);
    });
  }

  /** Handles one batch. Its write to the `words` scope triggers the run for the next one. */
  private async processQueue(): Promise<void> {
    const { adapters, connectivity, database } = this.context;
    if (!connectivity.canSendRequests) return;
    const attempts = await database.read((sql) => getQueuedEnrichmentAttempts(sql, BATCH_SIZE));
    const nowMs = adapters.getNow().getTime();
    const dueAttempts = attempts.filter((attempt) => attempt.nextAttemptAtMs <= nowMs);
    if (dueAttempts.length > 0) await this.enrichBatch(dueAttempts);
    else if (attempts[0]) this.task.requestAfter(attempts[0].nextAttemptAtMs - nowMs);
  }

  private async enrichBatch(attempts: EnrichmentAttempt[]): Promise<void> {
    const { adapters, api, connectivity, database } = this.context;
    let enrichedRecords: WordRecord[] = [];
    try {
      await this.synchronizer.pushOutbox();
      const body = { wordIds: attempts.map((attempt) => attempt.wordId) };
      enrichedRecords = (await readBody(api.POST("/words/enrich", { body }))).words;
    } catch (error) {
      if (!isRequestError(error)) throw error;
      if (!connectivity.canSendRequests) return;
    }

    const finishedRecords = enrichedRecords.filter((record) => record.enrichStatus !== "pending");
    const finishedIds = new Set(finishedRecords.map((record) => record.id));
    const failedAttempts = attempts.filter((attempt) => !finishedIds.has(attempt.wordId));
    const nowMs = adapters.getNow().getTime();
    await database.write(["words"], async (sql) => {
      await saveEnrichmentResults(sql, finishedRecords);
      await deleteEnrichmentAttempts(sql, [...finishedIds]);
      await saveEnrichmentAttempts(
        sql,
        failedAttempts.map((attempt) => countFailure(attempt, nowMs)),
      );
    });
  }
}

function countFailure(attempt: EnrichmentAttempt, nowMs: number): EnrichmentAttempt {
  const delayMs = RETRY_DELAYS_MS[attempt.failureCount];
  return {
    wordId: attempt.wordId,
    failureCount: attempt.failureCount + 1,
    nextAttemptAtMs: delayMs === undefined ? null : nowMs + delayMs,
  };
}

/** Copies only the enrichment fields, since the learner may have edited a word meanwhile. */
async function saveEnrichmentResults(sql: SqlExecutor, results: WordRecord[]): Promise<void> {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const records = await getWordRecords(sql, [...resultsById.keys()]);
  await saveWordRecords(
    sql,
    records.map((record) => {
      const { entry, enrichStatus, spellingSuggestions } = resultsById.get(record.id) ?? record;
      return { ...record, entry, enrichStatus, spellingSuggestions };
    }),
  );
}
