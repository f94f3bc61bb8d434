import Papa from "papaparse";

import { STAGE_LABELS } from "./formatting";
import { FORMULA_PREFIX } from "./import/formulaEscaping";
import type { Word } from "./word";

/** Excel reads a CSV file as UTF-8 only when it starts with a BOM. */
const BYTE_ORDER_MARK = "\ufeff";

/** Note precedes Definition because an import keeps the first such column as the note. */
const FIELDS = ["Word", "Note", "Definition", "Stage", "Added"];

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
