import { hasNonLatinLetter, isGrammarLabel, isWord, splitEntry } from "./entryText";
import {
  getLabelRole,
  isWordRole,
  type LabelRole,
  mentionsEnglish,
  isOtherLanguageLabel,
} from "./labels";
import { getForeignRatio, getKnownRatio, lacksEnglishWords, MIN_KNOWN_RATIO } from "./language";
import { getMatchRatio, MAX_COLUMN_COUNT, SAMPLE_SIZE } from "./sampling";
import type { Table, TableRow } from "./types";

/** An earlier column is preferred unless it scores below this fraction of the best score. */
const EARLIER_COLUMN_RATIO = 0.7;
/** A column of phrases is more likely to hold definitions than a column of single words. */
const PHRASE_PENALTY = 0.3;
const ENGLISH_WORD_LABEL = /(?:word|term|vocab|vocabulary|phrase|expression|idiom|verb)s?\b/i;

type TableContent = Pick<Table, "header" | "rows">;

export function buildTable(header: string[], rows: TableRow[]): Table {
  return { header, rows, wordColumnIndex: findWordColumnIndex({ header, rows }) };
}

export function getColumnIndexes({ header, rows }: TableContent): number[] {
  const cellCounts = rows.slice(0, SAMPLE_SIZE).map((row) => row.cells.length);
  const length = Math.min(Math.max(header.length, ...cellCounts), MAX_COLUMN_COUNT);
  return Array.from({ length }, (_, index) => index);
}

/** Returns the non-empty cells at the top of a column. */
export function sampleColumn({ rows }: TableContent, columnIndex: number): string[] {
  return rows
    .slice(0, SAMPLE_SIZE)
    .map((row) => row.cells[columnIndex]?.trim() ?? "")
    .filter((cell) => cell !== "");
}

/** Prefers a column labelled as a meaning, then the first column of text after the words. */
export function findNoteColumnIndex(table: Table, wordColumnIndex: number): number | null {
  const indexes = getColumnIndexes(table);
  const candidates = [...indexes.slice(wordColumnIndex + 1), ...indexes.slice(0, wordColumnIndex)];
  const getRole = (index: number): LabelRole | null => getLabelRole(table.header[index] ?? "");
  return (
    candidates.find((index) => getRole(index) === "meaning") ??
    candidates.find((index) => getRole(index) !== "metadata" && isTextColumn(table, index)) ??
    null
  );
}

function findWordColumnIndex(table: TableContent): number {
  const roles = table.header.map(getLabelRole);
  const labelledIndex = [roles.indexOf("english"), roles.findIndex(isWordRole)].find(
    (index) => index >= 0 && getMatchRatio(sampleColumn(table, index), hasOnlyForeignScript) < 0.5,
  );
  if (labelledIndex !== undefined && !mayBeOwnLanguage(table.header, labelledIndex)) {
    return labelledIndex;
  }

  const isExcluded = (index: number): boolean =>
    roles[index] === "metadata" || isOtherLanguageLabel(table.header[index] ?? "");
  const columns = getColumnIndexes(table).map((index) =>
    isExcluded(index) ? [] : getDistinctWords(sampleColumn(table, index)),
  );
  const scores = columns.map(scoreWordColumn);
  const minScore = Math.max(0, ...scores) * EARLIER_COLUMN_RATIO;
  const candidateIndexes = [...scores.keys()].filter((index) => (scores[index] ?? 0) >= minScore);
  const getWords = (index: number): string[] => columns[index] ?? [];
  const preferredIndex = labelledIndex ?? candidateIndexes[0] ?? 0;
  if (!lacksEnglishWords(getWords(preferredIndex))) return preferredIndex;
  const isEnglish = (index: number): boolean =>
    getKnownRatio(getWords(index)) >= MIN_KNOWN_RATIO && !lacksEnglishWords(getWords(index));
  return candidateIndexes.find(isEnglish) ?? preferredIndex;
}

/** A column named "Palabra", or "Word" beside "Translation", may be in the learner's language. */
function mayBeOwnLanguage(header: string[], columnIndex: number): boolean {
  const label = header[columnIndex] ?? "";
  if (getLabelRole(label) !== "word") return false;
  const isTranslationLabel = (text: string): boolean =>
    mentionsEnglish(text) || /translation/i.test(text);
  return !ENGLISH_WORD_LABEL.test(label) || header.some(isTranslationLabel);
}

function getDistinctWords(cells: string[]): string[] {
  return [...new Set(cells.map((cell) => splitEntry(cell).word))].filter(
    (word) => word.length > 1 && isWord(word) && !isGrammarLabel(word),
  );
}

/** `words` are distinct and valid, so that categories and parts of speech score low. */
function scoreWordColumn(words: string[]): number {
  const phraseRatio = getMatchRatio(words, (word) => word.includes(" "));
  return words.length * (1 - getForeignRatio(words)) * (1 - phraseRatio * PHRASE_PENALTY);
}

function hasOnlyForeignScript(cell: string): boolean {
  return hasNonLatinLetter(splitEntry(cell).word);
}

function isTextColumn(table: Table, columnIndex: number): boolean {
  const cells = sampleColumn(table, columnIndex);
  const isText = (cell: string): boolean =>
    /[\p{L}\ufffd]/u.test(cell) && !isGrammarLabel(cell) && !/^[/[].*[/\]]$|^http/.test(cell);
  return getMatchRatio(cells, isText) >= 0.5 && new Set(cells).size >= cells.length / 2;
}
