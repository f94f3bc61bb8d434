import type { ReviewEventRecord, SyncOperation, WordRecord } from "@/api/types";
import type { ReviewEvent } from "@/domain/schedule";

export function buildAddWordOperation(operationId: string, record: WordRecord): SyncOperation {
  const { id, text, source, gloss, note, senseIndex, createdAt, createdLocalDate } = record;
  return {
    operationId,
    type: "addWord",
    wordId: id,
    text,
    source,
    gloss,
    note,
    senseIndex,
    createdAt,
    createdLocalDate,
  };
}

export function buildAddEventOperation(operationId: string, event: ReviewEvent): SyncOperation {
  const { atMs, ...fields } = event;
  return {
    operationId,
    type: "addReviewEvent",
    event: { ...fields, at: new Date(atMs).toISOString() },
  };
}

export function parseReviewEventRecord({ at, ...fields }: ReviewEventRecord): ReviewEvent {
  return { ...fields, atMs: Date.parse(at) };
}
