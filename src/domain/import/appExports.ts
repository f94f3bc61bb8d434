import { buildTable } from "./columns";
import { parseRows } from "./delimitedRows";
import { getFilledCells } from "./headerRow";
import { getLabelRole } from "./labels";
import { MAX_CELL_LENGTH } from "./markup";
import { getMatchRatio, SAMPLE_SIZE } from "./sampling";
import type { SkippedRow, SourceLine, TableRow, WordFile } from "./types";

const TRANSLATE_COLUMN_COUNT = 4;
const ANKI_DIRECTIVE = /^#(separator|html|columns|tags|deck|notetype|\w+ column|if matches):(.*)$/;
const CLOZE_DELETION = /\{\{c\d+::([^{}:]*)/g;
const ANKI_DELIMITERS: Record<string, string> = {
  colon: ":",
  comma: ",",
  pipe: "|",
  semicolon: ";",
  space: " ",
  tab: "\t",
};

/** Returns null unless the file starts with Anki's "#key:value" directives. */
export function readAnkiExport(lines: SourceLine[]): WordFile | null {
  const directives = new Map<string, string>();
  let directiveCount = 0;
  for (const line of lines) {
    const [, key, value = ""] = ANKI_DIRECTIVE.exec(line.text) ?? [];
    if (!key) break;
    directives.set(key, value);
    directiveCount++;
  }
  if (directiveCount === 0) return null;

  const separator = directives.get("separator") ?? "tab";
  const delimiter = ANKI_DELIMITERS[separator.trim().toLowerCase()] ?? (separator[0] || "\t");
  const metadataIndexes = [...directives]
    .filter(([key]) => key.endsWith(" column"))
    .map(([, columnNumber]) => Number.parseInt(columnNumber, 10) - 1);
  const selectFields = (cells: string[]): string[] =>
    cells.filter((_cell, index) => !metadataIndexes.includes(index));
  const rows = parseRows(lines.slice(directiveCount), delimiter).map((row) => ({
    ...row,
    cells: selectFields(row.cells),
  }));
  const header = selectFields(directives.get("columns")?.split(delimiter) ?? []);
  return { tables: [buildTable(header, rows.flatMap(splitClozeDeletions))], skippedRows: [] };
}

/** Google Translate's rows are: source language, target language, source text, translation. */
export function readTranslateExport(rows: TableRow[]): WordFile | null {
  if (!hasLanguageColumns(rows)) return null;

  const skippedRows: SkippedRow[] = [];
  const translationRows: TableRow[] = [];
  for (const { lineNumber, cells } of rows) {
    const englishIndex = findEnglishIndex(cells);
    const texts = cells.slice(2, TRANSLATE_COLUMN_COUNT);
    if (englishIndex < 0 || cells.length < TRANSLATE_COLUMN_COUNT) {
      skippedRows.push({ lineNumber, text: cells.join(", "), reason: "not_english" });
    } else {
      translationRows.push({ lineNumber, cells: englishIndex === 0 ? texts : texts.reverse() });
    }
  }
  return { tables: [buildTable(["English", "Translation"], translationRows)], skippedRows };
}

/** A cloze note's words are its deletions, not the sentence around them. */
function splitClozeDeletions(row: TableRow): TableRow[] {
  const [text = "", extraText = ""] = row.cells;
  const deletions = [...text.slice(0, MAX_CELL_LENGTH).matchAll(CLOZE_DELETION)];
  if (deletions.length === 0) return [row];
  return deletions.map(([, word = ""]) => ({ ...row, cells: [word, extraText || text] }));
}

function findEnglishIndex(cells: string[]): number {
  return cells.slice(0, 2).findIndex((cell) => getLabelRole(cell) === "english");
}

/** The language beside English is a known one, or one that recurs, unlike a word or a number. */
function hasLanguageColumns(rows: TableRow[]): boolean {
  const otherLanguages = rows
    .slice(0, SAMPLE_SIZE)
    .filter((row) => getFilledCells(row).length >= TRANSLATE_COLUMN_COUNT)
    .map(({ cells }) => cells[findEnglishIndex(cells)] && cells[1 - findEnglishIndex(cells)]);
  const isLanguage = (name: string | undefined): boolean =>
    name !== undefined &&
    (getLabelRole(name) === "meaning" ||
      otherLanguages.indexOf(name) !== otherLanguages.lastIndexOf(name));
  const isOnlyHeader = otherLanguages.length === 1 && rows.length > 1;
  return !isOnlyHeader && getMatchRatio(otherLanguages, isLanguage) > 0.5;
}
