import Papa from "papaparse";

import { STAGE_LABELS } from "./formatting";
import { MAX_FILE_SIZE_BYTES } from "./import/decoding";
import { FORMULA_PREFIX } from "./import/formulaEscaping";
import type { Word } from "./word";

/** Excel reads a CSV file as UTF-8 only when it starts with a BOM. */
const BYTE_ORDER_MARK = "\ufeff";

/** Note precedes Definition because an import keeps the first such column as the note. */
const FIELDS = ["Word", "Note", "Definition", "Stage", "Added"];

/** Returns one CSV text, or several if one would be too large to import again. */
export function buildWordsCsvParts(words: Word[]): string[] {
  const csv = buildWordsCsv(words);
  const partCount = Math.ceil(new TextEncoder().encode(csv).length / MAX_FILE_SIZE_BYTES);
  if (partCount === 1 || words.length === 1) return [csv];
  const partLength = Math.ceil(words.length / partCount);
  return Array.from({ length: Math.ceil(words.length / partLength) }, (_, index) =>
    words.slice(index * partLength, (index + 1) * partLength),
  ).flatMap(buildWordsCsvParts);
}

export function buildWordsCsv(words: Word[]): string {
  const data = words.map((word) => [
    word.text,
    word.note ?? "",
    word.definition ?? word.gloss ?? "",
    STAGE_LABELS[word.schedule.stage],
    word.createdLocalDate,
  ]);
  const options = { quotes: true, escapeFormulae: FORMULA_PREFIX };
  return BYTE_ORDER_MARK + Papa.unparse({ fields: FIELDS, data }, options);
}
