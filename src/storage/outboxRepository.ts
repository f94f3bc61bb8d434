import type { SyncOperation } from "@/api/types";
import type { SqlExecutor } from "@/platform/adapters";

import { insertRows, JSON_VALUES, queryColumn, queryCount, queryJsonColumn } from "./sqlHelpers";

export const SETTINGS_ROW_ID = "settings";

export function enqueueOperations(sql: SqlExecutor, operations: SyncOperation[]): Promise<void> {
  const rows = operations.map((operation) => ({
    operation_id: operation.operationId,
    type: operation.type,
    row_id: getRowId(operation),
    operation: JSON.stringify(operation),
  }));
  return insertRows(sql, "outbox", rows);
}

export function getPendingOperations(sql: SqlExecutor, limit: number): Promise<SyncOperation[]> {
  return queryJsonColumn(sql, "SELECT operation FROM outbox ORDER BY sequence LIMIT ?", [limit]);
}

/** Counts the words and lessons with pending operations, and the settings as one more row. */
export function countUnsyncedRows(sql: SqlExecutor): Promise<number> {
  return queryCount(
    sql,
    "SELECT count(DISTINCT ifnull(operation ->> '$.event.wordId', row_id)) FROM outbox",
  );
}

/** Returns the ids of the rows that pending operations will change on the server. */
export async function getPendingRowIds(sql: SqlExecutor): Promise<Set<string>> {
  return new Set(await queryColumn<string>(sql, "SELECT row_id FROM outbox"));
}

export function deleteOperations(sql: SqlExecutor, operationIds: string[]): Promise<void> {
  return sql.run(`DELETE FROM outbox WHERE operation_id IN ${JSON_VALUES}`, [
    JSON.stringify(operationIds),
  ]);
}

export function deleteProgressOperations(sql: SqlExecutor, lessonId: string): Promise<void> {
  return sql.run("DELETE FROM outbox WHERE type = 'updateLessonProgress' AND row_id = ?", [
    lessonId,
  ]);
}

function getRowId(operation: SyncOperation): string {
  if ("wordId" in operation) return operation.wordId;
  if ("lessonId" in operation) return operation.lessonId;
  if ("event" in operation) return operation.event.id;
  return SETTINGS_ROW_ID;
}
