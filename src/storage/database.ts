import PQueue from "p-queue";

import type { SqlConnection, SqlDriver, SqlExecutor, Unsubscribe } from "@/platform/adapters";

import { migrateDatabase } from "./migrations";

/** A group of tables. Writes name the scopes that they change; queries, those that they read. */
export type DataScope = "words" | "lessons" | "values" | "outbox";

type ChangeListener = (scopes: DataScope[]) => void;
type SqlTask<Result> = (sql: SqlExecutor) => Promise<Result>;

/** One learner's SQLite database. Tasks run in series, so none sees an open transaction. */
export class Database {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly listeners = new Set<ChangeListener>();

  private constructor(private readonly connection: SqlConnection) {}

  static async open(driver: SqlDriver, userId: string): Promise<Database> {
    const database = new Database(await driver.open(getFileName(userId)));
    try {
      await database.write([], (sql) => migrateDatabase(sql));
    } catch (error) {
      await database.close();
      throw error;
    }
    return database;
  }

  static delete(driver: SqlDriver, userId: string): Promise<void> {
    return driver.delete(getFileName(userId));
  }

  read<Result>(task: SqlTask<Result>): Promise<Result> {
    return this.queue.add(() => task(this.connection));
  }

  /** Runs `task` in a transaction and notifies listeners of `scopes` after the commit. */
  async write<Result>(scopes: DataScope[], task: SqlTask<Result>): Promise<Result> {
    const result = await this.queue.add(() => this.runTransaction(task));
    this.listeners.forEach((listener) => listener(scopes));
    return result;
  }

  subscribe(listener: ChangeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.queue.add(() => this.connection.close());
  }

  private async runTransaction<Result>(task: SqlTask<Result>): Promise<Result> {
    await this.connection.execute("BEGIN");
    try {
      const result = await task(this.connection);
      await this.connection.execute("COMMIT");
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and ROLLBACK's error would hide the cause.
      await Promise.allSettled([this.connection.execute("ROLLBACK")]);
      throw error;
    }
  }
}

function getFileName(userId: string): string {
  return `earword-${userId}.db`;
}
