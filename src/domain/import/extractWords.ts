import { WORD_FIELD_LIMITS } from "../word";
import { findNoteColumnIndex, getColumnIndexes, sampleColumn } from "./columns";
import { REPLACEMENT_CHARACTER } from "./decoding";
import { findSkipReason, LIST_MARKER, splitEntry } from "./entryText";
import { getFilledCells } from "./headerRow";
import { stripMarkup } from "./markup";
import type { ImportedWord, SkippedRow, Table, TableRow, WordFile } from "./types";

export const MAX_IMPORT_WORD_COUNT = 500;

const MAX_COLUMN_LABEL_LENGTH = 24;

export interface Extraction {
  /** Distinct, in the order of the file. */
  words: ImportedWord[];
  /** The later occurrences of a word. */
  repeatedWords: ImportedWord[];
  skippedRows: SkippedRow[];
  /** Rows that were skipped, or lost their note, because of undecodable characters. */
  undecodableRowCount: number;
}

export interface ColumnOption {
  columnIndex: number;
  label: string;
  isDefault: boolean;
}

/** Lists the non-empty columns of the largest table, labelled by header or by first value. */
export function getColumnOptions(file: WordFile): ColumnOption[] {
  const table = findLargestTable(file);
  if (!table) return [];
  return getColumnIndexes(table).flatMap((columnIndex) => {
    const [firstCell] = sampleColumn(table, columnIndex);
    if (firstCell === undefined) return [];
    const label = stripMarkup(table.header[columnIndex] ?? "") || `${stripMarkup(firstCell)}…`;
    const isDefault = columnIndex === table.wordColumnIndex;
    return { columnIndex, label: truncate(label, MAX_COLUMN_LABEL_LENGTH), isDefault };
  });
}

/** `columnIndex` replaces the detected column in each table that is laid out like the largest. */
export function extractWords(file: WordFile, columnIndex: number | null = null): Extraction {
  const result: Extraction = {
    words: [],
    repeatedWords: [],
    skippedRows: [...file.skippedRows],
    undecodableRowCount: 0,
  };
  const seenWords = new Set<string>();
  const largestHeader = findLargestTable(file)?.header;
  for (const table of file.tables) {
    const isOverridden = columnIndex !== null && table.header.length === largestHeader?.length;
    const wordColumnIndex = isOverridden ? columnIndex : table.wordColumnIndex;
    const noteColumnIndex = findNoteColumnIndex(table, wordColumnIndex);
    for (const row of table.rows) {
      const cell = (row.cells[wordColumnIndex] ?? "").trim();
      const { word, meaning } = splitEntry(cell.replace(LIST_MARKER, ""));
      const note = stripMarkup(row.cells[noteColumnIndex ?? -1] ?? "") || meaning;
      const isUndecodable = (word + note).includes(REPLACEMENT_CHARACTER);
      if (isUndecodable) result.undecodableRowCount++;

      const reason = isTotalRow(word, row) ? "prose" : findSkipReason(word);
      if (reason) {
        const text = cell || getFilledCells(row).join(", ");
        result.skippedRows.push({ lineNumber: row.lineNumber, text, reason });
        continue;
      }
      const normalized = word.toLowerCase();
      const hasNote = note !== "" && !isUndecodable;
      (seenWords.has(normalized) ? result.repeatedWords : result.words).push({
        text: word,
        normalized,
        note: hasNote ? truncate(note, WORD_FIELD_LIMITS.noteLength) : null,
      });
      seenWords.add(normalized);
    }
  }
  result.skippedRows.sort((first, second) => first.lineNumber - second.lineNumber);
  return result;
}

/** True for "Total: 40 words", and false for "total: complete". */
function isTotalRow(word: string, row: TableRow): boolean {
  return word === "Total" && /^total \d[\d., ]*(?: \w+)?$/i.test(getFilledCells(row).join(" "));
}

function findLargestTable({ tables }: WordFile): Table | undefined {
  return [...tables].sort((first, second) => second.rows.length - first.rows.length)[0];
}

function truncate(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A lone high surrogate is not valid UTF-8, so the server would reject the word.
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, "")}…`;
}
