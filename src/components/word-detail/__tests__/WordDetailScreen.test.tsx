import { screen } from "@testing-library/react-native";

import type { UserServices } from "@/services/userServices";
import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { advanceApp, openTab, press, renderApp, typeText } from "@test/renderApp";
import { addWords } from "@test/session";

type Prepare = (services: UserServices, wordId: string) => Promise<unknown>;

async function openWord(text: string, prepare?: Prepare, adapters = createFakeAdapters()) {
  await renderApp({
    adapters,
    async seed(services) {
      const [wordId] = await addWords(services, text);
      await prepare?.(services, wordId!);
    },
  });
  await openTab("Words");
  await press(new RegExp(`^${text}`));
}

test("acceptance check 3: a pending word gets its definition and examples", async () => {
  const adapters = createFakeAdapters();
  await renderApp({ adapters });
  adapters.server.switches.unreachable = true;
  await typeText("Add a word", "candid");
  await press("Add");
  await press("View");
  expect(screen.getByLabelText("Finding the meaning")).toBeOnTheScreen();

  adapters.server.switches.unreachable = false;
  await advanceApp(60_000);

  expect(screen.getByText("A sample adjective meaning of candid.")).toBeOnTheScreen();
  expect(screen.getAllByText(/sentence/)).toHaveLength(2);
});

test("the pronunciation and the collocations are shown", async () => {
  await openWord("candid");

  expect(screen.getByText("adjective · /\u2060ˈsæmpəl/")).toBeOnTheScreen();
  expect(screen.getByText("really candid")).toBeOnTheScreen();
});

test("an unknown word shows the failure with Retry", async () => {
  await openWord("resiliant");

  expect(screen.getByText("Couldn't generate")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
});

test("taking a spelling suggestion shows the corrected word's meaning", async () => {
  await openWord("resiliant");

  await press("resilient");

  expect(screen.getByText("A sample adjective meaning of resilient.")).toBeOnTheScreen();
});

test("writing a meaning makes an unknown word ready and invites an example", async () => {
  await openWord("resiliant");

  await press("Write a meaning");
  await typeText("Meaning", "strong again");
  await press("Save");

  expect(screen.getByText("Strong again.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add a sentence" })).toBeOnTheScreen();
});

test("an inflected word offers to save its headword instead", async () => {
  await openWord("thriving");

  await press("Save “thrive” instead");

  expect(screen.getByRole("heading", { name: "thrive" })).toBeOnTheScreen();
  expect(screen.queryByText(/You saved/)).toBeNull();
});

test("switching the sense changes the part of speech", async () => {
  await openWord("candid");

  await press(/^Use this meaning/);

  expect(screen.getByText("noun · /\u2060ˈsæmpəl/")).toBeOnTheScreen();
});

test("Undo after switching the sense restores the learner's meaning", async () => {
  await openWord("candid", (services, wordId) =>
    services.words.updateWord(wordId, { editedDefinition: "my own meaning" }),
  );
  await press(/^Use this meaning/);

  await press("Undo");

  expect(screen.getByText("My own meaning.")).toBeOnTheScreen();
});

test("an edited example replaces the original", async () => {
  await openWord("candid");

  await press("Edit");
  await typeText("Example 1", "Be candid with me.");
  await press("Save");

  expect(screen.getByText("Be candid with me.")).toBeOnTheScreen();
});

test("correcting the spelling shows the new word", async () => {
  await openWord("candid");

  await press("Edit");
  await typeText("Spelling", "candor");
  await press("Save");

  expect(screen.getByRole("heading", { name: "candor" })).toBeOnTheScreen();
});

test("leaving the editor with changes asks first", async () => {
  await openWord("candid");
  await press("Edit");
  await typeText("Your note", "from a meeting");

  await press("Close");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

test("Reset to New returns a learning word to New", async () => {
  await openWord("candid", (services, wordId) => services.reviews.recordAnswer(wordId, "knew"));

  await press("Reset to New");

  expect(screen.getByText("New")).toBeOnTheScreen();
});

test("deleting the word returns to the list without it", async () => {
  await openWord("candid");

  await press("Delete word");

  expect(screen.getByText("No words yet")).toBeOnTheScreen();
});
