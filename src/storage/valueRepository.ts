import type { SqlExecutor } from "@/platform/adapters";

import { insertRows, queryJsonColumn } from "./sqlHelpers";

/** A single JSON value in the `values` scope. */
export interface StoredValue<Value> {
  key: string;
  defaultValue: Value;
}

export async function getValue<Value>(
  sql: SqlExecutor,
  { key, defaultValue }: StoredValue<Value>,
): Promise<Value> {
  const statement = "SELECT value FROM stored_values WHERE key = ?";
  const [value = defaultValue] = await queryJsonColumn<Value>(sql, statement, [key]);
  return value;
}

export function setValue<Value>(
  sql: SqlExecutor,
  { key }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  return insertRows(sql, "stored_values", [{ key, value: JSON.stringify(value) }]);
}
