import { buildTable } from "./columns";
import { getLabelRole, isCategory, isTitle, isWordLabel, isWordRole } from "./labels";
import { isKnownWord } from "./language";
import { getMatchRatio, MAX_COLUMN_COUNT } from "./sampling";
import type { SkippedRow, TableRow, WordFile } from "./types";

export const MAX_HEADER_ROW_INDEX = 12;
const MIN_ROW_COUNT_FOR_CASE_RULE = 3;

/** Returns the index of the row that holds known column labels, or -1. */
export function findHeaderIndex(rows: TableRow[]): number {
  const topRows = rows
    .slice(0, MAX_HEADER_ROW_INDEX)
    .map((row) => getFilledCells(row).slice(0, MAX_COLUMN_COUNT));
  if (rows.length > 1 && isCategoryHeader(topRows[0] ?? [])) return 0;
  const labelledIndex = topRows.findIndex((cells, index) => {
    const roles = cells.map(getLabelRole).filter((role) => role !== null);
    const isBelowTitles = topRows.slice(0, index).every((title) => title.length < cells.length);
    if (roles.length < 2) return false;
    if (!isBelowTitles) return roles.some(isWordRole) && roles.includes("meaning");
    return roles.some(isWordRole) || roles.length > cells.length / 2;
  });
  if (labelledIndex >= 0) return labelledIndex;

  const firstWideIndex = topRows.findIndex((cells) => cells.length > 1);
  // A value that recurs in the next row, such as "English" in a language column, is not a label.
  const index = [firstWideIndex, 0].find((candidate) => {
    const cells = topRows[candidate] ?? [];
    const nextCells = topRows[candidate + 1] ?? [];
    return (
      hasWordLabel(cells) &&
      !(cells.length > 1 && cells.some((cell, cellIndex) => cell === nextCells[cellIndex]))
    );
  });
  return index ?? -1;
}

/** Separates the header and the title rows from the data. `rows` holds no blank row. */
export function readRowsWithHeader(rows: TableRow[]): WordFile {
  const headerIndex = findHeaderIndex(rows);
  const header = rows[headerIndex]?.cells ?? [];
  const headerKey = header.length > 1 ? header.join() : null;
  const titleCount = headerIndex >= 0 ? headerIndex : countUnlabelledTitleRows(rows);
  const skippedRows = rows.slice(0, titleCount).map(skipHeading);
  const dataRows: TableRow[] = [];
  for (const row of rows.slice(Math.max(headerIndex + 1, titleCount))) {
    const cells = getFilledCells(row);
    if (cells.length === 1 && isTitle(cells.join())) skippedRows.push(skipHeading(row));
    else if (row.cells.join() !== headerKey) dataRows.push(row);
  }
  return { tables: [buildTable(header, dataRows)], skippedRows };
}

/** True when each label names a list of its own, as in "Verbs, Nouns, Adjectives". */
export function isCategoryHeader(labels: string[]): boolean {
  return labels.length > 1 && labels.every(isCategory);
}

export function getFilledCells(row: TableRow): string[] {
  return row.cells.map((cell) => cell.trim()).filter((cell) => cell !== "");
}

/** "Term" may be a learner's word, but then the cell beside it reads like a definition. */
function hasWordLabel(cells: string[]): boolean {
  const isShort = (cell: string): boolean => cell.split(" ").length <= 3;

  return cells.some(isWordLabel) && cells.every(isShort);
}

/** Counts leading titles, and a header in an unknown language that differs from the data. */
function countUnlabelledTitleRows(rows: TableRow[]): number {
  const isWide = (row: TableRow): boolean => getFilledCells(row).length > 1;
  const firstWideIndex = rows.slice(0, MAX_HEADER_ROW_INDEX).findIndex(isWide);
  const firstWideRow = rows[firstWideIndex];
  if (!firstWideRow) return 0;
  if (differsFromData(firstWideRow, rows.slice(firstWideIndex + 1))) return firstWideIndex + 1;
  const isAfterBlankRow = firstWideRow.lineNumber - (rows[firstWideIndex - 1]?.lineNumber ?? 0) > 1;
  return isAfterBlankRow ? firstWideIndex : 0;
}

function differsFromData(row: TableRow, dataRows: TableRow[]): boolean {
  if (dataRows.length < MIN_ROW_COUNT_FOR_CASE_RULE) return false;
  // A phone's keyboard capitalises the first line, so "Deadline, Plazo" is data.
  const cells = getFilledCells(row);
  if (cells.some(isKnownWord) && !cells.some(getLabelRole)) return false;
  const isCapitalized = (cell: string): boolean => /^\s*(?:\p{Lu}|$)/u.test(cell);
  const startsInLowercase = (dataRow: TableRow): boolean =>
    /^\s*[\p{Ll}\d]/u.test(dataRow.cells.join());
  return row.cells.every(isCapitalized) && getMatchRatio(dataRows, startsInLowercase) >= 0.9;
}

export function skipHeading(row: TableRow): SkippedRow {
  return { lineNumber: row.lineNumber, text: getFilledCells(row).join(", "), reason: "heading" };
}
