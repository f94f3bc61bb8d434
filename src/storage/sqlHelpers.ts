import type { SqlExecutor, SqlParameter } from "@/platform/adapters";

/** The right side of an IN clause, bound to one JSON array parameter of any length. */
export const JSON_VALUES = "(SELECT value FROM json_each(?))";

/** Inserts any number of rows with one statement, since each native call has a fixed cost. */
export async function insertRows(
  sql: SqlExecutor,
  table: string,
  rows: Record<string, SqlParameter | boolean>[],
  onConflict: "REPLACE" | "IGNORE" = "REPLACE",
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const values = columns.map((_, index) => `value ->> ${index}`);
  await sql.run(
    `INSERT OR ${onConflict} INTO ${table} (${columns.join(", ")})
     SELECT ${values.join(", ")} FROM json_each(?)`,
    [JSON.stringify(rows.map((row) => Object.values(row)))],
  );
}

/** Returns the first column of each row. */
export async function queryColumn<Value>(
  sql: SqlExecutor,
  statement: string,
  parameters?: SqlParameter[],
): Promise<Value[]> {
  const rows = await sql.query<Record<string, Value>>(statement, parameters);
  return rows.map((row) => Object.values(row)[0] as Value);
}

/** Returns the first column of each row, parsed as JSON. */
export async function queryJsonColumn<Value>(
  sql: SqlExecutor,
  statement: string,
  parameters?: SqlParameter[],
): Promise<Value[]> {
  const texts = await queryColumn<string>(sql, statement, parameters);
  return texts.map((text) => JSON.parse(text) as Value);
}

export async function queryCount(
  sql: SqlExecutor,
  statement: string,
  parameters?: SqlParameter[],
): Promise<number> {
  const [count = 0] = await queryColumn<number>(sql, statement, parameters);
  return count;
}
