import { EXPECTED_TEXTS } from "./expectedWords";
import { readTexts } from "./readFile";

describe("a line with several words gives each of them", () => {
  test.each([
    ["one line with commas", "candid, put up with, thrive"],
    ["one line with semicolons", "candid; put up with; thrive"],
    [
      "a preamble before a line with commas",
      "Here are your words:\n\ncandid, put up with, thrive\n\nGood luck!",
    ],
    ["a label before a line with commas", "Words: candid, put up with, thrive"],
    ["a category before its words", "Emotions: candid, put up with, thrive"],
    ["a heading above a line with commas", "## Interviews\ncandid, put up with, thrive"],
    ["bullets on one line", "candid • put up with • thrive"],
    ["numbers on one line", "1. candid 2. put up with 3. thrive"],
  ])("%s", (_name, text) => {
    expect(readTexts(text)).toEqual(EXPECTED_TEXTS);
  });
});

test("several typed lines with commas are all words", () => {
  expect(readTexts("candid, blunt, thrive\ndread, imply")).toHaveLength(5);
});

test("every line of a list by category gives its words", () => {
  const text = "- **Emotions**: elated, wistful, anxious\n- **At the airport**: layover, jet lag";

  expect(readTexts(text)).toEqual(["elated", "wistful", "anxious", "layover", "jet lag"]);
});
