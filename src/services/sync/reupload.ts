import type { SyncOperation, WordFields, WordRecord } from "@/api/types";
import type { SqlExecutor } from "@/platform/adapters";
import { enqueueOperations } from "@/storage/outboxRepository";
import { getAllReviewEvents, getReviewEventsByWordId } from "@/storage/reviewEventRepository";
import { SETTINGS } from "@/storage/storedValues";
import { getValue } from "@/storage/valueRepository";
import { getAllWordRecords, getWordRecords } from "@/storage/wordRepository";

import { buildAddEventOperation, buildAddWordOperation } from "./operations";

/** Queues the device's words, reviews and settings for a server that was restored from a backup. */
export async function enqueueReupload(sql: SqlExecutor, createId: () => string): Promise<void> {
  const records = await getAllWordRecords(sql);
  const events = await getAllReviewEvents(sql);
  await enqueueOperations(sql, [
    ...records.flatMap((record) => buildWordOperations(record, createId)),
    ...events.map((event) => buildAddEventOperation(createId(), event)),
    { operationId: createId(), type: "updateSettings", fields: await getValue(sql, SETTINGS) },
  ]);
}

/**
 * The server refuses every edit and review of a word whose addition was invalid. This queues such
 * a word again with its history, and without the refused note and gloss.
 */
export async function enqueueRepairedWords(
  sql: SqlExecutor,
  invalidOperations: SyncOperation[],
  createId: () => string,
): Promise<void> {
  for (const operation of invalidOperations) {
    if (operation.type !== "addWord") continue;
    if (operation.note === null && operation.gloss === null) continue;
    const [record] = await getWordRecords(sql, [operation.wordId]);
    if (!record) continue;
    const note = record.note === operation.note ? null : record.note;
    await enqueueWordsWithHistory(sql, [{ ...record, note, gloss: null }], createId);
  }
}

/** Queues the addition of each record, followed by its edits and review events. */
export async function enqueueWordsWithHistory(
  sql: SqlExecutor,
  records: WordRecord[],
  createId: () => string,
): Promise<void> {
  const wordIds = records.map((record) => record.id);
  const events = [...(await getReviewEventsByWordId(sql, wordIds)).values()].flat();
  await enqueueOperations(sql, [
    ...records.flatMap((record) => buildWordOperations(record, createId)),
    ...events.map((event) => buildAddEventOperation(createId(), event)),
  ]);
}

function buildWordOperations(record: WordRecord, createId: () => string): SyncOperation[] {
  // Empty fields are left out, so that they cannot clear an edit from another device.
  const fields: WordFields = {
    editedDefinition: record.editedDefinition ?? undefined,
    editedExamples: record.editedExamples ?? undefined,
    note: record.note ?? undefined,
    senseIndex: record.senseIndex || undefined,
  };
  const operations: SyncOperation[] = [
    buildAddWordOperation(createId(), record),
    { operationId: createId(), type: "updateWord", wordId: record.id, fields },
  ];
  if (record.isDeleted) {
    operations.push({ operationId: createId(), type: "deleteWord", wordId: record.id });
  }
  return operations;
}
