import { type EntryText, isWord, LIST_MARKER, splitEntry } from "./entryText";
import { getLabelRole, isWordRole, type LabelRole } from "./labels";
import { getMatchRatio } from "./sampling";
import type { SourceLine } from "./types";

export type LineStyle = "heading" | "plain" | "numbered" | "bulleted";

export interface OutlineNode extends SourceLine, EntryText {
  style: LineStyle;
  /** A line is nested below the nearest earlier line with a lower rank. */
  rank: number;
  /** Set for a line such as "Example: ...", whose `meaning` then holds the labelled text. */
  labelRole: LabelRole | null;
  isAfterBlankLine: boolean;
  children: OutlineNode[];
}

const STYLE_RANKS = { plain: 10, numbered: 11, bulleted: 12 };
const RANKS_PER_INDENT = 10;
const DETAIL_RANK = Number.MAX_SAFE_INTEGER;
const HEADING_MARKER = /^(#{1,6})\s+/;
const RULE_LINE = /^[\s\-=*_~]*$/;
const DETAIL_LABEL =
  /^(?:meaning|definition|translation|explanation|examples?|ex|e\.g|synonyms?|antonyms?|collocations?|pronunciation|ipa|part of speech)\b/i;

/** Nests lines by heading level, indentation and list style. */
export function buildOutline(lines: SourceLine[]): OutlineNode[] {
  const nodes: OutlineNode[] = [];
  let isAfterBlankLine = false;
  for (const line of lines) {
    const isBlank = RULE_LINE.test(line.text);
    if (!isBlank) nodes.push(parseLine(line, isAfterBlankLine));
    isAfterBlankLine = isBlank;
  }
  resolveLabels(nodes);
  rankDefinitionLines(nodes);

  const roots: OutlineNode[] = [];
  const ancestors: OutlineNode[] = [];
  for (const node of nodes) {
    while ((ancestors.at(-1)?.rank ?? -1) >= node.rank) ancestors.pop();
    (ancestors.at(-1)?.children ?? roots).push(node);
    ancestors.push(node);
  }
  return roots;
}

function parseLine({ lineNumber, text: line }: SourceLine, isAfterBlankLine: boolean): OutlineNode {
  const text = line.trim();
  const headingLevel = HEADING_MARKER.exec(text)?.[1]?.length;
  // Assistants also put the number inside the emphasis: "**1. Candid**".
  const item = text.replace(HEADING_MARKER, "").replace(/^\*\*(\d+[.)] )/, "$1**");
  const marker = LIST_MARKER.exec(item);
  const listStyle = marker ? (marker[1] ? "numbered" : "bulleted") : "plain";
  // Right-aligned numbers are indented by one space.
  const indent = Math.min(Math.floor(line.replaceAll("\t", "  ").search(/\S/) / 2), 20);
  const { word, meaning } = splitEntry(item.slice(marker?.[0].length));
  return {
    lineNumber,
    text,
    word,
    meaning,
    style: headingLevel ? "heading" : listStyle,
    rank: headingLevel ?? STYLE_RANKS[listStyle] + indent * RANKS_PER_INDENT,
    labelRole: meaning !== "" && /[:：]/.test(item) ? getLabelRole(word) : null,
    isAfterBlankLine,
    children: [],
  };
}

/** "topic: a subject" is a learner's word, unless that label recurs or is a common detail label. */
function resolveLabels(nodes: OutlineNode[]): void {
  const labelCounts = new Map<string, number>();
  for (const { labelRole, word } of nodes) {
    if (labelRole) labelCounts.set(word, (labelCounts.get(word) ?? 0) + 1);
  }
  for (const node of nodes) {
    if (!node.labelRole) continue;
    const isRecurring = (labelCounts.get(node.word) ?? 0) > 1 || /^word\b/i.test(node.word);
    if (isRecurring && isWordRole(node.labelRole) && !DETAIL_LABEL.test(node.word)) {
      Object.assign(node, splitEntry(node.meaning), { labelRole: null });
    } else if (isRecurring || DETAIL_LABEL.test(node.word)) {
      node.rank = DETAIL_RANK;
    } else {
      node.labelRole = null;
    }
  }
}

/** Nests unindented lines that describe the word above them. */
function rankDefinitionLines(nodes: OutlineNode[]): void {
  const isPlainWord = (node: OutlineNode): boolean => isWord(node.word) && node.meaning === "";
  const secondLines = nodes.filter((_node, index) => index % 2 === 1);
  const firstLines = nodes.filter((_node, index) => index % 2 === 0);
  const isAlternating =
    secondLines.length >= 2 &&
    getMatchRatio(firstLines, isPlainWord) >= 0.9 &&
    getMatchRatio(secondLines, (node) => node.style === "plain" && !node.isAfterBlankLine) === 1 &&
    (getMatchRatio(secondLines, (node) => !isWord(node.word)) > 0.5 ||
      getMatchRatio(firstLines.slice(1), (node) => node.isAfterBlankLine) === 1 ||
      getMatchRatio(secondLines, (node) => node.word.split(" ").length > 2) > 0.5);

  nodes.forEach((node, index) => {
    const previousNode = nodes[index - 1];
    if (node.style !== "plain" || node.isAfterBlankLine || !previousNode) return;
    const isInsideNumberedItem = previousNode.style === "numbered" && node.meaning === "";
    const continuesDetail = previousNode.rank === DETAIL_RANK && !isWord(node.word);
    if (isInsideNumberedItem || continuesDetail || (isAlternating && index % 2 === 1)) {
      node.rank = DETAIL_RANK;
    }
  });
}
