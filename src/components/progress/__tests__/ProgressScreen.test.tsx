import { screen } from "@testing-library/react-native";

import type { UserServices } from "@/services/userServices";
import { openTab, press, renderApp } from "@test/renderApp";
import { addWords, advanceDays } from "@test/session";

/** Leaves "candid" Learned today and "blunt" New. */
async function seedLearnedWord(services: UserServices) {
  const [wordId] = await addWords(services, "candid", "blunt");
  for (const intervalDays of [1, 1, 3, 8]) {
    advanceDays(intervalDays);
    await services.reviews.recordAnswer(wordId!, "knew");
  }
}

test("without words, Progress invites the learner to save one", async () => {
  await renderApp();

  await openTab("Progress");

  expect(screen.getByRole("button", { name: "Save a word" })).toBeOnTheScreen();
});

test("Progress shows the streak and the stage counts", async () => {
  await renderApp({ seed: seedLearnedWord });

  await openTab("Progress");

  expect(screen.getByText("1-day streak")).toBeOnTheScreen();
  for (const name of ["1 New", "0 Learning", "1 Learned"]) {
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
});

test("the chart has a text alternative", async () => {
  await renderApp({ seed: seedLearnedWord });

  await openTab("Progress");

  const name = /This week: 1 word\. Week of January 11: 0 words\./;
  expect(screen.getByRole("img", { name })).toBeOnTheScreen();
});

test("a review starts the streak on the Progress tab that is already mounted", async () => {
  await renderApp({ seed: (services) => addWords(services, "candid") });
  await openTab("Progress");
  expect(screen.getByText("No streak yet")).toBeOnTheScreen();

  await openTab("Home");
  await press("Practise");
  await press("Show meaning");
  await press(/Knew it/);
  await press("Close");
  await openTab("Progress");

  expect(screen.getByText("1-day streak")).toBeOnTheScreen();
});
