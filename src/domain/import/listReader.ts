import { buildTable } from "./columns";
import { splitParagraphs } from "./definitionLines";
import { isWord } from "./entryText";
import { MAX_HEADER_ROW_INDEX } from "./headerRow";
import { hasCategoryLines, splitInlineWords } from "./inlineLists";
import { getLabelRole, isTitle, isWordLabel } from "./labels";
import { buildOutline } from "./outline";
import { buildSkippedRow, collectEntries, isChatLine } from "./outlineEntries";
import { getMatchRatio } from "./sampling";
import { replaceSlashSeparators } from "./slashPairs";
import type { OutlineNode, SkipReason, SourceLine, TableRow, WordFile } from "./types";

interface ListLayout {
  /** The lines surround a table or a code block. */
  hasTable: boolean;
  /** Most entries have a list marker or a meaning. */
  isStructured: boolean;
  /** A blank line sets the first entry apart, and no other. */
  isFirstEntrySeparate: boolean;
  /** Several paragraphs each start with a capitalised line, above lines in lowercase. */
  hasParagraphTitles: boolean;
  /** Most entries have several tokens, as instructions do. */
  isMostlyPhrases: boolean;
}

/** Reads typed notes and chat answers. `hasTable` is true for the text around a table. */
export function readList(lines: SourceLine[], hasTable: boolean): WordFile {
  const { entries, skippedRows } = collectEntries(buildOutline(replaceSlashSeparators(lines)));
  const layout: ListLayout = {
    hasTable,
    isStructured: getMatchRatio(entries, isStructured) > 0.6,
    isFirstEntrySeparate:
      entries[1]?.isAfterBlankLine === true && entries[2]?.isAfterBlankLine === false,
    hasParagraphTitles: hasParagraphTitles(entries),
    isMostlyPhrases: getMatchRatio(entries, (node) => node.word.includes(" ")) > 0.5,
  };
  const headerIndex = findHeaderLineIndex(entries);
  const isCategorized = hasCategoryLines(entries);
  const rows: TableRow[] = [];
  entries.forEach((node, index) => {
    if (index < headerIndex) skippedRows.push(buildSkippedRow(node, "heading"));
    if (index <= headerIndex) return;
    const { lineNumber } = node;
    const inlineWords = splitInlineWords(node, isCategorized);
    const reason = findNonEntryReason(node, index, layout);
    if (inlineWords) inlineWords.forEach((word) => rows.push({ lineNumber, cells: [word] }));
    else if (reason) skippedRows.push(buildSkippedRow(node, reason));
    else rows.push({ lineNumber, cells: [node.word, node.meaning] });
  });
  return { tables: [buildTable([], rows)], skippedRows };
}

/** Recognises titles and remarks that are short enough to pass as words. */
function findNonEntryReason(
  node: OutlineNode,
  index: number,
  layout: ListLayout,
): SkipReason | null {
  if (layout.hasTable && layout.isMostlyPhrases && node.meaning === "") return "prose";
  const startsParagraph = index === 0 || node.isAfterBlankLine;
  if (node.style !== "plain" || !startsParagraph) return null;
  if (isChatLine(node)) return "prose";
  if (isTitle(node.word)) return "heading";
  if (isStructured(node)) return null;

  const isSeparateTitle = index === 0 && layout.isFirstEntrySeparate;
  const isOutsideList =
    layout.hasTable ||
    layout.hasParagraphTitles ||
    (isCapitalized(node) && (layout.isStructured || isSeparateTitle));
  if (!isOutsideList) return null;
  return isWord(node.word) ? "heading" : "prose";
}

function isStructured(node: OutlineNode): boolean {
  return node.style !== "plain" || node.meaning !== "";
}

function isCapitalized(node: OutlineNode): boolean {
  return /^\P{Ll}/u.test(node.word);
}

function hasParagraphTitles(entries: OutlineNode[]): boolean {
  const paragraphs = splitParagraphs(entries);
  const hasTitle = (lines: OutlineNode[]): boolean =>
    lines.length > 2 && lines.every((line, index) => isCapitalized(line) === (index === 0));
  return paragraphs.length >= 2 && getMatchRatio(paragraphs, hasTitle) >= 0.8;
}

/** Below the first line, a header must follow capitalised titles and precede a lowercase word. */
function findHeaderLineIndex(entries: OutlineNode[]): number {
  return entries.slice(0, MAX_HEADER_ROW_INDEX).findIndex((node, index) => {
    if (!isHeaderLine(node)) return false;
    const isAboveData = entries.slice(index + 1, index + 2).some((entry) => !isCapitalized(entry));
    return (
      index === 0 ||
      (entries.slice(0, index).every(isCapitalized) && (isAboveData || node.isAfterBlankLine))
    );
  });
}

function isHeaderLine({ meaning, style, word }: OutlineNode): boolean {
  const hasNoData = meaning === "" || getLabelRole(meaning) === "meaning";
  return style === "plain" && hasNoData && isWordLabel(word);
}
