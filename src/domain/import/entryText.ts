import { cleanWordText, findWordViolation } from "../wordText";
import { REPLACEMENT_CHARACTER } from "./decoding";
import { stripMarkup } from "./markup";
import type { SkipReason } from "./types";

interface EntryText {
  word: string;
  meaning: string;
}

/** The meaning must start within this many characters, which bounds the cost of a long line. */
const MAX_HEAD_LENGTH = 160;

/** The first group captures a number, a keycap emoji or a letter; other markers are bullets. */
export const LIST_MARKER =
  /^(?:(\(?[\d０-９]{1,6}(?:\.\d{1,3})*(?:[.):、．]|\ufe0f?\u20e3| ?[-–] |\s)|\(?[a-z]\)|[a-z]\.\s)|[-*+–—>]\s|[•◦▪‣·●○■□☐☑✓✔➤→\uf0b7])\s*(?:\[[ xX]\]\s*)?/;

/**
 * Punctuation, aligned spaces, a part of speech, or a change from Latin letters to another script.
 * A URL's colon is not a separator. "≠" stays in the meaning, which it negates.
 */
const MEANING_SEPARATOR =
  /\s*(?:=>|-+>|\.{4,}|[→⇒=|\t\n：—]|::?(?!\/\/)|(?=≠))\s*|\s[-–−~]+\s*|[-–−]+\s|\s{3,}|\s(?:(?:n|v|vt|vi|prep|conj)\.|ad[jv]\.?)\s(?=\p{L})|(?<=[A-Za-z._])(?:[\s-](?=[^\P{L}\p{Script=Latin}])|(?=[\u3040-\ud7af]))/u;

const PART_OF_SPEECH =
  "(?:n|v|vt|vi|adj|adv|prep|conj|pron|det|phr|phr\\.? ?v|noun|verb|adjective|adverb|preposition|conjunction|pronoun|phrasal verb|idiom|phrase)";
const GRAMMAR_LABEL = new RegExp(`^(?:${PART_OF_SPEECH}\\.?|[abc][12])$`, "i");
const TRAILING_GRAMMAR =
  /(?:,?\s(?:(?:n|v|vt|vi|adj|adv|prep|conj|pron|det)\.|adj|adv|[ABC][12]))+$/;
/** Parentheses, brackets or a transcription. "big / large / huge" has no IPA symbol, so it is none. */
const ANNOTATION =
  /\s*(?:[(（]([^()（）]*)[)）]|\[[^[\]]*\]|(?:^|\s)\/(?! [^/\u0250-\u02ffæðθ]*\/ \p{L})[^/]+\/)/gu;
const DECORATION =
  /^(?:[\s"“”„«»\u2190-\u2bff\ufe0f\u200d]|[\u{1f000}-\u{1faff}])+|(?:[\s"“”«»,;\u2190-\u2bff\ufe0f\u200d]|[\u{1f000}-\u{1faff}])+$/gu;
/** A capitalised one, such as "Enjoy!", is more likely the end of a chat answer. */
const LOWERCASE_EXCLAMATION = /^(\p{Ll}[^!?]*)[!?]+$/u;
const BOLD_PREFIX = /^\*\*([^*]{1,60})\*\*\s+(?=\p{L})/u;
const NON_LATIN_LETTER = /[^\P{L}\p{Script=Latin}]/u;
const PLAIN_WORD = /^[A-Za-z][a-z]{0,39}$/;

/** Splits "**candid** (adj) /ˈkændɪd/ – honest" into "candid" and "honest". */
export function splitEntry(source: string): EntryText {
  if (PLAIN_WORD.test(source)) return { word: source, meaning: "" };
  const text = stripMarkup(source.replace(BOLD_PREFIX, "$1: "));
  // Masking keeps a separator inside an annotation, such as the colon in /θri:/, from matching.
  const maskedHead = text
    .slice(0, MAX_HEAD_LENGTH)
    .replace(ANNOTATION, (annotation) => "_".repeat(annotation.length));
  const separator = MEANING_SEPARATOR.exec(maskedHead);
  if (!separator?.index) return removeAnnotations(text);
  const meaning = text.slice(separator.index + separator[0].length).trim();
  const head = removeAnnotations(text.slice(0, separator.index));
  return { word: head.word, meaning: meaning || head.meaning };
}

export function hasMeaningSeparator(text: string): boolean {
  return MEANING_SEPARATOR.test(text.slice(0, MAX_HEAD_LENGTH));
}

/** Returns null when `word` can be offered. */
export function findSkipReason(word: string): SkipReason | null {
  if (PLAIN_WORD.test(word)) return null;
  if (word.includes(REPLACEMENT_CHARACTER)) return "undecodable";
  if (isSentence(word)) return "prose";
  return findWordViolation(word) ?? (hasNonLatinLetter(word) ? "not_english" : null);
}

export function isWord(text: string): boolean {
  return findSkipReason(text) === null;
}

export function isGrammarLabel(text: string): boolean {
  return GRAMMAR_LABEL.test(text);
}

export function hasNonLatinLetter(text: string): boolean {
  return NON_LATIN_LETTER.test(text);
}

function isSentence(text: string): boolean {
  return /^\p{Lu}\S* .*[.!?]$/u.test(text);
}

/** Text in parentheses becomes the meaning, unless it is a grammar label. */
function removeAnnotations(text: string): EntryText {
  if (text.length > MAX_HEAD_LENGTH * 2) return { word: text, meaning: "" };
  let meaning = "";
  const bareText = text.replace(ANNOTATION, (_annotation, remark?: string) => {
    if (remark && !isGrammarLabel(remark)) meaning = remark;
    return "";
  });
  const word = cleanWordText(bareText.replace(DECORATION, ""))
    .replace(TRAILING_GRAMMAR, "")
    .replace(LOWERCASE_EXCLAMATION, "$1")
    .replace(/^'(.+)'$/, "$1");
  return { word: isSentence(word) ? word : word.replace(/^([^.]+)\.$/, "$1"), meaning };
}
