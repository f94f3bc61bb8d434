import type { SqlExecutor } from "@/platform/adapters";

import { insertRows } from "./sqlHelpers";

export interface ImportBatch {
  id: string;
  fileName: string;
  found: number;
  added: number;
  at: string;
}

export function insertImportBatch(sql: SqlExecutor, batch: ImportBatch): Promise<void> {
  const { fileName, ...columns } = batch;
  return insertRows(sql, "import_batches", [{ ...columns, file_name: fileName }]);
}

export function getRecentImportBatches(sql: SqlExecutor, limit: number): Promise<ImportBatch[]> {
  return sql.query(
    `SELECT id, file_name AS fileName, found, added, at FROM import_batches
     ORDER BY rowid DESC LIMIT ?`,
    [limit],
  );
}
