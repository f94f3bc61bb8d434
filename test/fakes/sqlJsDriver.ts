import initSqlJs, { type Database } from "sql.js";

import type { SqlConnection, SqlDriver, SqlParameter } from "@/platform/adapters";

let sqlJsPromise: ReturnType<typeof initSqlJs> | undefined;

export function loadSqlJs() {
  return (sqlJsPromise ??= initSqlJs());
}

/** Real SQLite in memory. A database outlives its connection, as a file does. */
export class SqlJsDriver implements SqlDriver {
  readonly databases = new Map<string, Database>();
  readonly openConnections = new Set<SqlConnection>();

  async open(fileName: string) {
    const sqlJs = await loadSqlJs();
    const database = this.databases.get(fileName) ?? new sqlJs.Database();
    this.databases.set(fileName, database);
    const getOpenDatabase = () => {
      if (!this.openConnections.has(connection)) throw new Error(`${fileName} is closed`);
      return database;
    };
    const connection: SqlConnection = {
      execute: async (script) => void getOpenDatabase().exec(script),
      run: async (statement, parameters) => void getOpenDatabase().run(statement, parameters),
      async query<Row>(statement: string, parameters?: SqlParameter[]) {
        const preparedStatement = getOpenDatabase().prepare(statement, parameters);
        const rows: Row[] = [];
        while (preparedStatement.step()) rows.push(preparedStatement.getAsObject() as Row);
        preparedStatement.free();
        return rows;
      },
      close: async () => void this.openConnections.delete(connection),
    };
    this.openConnections.add(connection);
    return connection;
  }

  /** While true, every write to an existing database fails, as on a full disk. */
  setReadOnly(isReadOnly: boolean) {
    this.databases.forEach((database) => database.exec(`PRAGMA query_only = ${isReadOnly}`));
  }

  async delete(fileName: string) {
    this.databases.get(fileName)?.close();
    this.databases.delete(fileName);
  }
}
