import { toLocalDate } from "@/domain/localDate";
import type { Stage } from "@/domain/schedule";
import type { Word } from "@/domain/word";
import type { SqlExecutor } from "@/platform/adapters";
import type { UserServices } from "@/services/userServices";
import { addWords, advanceDays, openSession } from "@test/session";

import { getDueWords, getSuggestedWords, searchWords } from "../wordQueries";

async function readTexts(services: UserServices, read: (sql: SqlExecutor) => Promise<Word[]>) {
  return (await services.database.read(read)).map((word) => word.text);
}

function search(services: UserServices, searchText: string, stage: Stage | null = null) {
  return readTexts(services, (sql) => searchWords(sql, { searchText, stage }, 10));
}

function getDueTexts(services: UserServices) {
  return readTexts(services, (sql) => getDueWords(sql, toLocalDate(new Date()), 10));
}

test("search ignores case and accents", async () => {
  const { services } = await openSession();
  await addWords(services, "cliché", "blunt");

  expect(await search(services, "CLICHE")).toEqual(["cliché"]);
});

test("search lists matches in the word before matches in the meaning", async () => {
  const { services } = await openSession();
  await addWords(services, "blunt", "unsampled");

  expect(await search(services, "sample")).toEqual(["unsampled", "blunt"]);
});

test("a page that prefix matches fill is in alphabetical order", async () => {
  const { services } = await openSession();
  const texts = [..."abcdefghijk"].map((letter) => `word ${letter}`);
  await addWords(services, "a word", ...texts);

  expect(await search(services, "wor")).toEqual(texts.slice(0, 10));
});

test.each(["%", "_", "' OR 1 --"])("search treats %s as text", async (searchText) => {
  const { services } = await openSession();
  await addWords(services, "blunt");

  expect(await search(services, searchText)).toEqual([]);
});

test("the stage filter leaves other stages out", async () => {
  const { services } = await openSession();
  const [bluntId] = await addWords(services, "blunt", "candid");
  await services.reviews.recordAnswer(bluntId!, "knew");

  expect(await search(services, "", "learning")).toEqual(["blunt"]);
});

test("due learning words come before older due new words", async () => {
  const { services } = await openSession();
  const [, candidId] = await addWords(services, "blunt", "candid");
  advanceDays(3);
  await services.reviews.recordAnswer(candidId!, "knew");
  advanceDays(1);

  expect(await getDueTexts(services)).toEqual(["candid", "blunt"]);
});

test("a word without a meaning is never due", async () => {
  const { services } = await openSession();
  await addWords(services, "resiliant", "blunt");
  advanceDays(1);

  expect(await getDueTexts(services)).toEqual(["blunt"]);
});

test("suggestions hold only due, new or lapsed words", async () => {
  const { services } = await openSession();
  const [knownId, lapsedId] = await addWords(services, "known", "lapsed", "fresh");
  await services.reviews.recordAnswer(knownId!, "knew");
  await services.reviews.recordAnswer(lapsedId!, "forgot");

  const texts = await readTexts(services, (sql) =>
    getSuggestedWords(sql, toLocalDate(new Date()), 5),
  );

  expect(texts).toEqual(["lapsed", "fresh"]);
});
