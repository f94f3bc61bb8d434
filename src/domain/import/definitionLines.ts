import { isWord } from "./entryText";
import { getMatchRatio, SAMPLE_SIZE } from "./sampling";
import type { OutlineNode } from "./types";

const UNFINISHED_LONG_LINE = /^(?:\S+ ){7,}\S*[^.!?\s]$/;
const SENTENCE_ENDING = /^\p{Ll}.*[.!?]$/u;

/** Returns the lines that belong to the line above them, although they have no indentation. */
export function findDefinitionLines(nodes: OutlineNode[]): OutlineNode[] {
  const isAlternating = hasAlternatingLines(nodes);
  const isParagraphPerWord = hasParagraphPerWord(nodes);
  const linesAfterNumbers = nodes.filter((_node, index) => nodes[index - 1]?.style === "numbered");
  const hasMultilineItems =
    getMatchRatio(linesAfterNumbers, (node) => node.style !== "numbered") > 0.5;

  return nodes.filter((node, index) => {
    const previousNode = nodes[index - 1];
    if (!previousNode || !continuesParagraph(node)) return false;
    if (isParagraphPerWord) return true;
    if (isAlternating) return index % 2 === 1;
    if (previousNode.labelRole) return !isWord(node.word);
    if (node.meaning !== "") return false;
    if (previousNode.style === "numbered") {
      const nextNode = nodes[index + 1];
      return (
        hasMultilineItems && !(nextNode && continuesParagraph(nextNode) && isBareWord(nextNode))
      );
    }
    return SENTENCE_ENDING.test(node.text) && UNFINISHED_LONG_LINE.test(previousNode.text);
  });
}

/** True when each word has its definition on the next line. */
function hasAlternatingLines(nodes: OutlineNode[]): boolean {
  const firstLines = nodes.filter((_node, index) => index % 2 === 0);
  const secondLines = nodes.filter((_node, index) => index % 2 === 1);

  if (secondLines.length < 2 || getMatchRatio(firstLines, isBareWord) < 0.9) return false;
  if (getMatchRatio(secondLines, continuesParagraph) < 1) return false;

  return getMatchRatio(secondLines, isDefinition) > 0.5;
}

/** True when each paragraph is a word followed by its meaning, and perhaps by examples. */
function hasParagraphPerWord(nodes: OutlineNode[]): boolean {
  const paragraphs = splitParagraphs(nodes);
  const isEntry = ([firstLine, ...details]: OutlineNode[]): boolean =>
    firstLine !== undefined &&
    isBareWord(firstLine) &&
    (details.length === 1 || getMatchRatio(details, isDefinition) >= 0.5) &&
    details.every((detail) => detail.meaning === "" || detail.labelRole !== null);
  return paragraphs.length >= 2 && getMatchRatio(paragraphs, isEntry) >= 0.8;
}

/** Groups the first SAMPLE_SIZE lines by the blank lines between them. */
export function splitParagraphs(nodes: OutlineNode[]): OutlineNode[][] {
  const paragraphs: OutlineNode[][] = [];
  for (const node of nodes.slice(0, SAMPLE_SIZE)) {
    if (node.isAfterBlankLine || paragraphs.length === 0) paragraphs.push([]);
    paragraphs.at(-1)?.push(node);
  }
  return paragraphs;
}

function isDefinition({ word }: OutlineNode): boolean {
  return !isWord(word) || word.split(" ").length > 3;
}

function isBareWord(node: OutlineNode): boolean {
  return isWord(node.word) && node.meaning === "";
}

function continuesParagraph(node: OutlineNode): boolean {
  return node.style === "plain" && !node.isAfterBlankLine;
}
