import { EXPECTED_NOTES, EXPECTED_TEXTS } from "./expectedWords";
import { readNotes, readTexts } from "./readFile";

describe("a list gives each word its note", () => {
  test.each([
    ["dashes", "candid – honest\nput up with - accept"],
    ["dashes without spaces", "candid—honest\nput up with—accept"],
    ["colons and equals signs", "candid: honest\nput up with = accept"],
    ["arrows", "• candid → honest\n• put up with -> accept"],
    ["parentheses", "1) candid (honest)\n2) put up with (accept)"],
    ["aligned columns", "candid        honest\nput up with   accept"],
    ["slashes", "candid / honest\nput up with / accept"],
    [
      "slashes below a title",
      "My words\n1. **candid** (adj) / honest\n2. **put up with** / accept",
    ],
    ["dot leaders", "candid......... honest\nput up with .... accept"],
    ["full-width numbers", "１．candid：honest\n２．put up with：accept"],
    ["IPA with spaces", "candid / ˈkæn dɪd / – honest\nput up with – accept"],
    ["IPA with spaces and no special symbol", "candid / kandid / - honest\nput up with - accept"],
    ["a header line", "Word - Meaning\ncandid - honest\nput up with - accept"],
    ["grammar and IPA", "candid /ˈkændɪd/ (adj.): honest\nput up with [phr v] – accept"],
    [
      "labelled records",
      "Word: candid\nDefinition: honest\n\nWord: put up with\nDefinition: accept",
    ],
    ["meanings on the next line", "1. candid\nhonest\n2. put up with\naccept"],
    ["questions and answers", "Q: candid\nA: honest\n\nQ: put up with\nA: accept"],
    ["card sides", "Front: candid\nBack: honest\n\nFront: put up with\nBack: accept"],
    ["paragraphs of two lines", "candid\nhonest\n\nput up with\naccept"],
  ])("%s", (_name, text) => {
    expect(readNotes(text)).toEqual(EXPECTED_NOTES);
  });
});

describe("a list gives only its words", () => {
  test.each([
    ["a line with a URL", "candid\nput up with\nthrive\nhttps://example.com/words"],
    ["one on each line", "candid\nput up with\n\nthrive.\n"],
    [
      "a part of speech before the meaning",
      "candid adj honest\nput up with v. accept\nthrive v. grow",
    ],
    [
      "definitions on alternate lines",
      "candid\nsaying what you really think\nput up with\nto accept something that is bad\nthrive\ndo well",
    ],
    ["a sentence below each word", "candid\nShe was candid.\nput up with\nthrive\nPlants thrive."],
    ["question and exclamation marks", "candid??\nput up with!\nthrive"],
    ["Russian after a hyphen", "candid-честный\nput up with-терпеть\nthrive-процветать"],
    ["Chinese after a space", "candid adj. 坦率的\nput up with 忍受\nthrive v.茁壮成长"],
  ])("%s", (_name, text) => {
    expect(readTexts(text)).toEqual(EXPECTED_TEXTS);
  });
});

test("a word between two slashes is not a transcription", () => {
  expect(readTexts("big / large / huge\nblunt")).toEqual(["big", "large", "huge", "blunt"]);
});

test.each([
  ["numbered word", "1. **candid**\n   - honest / frank\n2. **blunt**\n   - direct / rude"],
  ["heading", "### candid\nhonest / frank\n\n### blunt\ndirect / rude"],
])("a meaning with a slash stays the note of the %s above it", (_name, text) => {
  expect(readNotes(text)).toEqual({ candid: "honest / frank", blunt: "direct / rude" });
});

test("a list of slash pairs keeps a second slash in the note", () => {
  expect(readNotes("blunt / прямой\nfrank / честный / открытый")).toEqual({
    blunt: "прямой",
    frank: "честный / открытый",
  });
});

test("a slash in parentheses stays in the note", () => {
  expect(readNotes("candid (honest / frank)")).toEqual({ candid: "honest / frank" });
});

test("a phrase with alternatives is not cut at its slash", () => {
  expect(readTexts("word,meaning\ntake a / the bus,travel\ncandid,honest")).toEqual(["candid"]);
});

test("a comma in a meaning does not start a column", () => {
  expect(readNotes("blunt – direct, rude\ncandid – open, honest")).toEqual({
    blunt: "direct, rude",
    candid: "open, honest",
  });
});
