import { v5 as createUuidV5 } from "uuid";

export const MAX_WORD_LENGTH = 40;
export const MAX_WORD_TOKEN_COUNT = 4;
export const MAX_WORDS_PER_ENTRY = 50;

export type WordViolation = "empty" | "invalid_characters" | "too_long" | "too_many_tokens";

export interface RejectedWord {
  text: string;
  violation: WordViolation;
}

/** Returns `text` as it is stored and shown: normalised except for letter case. */
export function cleanWordText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\u2018\u2019\u02bc]/g, "'")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\s+/g, " ")
    .trim();
}

export function normalizeWordText(text: string): string {
  return cleanWordText(text).toLowerCase();
}

/** The same text has the same id on every device, so concurrent additions merge. */
export function createWordId(userId: string, text: string): string {
  return createUuidV5(normalizeWordText(text), userId);
}

export function findWordViolation(text: string): WordViolation | null {
  const cleanedText = cleanWordText(text);
  if (cleanedText === "") return "empty";
  if (/[^\p{L} '-]/u.test(cleanedText) || !/\p{L}/u.test(cleanedText)) return "invalid_characters";
  if ([...cleanedText].length > MAX_WORD_LENGTH) return "too_long";
  if (cleanedText.split(" ").length > MAX_WORD_TOKEN_COUNT) return "too_many_tokens";
  return null;
}

/** Splits typed or pasted text into entries, without list markers and final full stops. */
export function splitWordEntries(input: string): string[] {
  return input
    .split(/[,;\uff0c\u3001\u060c\r\n]/)
    .map((entry) => cleanWordText(entry).replace(/^(?:[-*\u2022]|\d+[.)]) |\.$/g, ""))
    .filter((entry) => entry !== "");
}

export function foldForSearch(text: string): string {
  return normalizeWordText(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("-", " ");
}
