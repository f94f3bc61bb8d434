import type { WordFields } from "@/api/types";
import { getLesson } from "@/storage/lessonRepository";
import { addWords, advanceDays, createLesson, getWord, openSession } from "@test/session";

async function openSessionWithReviewedWord(text = "blunt") {
  const { services } = await openSession();
  const [wordId] = await addWords(services, text);
  await services.words.updateWord(wordId!, { editedDefinition: "my own meaning" });
  await services.reviews.recordAnswer(wordId!, "knew");
  return { services, wordId: wordId! };
}

test("a saved word in another case is a duplicate", async () => {
  const { services } = await openSession();
  await addWords(services, "blunt");

  const result = await services.words.addWords([{ text: " BLUNT", source: "manual" }]);

  expect(result).toMatchObject({ addedWordIds: [], duplicates: [{ text: "BLUNT" }] });
});

test("restoring a deleted word keeps its edits and progress", async () => {
  const { services, wordId } = await openSessionWithReviewedWord();
  await services.words.deleteWord(wordId);

  await services.words.restoreWord(wordId);

  expect(await getWord(services, "blunt")).toMatchObject({
    definition: "my own meaning",
    schedule: { reps: 1 },
  });
});

test("adding a deleted word again makes it New", async () => {
  const { services, wordId } = await openSessionWithReviewedWord();
  await services.words.deleteWord(wordId);

  await addWords(services, "blunt");

  expect((await getWord(services, "blunt"))?.schedule).toMatchObject({ stage: "new", reps: 0 });
});

test("replacing the spelling keeps edits and progress", async () => {
  const { services, wordId } = await openSessionWithReviewedWord("thriving");

  await services.words.replaceSpelling(wordId, "thrive");

  expect(await getWord(services, "thrive")).toMatchObject({
    definition: "my own meaning",
    schedule: { reps: 1 },
  });
});

test("replacing the spelling deletes the previous word", async () => {
  const { services, wordId } = await openSessionWithReviewedWord("thriving");

  await services.words.replaceSpelling(wordId, "thrive");

  expect(await getWord(services, "thriving")).toBeUndefined();
});

describe("replacing the spelling with a saved word", () => {
  async function replaceSpelling(misspeltFields: WordFields, savedFields: WordFields = {}) {
    const { services } = await openSession();
    const [misspeltId, savedId] = await addWords(services, "resiliant", "resilient");
    await services.words.updateWord(misspeltId!, misspeltFields);
    await services.words.updateWord(savedId!, savedFields);
    await services.words.replaceSpelling(misspeltId!, "resilient");
    await services.synchronizer.synchronize();
    return {
      misspeltWord: await getWord(services, "resiliant"),
      savedWord: await getWord(services, "resilient"),
      toast: services.toasts.store.getState().toast,
    };
  }

  test.each([
    [null, "from a podcast"],
    ["from a podcast", "from a podcast"],
    ["from work", "from work\nfrom a podcast"],
  ])("turns its note %j into %j", async (note, expectedNote) => {
    const { savedWord } = await replaceSpelling({ note: "from a podcast" }, { note });

    expect(savedWord?.note).toBe(expectedNote);
  });

  test("moves the edits to it", async () => {
    const edits = { editedDefinition: "tough", editedExamples: ["I am resilient."] };

    const { savedWord } = await replaceSpelling(edits);

    expect(savedWord).toMatchObject({ definition: "tough", examples: ["I am resilient."] });
  });

  test("deletes the previous word", async () => {
    const { misspeltWord } = await replaceSpelling({ note: "from a podcast" });

    expect(misspeltWord).toBeUndefined();
  });

  test("says why both words stay", async () => {
    const { toast } = await replaceSpelling(
      { editedDefinition: "tough" },
      { editedDefinition: "strong" },
    );

    expect(toast?.message).toBe(
      "“resilient” is already saved with other notes, so both words stay.",
    );
  });

  test.each<[string, WordFields, WordFields]>([
    ["the notes exceed the limit", { note: "a".repeat(300) }, { note: "b".repeat(300) }],
    ["the meanings differ", { editedDefinition: "tough" }, { editedDefinition: "strong" }],
    ["the examples differ", { editedExamples: ["Be tough."] }, { editedExamples: ["Be strong."] }],
  ])("keeps both words when %s", async (_, misspeltFields, savedFields) => {
    expect(await replaceSpelling(misspeltFields, savedFields)).toMatchObject({
      misspeltWord: misspeltFields,
      savedWord: savedFields,
    });
  });
});

test("a deleted word leaves the word list of a ready lesson", async () => {
  const { services } = await openSession();
  const lessonId = await createLesson(services, ["blunt", "candid", "thrive"]);

  await services.words.deleteWord(services.words.getWordId("candid"));

  expect(await services.database.read((sql) => getLesson(sql, lessonId))).toMatchObject({
    status: "ready",
    wordIds: ["blunt", "thrive"].map((text) => services.words.getWordId(text)),
  });
});

test("a review sorts after the word's history when the clock has gone back", async () => {
  const { services } = await openSession();
  const [wordId] = await addWords(services, "blunt");
  const firstEvent = await services.reviews.recordAnswer(wordId!, "knew");
  advanceDays(-3);

  const secondEvent = await services.reviews.recordAnswer(wordId!, "forgot");

  expect(secondEvent!.atMs).toBeGreaterThan(firstEvent!.atMs);
});

describe("replacing the spelling keeps the schedule", () => {
  async function addReviewedWord() {
    const { services } = await openSession();
    const lessonId = await createLesson(services);
    const wordId = services.words.getWordId("blunt");
    await services.lessons.completeLesson(lessonId);
    for (const dayCount of [1, 1, 3]) {
      advanceDays(dayCount);
      await services.reviews.recordAnswer(wordId, "knew");
    }
    const { stage, reps, dueDate } = (await getWord(services, "blunt"))!.schedule;
    return { services, wordId, expectedSchedule: { stage, reps, dueDate } };
  }

  test("of a word that was first heard in a lesson", async () => {
    const { services, wordId, expectedSchedule } = await addReviewedWord();

    await services.words.replaceSpelling(wordId, "bluntly");

    expect((await getWord(services, "bluntly"))?.schedule).toMatchObject(expectedSchedule);
  });

  test("when the learner changes it back", async () => {
    const { services, wordId, expectedSchedule } = await addReviewedWord();
    const newWordId = await services.words.replaceSpelling(wordId, "bluntly");

    await services.words.replaceSpelling(newWordId, "blunt");

    expect((await getWord(services, "blunt"))?.schedule).toMatchObject(expectedSchedule);
  });
});
