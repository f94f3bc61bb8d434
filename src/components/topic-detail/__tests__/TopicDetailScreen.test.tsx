import { fireEvent, screen } from "@testing-library/react-native";

import { advanceApp, openTab, press, renderApp, setOnline } from "@test/renderApp";
import { getWord, openSession } from "@test/session";

async function openTopic() {
  const { adapters } = await renderApp();
  await openTab("Topics");
  await press(/^Job interviews/);
  return adapters;
}

test("acceptance check 5: a long press copies the word, with a toast and a haptic tick", async () => {
  const adapters = await openTopic();

  fireEvent(screen.getByText("candid"), "longPress");
  await advanceApp();

  expect(adapters.clipboard.text).toBe("candid");
  expect(adapters.haptics.playedEffects).toEqual(["tick"]);
  expect(screen.getByText("Copied")).toBeOnTheScreen();
});

test("acceptance check 6: a word added from a topic is a New word with source topic", async () => {
  const adapters = await openTopic();

  await press(/^Add candid/);
  await press("Back");
  await openTab("Words");

  expect(screen.getByRole("button", { name: /^candid/ })).toHaveTextContent(/New/);
  const { services } = await openSession(adapters);
  expect(await getWord(services, "candid")).toMatchObject({ source: "topic" });
});

test("a screen reader action copies the word", async () => {
  const adapters = await openTopic();

  fireEvent(screen.getByRole("button", { name: /^Add candid/ }), "accessibilityAction", {
    nativeEvent: { actionName: "longpress" },
  });
  await advanceApp();

  expect(adapters.clipboard.text).toBe("candid");
});

test("a word saved offline opens Word Detail with its gloss", async () => {
  await setOnline(await openTopic(), false);
  await press(/^Add candid/);

  await press(/^candid, saved/);

  expect(screen.getByRole("heading", { name: "candid" })).toBeOnTheScreen();
  expect(screen.getByText(/honest and open/i)).toBeOnTheScreen();
});

test("Add all saves the remaining words and updates the topic's card", async () => {
  await openTopic();
  await press(/^Add candid/);

  await press("Add all");
  await press("Back");

  expect(screen.getByText("29 words added")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Job interviews/ })).toHaveTextContent(/all\ssaved/);
});

test("the lesson button opens Create Lesson with ten of the topic's words", async () => {
  await openTopic();

  await press("Create lesson");

  expect(screen.getAllByRole("button", { name: /^Remove / })).toHaveLength(10);
});
