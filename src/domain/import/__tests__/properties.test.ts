import * as fc from "fast-check";
import Papa from "papaparse";

import { TOPICS } from "@/data/topics";

import type { Word } from "../../word";
import { buildWordsCsv } from "../../wordExport";
import { findWordViolation, normalizeWordText } from "../../wordText";
import { WordFileError } from "../types";
import { extractContent, readNotes } from "./readFile";

const OPTIONS = { seed: 20270111, numRuns: 200 };
const SYNTAX_TOKENS = [..."\n\t,;|\"'-:#*[]{}()<>=/ é1", "```", "\r\n", "candid", "word", "1. "];

const topicWords = TOPICS.flatMap((topic) => topic.words);
const wordsArbitrary = fc.uniqueArray(fc.constantFrom(...topicWords), {
  selector: (word) => normalizeWordText(word.text),
  minLength: 3,
  maxLength: 25,
});

const LAYOUTS: Record<string, (rows: string[][]) => string> = {
  csv: (rows) => Papa.unparse([["Word", "Meaning"], ...rows]),
  reversedCsv: (rows) => Papa.unparse([["Meaning", "Term"], ...rows.map(([a, b]) => [b, a])]),
  headerlessTsv: (rows) => Papa.unparse(rows, { delimiter: "\t" }),
  json: (rows) =>
    JSON.stringify(
      rows.map(([word, meaning]) => ({ word, meaning })),
      null,
      2,
    ),
  notes: (rows) => rows.map((row) => row.join(" - ")).join("\n"),
  chat: (rows) =>
    `Sure!\n\n${rows.map(([word, meaning], index) => `${index + 1}. **${word}**: ${meaning}\n   - Example: Say it.`).join("\n")}\n\nGood luck!`,
  table: (rows) => `|Word|Meaning|\n|-|-|\n${rows.map((row) => `|${row.join("|")}|`).join("\n")}`,
};

function buildExportedWord(text: string, note: string) {
  const schedule = { stage: "new" };
  return { text, note, definition: "=1+1", schedule, createdLocalDate: "2027-01-11" } as Word;
}

const noteArbitrary = fc
  .array(fc.constantFrom(..."=+-@',;\"|#\n\t é字", "note", "```\n"), { minLength: 1 })
  .map((parts) => parts.join("").trim())
  .filter((note) => note !== "" && !note.includes("`"));

test.each(Object.entries(LAYOUTS))(
  "any words written as %s are read back",
  (_name, writeLayout) => {
    fc.assert(
      fc.property(wordsArbitrary, (words) => {
        const expectedNotes = words.map(({ text, gloss }) => [normalizeWordText(text), gloss]);

        const notes = readNotes(writeLayout(words.map(({ text, gloss }) => [text, gloss])));

        expect(Object.entries(notes)).toEqual(expectedNotes);
      }),
      OPTIONS,
    );
  },
);

test("any text gives distinct valid words or a WordFileError", () => {
  const textArbitrary = fc.array(fc.constantFrom(...SYNTAX_TOKENS), { maxLength: 60, size: "max" });
  fc.assert(
    fc.property(textArbitrary, (tokens) => {
      try {
        const texts = extractContent(tokens.join("")).words.map((word) => word.normalized);
        return new Set(texts).size === texts.length && !texts.some(findWordViolation);
      } catch (error) {
        return error instanceof WordFileError;
      }
    }),
    { ...OPTIONS, numRuns: 1000 },
  );
});

test("an export imports again with the same words and notes", () => {
  fc.assert(
    fc.property(wordsArbitrary, noteArbitrary, (words, note) => {
      const texts = ["-ish", "word", ...words.map((word) => normalizeWordText(word.text))];

      const notes = readNotes(buildWordsCsv(texts.map((text) => buildExportedWord(text, note))));

      expect(notes).toEqual(Object.fromEntries(texts.map((text) => [text, note])));
    }),
    OPTIONS,
  );
});

test("no exported cell starts a formula", () => {
  fc.assert(
    fc.property(fc.constantFrom("", " ", "\t", "\n"), noteArbitrary, (prefix, note) => {
      const csv = buildWordsCsv([buildExportedWord("-ish", prefix + note)]);

      const cells = Papa.parse<string[]>(csv, { delimiter: "," }).data.flat();

      expect(cells.filter((cell) => /^\s*[=+\-@]|^[\t\r]/.test(cell))).toEqual([]);
    }),
    OPTIONS,
  );
});
