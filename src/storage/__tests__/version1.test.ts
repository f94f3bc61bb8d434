import { readFileSync } from "node:fs";
import path from "node:path";

import type { LessonLine, LessonRecord, SyncOperation } from "@/api/types";
import type { ReviewEvent, Schedule } from "@/domain/schedule";
import type { SqlExecutor } from "@/platform/adapters";
import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { SqlJsDriver } from "@test/fakes/sqlJsDriver";
import { getWord, openSession } from "@test/session";

import { Database } from "../database";
import { DOWNLOAD_PREFERENCES, DOWNLOAD_REQUESTS, KNOWN_LESSON_IDS } from "../downloadRepository";
import { getLesson, getTranscript } from "../lessonRepository";
import { getPendingOperations } from "../outboxRepository";
import { REMINDER_OFFER_ANSWER } from "../reminderRepository";
import { getAllReviewEvents } from "../reviewEventRepository";
import { queryColumn } from "../sqlHelpers";
import { ACCOUNT, REFUSED_WORDS, SETTINGS, SYNC_CURSOR } from "../storedValues";
import { getValue, type StoredValue } from "../valueRepository";

// The expected values have the app's current types. A new required field therefore fails the type
// check until it is added here, and then fails its test until a migration supplies it.

const VERSION_1_DUMP = readFileSync(path.join(__dirname, "version1.sql"), "utf8");
const USER_ID = "585e4695-cf16-5c71-b297-2538ce838c5a";
const CANDID_ID = "a05260d5-8bdb-5474-86d2-44614fe1e01b";
const DOWNLOADED_LESSON_ID = "00000000-0000-4000-8000-000000000005";
const QUEUED_LESSON_ID = "00000000-0000-4000-8000-000000000025";
const AUDIO_SIZE_BYTES = 31_165;
const CREATED_AT = "2027-01-11T12:00:00.000Z";

async function createVersion1Phone() {
  const adapters = createFakeAdapters();
  const sql = await adapters.sqlDriver.open(`earword-${USER_ID}.db`);
  await sql.execute(VERSION_1_DUMP);
  await sql.close();
  await adapters.secretStore.set("session", `{"token":"learner","userId":"${USER_ID}"}`);
  adapters.fileStore
    .getDirectory(USER_ID, "downloads")
    .write(`${DOWNLOADED_LESSON_ID}.m4a`, new Uint8Array(AUDIO_SIZE_BYTES));
  adapters.networkMonitor.setState({ isOnline: false });
  return adapters;
}

async function readMigratedDatabase<Result>(task: (sql: SqlExecutor) => Promise<Result>) {
  const { sqlDriver } = await createVersion1Phone();
  return (await Database.open(sqlDriver, USER_ID)).read(task);
}

async function getSchema(sql: SqlExecutor) {
  const statement = "SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name";
  const definitions = await queryColumn<string>(sql, statement);
  return definitions.map((definition) => definition.replace(/\s+/g, " "));
}

function buildValueCase<Value>(storedValue: StoredValue<Value>, expectedValue: NoInfer<Value>) {
  return { storedValue: storedValue as StoredValue<unknown>, expectedValue };
}

test("a migrated database has the schema of a new one", async () => {
  const newDatabase = await Database.open(new SqlJsDriver(), USER_ID);

  expect(await readMigratedDatabase(getSchema)).toEqual(await newDatabase.read(getSchema));
});

test.each([
  buildValueCase(ACCOUNT, {
    user: {
      id: USER_ID,
      authSubject: "learner",
      email: "learner@example.com",
      entitlement: "free",
      createdAt: CREATED_AT,
    },
    lessonQuota: { weeklyLimit: 3, remainingCount: 3, nextAvailableAt: null },
  }),
  buildValueCase(DOWNLOAD_PREFERENCES, { isAutomatic: true, isWifiOnly: true }),
  buildValueCase(DOWNLOAD_REQUESTS, [QUEUED_LESSON_ID]),
  buildValueCase(KNOWN_LESSON_IDS, [QUEUED_LESSON_ID, DOWNLOADED_LESSON_ID]),
  buildValueCase(REFUSED_WORDS, [
    {
      id: "4263e764-a69b-5d6a-97a5-7a0a87114fed",
      text: "leverage",
      source: "import",
      gloss: null,
      note: "from a meeting",
      senseIndex: 0,
      editedDefinition: null,
      editedExamples: null,
      entry: null,
      enrichStatus: "pending",
      spellingSuggestions: [],
      createdAt: CREATED_AT,
      createdLocalDate: "2027-01-11",
      updatedAt: CREATED_AT,
      isDeleted: false,
    },
  ]),
  buildValueCase(REMINDER_OFFER_ANSWER, "accepted"),
  buildValueCase(SETTINGS, {
    reminderStart: "08:00",
    reminderEnd: "20:00",
    maxRemindersPerDay: 1,
    defaultSpeed: 1.5,
    autoplayNextLesson: false,
  }),
  buildValueCase(SYNC_CURSOR, { epoch: "3669c773-bd2a-448d-ad43-97006570dff5", revision: 15 }),
])("the value $storedValue.key is kept", async ({ storedValue, expectedValue }) => {
  expect(await readMigratedDatabase((sql) => getValue(sql, storedValue))).toEqual(expectedValue);
});

test("a review event is kept", async () => {
  expect(await readMigratedDatabase(getAllReviewEvents)).toEqual<ReviewEvent[]>([
    {
      id: "00000000-0000-4000-8000-000000000006",
      wordId: CANDID_ID,
      type: "knew",
      atMs: Date.parse(CREATED_AT),
      localDate: "2027-01-11",
      targetEventId: null,
    },
  ]);
});

test("a lesson is kept, with its position", async () => {
  const lesson = await readMigratedDatabase((sql) => getLesson(sql, DOWNLOADED_LESSON_ID));

  expect(lesson).toEqual<LessonRecord>({
    id: DOWNLOADED_LESSON_ID,
    title: "Blunt, candid and 1 more",
    wordIds: expect.arrayContaining([CANDID_ID]),
    words: expect.arrayContaining<LessonRecord["words"][number]>([
      { wordId: CANDID_ID, headword: "candid", partOfSpeech: "adjective", ipa: null },
    ]),
    targetMinutes: 5,
    status: "ready",
    generationStep: "audio",
    progressPercent: 50,
    generationStartedAt: CREATED_AT,
    errorCode: null,
    durationSec: 12,
    audioSizeBytes: AUDIO_SIZE_BYTES,
    audioSha256: "b1c18ce76ab2df5c12bde0c849125974461dd6720a3125b2684b8e57b498883b",
    positionSec: 7,
    listenedAt: CREATED_AT,
    completedAt: null,
    createdAt: CREATED_AT,
    isDeleted: false,
  });
});

test("a transcript is kept", async () => {
  const lines = await readMigratedDatabase((sql) => getTranscript(sql, DOWNLOADED_LESSON_ID));

  expect(lines).toContainEqual<LessonLine>({
    startSec: 0,
    text: "Welcome to your sample lesson.",
    wordId: null,
    lineType: "chapter",
  });
});

test("an unsynced edit is kept", async () => {
  const operations = await readMigratedDatabase((sql) => getPendingOperations(sql, 10));

  expect(operations).toContainEqual<SyncOperation>({
    operationId: "00000000-0000-4000-8000-000000000027",
    type: "updateWord",
    wordId: CANDID_ID,
    fields: { note: "from a podcast" },
  });
});

describe("an offline launch", () => {
  test("finds a word by its text, with its meaning and note", async () => {
    const { services } = await openSession(await createVersion1Phone());

    expect(await getWord(services, "candid")).toMatchObject({
      definition: "a sample adjective meaning of candid",
      note: "from a podcast",
    });
  });

  test("keeps a word's schedule", async () => {
    const { services } = await openSession(await createVersion1Phone());

    expect((await getWord(services, "candid"))?.schedule).toEqual<Schedule>({
      stage: "learning",
      intervalDays: 1,
      ease: 2.6,
      reps: 1,
      lapses: 0,
      dueDate: "2027-01-12",
      lastReviewedAtMs: Date.parse(CREATED_AT),
      learnedDates: [],
    });
  });

  test("keeps a download", async () => {
    const { services } = await openSession(await createVersion1Phone());

    expect(await services.downloads.getAudioUri(DOWNLOADED_LESSON_ID)).not.toBeNull();
  });
});
