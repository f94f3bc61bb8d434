import type { SyncOperation, WordFields, WordRecord } from "@/api/types";
import type { SqlExecutor } from "@/platform/adapters";
import { enqueueOperations } from "@/storage/outboxRepository";
import { getAllReviewEvents } from "@/storage/reviewEventRepository";
import { SETTINGS } from "@/storage/storedValues";
import { getValue } from "@/storage/valueRepository";
import { getAllWordRecords } from "@/storage/wordRepository";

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
