import Papa from "papaparse";

import { hasMeaningSeparator, isWord, LIST_MARKER } from "./entryText";
import { unescapeFormula } from "./formulaEscaping";
import { findHeaderIndex } from "./headerRow";
import { stripMarkup } from "./markup";
import { getMatchRatio, SAMPLE_SIZE } from "./sampling";
import type { SourceLine, TableRow } from "./types";

const DELIMITERS = ["\t", ";", ",", "|"];
const MAX_SAMPLE_LINE_LENGTH = 2000;
const MIN_DELIMITED_LINE_RATIO = 0.5;

/**
 * Returns null for a list. Papa Parse's own guess would split "blunt – direct, not polite" at the
 * comma, so a delimiter counts only where it is the first separator of a line.
 */
export function findDelimiter(lines: SourceLine[]): string | null {
  const sample = lines
    .filter((line) => line.text.trim() !== "")
    .slice(0, SAMPLE_SIZE)
    .map((line) => ({ ...line, text: line.text.slice(0, MAX_SAMPLE_LINE_LENGTH) }));
  const headerDelimiter = DELIMITERS.find((delimiter) => {
    const rows = parseRows(sample, delimiter);
    return (rows[findHeaderIndex(rows)]?.cells.length ?? 0) > 1;
  });
  if (headerDelimiter) return headerDelimiter;
  // In a spreadsheet, a row without a meaning may have no delimiter. Prose has a space after one.
  const hasProse = sample.some((line) => /^[^,;]*[,;] /.test(line.text));
  const firstSeparators = sample
    .filter((line) => hasProse || line.text.includes("\t") || !isWord(line.text.trim()))
    .map((line) => findFirstSeparator(line.text));
  const ratios = DELIMITERS.map((delimiter) =>
    getMatchRatio(firstSeparators, (separator) => separator === delimiter),
  );
  const maxRatio = Math.max(...ratios);
  return maxRatio >= MIN_DELIMITED_LINE_RATIO
    ? (DELIMITERS[ratios.indexOf(maxRatio)] ?? null)
    : null;
}

/** Returns the rows that are not blank. */
export function parseRows(lines: SourceLine[], delimiter: string): TableRow[] {
  const text = lines.map((line) => line.text).join("\n");
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  // An unbalanced quote would join all later lines into one cell, so each line is parsed alone.
  const records = errors.length > 0 ? lines.map((line) => parseLine(line.text, delimiter)) : data;
  let lineIndex = 0;
  return records
    .map((cells) => {
      const lineNumber = lines[lineIndex]?.lineNumber ?? 0;
      lineIndex += cells.join("").split("\n").length;
      return { lineNumber, cells: cells.map(unescapeFormula) };
    })
    .filter((row) => row.cells.some((cell) => cell.trim() !== ""));
}

/** Restores a last column that was split because its commas were not quoted. */
export function joinOverflowCells(rows: TableRow[], delimiter: string): TableRow[] {
  // The title rows above the first delimiter say nothing about the column count.
  const firstDataIndex = Math.max(
    0,
    rows.findIndex((row) => row.cells.length > 1),
  );
  const hasTwoColumns =
    getMatchRatio(rows.slice(firstDataIndex), (row) => row.cells.length <= 2) >= 0.3;
  const columnCount = rows[findHeaderIndex(rows)]?.cells.length ?? (hasTwoColumns ? 2 : 0);
  if (columnCount < 2 || delimiter === "\t") return rows;
  return rows.map(({ lineNumber, cells }) => {
    if (cells.length <= columnCount) return { lineNumber, cells };
    const overflowCells = cells.slice(columnCount - 1).filter((cell) => cell !== "");
    return {
      lineNumber,
      cells: [...cells.slice(0, columnCount - 1), overflowCells.join(delimiter)],
    };
  });
}

function parseLine(text: string, delimiter: string): string[] {
  if (!text.includes('"')) return text.split(delimiter);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  return errors.length > 0 ? text.split(delimiter) : (data[0] ?? []);
}

function findFirstSeparator(line: string): string | null {
  if (/\S *\t/.test(line)) return "\t";
  if (LIST_MARKER.test(line.trim())) return null;
  const text = stripMarkup(line).replace(/^"[^"]*"|\([^()]*\)/g, "_");
  const delimiterIndex = text.search(/[;,|]/);
  if (delimiterIndex < 0 || hasMeaningSeparator(text.slice(0, delimiterIndex).trim())) return null;
  return text.charAt(delimiterIndex);
}
