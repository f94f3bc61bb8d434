import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { SqlDriver } from "../adapters";

export const sqlDriver: SqlDriver = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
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
