import { EXPECTED_TEXTS } from "./expectedWords";
import { readTexts } from "./readFile";

describe("a title or a label is not a word", () => {
  test.each([
    ["a header", "Word\ncandid\nput up with\nthrive"],
    ["a title", "My work vocabulary\ncandid\nput up with\nthrive"],
    ["a short title", "Interview prep\n\ncandid\nput up with\nthrive"],
    ["an underlined title", "Interview prep\n=====\nCandid\nPut up with\nThrive"],
    ["a comment line", "# saved on Monday\ncandid\nput up with\nthrive"],
    ["section labels", "Monday:\ncandid\nput up with\n\nTuesday:\nthrive"],
    ["a title above a header", "Interview prep\nWord\ncandid\nput up with\nthrive"],
    ["a title above a quoted empty row", 'Interview prep\n""\nword\ncandid\nput up with\nthrive'],
    ["a total line", "1. candid\n2. put up with\n3. thrive\n\nTotal: 3 words"],
  ])("%s", (_name, text) => {
    expect(readTexts(text)).toEqual(EXPECTED_TEXTS);
  });
});

describe("a word that resembles a label or a title is kept", () => {
  test.each([
    ["term,a fixed period of time\ncandid,honest", ["term", "candid"]],
    ["topic: a subject\nlevel: flat", ["topic", "level"]],
    ["in other words\nbucket list\nmeaning", ["in other words", "bucket list", "meaning"]],
    ["word\nword\nEnglish", ["word", "english"]],
    ["agenda – a list\ndilemma – hard choice", ["agenda", "dilemma"]],
    ["candid,honest\nEnglish,a language\nthrive,grow", ["candid", "english", "thrive"]],
    ['{"term":"a period","candid":"honest"}', ["term", "candid"]],
    [
      "Work: job, labour, effort\nBlunt: direct, frank, rude\nBold: brave, daring",
      ["work", "blunt", "bold"],
    ],
    ["Outskirts: afueras, alrededores, periferia", ["outskirts"]],
    ["Total: complete\nCandid: honest", ["total", "candid"]],
    ["Candid\n\nThrive\n\nBlunt", ["candid", "thrive", "blunt"]],
    ["1. Candid\n2. Thrive\nBlunt\nDread", ["candid", "thrive", "blunt", "dread"]],
  ])("%j", (text, expectedTexts) => {
    expect(readTexts(text)).toEqual(expectedTexts);
  });
});

test("a capitalised line above each group of words is a heading", () => {
  expect(readTexts("Emotions\nelated\nwistful\n\nWork\ndeadline\nleverage")).toEqual([
    "elated",
    "wistful",
    "deadline",
    "leverage",
  ]);
});
