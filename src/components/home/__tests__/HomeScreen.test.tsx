import { fireEvent, screen } from "@testing-library/react-native";

import { advanceApp, press, renderApp, typeText } from "@test/renderApp";
import { addWords } from "@test/session";

test("the quick-add field saves several words", async () => {
  await renderApp();

  await typeText("Add a word", "blunt, candid");
  await press("Add");

  expect(screen.getByRole("button", { name: "2 New" })).toBeOnTheScreen();
});

test("words become due when the day changes while Home is open", async () => {
  await renderApp({ seed: (services) => addWords(services, "blunt") });

  jest.setSystemTime(new Date(2027, 0, 11, 23, 59, 30));
  await advanceApp(60_000);

  expect(screen.getByRole("button", { name: "Review 1" })).toBeOnTheScreen();
});

test("an expired session offers sign-in and keeps the words visible", async () => {
  const { server } = await renderApp({ seed: (services) => addWords(services, "blunt") });

  server.expiredTokens.add("learner");
  await advanceApp(60_000);

  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "1 New" })).toBeOnTheScreen();
});

test("a tap on a toast's message dismisses it", async () => {
  await renderApp();
  await typeText("Add a word", "blunt");
  await press("Add");

  fireEvent.press(screen.getByText("1 added"));

  expect(screen.queryByRole("button", { name: "View" })).toBeNull();
});

test("large text shortens the quick-add placeholder", async () => {
  await renderApp({ fontScale: 2 });

  expect(screen.getByPlaceholderText("Add words")).toBeOnTheScreen();
});
