import englishWords from "@/data/englishWords.json";

import { getMatchRatio } from "./sampling";

export const MIN_FOREIGN_RATIO = 0.4;
export const MIN_KNOWN_RATIO = 0.5;
/** Added to the row count, so that two or three unusual words cannot mark a column as foreign. */
const FOREIGN_RATIO_SMOOTHING = 3;
/** Other languages share some spellings with English, such as "but", "franc" and "Gift". */
const MAX_SHARED_SPELLING_RATIO = 0.3;

/** Spellings that are common in other Latin-script languages and rare in English. */
const FOREIGN_SPELLING =
  /[^ -~]|(?:[aiou]|[ai]r|[^e]en|ung|[hk]eit|eu[rx]|m[ae]k|dad|ny)$|sz|cz|rz|sch|ij|aa|uu|^(?:der|die|das|el|la|le|les|il|une?) /i;
/** Spellings that identify an English word that is too rare for the bundled list. */
const ENGLISH_SPELLING =
  /(?:ous|ive|ness|less|ful|ly|ing|i[sz]e|ship|ed|ic|ical|ity|ate|is[mh]|ify)$|th|wh|gh|ph|ea[^u]|ow|^to /i;

let knownWords: Set<string> | undefined;

/** Estimates the fraction of `words` that are not English, from their spelling. */
export function getForeignRatio(words: string[]): number {
  const foreignCount = words.filter((word) => FOREIGN_SPELLING.test(word)).length;
  return foreignCount / (words.length + FOREIGN_RATIO_SMOOTHING);
}

/** Returns the fraction of `words` that are in the bundled list of common English words. */
export function getKnownRatio(words: string[]): number {
  return getMatchRatio(words, isKnownWord);
}

/** True when few of `words` are known or have a typically English spelling. */
export function lacksEnglishWords(words: string[]): boolean {
  const isEnglish = (word: string): boolean =>
    word.split(/[ -]/).some(isKnownWord) || ENGLISH_SPELLING.test(word);
  return getMatchRatio(words, isEnglish) <= MAX_SHARED_SPELLING_RATIO;
}

function isKnownWord(word: string): boolean {
  // Built on the first import, to keep it out of the app's launch.
  knownWords ??= new Set(englishWords);
  return knownWords.has(word.toLowerCase().replace(/^to /, ""));
}
