import { screen } from "@testing-library/react-native";

import type { UserServices } from "@/services/userServices";
import { advanceApp, press, renderApp, setOnline, typeText } from "@test/renderApp";
import { addWords, createLesson } from "@test/session";

async function openCreateLesson(prepare?: (services: UserServices) => Promise<unknown>) {
  const app = await renderApp({
    async seed(services) {
      await addWords(services, "blunt", "candid", "thrive");
      await prepare?.(services);
    },
  });
  await press("Create lesson");
  return app;
}

async function openSource(name: RegExp) {
  await press("Add words to the lesson");
  await press(name);
}

async function typeWords(text: string) {
  await openSource(/^Type words/);
  await typeText("Words or phrases", text);
  await press("Add");
}

test("Generate is disabled with fewer than three words", async () => {
  await openCreateLesson();

  await press(/^blunt/, "checkbox");

  expect(screen.getByText("Choose at least 2 more words")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Generate" })).toBeDisabled();
});

test("Generate creates a lesson with the chosen words and length", async () => {
  const { server } = await openCreateLesson();
  await press("Add all");
  await press(/^5/, "radio");

  await press("Generate");

  const [lesson] = server.getLearner("learner").lessons.values();
  expect(lesson).toMatchObject({ targetMinutes: 5, wordIds: { length: 3 } });
});

test("a target that the words cannot fill is explained beforehand", async () => {
  await openCreateLesson();
  await press("Add all");

  await press(/^15/, "radio");

  expect(screen.getByText(/about 9 minutes. Add 2 more words/)).toBeOnTheScreen();
});

test("a suggestion says why it is suggested", async () => {
  await openCreateLesson((services) =>
    services.reviews.recordAnswer(services.words.getWordId("blunt"), "forgot"),
  );

  expect(screen.getByRole("checkbox", { name: /^blunt/ })).toHaveTextContent(/Forgotten once/);
});

test("a typed word joins the lesson when it becomes ready", async () => {
  const { adapters } = await openCreateLesson();
  await setOnline(adapters, false);
  await typeWords("wistful");
  expect(screen.getByRole("button", { name: "Remove wistful, not ready" })).toBeOnTheScreen();

  await setOnline(adapters, true);

  expect(screen.getByText("1 of 3–10")).toBeOnTheScreen();
});

test("a lesson takes at most ten words", async () => {
  await openCreateLesson();

  await typeWords([..."abcdefghijkl"].map((letter) => `word ${letter}`).join(","));

  expect(screen.getByText("10 of 3–10")).toBeOnTheScreen();
});

test("a word without a meaning cannot be chosen from the saved words", async () => {
  await openCreateLesson((services) => addWords(services, "resiliant"));

  await openSource(/^From my words/);

  expect(screen.getByRole("checkbox", { name: /^resiliant/ })).toBeDisabled();
});

test("a topic word is saved and selected", async () => {
  await openCreateLesson();
  await openSource(/^From topic/);
  await press(/Job interviews/);

  await press(/^leverage/, "checkbox");
  await press(/^Done/);

  expect(screen.getByRole("button", { name: "Remove leverage" })).toBeOnTheScreen();
});

test("the weekly limit opens the upgrade sheet with the next free date", async () => {
  await openCreateLesson(async (services) => {
    for (let count = 0; count < 3; count++) await createLesson(services);
  });
  await press("Add all");

  await press("Generate");
  await advanceApp();

  expect(screen.getByText("Earword Premium")).toBeOnTheScreen();
  expect(screen.getAllByText(/next free lesson is on Monday 18 January/)).not.toHaveLength(0);
});

test("three pending words ask the learner to wait, not to choose more", async () => {
  const { server } = await openCreateLesson();
  server.expiredTokens.add("learner");

  await typeWords("wistful, elated, dread");

  expect(screen.getByText("Waiting for the meanings of your words")).toBeOnTheScreen();
});

test("a typed word that has no meaning is named as left out", async () => {
  await openCreateLesson();

  await typeWords("resiliant");
  await advanceApp(5000);

  expect(screen.getByText(/^We have no meaning for “resiliant”/)).toBeOnTheScreen();
});
