import { toLocalDate } from "@/domain/localDate";
import { addWords, advanceDays, getWord, openSession } from "@test/session";

import { getLearnedWeeks, getStreak } from "../progressQueries";

async function openSessionWithWord() {
  const { services } = await openSession();
  const [wordId] = (await addWords(services, "candid")) as [string];
  const answer = () => services.reviews.recordAnswer(wordId, "knew");
  return {
    services,
    wordId,
    answer,
    async learnWord() {
      for (let answerCount = 0; answerCount < 4; answerCount++) {
        const { dueDate } = (await getWord(services, "candid"))!.schedule;
        jest.setSystemTime(new Date(`${dueDate}T12:00`));
        await answer();
      }
    },
    readStreak: () => services.database.read((sql) => getStreak(sql, toLocalDate(new Date()))),
    async readWeeklyCounts() {
      const today = toLocalDate(new Date());
      const weeks = await services.database.read((sql) => getLearnedWeeks(sql, today));
      return weeks.map((week) => week.wordCount);
    },
  };
}

describe("the streak", () => {
  test.each([
    { gapsInDays: [1, 1, 0], expected: { dayCount: 3, includesToday: true } },
    { gapsInDays: [0, 0, 0], expected: { dayCount: 1, includesToday: true } },
    { gapsInDays: [1, 1], expected: { dayCount: 2, includesToday: false } },
    { gapsInDays: [1, 2], expected: { dayCount: 0, includesToday: false } },
    { gapsInDays: [1, 2, 0], expected: { dayCount: 1, includesToday: true } },
  ])("is $expected after reviews followed by gaps of $gapsInDays days", async (scenario) => {
    const { answer, readStreak } = await openSessionWithWord();

    for (const gapInDays of scenario.gapsInDays) {
      await answer();
      advanceDays(gapInDays);
    }

    expect(await readStreak()).toEqual(scenario.expected);
  });

  test("counts a listened event", async () => {
    const { readStreak, services, wordId } = await openSessionWithWord();

    await services.database.write([], (sql) =>
      services.reviews.appendEvents(sql, [wordId], "listened"),
    );

    expect((await readStreak()).dayCount).toBe(1);
  });

  test("ignores an undone answer", async () => {
    const { answer, readStreak, services } = await openSessionWithWord();

    await services.reviews.undoEvent((await answer())!);

    expect((await readStreak()).dayCount).toBe(0);
  });

  test("ignores a reset", async () => {
    const { readStreak, services, wordId } = await openSessionWithWord();

    await services.reviews.resetWord(wordId);

    expect((await readStreak()).dayCount).toBe(0);
  });
});

describe("the weekly counts", () => {
  // learnWord ends on a Sunday.
  test.each([
    { elapsedDays: 0, expectedCounts: [0, 0, 0, 0, 0, 0, 0, 1] },
    { elapsedDays: 1, expectedCounts: [0, 0, 0, 0, 0, 0, 1, 0] },
    { elapsedDays: 49, expectedCounts: [1, 0, 0, 0, 0, 0, 0, 0] },
    { elapsedDays: 50, expectedCounts: [0, 0, 0, 0, 0, 0, 0, 0] },
  ])("are $expectedCounts $elapsedDays days after a word is learned", async (scenario) => {
    const { learnWord, readWeeklyCounts } = await openSessionWithWord();
    await learnWord();

    advanceDays(scenario.elapsedDays);

    expect(await readWeeklyCounts()).toEqual(scenario.expectedCounts);
  });

  test("keep a word that is forgotten later", async () => {
    const { learnWord, readWeeklyCounts, services, wordId } = await openSessionWithWord();
    await learnWord();

    await services.reviews.recordAnswer(wordId, "forgot");

    expect(await readWeeklyCounts()).toContain(1);
  });

  test("omit a deleted word", async () => {
    const { learnWord, readWeeklyCounts, services, wordId } = await openSessionWithWord();
    await learnWord();

    await services.words.deleteWord(wordId);

    expect(await readWeeklyCounts()).not.toContain(1);
  });
});
