import { screen } from "@testing-library/react-native";

import { openTab, press, renderApp, setOnline, typeText } from "@test/renderApp";

async function submitWords(text: string) {
  await press("Add words");
  await typeText("Words or phrases", text);
  await press("Add");
}

test("acceptance check 2: a repeated word creates two New words and one duplicate", async () => {
  await renderApp();

  await submitWords("resilient, candid, resilient");

  expect(screen.getByText("2 added, 1 duplicate")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "2 New" })).toBeOnTheScreen();
});

test("acceptance check 4: a word added offline is enriched when the connection returns", async () => {
  const { adapters } = await renderApp();
  await setOnline(adapters, false);
  await submitWords("leverage");
  await openTab("Words");
  expect(screen.getByText("Waiting for a connection")).toBeOnTheScreen();

  await setOnline(adapters, true);

  expect(screen.getByText("a sample adjective meaning of leverage")).toBeOnTheScreen();
});

test("pasted lines are separate words", async () => {
  await renderApp();

  await submitWords("1. blunt\r\n- put up with\n\nthrive.");

  expect(screen.getByText("3 added")).toBeOnTheScreen();
});

test("a rejected entry stays in the field with its reason", async () => {
  await renderApp();

  await submitWords("blunt, 24/7");

  expect(screen.getByLabelText("Words or phrases")).toHaveDisplayValue("24/7");
  expect(screen.getByText(/“24\/7”: Use only letters/)).toBeOnTheScreen();
});

test("more than 50 words are refused and stay in the field", async () => {
  await renderApp();
  const text = Array(51).fill("blunt").join(",");

  await submitWords(text);

  expect(screen.getByLabelText("Words or phrases")).toHaveDisplayValue(text);
  expect(screen.getByText(/Add up to 50 at a time/)).toBeOnTheScreen();
});

test("typed text survives closing the sheet", async () => {
  await renderApp();
  await press("Add words");
  await typeText("Words or phrases", "wistf");

  await press("Close");
  await press("Add words");

  expect(screen.getByLabelText("Words or phrases")).toHaveDisplayValue("wistf");
});
