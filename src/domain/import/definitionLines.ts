import { isWord } from "./entryText";
import { getMatchRatio } from "./sampling";
import type { OutlineNode } from "./types";

const UNFINISHED_LONG_LINE = /^(?:\S+ ){7,}\S*[^.!?\s]$/;
const SENTENCE_ENDING = /^\p{Ll}.*[.!?]$/u;

/** Returns the lines that belong to the line above them, although they have no indentation. */
export function findDefinitionLines(nodes: OutlineNode[]): OutlineNode[] {
  const isAlternating = hasAlternatingLines(nodes);
  const linesAfterNumbers = nodes.filter((_node, index) => nodes[index - 1]?.style === "numbered");
  const hasMultilineItems =
    getMatchRatio(linesAfterNumbers, (node) => node.style !== "numbered") > 0.5;

  return nodes.filter((node, index) => {
    const previousNode = nodes[index - 1];
    if (!previousNode || !continuesParagraph(node)) return false;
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

  const isDefinition = ({ word }: OutlineNode): boolean =>
    !isWord(word) || word.split(" ").length > 3;
  const isParagraphPerWord = firstLines.slice(1).every((node) => node.isAfterBlankLine);
  return isParagraphPerWord || getMatchRatio(secondLines, isDefinition) > 0.5;
}

function isBareWord(node: OutlineNode): boolean {
  return isWord(node.word) && node.meaning === "";
}

function continuesParagraph(node: OutlineNode): boolean {
  return node.style === "plain" && !node.isAfterBlankLine;
}
