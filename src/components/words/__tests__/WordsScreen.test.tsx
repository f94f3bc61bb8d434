import { fireEvent, screen } from "@testing-library/react-native";

import { advanceApp, openTab, press, renderApp, typeText } from "@test/renderApp";
import { addWords } from "@test/session";

async function openWords() {
  await renderApp({ seed: (services) => addWords(services, "blunt", "candid") });
  await openTab("Words");
}

async function deleteRow(name: RegExp) {
  fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await advanceApp();
}

test("a row shows the word's stage and due date", async () => {
  await openWords();

  expect(screen.getByRole("button", { name: /^blunt/ })).toHaveTextContent(/NewTomorrow$/);
});

test("searching hides the other words", async () => {
  await openWords();

  await typeText("Search", "cand");

  expect(screen.getByText("candid")).toBeOnTheScreen();
  expect(screen.queryByText("blunt")).toBeNull();
});

test("a stage without words explains how words get there", async () => {
  await openWords();

  await press("Learned 0", "radio");

  expect(screen.getByText("No words in Learned")).toBeOnTheScreen();
});

test("the delete action removes the row", async () => {
  await openWords();

  await deleteRow(/^blunt/);

  expect(screen.queryByText("blunt")).toBeNull();
});

test("Undo restores a deleted row", async () => {
  await openWords();
  await deleteRow(/^blunt/);

  await press("Undo");

  expect(screen.getByText("blunt")).toBeOnTheScreen();
});

test("a search without matches offers to add the word", async () => {
  await openWords();
  await typeText("Search", "wistful");

  await press("Add “wistful”");

  expect(screen.getByRole("button", { name: /^wistful/ })).toBeOnTheScreen();
});

test("a search for an invalid word offers nothing to add", async () => {
  await openWords();

  await typeText("Search", "24/7");

  expect(screen.queryByRole("button", { name: /^Add “/ })).toBeNull();
});

test("a search without matches in one stage can be widened to all words", async () => {
  await openWords();
  await press("Learned 0", "radio");
  await typeText("Search", "cand");

  await press("Search all words");

  expect(screen.getByText("candid")).toBeOnTheScreen();
});

test("a word added after the session expired asks for sign-in", async () => {
  const { server } = await renderApp();
  server.expiredTokens.add("learner");
  await typeText("Add a word", "blunt");
  await press("Add");
  await advanceApp(5000);

  await openTab("Words");

  expect(screen.getByRole("button", { name: /^blunt/ })).toHaveTextContent(/Sign in again on Home/);
});
