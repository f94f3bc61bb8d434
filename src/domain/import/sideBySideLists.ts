import { buildTable } from "./columns";
import { isCategoryHeader } from "./headerRow";
import type { Table } from "./types";

/**
 * Stacks lists that stand next to each other: "Verbs, Nouns" or "Word, Meaning, Word, Meaning".
 * Returns any other table unchanged.
 */
export function stackSideBySideLists(table: Table): Table {
  const header = table.header.map((label) => label.trim());
  const hasCategoryHeader = isCategoryHeader(header.filter((label) => label !== ""));
  const listWidth = hasCategoryHeader ? 1 : findRepeatDistance(header, table.wordColumnIndex);
  if (listWidth === null) return table;

  const rows = table.rows.flatMap(({ lineNumber, cells }) =>
    Array.from({ length: Math.ceil(cells.length / listWidth) }, (_, listIndex) => ({
      lineNumber,
      cells: cells.slice(listIndex * listWidth, (listIndex + 1) * listWidth),
    })),
  );
  const filledRows = rows.filter((row) => row.cells.some((cell) => cell.trim() !== ""));
  return buildTable(hasCategoryHeader ? [] : header.slice(0, listWidth), filledRows);
}

/** Returns the distance to the next column with the word column's label, or null without one. */
function findRepeatDistance(header: string[], wordColumnIndex: number): number | null {
  const label = header[wordColumnIndex];
  const distance = label ? header.indexOf(label, wordColumnIndex + 1) - wordColumnIndex : 0;
  return distance > wordColumnIndex ? distance : null;
}
