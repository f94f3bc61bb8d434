import { EXPECTED_NOTES, EXPECTED_TEXTS } from "./expectedWords";
import { readNotes, readTexts } from "./readFile";

describe("JSON gives each word its note", () => {
  test.each([
    [
      "JSON objects",
      '[{"id":1,"definition":"honest","term":"candid"},{"id":2,"definition":"accept","term":"put up with"}]',
    ],
    ["a JSON map", '{"candid":"honest","put up with":"accept"}'],
    [
      "nested JSON",
      '{"title":"Work","tags":["b"],"topics":[{"name":"A","words":[{"word":"candid","meaning":"honest"},{"word":"put up with","meaning":"accept"}]}]}',
    ],
    [
      "JSON Lines",
      '{"word":"candid","meaning":"honest"}\n{"word":"put up with","meaning":"accept"}\n',
    ],
  ])("%s", (_name, text) => {
    expect(readNotes(text)).toEqual(EXPECTED_NOTES);
  });
});

describe("JSON gives only its words", () => {
  test.each([
    ["a JSON array", '["candid", "put up with", "thrive"]'],
    ["a JSON wrapper", '{"topic":"Work","words":["candid","put up with","thrive"]}'],
    [
      "one-line JSON with semicolons",
      '[["candid","a; b"],["put up with","c; d"],["thrive","e; f"]]',
    ],
  ])("%s", (_name, text) => {
    expect(readTexts(text)).toEqual(EXPECTED_TEXTS);
  });
});
