import PQueue from "p-queue";
import { createStore } from "zustand/vanilla";

import { readBody, REQUEST_TIMEOUT_MS } from "@/api/client";
import { hasStatus } from "@/api/errors";
import type { OperationResult, PullResponse, SyncOperation } from "@/api/types";
import type { DataScope } from "@/storage/database";
import {
  countUnsyncedRows,
  deleteOperations,
  getPendingOperations,
} from "@/storage/outboxRepository";
import { getStaleScheduleWordIds, replaySchedules } from "@/storage/scheduleRepository";
import { SYNC_CURSOR } from "@/storage/storedValues";
import { getValue, setValue } from "@/storage/valueRepository";

import { logUnexpectedError } from "../backgroundTask";
import type { ServiceContext } from "../context";
import { markWordsRefused, pruneRefusedWords } from "./refusedWords";
import { enqueueRepairedWords, enqueueReupload } from "./reupload";
import { getRejectedRows, saveServerRows, type ServerRows } from "./serverRows";

const PUSH_BATCH_SIZE = 250;
/** In characters, and well below the server's limit in bytes. */
const MAX_PUSH_BODY_LENGTH = 1_000_000;
const REPLAY_BATCH_SIZE = 500;
export const FLUSH_TIMEOUT_MS = 5000;
/** Enough for a full page, 1.3 MB compressed, at 45 kbit/s. */
const MAX_PULL_TIMEOUT_MS = 240_000;
const INVALID_OPERATION = "invalid_operation";
const WORD_LIMIT_REACHED = "word_limit_reached";

/** The sync protocol. `SyncScheduler` decides when it runs. */
export class Synchronizer {
  /** `pullFraction` is set only during a pull of several pages. */
  readonly store = createStore<{ pullFraction: number | null }>(() => ({ pullFraction: null }));
  private readonly queue = new PQueue({ concurrency: 1 });
  private pullTimeoutMs = REQUEST_TIMEOUT_MS;

  constructor(
    private readonly context: Pick<ServiceContext, "adapters" | "api" | "database">,
    private readonly onWordsRefused?: (wordCount: number) => void,
  ) {}

  async pushOutbox(): Promise<void> {
    // An empty outbox need not wait behind a long pull.
    const operations = await this.context.database.read((sql) => getPendingOperations(sql, 1));
    if (operations.length > 0) await this.queue.add(() => this.push());
  }

  /** Resolves to the count of rows that are still unsynced after a push or FLUSH_TIMEOUT_MS. */
  async flushOutbox(): Promise<number> {
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, FLUSH_TIMEOUT_MS);
      void this.pushOutbox()
        .catch(logUnexpectedError)
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
    return this.context.database.read(countUnsyncedRows);
  }

  synchronize(): Promise<void> {
    return this.queue.add(async () => {
      try {
        await this.push();
        await this.pull();
        this.pullTimeoutMs = REQUEST_TIMEOUT_MS;
        await this.replayStaleSchedules();
        await pruneRefusedWords(this.context.database);
      } finally {
        this.store.setState({ pullFraction: null });
      }
    });
  }

  private async push(): Promise<void> {
    const { database } = this.context;
    let refusedWordCount = 0;
    for (;;) {
      const operations = await database.read((sql) => getPendingOperations(sql, PUSH_BATCH_SIZE));
      if (operations.length === 0) break;
      refusedWordCount += await this.saveResults(operations, await this.sendOperations(operations));
    }
    if (refusedWordCount > 0) this.onWordsRefused?.(refusedWordCount);
  }

  /** Resolves to the count of words that were refused at the account's word limit. */
  private saveResults(operations: SyncOperation[], results: OperationResult[]): Promise<number> {
    const { adapters, database } = this.context;
    const getRejectedOperations = (errorCode: string): SyncOperation[] =>
      operations.filter((_, index) => results[index]?.errorCode === errorCode);
    const refusedWordIds = getRejectedOperations(WORD_LIMIT_REACHED).flatMap((operation) =>
      "wordId" in operation ? operation.wordId : [],
    );
    const rejectedRows = getRejectedRows(results);
    const scopes = getChangedScopes(rejectedRows);
    if (refusedWordIds.length > 0) scopes.push("words", "values");
    return database.write(scopes, async (sql) => {
      await deleteOperations(
        sql,
        operations.map((operation) => operation.operationId),
      );
      await enqueueRepairedWords(sql, getRejectedOperations(INVALID_OPERATION), adapters.createId);
      // This copies the device's records, so it precedes their replacement by the server's.
      const refusedWordCount = await markWordsRefused(sql, refusedWordIds);
      await saveServerRows(sql, rejectedRows);
      return refusedWordCount;
    });
  }

  /** Halves a batch that is too large for the server, until an oversized operation is alone. */
  private async sendOperations(operations: SyncOperation[]): Promise<OperationResult[]> {
    const results = await this.postOperations(operations);
    if (results) return results;
    if (operations.length === 1) return operations.map(buildInvalidResult);
    const middleIndex = Math.ceil(operations.length / 2);
    const firstResults = await this.sendOperations(operations.slice(0, middleIndex));
    return [...firstResults, ...(await this.sendOperations(operations.slice(middleIndex)))];
  }

  /** Resolves to null when the request body is too large. */
  private async postOperations(operations: SyncOperation[]): Promise<OperationResult[] | null> {
    const body = { operations };
    // A server that refuses an upload midway can close the connection before its 413 is read.
    if (JSON.stringify(body).length > MAX_PUSH_BODY_LENGTH) return null;
    try {
      return (await readBody(this.context.api.POST("/sync/push", { body }))).results;
    } catch (error) {
      if (hasStatus(error, 413)) return null;
      throw error;
    }
  }

  private async pull(): Promise<void> {
    const { database } = this.context;
    for (;;) {
      const cursor = await database.read((sql) => getValue(sql, SYNC_CURSOR));
      const page = await this.fetchPage(cursor.revision);
      if (cursor.epoch !== null && cursor.epoch !== page.epoch) {
        await this.restartInEpoch(page.epoch);
        continue;
      }
      if (page.revision !== cursor.revision || cursor.epoch === null) await this.savePage(page);
      if (!page.hasMore) return;
      this.store.setState({ pullFraction: page.revision / page.latestRevision });
    }
  }

  /** A timeout doubles `pullTimeoutMs`, so that a slow connection gets the page on a retry. */
  private async fetchPage(sinceRevision: number): Promise<PullResponse> {
    const params = { query: { sinceRevision } };
    const timeoutSignal = AbortSignal.timeout(this.pullTimeoutMs);
    try {
      return await readBody(this.context.api.GET("/sync/pull", { params, timeoutSignal }));
    } catch (error) {
      if (timeoutSignal.aborted) {
        this.pullTimeoutMs = Math.min(2 * this.pullTimeoutMs, MAX_PULL_TIMEOUT_MS);
      }
      throw error;
    }
  }

  private savePage(page: PullResponse): Promise<void> {
    return this.context.database.write(getChangedScopes(page), async (sql) => {
      await saveServerRows(sql, page);
      await setValue(sql, SYNC_CURSOR, { epoch: page.epoch, revision: page.revision });
    });
  }

  private async restartInEpoch(epoch: string): Promise<void> {
    await this.context.database.write([], async (sql) => {
      await enqueueReupload(sql, this.context.adapters.createId);
      await setValue(sql, SYNC_CURSOR, { epoch, revision: 0 });
    });
    await this.push();
  }

  private async replayStaleSchedules(): Promise<void> {
    const { database } = this.context;
    for (;;) {
      const wordIds = await database.read((sql) => getStaleScheduleWordIds(sql, REPLAY_BATCH_SIZE));
      if (wordIds.length === 0) return;
      await database.write(["words"], (sql) => replaySchedules(sql, wordIds));
    }
  }
}

function buildInvalidResult({ operationId }: SyncOperation): OperationResult {
  const noRows = { word: null, lesson: null, settings: null };
  return { operationId, status: "rejected", errorCode: INVALID_OPERATION, ...noRows };
}

function getChangedScopes(rows: ServerRows): DataScope[] {
  const scopes: DataScope[] = [];
  if (rows.words.length > 0) scopes.push("words");
  if (rows.lessons.length > 0) scopes.push("lessons");
  if (rows.settings) scopes.push("values");
  return scopes;
}
