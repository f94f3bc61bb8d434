/** A cell that a spreadsheet would evaluate, or that looks like an escaped one. */
export const FORMULA_PREFIX = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Removes the apostrophe that an export puts before a cell that matches FORMULA_PREFIX. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PREFIX.test(cell) ? cell.slice(1) : cell;
}
