import { findDefinitionLines } from "./definitionLines";
import { LIST_MARKER, splitEntry } from "./entryText";
import { getLabelRole, isWordRole, type LabelRole } from "./labels";
import type { OutlineNode, SourceLine } from "./types";

const STYLE_RANKS = { plain: 10, numbered: 11, bulleted: 12 };
const RANKS_PER_INDENT = 10;
export const DETAIL_RANK = Number.MAX_SAFE_INTEGER;
export const HEADING_MARKER = /^(#{1,6})\s+/;
const UNDERLINE = /^(?:={3,}|-{3,})\s*$/;
/** Includes horizontal rules, and the `""` that is an empty row in a one-column CSV file. */
const BLANK_LINE = /^[\s\-=*_~"]*$/;
const DETAIL_LABEL =
  /^(?:meaning|definition|translation|explanation|examples?|ex|e\.g|synonyms?|antonyms?|collocations?|pronunciation|ipa|part of speech)\b/i;

/** Nests lines by heading level, indentation and list style. */
export function buildOutline(lines: SourceLine[]): OutlineNode[] {
  const nodes: OutlineNode[] = [];
  let isAfterBlankLine = false;
  for (const line of lines) {
    const previousNode = nodes.at(-1);
    if (
      UNDERLINE.test(line.text) &&
      previousNode &&
      !isAfterBlankLine &&
      canBeUnderlined(previousNode, nodes.length - 1)
    ) {
      Object.assign(previousNode, { style: "heading", rank: 1 });
    }
    const isBlank = BLANK_LINE.test(line.text);
    if (!isBlank) nodes.push(parseLine(line, isAfterBlankLine));
    isAfterBlankLine = isBlank;
  }
  resolveLabels(nodes);
  for (const node of findDefinitionLines(nodes)) node.rank = DETAIL_RANK;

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
    labelRole: meaning !== "" && /[:：]/.test(item) ? getLineLabelRole(word) : null,
    isAfterBlankLine,
    children: [],
  };
}

/** A flashcard written as two labelled lines has its word on the front. */
function getLineLabelRole(label: string): LabelRole | null {
  if (/^(?:q|question|front)$/i.test(label)) return "word";
  return /^(?:a|answer|back)$/i.test(label) ? "meaning" : getLabelRole(label);
}

/** "topic: a subject" is a learner's word, unless that label recurs or is a common detail label. */
function resolveLabels(nodes: OutlineNode[]): void {
  const labelCounts = new Map<string, number>();
  for (const { labelRole, word } of nodes) {
    if (labelRole) labelCounts.set(word, (labelCounts.get(word) ?? 0) + 1);
  }
  for (const node of nodes) {
    if (!node.labelRole) continue;
    const isRecurring = (labelCounts.get(node.word) ?? 0) > 1 || /^words?$/i.test(node.word);
    if (isRecurring && isWordRole(node.labelRole) && !DETAIL_LABEL.test(node.word)) {
      Object.assign(node, splitEntry(node.meaning), { labelRole: null });
    } else if (isRecurring || DETAIL_LABEL.test(node.word)) {
      node.rank = DETAIL_RANK;
    } else {
      node.labelRole = null;
    }
  }
}

/** A rule below the last word of a group is a divider, not an underline. */
function canBeUnderlined(node: OutlineNode, index: number): boolean {
  return (
    node.style === "plain" &&
    node.meaning === "" &&
    (index === 0 || node.isAfterBlankLine) &&
    /^\P{Ll}/u.test(node.text)
  );
}
