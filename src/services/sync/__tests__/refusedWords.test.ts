import type { WordFields } from "@/api/types";
import type { UserServices } from "@/services/userServices";
import { REFUSED_WORDS } from "@/storage/storedValues";
import { getValue } from "@/storage/valueRepository";
import { addWords, advanceTime, getWord, openSession } from "@test/session";

/** The account holds "blunt", and has no capacity for another word. */
async function openFullAccount() {
  const session = await openSession();
  const learner = session.server.getLearner("learner");
  learner.maxWordCount = 1;
  const [savedWordId] = await addWords(session.services, "blunt");
  return { ...session, learner, savedWordId: savedWordId! };
}

async function getRefusedTexts({ database }: UserServices) {
  return (await database.read((sql) => getValue(sql, REFUSED_WORDS))).map((word) => word.text);
}

test("a word above the account's limit leaves the word list", async () => {
  const { services } = await openFullAccount();

  await addWords(services, "candid");

  expect(await getWord(services, "candid")).toBeUndefined();
});

test("a word that is refused twice is listed once", async () => {
  const { services } = await openFullAccount();

  await addWords(services, "candid");
  await addWords(services, "candid");

  expect(await getRefusedTexts(services)).toEqual(["candid"]);
});

test("a word that is refused twice keeps its first note", async () => {
  const { services } = await openFullAccount();
  await services.words.addWords([{ text: "candid", source: "import", note: "from a meeting" }]);
  await services.synchronizer.synchronize();

  await addWords(services, "candid");

  const [record] = await services.database.read((sql) => getValue(sql, REFUSED_WORDS));
  expect(record?.note).toBe("from a meeting");
});

test("a word that is refused twice with different meanings keeps its first note", async () => {
  const { adapters, services } = await openFullAccount();
  async function addEditedWord(fields: WordFields) {
    adapters.networkMonitor.setState({ isOnline: false });
    const [wordId] = await addWords(services, "candid");
    await services.words.updateWord(wordId!, fields);
    adapters.networkMonitor.setState({ isOnline: true });
    await advanceTime(0);
  }
  await addEditedWord({ editedDefinition: "honest", note: "from a meeting" });

  await addEditedWord({ editedDefinition: "frank" });

  const [record] = await services.database.read((sql) => getValue(sql, REFUSED_WORDS));
  expect(record).toMatchObject({ editedDefinition: "frank", note: "from a meeting" });
});

test("a refusal shows a toast", async () => {
  const { services } = await openFullAccount();

  await addWords(services, "candid", "thrive");

  expect(services.toasts.store.getState().toast?.message).toBe(
    "2 words not saved: your word list is full. See Home.",
  );
});

test("a refused Undo is listed", async () => {
  const { services, savedWordId } = await openFullAccount();
  await services.words.deleteWord(savedWordId);
  await addWords(services, "candid");

  await services.words.restoreWord(savedWordId);
  await services.synchronizer.synchronize();

  expect(await getRefusedTexts(services)).toEqual(["blunt"]);
});

test("a word that the learner deleted before its refusal is not listed", async () => {
  const { adapters, services } = await openFullAccount();
  adapters.networkMonitor.setState({ isOnline: false });
  const [wordId] = await addWords(services, "candid");
  await services.words.deleteWord(wordId!);

  adapters.networkMonitor.setState({ isOnline: true });
  await advanceTime(0);

  expect(await getRefusedTexts(services)).toEqual([]);
});

test("a refused word that is added again and accepted is no longer listed", async () => {
  const { services, savedWordId } = await openFullAccount();
  await addWords(services, "candid");
  await services.words.deleteWord(savedWordId);

  await addWords(services, "candid");
  await services.synchronizer.synchronize();

  expect(await getRefusedTexts(services)).toEqual([]);
});

test("a retry uploads the word with its edits and reviews", async () => {
  const { adapters, learner, services, savedWordId } = await openFullAccount();
  adapters.networkMonitor.setState({ isOnline: false });
  const [wordId] = await addWords(services, "candid");
  await services.words.updateWord(wordId!, { note: "from a meeting" });
  await services.reviews.recordAnswer(wordId!, "knew");
  adapters.networkMonitor.setState({ isOnline: true });
  await advanceTime(0);
  await services.words.deleteWord(savedWordId);

  await services.refusedWords.retryWords();
  await advanceTime(0);

  expect(learner.words.get(wordId!)).toMatchObject({ note: "from a meeting", isDeleted: false });
  expect(learner.reviewEvents.size).toBe(1);
});

test("a retry keeps the new note of a word that the server holds as a tombstone", async () => {
  const { learner, services, savedWordId } = await openFullAccount();
  await services.words.deleteWord(savedWordId);
  await addWords(services, "candid");
  await services.synchronizer.synchronize();
  await services.words.addWords([{ text: "blunt", source: "import", note: "direct" }]);
  await services.synchronizer.synchronize();
  learner.maxWordCount = 2;

  await services.refusedWords.retryWords();
  await services.synchronizer.synchronize();

  expect((await getWord(services, "blunt"))?.note).toBe("direct");
});

test("a retry requests the word's meaning at once", async () => {
  const { learner, services } = await openFullAccount();
  await addWords(services, "candid");
  learner.maxWordCount = 2;

  await services.refusedWords.retryWords();
  await advanceTime(0);

  expect((await getWord(services, "candid"))?.enrichStatus).toBe("ready");
});

test("a retry on an account that is still full lists the word again", async () => {
  const { services } = await openFullAccount();
  await addWords(services, "candid");

  await services.refusedWords.retryWords();
  await advanceTime(0);

  expect(await getRefusedTexts(services)).toEqual(["candid"]);
});

test("a spelling can be corrected on a full account", async () => {
  const { services, savedWordId } = await openFullAccount();

  await services.words.replaceSpelling(savedWordId, "bluntly");
  await advanceTime(0);

  expect((await getWord(services, "bluntly"))?.enrichStatus).toBe("ready");
});
