import { EXPECTED_NOTES, EXPECTED_TEXTS } from "./expectedWords";
import { readNotes, readTexts } from "./readFile";

describe("an app's export gives each word its note", () => {
  test.each([
    [
      "Anki directives",
      '#separator:Semicolon\n#guid column:1\nab;<i>candid</i>;honest\ncd;"put&nbsp;up with [sound:a.mp3]";accept',
    ],
    [
      "Anki cloze notes",
      "#separator:tab\nBe {{c1::candid}} with me.\thonest\nI {{c1::put up with::verb}} it.\taccept",
    ],
    ["Quizlet cards on one line with dashes", "candid - honest;put up with - accept;"],
    ["Quizlet cards on one line", "candid,honest;put up with,accept;"],
    [
      "Google Translate",
      "English,French,candid,honest\nFrench,English,accept,put up with\nFrench,German,chat,Katze",
    ],
    [
      "localised Google Translate",
      "inglés,español,candid,honest\nespañol,inglés,accept,put up with",
    ],
  ])("%s", (_name, text) => {
    expect(readNotes(text)).toEqual(EXPECTED_NOTES);
  });
});

describe("an app's export gives only its words", () => {
  test.each([
    [
      "Google Translate with an extra column",
      "English,Swahili,candid,wazi,\nSwahili,English,vumilia,put up with,\nEnglish,Swahili,thrive,stawi,",
    ],
  ])("%s", (_name, text) => {
    expect(readTexts(text)).toEqual(EXPECTED_TEXTS);
  });
});
