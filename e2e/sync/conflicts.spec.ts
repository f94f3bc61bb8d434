import { test as baseTest, expect } from "@playwright/test";

import { countUnsyncedRows } from "@/storage/outboxRepository";
import { getWordRecords } from "@/storage/wordRepository";

import { type Account, createAccount } from "./account";
import { type Device, readSyncedState } from "./device";

const test = baseTest.extend<{ account: Account }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
  async account({}, runTest) {
    const account = await createAccount();
    await runTest(account);
    await account.delete();
  },
});

async function readWordRecord(device: Device, wordId: string) {
  const [record] = await device.database.read((sql) => getWordRecords(sql, [wordId]));
  return record;
}

test("a reinstall gets words, edits, progress, lessons, positions and settings", async ({
  account,
}) => {
  const {
    devices: [phone],
    wordIds: [wordId],
    lessonId,
  } = account;
  await phone.words.updateWord(wordId, { editedDefinition: "very direct" });
  await phone.reviews.recordAnswer(wordId, "knew");
  await phone.lessons.savePosition(lessonId, 42.5);
  await phone.settings.update({ defaultSpeed: 1.5 });
  await phone.synchronizer.synchronize();

  const state = await readSyncedState(await account.installApp());

  expect(state).toMatchObject({
    records: [
      { text: "blunt", editedDefinition: "very direct", enrichStatus: "ready" },
      { text: "candid" },
      { text: "thrive" },
    ],
    schedules: { [wordId]: { stage: "learning", reps: 1 } },
    lessons: [{ id: lessonId, positionSec: 42.5 }],
    settings: { defaultSpeed: 1.5 },
  });
});

test("offline edits of different fields are both kept", async ({ account }) => {
  const {
    devices: [phone, tablet],
    wordIds: [wordId],
  } = account;
  await phone.words.updateWord(wordId, { editedDefinition: "very direct" });
  await tablet.words.updateWord(wordId, { note: "from a meeting" });

  await account.synchronizeAll();

  expect(await readWordRecord(phone, wordId)).toMatchObject({
    editedDefinition: "very direct",
    note: "from a meeting",
  });
});

test("an edit that arrives after a delete does not revive the word", async ({ account }) => {
  const {
    devices: [phone, tablet],
    wordIds: [wordId],
  } = account;
  await phone.words.deleteWord(wordId);
  await tablet.words.updateWord(wordId, { note: "from a meeting" });

  await account.synchronizeAll();

  expect(await readWordRecord(tablet, wordId)).toMatchObject({ isDeleted: true });
});

test("a push repeated after a lost response does not undo a later edit", async ({ account }) => {
  const {
    devices: [phone, tablet],
    wordIds: [wordId],
  } = account;
  await phone.words.updateWord(wordId, { note: "first" });
  phone.environment.sendRequest = async (request) => {
    await fetch(request);
    throw new TypeError("The response was lost");
  };
  await phone.synchronizer.flushOutbox();
  phone.environment.sendRequest = fetch;
  await tablet.words.updateWord(wordId, { note: "second" });
  await tablet.synchronizer.synchronize();

  await phone.synchronizer.synchronize();

  expect(await readWordRecord(phone, wordId)).toMatchObject({ note: "second" });
});

test("a device whose clock is behind still moves the position", async ({ account }) => {
  const {
    devices: [phone, tablet],
    lessonId,
  } = account;
  await phone.lessons.savePosition(lessonId, 10);
  await account.synchronizeAll();
  tablet.environment.clockOffsetMs = -86_400_000;
  await tablet.lessons.savePosition(lessonId, 20);

  await account.synchronizeAll();

  expect((await readSyncedState(phone)).lessons).toMatchObject([{ positionSec: 20 }]);
});

test("an operation above the request size limit blocks no other operation", async ({ account }) => {
  const {
    devices: [phone, tablet],
    wordIds: [invalidWordId, validWordId],
  } = account;
  await phone.words.updateWord(invalidWordId, { note: "x".repeat(1.1e6) });
  await phone.words.updateWord(validWordId, { note: "valid" });

  await phone.synchronizer.pushOutbox();
  await tablet.synchronizer.synchronize();

  expect(await readWordRecord(tablet, validWordId)).toMatchObject({ note: "valid" });
});

const INVALID_NOTES = {
  "above the field limit": "x".repeat(501),
  "with a NUL character": "a\0b",
  "with half of a surrogate pair": "a\uD83D",
};

for (const [description, note] of Object.entries(INVALID_NOTES)) {
  test(`an edit ${description} is reverted and blocks no other operation`, async ({ account }) => {
    const {
      devices: [phone, tablet],
      wordIds: [invalidWordId, validWordId],
    } = account;
    await phone.words.updateWord(invalidWordId, { note });
    await phone.words.updateWord(validWordId, { note: "valid" });

    await account.synchronizeAll();

    expect(await phone.database.read(countUnsyncedRows)).toBe(0);
    expect(await readWordRecord(tablet, validWordId)).toMatchObject({ note: "valid" });
    expect(await readWordRecord(phone, invalidWordId)).toMatchObject({ note: null });
  });

  test(`a new word with a note ${description} reaches other devices`, async ({ account }) => {
    const [phone, tablet] = account.devices;
    await phone.words.addWords([{ text: "leverage", source: "import", note }]);
    const wordId = phone.words.getWordId("leverage");
    await phone.reviews.recordAnswer(wordId, "knew");

    await account.synchronizeAll();

    expect((await readSyncedState(tablet)).schedules[wordId]).toMatchObject({ reps: 1 });
  });
}
