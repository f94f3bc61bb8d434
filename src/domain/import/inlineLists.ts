import { isWord } from "./entryText";
import { isCategory, isTitle } from "./labels";
import { getKnownRatio, MIN_KNOWN_RATIO } from "./language";
import { isChatLine } from "./outlineEntries";
import { getMatchRatio } from "./sampling";
import type { OutlineNode } from "./types";

const MIN_ITEM_COUNT = 3;
const MIN_CATEGORY_ITEM_COUNT = 2;
const MIN_CATEGORY_LINE_RATIO = 0.5;
const ITEM_SEPARATOR = /[,;•·]|\s\/\s|\s\d{1,3}[.)]\s/;
const CAPITALIZED_PLURAL = /^\p{Lu}.*[^isu]s$/u;

/**
 * "Emotions: elated, wistful, anxious" has the shape of "Blunt: direct, frank, rude". The label and
 * the file's other lines tell them apart.
 */
export function hasCategoryLines(entries: OutlineNode[]): boolean {
  const isCategoryLine = ({ word, meaning }: OutlineNode): boolean =>
    (isCategory(word) || CAPITALIZED_PLURAL.test(word)) &&
    getKnownRatio(splitItems(meaning, MIN_ITEM_COUNT) ?? []) >= MIN_KNOWN_RATIO;
  const labelledEntries = entries.filter((node) => node.meaning !== "" && !isChatLine(node));
  return getMatchRatio(labelledEntries, isCategoryLine) >= MIN_CATEGORY_LINE_RATIO;
}

/** Returns the words of "candid, blunt, thrive" or of "Verbs: thrive, dread, imply", or null. */
export function splitInlineWords(node: OutlineNode, isCategorized: boolean): string[] | null {
  if (!ITEM_SEPARATOR.test(node.text) || isChatLine(node)) return null;
  if (node.meaning === "") return splitItems(node.word, MIN_ITEM_COUNT);
  if (isCategorized) return splitItems(node.meaning, MIN_CATEGORY_ITEM_COUNT);
  return isTitle(node.word) ? splitItems(node.meaning, MIN_ITEM_COUNT) : null;
}

function splitItems(text: string, minItemCount: number): string[] | null {
  const items = text
    .replace(/\.$/, "")
    .split(ITEM_SEPARATOR)
    .map((item) => item.trim());
  return items.length >= minItemCount && items.every(isWord) ? items : null;
}
