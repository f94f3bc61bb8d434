// Prints the normalised words that Import would offer. Skipped rows and errors go to stderr.
import { readFileSync } from "node:fs";
import { resolve } from "node:path";

import { extractWords } from "@/domain/import/extractWords";
import { FILE_ERROR_MESSAGES, SKIP_REASON_MESSAGES } from "@/domain/import/messages";
import { parseWordFile } from "@/domain/import/parseWordFile";
import { WordFileError } from "@/domain/import/types";

function printWords(filePath: string): void {
  // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? ".", filePath));
  const { words, skippedRows } = extractWords(parseWordFile(filePath, bytes));
  for (const { lineNumber, reason, text } of skippedRows) {
    console.error(`Skipped line ${lineNumber} (${SKIP_REASON_MESSAGES[reason]}): ${text}`);
  }
  if (words.length === 0) throw new WordFileError("no_words");
  console.log(words.map((word) => word.normalized).join("\n"));
}

function describeError(error: unknown): string {
  if (!(error instanceof WordFileError)) return String(error);
  const { title, advice } = FILE_ERROR_MESSAGES[error.code];
  return `${title}. ${advice}`;
}

const [filePath] = process.argv.slice(2);
try {
  if (!filePath) throw new Error("FILE is required: npm run -s parse-word-file -- FILE");
  printWords(filePath);
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
