import { EXPECTED_NOTES, EXPECTED_TEXTS } from "./expectedWords";
import { readNotes, readTexts } from "./readFile";

describe("a spreadsheet gives each word its note", () => {
  test.each([
    ["commas", "word,meaning\ncandid,honest\nput up with,accept"],
    ["semicolons and CRLF", "Word;Meaning\r\ncandid;honest\r\n;\r\nput up with;accept\r\n"],
    ["tabs and CR", "candid\thonest\rput up with\taccept\r"],
    ["pipes", "candid | honest\nput up with | accept"],
    ["quotes", '"Word","Meaning"\n"candid","honest"\n"put up with","accept"'],
    ["spaces after commas", "candid, honest\nput up with, accept"],
    ["Excel's sep directive", "sep=;\ncandid;honest\nput up with;accept"],
    ["title rows", "Interview prep,,\n,,\nNo.,Term,Note\n1,candid,honest\n2,put up with,accept"],
    ["a title and no header", "Interview prep,\n,\ncandid,honest\nput up with,accept"],
    ["metadata rows", "Author,Ana\nDate,Monday\nWord,Meaning\ncandid,honest\nput up with,accept"],
    ["words in the last column", "Definition,Level,Word\nhonest,C1,candid\naccept,B2,put up with"],
    ["row numbers and no header", "1,candid,honest\n2,put up with,accept"],
    ["parts of speech and no header", "candid,adj,honest\nput up with,phrasal verb,accept"],
    ["a Spanish header", "Palabra;Significado\ncandid;honest\nput up with;accept"],
    ["a Russian header", "Слово;Перевод\ncandid;honest\nput up with;accept"],
    ["a Chinese header", "单词,释义\ncandid,honest\nput up with,accept"],
    [
      "compound labels",
      "Word Type,English Word,Simple Meaning\na,candid,honest\nv,put up with,accept",
    ],
    ["a repeated header", "word,meaning\ncandid,honest\nword,meaning\nput up with,accept"],
    [
      "section rows",
      "word,meaning\nAdjectives,\ncandid,honest\nPhrasal verbs,\nput up with,accept",
    ],
    ["two lists side by side", "Word,Meaning,,Word,Meaning\ncandid,honest,,put up with,accept"],
    [
      "a total row with decimals",
      "word,meaning,a,b\ncandid,honest,1,2\nput up with,accept,1.5,3\nTotal,,2.5,5",
    ],
    ["a total row", "word,meaning\ncandid,honest\nput up with,accept\nTotal,2"],
  ])("%s", (_name, text) => {
    expect(readNotes(text)).toEqual(EXPECTED_NOTES);
  });
});

describe("a spreadsheet gives only its words", () => {
  test.each([
    [
      "a CSV row that starts with a pipe",
      "word;note\ncandid;open\n| (bar |);sign\nput up with;accept\nthrive;grow",
    ],
    ["meanings in only some rows", "candid,honest\nput up with\nthrive"],
    [
      "several translations after commas",
      "candid, sincero, franco\nput up with, aguantar, soportar\nthrive, prosperar, medrar",
    ],
    ["trailing commas", "candid,\nput up with,\nthrive"],
    ["quoted lines", '"candid"\n"put up with"\n"thrive"'],
    ["a column for each category", "Adjectives\tVerbs\ncandid\tput up with\n\tthrive"],
    ["an unclosed quote", 'word,meaning\ncandid,"honest\nput up with,accept\nthrive,"do well"'],
  ])("%s", (_name, text) => {
    expect(readTexts(text)).toEqual(EXPECTED_TEXTS);
  });
});

test("a note with unquoted commas stays whole", () => {
  expect(readNotes("word,meaning\nblunt,direct, not polite").blunt).toBe("direct, not polite");
});

test("a short third column of a headerless TSV file is not part of the note", () => {
  expect(readNotes("candid\thonest\tadj\nthrive\tgrow\tverb").candid).toBe("honest");
});
