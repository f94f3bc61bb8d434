import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

import { type FileErrorCode, WordFileError } from "./types";

export const MAX_FILE_SIZE_BYTES = 1024 * 1024;
export const REPLACEMENT_CHARACTER = "\ufffd";

const SIGNATURE_LENGTH = 4096;

/** Matched against the start of the decoded file, in order. ZIP archives list their entry names. */
const FILE_SIGNATURES: [RegExp, FileErrorCode][] = [
  [/^%PDF-/, "pdf"],
  [/^PK\x03\x04.*(?:word\/|opendocument\.text)/s, "document"],
  [/^PK\x03\x04.*(?:xl\/|spreadsheet|\.iwa)/s, "workbook"],
  [/^\s*(?:\{\\rtf|<!doctype html|<html|<\?xml)/i, "document"],
  [/^PK\x03\x04|[\x00-\x08]/, "unreadable"],
];

const FILE_EXTENSIONS: [RegExp, FileErrorCode][] = [
  [/\.pdf$/i, "pdf"],
  [/\.(?:xls[xmb]?|ods|numbers)$/i, "workbook"],
  [/\.(?:docx?|odt|pages|rtf)$/i, "document"],
];

export function assertImportable(fileName: string, sizeBytes: number): void {
  rejectMatch(FILE_EXTENSIONS, fileName);
  if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new WordFileError("too_large");
}

/** Decodes by BOM, or as UTF-8. Undecodable bytes become REPLACEMENT_CHARACTER. */
export function decodeFile(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes, "utf-8");
  rejectMatch(FILE_SIGNATURES, text.slice(0, SIGNATURE_LENGTH));
  return text;
}

function rejectMatch(rules: [RegExp, FileErrorCode][], text: string): void {
  const rule = rules.find(([pattern]) => pattern.test(text));
  if (rule) throw new WordFileError(rule[1]);
}
