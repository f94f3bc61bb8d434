import { buildTable } from "./columns";
import { isWord, LIST_MARKER } from "./entryText";
import { getLabelRole, isTitle, isWordRole } from "./labels";
import { stripMarkup } from "./markup";
import { buildOutline, type OutlineNode } from "./outline";
import { getMatchRatio } from "./sampling";
import type { SkippedRow, SkipReason, SourceLine, TableRow, WordFile } from "./types";

const CHAT_PHRASE =
  /^(?:sure|certainly|of course|absolutely|okay|great|here (?:is|are|you go|it is)|here's|let me know|hope (?:this|that|these)|good luck|happy (?:learning|studying)|enjoy|note|tip)\b/i;

/**
 * Reads typed notes and chat answers. `hasTable` is true for the text around a table or a code
 * block, where a line without a list marker or a meaning is never a word.
 */
export function readList(lines: SourceLine[], hasTable: boolean): WordFile {
  const entries: OutlineNode[] = [];
  const skippedRows: SkippedRow[] = [];
  const skip = ({ lineNumber, text }: OutlineNode, reason: SkipReason): void =>
    void skippedRows.push({ lineNumber, text, reason });

  function skipDetails(node: OutlineNode, noteNode?: OutlineNode): void {
    for (const child of node.children) {
      if (isSiblingEntry(child, node)) {
        visitNode(child);
      } else {
        if (child !== noteNode) skip(child, "detail");
        skipDetails(child);
      }
    }
  }

  function visitNode(node: OutlineNode): void {
    if (node.labelRole) return skip(node, "detail");
    if (isGroup(node)) {
      skip(node, isChatLine(node) ? "prose" : "heading");
      return node.children.forEach(visitNode);
    }
    const noteNode = node.meaning === "" ? findNoteNode(node) : undefined;
    entries.push(noteNode ? { ...node, meaning: getNoteText(noteNode) } : node);
    skipDetails(node, noteNode);
  }

  buildOutline(lines).forEach(visitNode);

  const isStructured = (node: OutlineNode): boolean =>
    node.style !== "plain" || node.meaning !== "";
  const isStructuredList = hasTable || getMatchRatio(entries, isStructured) > 0.6;
  const rows: TableRow[] = [];
  entries.forEach((node, index) => {
    const startsParagraph = index === 0 || node.isAfterBlankLine;
    const isOutsideList = !isStructured(node) && startsParagraph && isStructuredList;
    const isHeader = index === 0 && isHeaderLine(node);
    if (isHeader && /^\S+$/.test(node.text)) return;
    if (isChatLine(node) && startsParagraph) skip(node, "prose");
    else if (isOutsideList && (hasTable || /^\P{Ll}/u.test(node.text))) skip(node, getReason(node));
    else if (isHeader || (startsParagraph && isTitleLine(node))) skip(node, "heading");
    else rows.push({ lineNumber: node.lineNumber, cells: [node.word, node.meaning] });
  });
  return { tables: [buildTable([], rows)], skippedRows };
}

/** True for a heading or an introduction, as opposed to a word with details below it. */
function isGroup(node: OutlineNode): boolean {
  const { children, meaning, style, text, word } = node;
  if (style === "plain" && /:\**$/.test(text) && !children[0]?.labelRole) return true;
  if (children.length === 0) return style === "heading" && (meaning === "" || isTitle(word));
  if (!isWord(word)) return style === "heading" || style === "plain" || hasEntries(node);
  if (children.some((child) => child.labelRole === "meaning")) return false;
  if (style === "heading" && (isTitle(word) || text.startsWith("# "))) return true;
  return (meaning === "" || style === "heading" || isChatLine(node)) && hasEntries(node);
}

function hasEntries({ children, style }: OutlineNode): boolean {
  const entries = children.filter((child) => !child.labelRole && isWord(child.word));
  const hasDescribedEntry = entries.some(
    (entry) => entry.meaning !== "" || (entry.children.length > 0 && entry.style !== "plain"),
  );
  if (style === "heading" && entries.some((entry) => entry.children.length > 0)) return true;
  return hasDescribedEntry || (entries.length >= 2 && entries.length > children.length / 2);
}

/** In a list that mixes markers, "- blunt: direct" below "1. candid: honest" is not a detail. */
function isSiblingEntry(child: OutlineNode, parent: OutlineNode): boolean {
  const hasSameIndent = child.rank - parent.rank <= 2 && parent.style !== "heading";
  return hasSameIndent && !child.labelRole && child.meaning !== "" && isWord(child.word);
}

function findNoteNode(node: OutlineNode): OutlineNode | undefined {
  const details = node.children.filter((child) => !isSiblingEntry(child, node));
  return (
    details.find((child) => child.labelRole === "meaning") ??
    details.find((child) => !child.labelRole && child.word !== "")
  );
}

function getNoteText(node: OutlineNode): string {
  return node.labelRole ? node.meaning : stripMarkup(node.text.replace(LIST_MARKER, ""));
}

function isChatLine({ style, text, word }: OutlineNode): boolean {
  const isCapitalizedSentence = /^\P{Ll}.*[!:]/u.test(text) || word.includes(" ");
  return (
    style === "plain" && isCapitalizedSentence && CHAT_PHRASE.test(word) && /^\p{Lu}/u.test(word)
  );
}

function isHeaderLine({ meaning, style, word }: OutlineNode): boolean {
  const hasMeaningLabel = getLabelRole(meaning) === "meaning";
  const isLabel = meaning === "" ? /^(?:words?$|[^a-z])/.test(word) : hasMeaningLabel;
  return style === "plain" && isLabel && isWordRole(getLabelRole(word));
}

function isTitleLine({ style, word }: OutlineNode): boolean {
  return style === "plain" && isTitle(word);
}

function getReason(node: OutlineNode): SkipReason {
  return isWord(node.word) ? "heading" : "prose";
}
