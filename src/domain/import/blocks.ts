import { buildTable } from "./columns";
import { getFilledCells, readRowsWithHeader } from "./headerRow";
import type { SourceLine, WordFile } from "./types";

export interface Block {
  type: "code" | "table" | "text";
  lines: SourceLine[];
}

const CODE_FENCE = /^\s*(?:```|~~~)[\w ]*$/;
const TABLE_ROW = /^\s*\|.*\|/;
const TABLE_RULE = /^[\s|:+]*-[\s|:+-]*$/;

/** Splits Markdown into fenced code, pipe tables and the text between them. */
export function splitBlocks(lines: SourceLine[]): Block[] {
  const blocks: Block[] = [];
  let isInCode = false;
  let block: Block | undefined;
  lines.forEach((line, index) => {
    if (CODE_FENCE.test(line.text)) {
      isInCode = !isInCode;
      block = undefined;
      return;
    }
    const isTableLine =
      TABLE_ROW.test(line.text) ||
      (line.text.includes("|") && (block?.type === "table" || isTableRule(lines[index + 1])));
    const typeOutsideCode = isTableLine ? "table" : "text";
    const type = isInCode ? "code" : typeOutsideCode;
    if (block?.type !== type) blocks.push((block = { type, lines: [] }));
    block.lines.push(line);
  });
  return blocks;
}

export function readMarkdownTable(lines: SourceLine[]): WordFile {
  const rows = lines
    .filter((line) => !isTableRule(line))
    .map(({ lineNumber, text }) => {
      const innerText = text.trim().replace(/^\||\|$/g, "");
      const cells = innerText.replaceAll("\\|", "\0").split("|");
      return { lineNumber, cells: cells.map((cell) => cell.replaceAll("\0", "|").trim()) };
    });
  const getDataRows = (startIndex: number): typeof rows =>
    rows.slice(startIndex).filter((row) => getFilledCells(row).length > 0);
  if (!isTableRule(lines[1])) return readRowsWithHeader(getDataRows(0));
  return { tables: [buildTable(rows[0]?.cells ?? [], getDataRows(1))], skippedRows: [] };
}

function isTableRule(line: SourceLine | undefined): boolean {
  return line !== undefined && line.text.includes("|") && TABLE_RULE.test(line.text);
}
