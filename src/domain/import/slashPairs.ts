import { hasMeaningSeparator, isWord, LIST_MARKER } from "./entryText";
import { getMatchRatio } from "./sampling";
import type { SourceLine } from "./types";

const MIN_SLASH_PAIR_RATIO = 0.8;

/**
 * Turns "candid / sincero" into "candid – sincero" when most lines have that shape. In any other
 * file a slash separates alternatives, as in the meaning "honest / frank".
 */
export function replaceSlashSeparators(lines: SourceLine[]): SourceLine[] {
  const filledLines = lines.filter((line) => line.text.trim() !== "");
  if (getMatchRatio(filledLines, isSlashPair) < MIN_SLASH_PAIR_RATIO) return lines;
  return lines.map((line) =>
    isSlashPair(line) ? { ...line, text: line.text.replace(" / ", " – ") } : line,
  );
}

function isSlashPair({ text }: SourceLine): boolean {
  const [word = "", ...meanings] = text.trim().replace(LIST_MARKER, "").split(" / ");
  return meanings.length === 1 && isWord(word) && !hasMeaningSeparator(word);
}
