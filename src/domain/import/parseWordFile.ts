import { readAnkiExport, readTranslateExport } from "./appExports";
import { type Block, readMarkdownTable, splitBlocks } from "./blocks";
import { readCommaList } from "./commaList";
import { assertImportable, decodeFile } from "./decoding";
import { findDelimiter, joinOverflowCells, parseRows } from "./delimitedRows";
import { readRowsWithHeader } from "./headerRow";
import { readJson } from "./jsonReader";
import { getLabelRole, isWordRole } from "./labels";
import { readList } from "./listReader";
import { MAX_COLUMN_COUNT } from "./sampling";
import { stackSideBySideLists } from "./sideBySideLists";
import { type SourceLine, type WordFile, WordFileError } from "./types";

/** Each block has its layout inferred separately, so the count bounds the parse time. */
const MAX_BLOCK_COUNT = 10_000;
const LINE_BREAK = /\r\n|[\n\r\u0085\u2028\u2029]/;
/** The metadata that note-taking apps put at the top of a Markdown file. */
const FRONT_MATTER =
  /^---\r?\n(?:.*\r?\n){0,10}?(?:title|tags|date|created|aliases):(?:.*\r?\n){1,20}?---/;
const EXCEL_DIRECTIVE = /^"?sep=([,;\t|])/;
/** Quizlet's custom export puts all cards on one line: "term,definition;term,definition". */
const SINGLE_LINE_CARDS = /^(?![[{"])(?:[^;,\t\n\r]{1,80}(?:[,\t]| [-–] )[^;\n\r]+;){2}.*$/;
/** Two cards without a final semicolon. Typed text would have a space after the semicolon. */
const TWO_CARDS =
  /^(?![[{"])[^;,\t\n\r]{1,80}([,\t]| [-–] )[^;\n\r]+;(?! )[^;,\t\n\r]{1,80}\1[^;\n\r]+$/;

/** Throws a WordFileError when the file cannot be read or has no content. */
export function parseWordFile(fileName: string, bytes: Uint8Array): WordFile {
  assertImportable(fileName, bytes.length);
  const text = decodeFile(bytes);
  if (text.trim() === "") throw new WordFileError("no_words");
  const hasSingleLineCards = [SINGLE_LINE_CARDS, TWO_CARDS].some((cards) =>
    cards.test(text.trim()),
  );
  const lines = text
    .replace(FRONT_MATTER, (frontMatter) => frontMatter.replace(/.+/g, ""))
    .split(hasSingleLineCards ? ";" : LINE_BREAK)
    .map((line, index) => ({ lineNumber: index + 1, text: line }));
  const { tables, skippedRows } = readLines(lines);
  return { tables: tables.map(stackSideBySideLists), skippedRows };
}

function readLines(lines: SourceLine[]): WordFile {
  const blocks = splitBlocks(lines);
  if (blocks.every((block) => block.type === "text") || isSpreadsheet(lines)) {
    return readJson(lines.map((line) => line.text).join("\n")) ?? readText(lines);
  }
  if (blocks.length > MAX_BLOCK_COUNT) throw new WordFileError("unreadable");
  const parts = blocks.map(readBlock);
  return {
    tables: parts.flatMap((part) => part.tables),
    skippedRows: parts.flatMap((part) => part.skippedRows),
  };
}

/** The cells of a spreadsheet may hold lines that look like Markdown. */
function isSpreadsheet(lines: SourceLine[]): boolean {
  const cells = lines[0]?.text.split(/[,;\t]/, MAX_COLUMN_COUNT) ?? [];
  return cells.length > 1 && cells.some((cell) => isWordRole(getLabelRole(cell)));
}

function readBlock({ type, lines }: Block): WordFile {
  if (type === "table") return readMarkdownTable(lines);
  return type === "code" ? readLines(lines) : readList(lines, true);
}

function readText(lines: SourceLine[]): WordFile {
  const ankiExport = readAnkiExport(lines);
  if (ankiExport) return ankiExport;
  const declaredDelimiter = EXCEL_DIRECTIVE.exec(lines[0]?.text ?? "")?.[1];
  const delimiter = declaredDelimiter ?? findDelimiter(lines);
  if (!delimiter) return readList(lines, false);
  const rows = parseRows(lines.slice(declaredDelimiter ? 1 : 0), delimiter);
  return (
    readTranslateExport(rows) ??
    readCommaList(rows, delimiter) ??
    readRowsWithHeader(joinOverflowCells(rows, delimiter))
  );
}
