import { screen } from "@testing-library/react-native";

import { createSchedule } from "@/domain/schedule";
import { saveSchedules } from "@/storage/scheduleRepository";
import { openTab, press, renderApp } from "@test/renderApp";
import { addWords, advanceDays } from "@test/session";

async function openReview(...texts: string[]) {
  await renderApp({
    async seed(services) {
      await addWords(services, ...texts);
      advanceDays(1);
    },
  });
  await press(/^Review \d+/);
}

async function answer(name: RegExp) {
  await press("Show meaning");
  await press(name);
}

test("acceptance check 11: Knew it at reps 3 and 14 days gives 35 days and Learned", async () => {
  await renderApp({
    async seed(services) {
      const { database, synchronizer } = services;
      const [wordId] = await addWords(services, "blunt");
      await synchronizer.synchronize();
      const schedule = createSchedule("2027-01-01");
      Object.assign(schedule, { stage: "learning", reps: 3, intervalDays: 14 });
      await database.write([], (sql) => saveSchedules(sql, [{ wordId: wordId!, schedule }]));
    },
  });
  await press("Review 1");

  await answer(/^Knew it/);

  await press("Done");
  await openTab("Words");
  expect(screen.getByRole("button", { name: /^blunt/ })).toHaveTextContent(/LearnedIn 35 days$/);
});

test("the meaning is hidden until the learner asks for it", async () => {
  await openReview("blunt");
  expect(screen.queryByText(/meaning of blunt/)).toBeNull();

  await press("Show meaning");

  expect(screen.getByText("A sample adjective meaning of blunt.")).toBeOnTheScreen();
});

test("each answer button shows the next interval", async () => {
  await openReview("blunt");

  await press("Show meaning");

  expect(screen.getByRole("button", { name: /^Knew it/ })).toHaveTextContent(/Tomorrow$/);
});

test("a round takes at most 20 words", async () => {
  await openReview(...[..."abcdefghijklmnopqrstuvwxy"].map((letter) => `word ${letter}`));

  expect(screen.getByText("1 of 20")).toBeOnTheScreen();
});

test("Undo makes the answered word due again", async () => {
  await openReview("blunt", "candid");
  await answer(/^Knew it/);

  await press("Undo");
  await press("Close");

  expect(screen.getByRole("button", { name: "Review 2" })).toBeOnTheScreen();
});

test("the summary counts the known words", async () => {
  await openReview("blunt", "candid");

  await answer(/^Knew it/);
  await answer(/^Forgot/);

  expect(screen.getByText("You knew 1 of 2")).toBeOnTheScreen();
});

test("with nothing due, the learner can practise", async () => {
  await renderApp({ seed: (services) => addWords(services, "blunt") });

  await press("Practise");

  expect(screen.getByRole("heading", { name: "blunt" })).toBeOnTheScreen();
});
