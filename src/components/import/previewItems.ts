import { formatNumber } from "@/domain/formatting";
import { SKIP_REASON_MESSAGES } from "@/domain/import/messages";
import type { ImportedWord } from "@/domain/import/types";
import type { ImportPreview } from "@/services/wordFileService";

interface ExcludedRow {
  text: string;
  reason: string;
}

export type PreviewItem =
  | { type: "section"; title: string }
  | { type: "word"; index: number; rowCount: number; word: ImportedWord }
  | ({ type: "excluded"; index: number; rowCount: number } & ExcludedRow);

/** Flattens the offered words, the duplicates and the skipped rows into one virtualised list. */
export function buildPreviewItems(preview: ImportPreview, words: ImportedWord[]): PreviewItem[] {
  const duplicates = [
    ...preview.savedWords.map(({ text }) => ({ text, reason: "Already in your words" })),
    ...preview.repeatedWords.map(({ text }) => ({ text, reason: "Repeated in this file" })),
  ];
  const skippedRows = preview.skippedRows.map(({ lineNumber, reason, text }) => ({
    text,
    reason: `Line ${formatNumber(lineNumber)} · ${SKIP_REASON_MESSAGES[reason]}`,
  }));
  return [
    ...words.map((word, index) => ({ type: "word" as const, index, rowCount: words.length, word })),
    ...buildSection("Duplicates", duplicates),
    ...buildSection("Skipped", skippedRows),
  ];
}

function buildSection(title: string, rows: ExcludedRow[]): PreviewItem[] {
  if (rows.length === 0) return [];
  const rowCount = rows.length;
  return [
    { type: "section", title: `${title} (${formatNumber(rowCount)})` },
    ...rows.map((row, index) => ({ type: "excluded" as const, index, rowCount, ...row })),
  ];
}
