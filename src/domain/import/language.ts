import englishWords from "@/data/englishWords.json";

import { getMatchRatio, SAMPLE_SIZE } from "./sampling";

export const MIN_FOREIGN_RATIO = 0.4;
export const MIN_KNOWN_RATIO = 0.5;
/** Added to the row count, so that two or three unusual words cannot mark a column as foreign. */
const FOREIGN_RATIO_SMOOTHING = 3;
/** Other languages share some spellings with English, such as "but", "franc" and "Gift". */
const MAX_FOREIGN_SCORE = 0.3;
/** Few English words have an accent, whereas many have a foreign ending. */
const ACCENT_SCORE = -1;
const FOREIGN_SPELLING_SCORE = -0.2;

/** Spellings that are common in other Latin-script languages and rare in English. */
const FOREIGN_SPELLING =
  /[^ -~]|(?:[aiou]|[ai]r|[^e]en|ung|[hk]eit|eu[rx]|m[ae]k|dad|ny)$|sz|cz|rz|sch|ij|aa|uu|^(?:der|die|das|el|la|le|les|il|une?) /i;
/** Spellings that identify an English word that is too rare for the bundled list. */
const ENGLISH_SPELLING =
  /(?:ous|ive|ness|less|ful|ly|ing|i[sz]e|ship|ed|ic|ical|ity|ate|is[mh]|[cdfhmrst]y|ude)$|th|wh|gh(?:t|$)|ph|ea[^u]|oo|ow|^(?:to|the) /i;

let knownWords: Set<string> | undefined;

/** Returns the fraction of `words` that are unknown and have a foreign spelling. */
export function getForeignRatio(words: string[]): number {
  const foreignCount = words.filter(
    (word) => FOREIGN_SPELLING.test(word) && !isKnownWord(word),
  ).length;
  return foreignCount / (words.length + FOREIGN_RATIO_SMOOTHING);
}

/** Returns the fraction of `words` that are in the bundled list of common English words. */
export function getKnownRatio(words: string[]): number {
  return getMatchRatio(words, isKnownWord);
}

/** True when few of `words` are known or have a typically English spelling. */
export function lacksEnglishWords(words: string[]): boolean {
  const sample = words.slice(0, SAMPLE_SIZE);
  const totalScore = sample.reduce((sum, word) => sum + scoreEnglishSpelling(word), 0);
  return totalScore <= sample.length * MAX_FOREIGN_SCORE;
}

/** From ACCENT_SCORE to 1. A phrase scores the fraction of its tokens that are known. */
function scoreEnglishSpelling(word: string): number {
  if (isKnownWord(word)) return 1;
  if (/[^ -~]/.test(word)) return ACCENT_SCORE;
  if (ENGLISH_SPELLING.test(word)) return 1;
  if (FOREIGN_SPELLING.test(word)) return FOREIGN_SPELLING_SCORE;
  // The bundled list has few words of one or two letters.
  const tokens = word.split(/[ -]/).filter((token) => token.length > 2);
  return getKnownRatio(tokens);
}

export function isKnownWord(word: string): boolean {
  // Built on the first import, to keep it out of the app's launch.
  knownWords ??= new Set(englishWords);
  return knownWords.has(word.toLowerCase().replace(/^to /, ""));
}
