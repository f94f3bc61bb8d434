import initSqlJs, { type Database } from "sql.js";

import type { SqlDriver, SqlParameter } from "@/platform/adapters";

let sqlJsPromise: ReturnType<typeof initSqlJs> | undefined;

export function loadSqlJs() {
  return (sqlJsPromise ??= initSqlJs());
}

/** Real SQLite in memory. A database outlives its connection, as a file does. */
export class SqlJsDriver implements SqlDriver {
  readonly databases = new Map<string, Database>();

  async open(fileName: string) {
    const sqlJs = await loadSqlJs();
    const database = this.databases.get(fileName) ?? new sqlJs.Database();
    this.databases.set(fileName, database);
    return {
      execute: async (script: string) => void database.exec(script),
      run: async (statement: string, parameters?: SqlParameter[]) =>
        void database.run(statement, parameters),
      async query<Row>(statement: string, parameters?: SqlParameter[]) {
        const preparedStatement = database.prepare(statement, parameters);
        const rows: Row[] = [];
        while (preparedStatement.step()) rows.push(preparedStatement.getAsObject() as Row);
        preparedStatement.free();
        return rows;
      },
      close: async () => {},
    };
  }

  async delete(fileName: string) {
    this.databases.get(fileName)?.close();
    this.databases.delete(fileName);
  }
}
