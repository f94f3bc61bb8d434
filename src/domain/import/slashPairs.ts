import { hasMeaningSeparator, isWord, LIST_MARKER, splitEntry } from "./entryText";
import { isTitle } from "./labels";
import { HEADING_MARKER } from "./outline";
import { getMatchRatio, SAMPLE_SIZE } from "./sampling";
import type { SourceLine } from "./types";

const MIN_SLASH_PAIR_RATIO = 0.8;

/**
 * Turns "candid / sincero" into "candid – sincero" when most entries have that shape. In any other
 * file a slash separates alternatives, as in the meaning "honest / frank".
 */
export function replaceSlashSeparators(lines: SourceLine[]): SourceLine[] {
  const entries = lines
    .slice(0, SAMPLE_SIZE)
    .map(removeMarkers)
    .filter((text) => isSlashPair(text) || startsWithWord(text));
  if (getMatchRatio(entries, isSlashPair) < MIN_SLASH_PAIR_RATIO) return lines;
  return lines.map((line) =>
    hasWordBeforeSlash(removeMarkers(line))
      ? { ...line, text: line.text.replace(" / ", " – ") }
      : line,
  );
}

function removeMarkers(line: SourceLine): string {
  return line.text.trim().replace(HEADING_MARKER, "").replace(LIST_MARKER, "");
}

function isSlashPair(text: string): boolean {
  return text.split(" / ").length === 2 && hasWordBeforeSlash(text);
}

function hasWordBeforeSlash(text: string): boolean {
  const [head = "", ...meanings] = text.split(" / ");
  return meanings.length > 0 && startsWithWord(head) && !hasMeaningSeparator(head);
}

function startsWithWord(text: string): boolean {
  const { word } = splitEntry(text);
  return isWord(word) && !isTitle(word);
}
