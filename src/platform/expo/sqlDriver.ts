import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { SqlDriver } from "../adapters";

// With the defaults, a first sync spills its 2 MB cache and statement journals to disk page by
// page, and each commit syncs both a journal and the database.
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;
  PRAGMA journal_mode = WAL;
`;

export const sqlDriver: SqlDriver = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    await database.execAsync(CONNECTION_PRAGMAS);
    return {
      execute: (script) => database.execAsync(script),
      async run(statement, parameters = []) {
        await database.runAsync(statement, parameters);
      },
      query: (statement, parameters = []) => database.getAllAsync(statement, parameters),
      close: () => database.closeAsync(),
    };
  },
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
