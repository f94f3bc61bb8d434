import { buildTable } from "./columns";
import { isGrammarLabel, isWord, splitEntry } from "./entryText";
import { findHeaderIndex, getFilledCells, skipHeading } from "./headerRow";
import { isCategory, isTitle } from "./labels";
import {
  getForeignRatio,
  getKnownRatio,
  lacksEnglishWords,
  MIN_FOREIGN_RATIO,
  MIN_KNOWN_RATIO,
} from "./language";
import { getMatchRatio, SAMPLE_SIZE } from "./sampling";
import type { TableRow, WordFile } from "./types";

const MIN_WORD_CELL_RATIO = 0.7;
const MIN_ITEMS_PER_LINE = 3;
/** Lower than MIN_ITEMS_PER_LINE, because the last line may be short. */
const MIN_MEAN_ITEMS_PER_LINE = 2.5;

/** Returns null unless every cell is an entry, as in "resilient, candid, leverage". */
export function readCommaList(rows: TableRow[], delimiter: string): WordFile | null {
  // A tab between two cells is a flashcard, even when the file has no other.
  if (delimiter === "\t" && rows.every((row) => row.cells.length <= 2)) return null;
  const listRows = rows.filter((row) => !isHeadingRow(row));
  if (!isCommaList(listRows.slice(0, SAMPLE_SIZE))) return null;
  const itemRows = listRows.flatMap((row) =>
    getFilledCells(row).map((cell) => ({ lineNumber: row.lineNumber, cells: [cell] })),
  );
  const skippedRows = rows.filter(isHeadingRow).map(skipHeading);
  return { tables: [buildTable([], itemRows)], skippedRows };
}

function isHeadingRow({ cells }: TableRow): boolean {
  const text = cells[0]?.trim() ?? "";
  return (
    cells.length === 1 && (/^#|^\*\*.*\*\*$|:$/.test(text) || isTitle(text) || isCategory(text))
  );
}

function isCommaList(rows: TableRow[]): boolean {
  const cells = rows.flatMap(getFilledCells);
  const laterCells = rows.flatMap((row) => getFilledCells(row).slice(1, SAMPLE_SIZE));
  const isWordCell = (cell: string): boolean => isWord(splitEntry(cell).word);
  if (getMatchRatio(cells, isWordCell) < MIN_WORD_CELL_RATIO) return false;
  if (getMatchRatio(cells, isGrammarLabel) > 0.1 || findHeaderIndex(rows) >= 0) return false;

  // Spreadsheets write no space after the delimiter, and the same number of cells in each row.
  const isTyped = rows.every((row) => row.cells.slice(1).every((cell) => /^(?: |$)/.test(cell)));
  const isSingleToken = (cell: string): boolean => !cell.includes(" ");
  if (rows.length === 1) return cells.length >= MIN_ITEMS_PER_LINE || cells.every(isSingleToken);
  const firstCells = rows.flatMap((row) => getFilledCells(row).slice(0, 1));
  const hasTranslations =
    getKnownRatio(firstCells) >= MIN_KNOWN_RATIO && lacksEnglishWords(laterCells);
  return (
    isTyped &&
    getForeignRatio(laterCells) < MIN_FOREIGN_RATIO &&
    !hasTranslations &&
    cells.length / rows.length >= MIN_MEAN_ITEMS_PER_LINE &&
    getMatchRatio(cells, isSingleToken) >= MIN_WORD_CELL_RATIO
  );
}
