import { screen } from "@testing-library/react-native";

import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { press, renderApp } from "@test/renderApp";
import { addWords } from "@test/session";

/** Relaunches the app after the server has accepted "blunt" and refused "candid". */
async function renderFullAccount() {
  const adapters = createFakeAdapters();
  const learner = adapters.server.getLearner("learner");
  learner.maxWordCount = 1;
  await renderApp({ adapters, seed: (services) => addWords(services, "blunt", "candid") });
  return learner;
}

test("Home names a word that was refused at the word limit", async () => {
  await renderFullAccount();

  expect(screen.getByText(/Your word list is full.*Not saved: candid$/)).toBeOnTheScreen();
});

test("Try again saves a refused word once the account has capacity", async () => {
  const learner = await renderFullAccount();
  learner.maxWordCount = 2;

  await press("Try again");

  expect(screen.getByRole("button", { name: "2 New" })).toBeOnTheScreen();
});

test("cancelling Don't save keeps the refused words", async () => {
  await renderFullAccount();

  await press("Don't save");
  await press("Cancel");

  expect(screen.getByText(/Not saved: candid/)).toBeOnTheScreen();
});

test("confirming Don't save removes the banner", async () => {
  await renderFullAccount();

  await press("Don't save");
  await press("Remove");

  expect(screen.queryByText(/Your word list is full/)).toBeNull();
});
