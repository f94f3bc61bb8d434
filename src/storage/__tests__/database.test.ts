import { SqlJsDriver } from "@test/fakes/sqlJsDriver";

import { Database } from "../database";
import { migrateDatabase } from "../migrations";
import { getValue, setValue } from "../valueRepository";

const COUNTER = { key: "counter", defaultValue: 0 };
const SCRIPTS = [
  "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')",
  "ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1",
];

test("a later migration keeps the rows of an earlier version", async () => {
  const sql = await new SqlJsDriver().open("test.db");
  await migrateDatabase(sql, SCRIPTS.slice(0, 1));

  await migrateDatabase(sql, SCRIPTS);

  expect(await sql.query("SELECT * FROM notes")).toEqual([{ text: "kept", rank: 1 }]);
});

test("a database from a newer version is refused", async () => {
  const sql = await new SqlJsDriver().open("test.db");
  await migrateDatabase(sql, SCRIPTS);

  await expect(migrateDatabase(sql, SCRIPTS.slice(0, 1))).rejects.toThrow("version 2");
});

test("a failed write changes nothing", async () => {
  const database = await Database.open(new SqlJsDriver(), "user");

  const write = database.write(["values"], async (sql) => {
    await setValue(sql, COUNTER, 1);
    throw new Error("Task failed");
  });

  await expect(write).rejects.toThrow("Task failed");
  expect(await database.read((sql) => getValue(sql, COUNTER))).toBe(0);
});

test("concurrent writes run in series", async () => {
  const database = await Database.open(new SqlJsDriver(), "user");
  const incrementCounter = () =>
    database.write([], async (sql) => setValue(sql, COUNTER, (await getValue(sql, COUNTER)) + 1));

  await Promise.all([incrementCounter(), incrementCounter(), incrementCounter()]);

  expect(await database.read((sql) => getValue(sql, COUNTER))).toBe(3);
});

test("a write that fills the disk rejects with that cause and leaves the database usable", async () => {
  const database = await Database.open(new SqlJsDriver(), "user");
  await database.read((sql) => sql.execute("PRAGMA max_page_count = 1"));

  const write = database.write([], async (sql) => {
    await setValue(sql, COUNTER, 1);
    await sql.run("INSERT INTO stored_values VALUES ('large', zeroblob(1000000))");
  });

  await expect(write).rejects.toThrow("disk is full");
  expect(await database.write([], (sql) => getValue(sql, COUNTER))).toBe(0);
});

test("a database that fails to migrate is closed", async () => {
  const driver = new SqlJsDriver();
  const sql = await driver.open("earword-user.db");
  await sql.execute("PRAGMA user_version = 99");
  await sql.close();

  await expect(Database.open(driver, "user")).rejects.toThrow("version 99");

  expect(driver.openConnections.size).toBe(0);
});
