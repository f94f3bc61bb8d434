import { extractWords } from "../extractWords";
import { parseWordFile } from "../parseWordFile";

export function parseContent(content: string | Buffer, fileName = "words.txt") {
  return parseWordFile(fileName, new Uint8Array(Buffer.from(content)));
}

export function extractContent(content: string | Buffer) {
  return extractWords(parseContent(content));
}

export function readTexts(content: string | Buffer) {
  return extractContent(content).words.map((word) => word.normalized);
}

export function readNotes(content: string | Buffer) {
  const { words } = extractContent(content);
  return Object.fromEntries(words.map((word) => [word.normalized, word.note]));
}
