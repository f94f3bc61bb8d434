import { isWord, LIST_MARKER } from "./entryText";
import { isTitle } from "./labels";
import { stripMarkup } from "./markup";
import { DETAIL_RANK } from "./outline";
import type { OutlineNode, SkippedRow, SkipReason } from "./types";

const CHAT_OPENING =
  /^(?:Sure|Certainly|Of course|Absolutely|Okay|Great|Here(?: is| are| you go| it is|'s)|Let me know|Hope (?:this|that|these)|Good luck|Happy (?:[Ll]earning|[Ss]tudying)|Enjoy|Note|Tip|(?:Quick|Pro|Study|Bonus|Final) [Tt]ip)\b/;
const ADVICE_HEADING =
  /\b(?:tips?|how to (?:use|study|practi[sc]e|learn)|next steps|instructions|would you like|I can also)\b/i;
/** The ranks of lines with the same indentation differ by at most this much. */
const MAX_SIBLING_RANK_DIFFERENCE = 2;

interface OutlineEntries {
  /** A word whose meaning was on a line below it has that text in `meaning`. */
  entries: OutlineNode[];
  skippedRows: SkippedRow[];
}

/** Separates an outline's entries from the headings above them and the details below them. */
export function collectEntries(roots: OutlineNode[]): OutlineEntries {
  const result: OutlineEntries = { entries: [], skippedRows: [] };
  for (const root of roots) visitNode(root, result);
  return result;
}

/** True for "Sure, here you go!" and "Note: ...", but not for the word "Absolutely" alone. */
export function isChatLine({ style, text, word }: OutlineNode): boolean {
  return style === "plain" && CHAT_OPENING.test(word) && (/[!:]/.test(text) || word.includes(" "));
}

export function buildSkippedRow({ lineNumber, text }: OutlineNode, reason: SkipReason): SkippedRow {
  return { lineNumber, text, reason };
}

function visitNode(node: OutlineNode, result: OutlineEntries): void {
  if (node.rank === DETAIL_RANK) return skipSubtree(node, "detail", result);
  if (isGroup(node)) {
    if (isAdvice(node)) return skipSubtree(node, "prose", result);
    result.skippedRows.push(buildSkippedRow(node, isChatLine(node) ? "prose" : "heading"));
    return node.children.forEach((child) => visitNode(child, result));
  }

  const noteNode = node.meaning === "" ? findNoteNode(node) : undefined;
  result.entries.push(noteNode ? { ...node, meaning: getNoteText(noteNode) } : node);
  for (const child of node.children) {
    if (isSiblingEntry(child, node)) visitNode(child, result);
    else if (child !== noteNode) skipSubtree(child, "detail", result);
    else child.children.forEach((detail) => skipSubtree(detail, "detail", result));
  }
}

function skipSubtree(node: OutlineNode, reason: SkipReason, result: OutlineEntries): void {
  result.skippedRows.push(buildSkippedRow(node, reason));
  for (const child of node.children) skipSubtree(child, reason, result);
}

/** True for a heading or an introduction, as opposed to a word with details below it. */
function isGroup(node: OutlineNode): boolean {
  const { children, meaning, style, text, word } = node;
  if (style === "plain" && /:\**$/.test(text) && !children[0]?.labelRole) return true;
  if (children.length === 0) return style === "heading" && (meaning === "" || isTitle(word));
  if (!isWord(word)) return style === "heading" || style === "plain" || hasEntries(node);
  if (children.some((child) => child.labelRole === "meaning")) return false;
  if (style === "heading" && (isTitle(word) || node.rank === 1)) return true;
  return (meaning === "" || style === "heading" || isChatLine(node)) && hasEntries(node);
}

/** A top-level heading or a long introduction may mention tips and still hold the word list. */
function isAdvice({ rank, text }: OutlineNode): boolean {
  return rank > 1 && text.split(" ").length <= 7 && ADVICE_HEADING.test(text);
}

function hasEntries({ children }: OutlineNode): boolean {
  const entries = children.filter((child) => !child.labelRole && isWord(child.word));
  const hasDescribedEntry = entries.some(
    (entry) => entry.meaning !== "" || entry.children.length > 0,
  );
  return hasDescribedEntry || (entries.length >= 2 && entries.length > children.length / 2);
}

/** In a list that mixes markers, "- blunt: direct" below "1. candid: honest" is not a detail. */
function isSiblingEntry(child: OutlineNode, parent: OutlineNode): boolean {
  const hasSameIndent = child.rank - parent.rank <= MAX_SIBLING_RANK_DIFFERENCE;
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
