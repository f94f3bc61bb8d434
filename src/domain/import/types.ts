import type { WordViolation } from "../wordText";
import type { LabelRole } from "./labels";

export type FileErrorCode =
  "too_large" | "workbook" | "pdf" | "document" | "unreadable" | "invalid_json" | "no_words";

export type SkipReason =
  WordViolation | "detail" | "heading" | "not_english" | "prose" | "undecodable";

export interface SourceLine {
  /** One-based. In JSON it is the position of the item. */
  lineNumber: number;
  text: string;
}

export interface SkippedRow extends SourceLine {
  reason: SkipReason;
}

export interface TableRow {
  lineNumber: number;
  cells: string[];
}

/** Every format is read into tables. A list has two columns: the word and the text beside it. */
export interface Table {
  /** Empty when the table has no header. */
  header: string[];
  rows: TableRow[];
  wordColumnIndex: number;
}

export interface WordFile {
  tables: Table[];
  /** The lines outside the tables. */
  skippedRows: SkippedRow[];
}

export interface OutlineNode extends SourceLine {
  word: string;
  meaning: string;
  style: "heading" | "plain" | "numbered" | "bulleted";
  /** A line is nested below the nearest earlier line with a lower rank. */
  rank: number;
  /** Set for a line such as "Example: ...", whose `meaning` then holds the labelled text. */
  labelRole: LabelRole | null;
  isAfterBlankLine: boolean;
  children: OutlineNode[];
}

export interface ImportedWord {
  text: string;
  normalized: string;
  note: string | null;
}

export class WordFileError extends Error {
  constructor(readonly code: FileErrorCode) {
    super(`Word file was rejected with code ${code}`);
  }
}
