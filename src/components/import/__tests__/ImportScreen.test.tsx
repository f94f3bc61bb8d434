import { screen } from "@testing-library/react-native";

import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { openTab, press, renderApp } from "@test/renderApp";
import { addWords } from "@test/session";

const VALID_WORDS =
  "resilient candid leverage thrive blunt mitigate refute imply wistful elated dread".split(" ");

async function openImport() {
  await press("Add words");
  await press("Import file");
}

async function chooseFile(
  text: string,
  { fileName = "words.csv", savedTexts = [] as string[] } = {},
) {
  const adapters = createFakeAdapters();
  adapters.documentExchange.selectFile(fileName, text);
  await renderApp({ adapters, seed: (services) => addWords(services, ...savedTexts) });
  await openTab("Words");
  await openImport();
  await press("Choose a file");
  return adapters;
}

function buildWordTexts(wordCount: number) {
  return Array.from({ length: wordCount }, (_, index) =>
    `w${index}`.replace(/\d/g, (digit) => "bcdfghjklm".charAt(Number(digit))),
  );
}

test("acceptance check 7: a 12-row CSV with one invalid row previews and creates 11 words", async () => {
  await chooseFile(["word", "24/7", ...VALID_WORDS].join("\n"));
  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(11);
  expect(screen.getByText("11 new words · 1 skipped")).toBeOnTheScreen();

  await press("Add selected");

  expect(screen.getByRole("radio", { name: "New 11" })).toBeOnTheScreen();
});

test("an unchecked word is not added", async () => {
  await chooseFile("candid\nblunt");
  await press("blunt", "checkbox");

  await press("Add selected");

  expect(screen.getByText("candid")).toBeOnTheScreen();
  expect(screen.queryByText("blunt")).toBeNull();
});

test("duplicates and skipped rows are listed with their reasons", async () => {
  await chooseFile("candid\nblunt\n24/7\nblunt", { savedTexts: ["candid"] });

  expect(screen.getByText("Already in your words")).toBeOnTheScreen();
  expect(screen.getByText("Repeated in this file")).toBeOnTheScreen();
  expect(screen.getByText(/^Line 3 · Use only letters/)).toBeOnTheScreen();
});

test("choosing another column offers its words", async () => {
  await chooseFile("Word,Synonym\ncandid,frank");

  await press("Synonym", "radio");

  expect(screen.getByRole("checkbox", { name: /^frank/ })).toBeChecked();
});

test("the meaning beside a word appears as its note in Word Detail", async () => {
  await chooseFile("word,translation\ncandid,szczery");
  await press("Add selected");

  await press(/^candid/);

  expect(screen.getByText("szczery")).toBeOnTheScreen();
});

test("a finished import is listed under recent imports", async () => {
  await chooseFile("candid\nblunt", { savedTexts: ["blunt"] });
  await press("Add selected");

  await openImport();

  expect(screen.getByText("1 of 2 words added · Jan 11")).toBeOnTheScreen();
});

test("a file of more than 500 words offers the first 500 that are not saved", async () => {
  const texts = buildWordTexts(502);
  await chooseFile(texts.join("\n"), { savedTexts: texts.slice(0, 1) });
  expect(screen.getByText("Too many words (max 500)")).toBeOnTheScreen();

  await press("Show the first 500 new words");

  expect(screen.getByText("500 of 500 selected")).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox")[0]).toHaveTextContent(/wc$/);
});

test.each([
  ["Unreadable file", "words.xlsx", "candid"],
  ["No words found", "words.csv", "24/7\n42"],
  ["File too large (max 1 MB)", "words.csv", "candid\n".repeat(200_000)],
])("%s is shown for a bad %s", async (title, fileName, text) => {
  await chooseFile(text, { fileName });

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Choose another file" })).toBeOnTheScreen();
});

test("cancelling the picker keeps the preview", async () => {
  const adapters = await chooseFile("candid");
  adapters.documentExchange.pickerResult = null;

  await press("Choose another file");

  expect(screen.getByRole("checkbox", { name: "candid" })).toBeChecked();
});
