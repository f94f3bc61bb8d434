import { foldForSearch } from "../wordText";
import { stripMarkup } from "./markup";

/** What a column header, a JSON key or a "Label:" prefix says about its values. */
export type LabelRole = "english" | "word" | "side" | "meaning" | "metadata";

const MAX_LABEL_LENGTH = 40;

const OTHER_LANGUAGE_LABELS = `spanish, espanol, french, francais, german, deutsch, italian,
  italiano, portuguese, portugues, polish, polski, dutch, nederlands, turkish, turkce, russian,
  русский, ukrainian, arabic, persian, hindi, chinese, 中文, japanese, 日本語, korean, 한국어,
  vietnamese, tieng viet, indonesian, thai, czech, swedish, es, fr, de, pt, pl, ru, tr, zh, ja, ko,
  vi`;
const OTHER_LANGUAGES = new Set(OTHER_LANGUAGE_LABELS.split(",").map(foldForSearch));

const LABELS_BY_ROLE: Record<LabelRole, string> = {
  english: `english, en, eng, ingles, anglais, englisch, inglese, angielski, engels, engelska,
    ingilizce, angol, anglicky, engleza, inggris, bahasa inggris, tieng anh, английский,
    англійська, αγγλικά, انگلیسی, الإنجليزية, 英語, 英语, 英文, 영어, 英単語`,
  word: `word, term, vocabulary, vocab, phrase, expression, idiom, headword, lemma, entry,
    keyword, collocation, phrasal verb, palabra, termino, vocabulario, palavra, termo, mot, terme,
    vocabulaire, wort, worter, vokabel, vokabeln, begriff, parola, parole, słowo, słowko, słowka,
    wyraz, woord, ord, sana, slovo, slovicko, szo, cuvant, kelime, sozcuk, kata, kosakata, tu,
    tu vung, слово, слова, термин, фраза, λέξη, كلمة, الكلمة, کلمه, لغت, מילה, शब्द, คำศัพท์, 单词,
    單字, 單詞, 词汇, 単語, 단어`,
  side: "front, back, question, answer, source, target, text, name, original",
  meaning: `meaning, definition, def, translation, trans, note, gloss, explanation, description,
    comment, significado, definicion, traduccion, traducao, definicao, traduction, sens,
    signification, bedeutung, ubersetzung, significato, traduzione, znaczenie, tłumaczenie,
    betekenis, vertaling, oversattning, preklad, vyznam, jelentes, traducere, anlam, anlamı,
    ceviri, arti, nghia, перевод, значение, переклад, значення, μετάφραση, المعنى, معنى, الترجمة,
    معنی, תרגום, अर्थ, ความหมาย, 释义, 翻译, 意思, 意味, 뜻, 의미, ${OTHER_LANGUAGE_LABELS}`,
  metadata: `#, no, nr, num, number, id, index, rank, stt, count, frequency, pos, part of speech,
    type, class, form, family, level, cefr, difficulty, category, topic, theme, unit, lesson,
    chapter, tag, deck, date, added, stage, status, example, ex, e g, eg, sentence, usage, use,
    context, synonym, antonym, opposite, ipa, pronunciation, phonetic, transcription, audio, image,
    tip, origin, ejemplo, exemplo, exemple, beispiel, przykład, пример, транскрипция`,
};

const ROLES_BY_LABEL = new Map(
  Object.entries(LABELS_BY_ROLE).flatMap(([role, labels]) =>
    labels.split(",").map((label) => [foldForSearch(label), role as LabelRole] as const),
  ),
);

/** In "English definition" or "Word type", the role that comes first here wins. */
const ROLE_PRECEDENCE: LabelRole[] = ["metadata", "meaning", "english", "word", "side"];
const LABEL_MODIFIER =
  /^(?:my|the|new|key|target|simple|short|sample|common|real|actual|true|correct|in|or|of|list|\d+)$/;

const TITLE =
  /^(?:(?:\S+ ){1,3}(?:vocabulary|vocab|words|phrases|idioms|verbs|terms|(?:word ?)?list)|(?:vocabulary|words|phrases) (?:for|from|to|about|of|I) .+|nouns|verbs|adjectives|adverbs|idioms|phrases|(?:unit|lesson|chapter|week|day|part|list|level) [a-c]?\d.*)$/i;
/** Phrases such as "in other words" and "bucket list" match TITLE. */
const IDIOM_LIKE_TITLE =
  /^(?:in other|for|at a|lost|eat|mince|have|to|famous|bucket|short|waiting|wish|to-do|shopping|mailing|come|on|in)\b/i;

const CATEGORY =
  /^(?:(?:\S+ )?(?:nouns|verbs|adjectives|adverbs|idioms|emotions|feelings|traits|skills)|academic|business|education|environment|family|finance|food|health|hobbies|jobs|meetings|money|nature|personality|politics|relationships|science|shopping|sports?|technology|travel|weather|work)(?: (?:and|&) \S+)?$/i;

export function getLabelRole(text: string): LabelRole | null {
  if (text.length > MAX_LABEL_LENGTH) return null;
  const spacedText = stripMarkup(text)
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replace(/\(.*\)|[_/.:"&]/g, " ");
  const label = foldForSearch(spacedText);
  const exactRole = findRole(label);
  if (exactRole) return exactRole;
  const roles = label
    .split(" ")
    .filter((token) => !LABEL_MODIFIER.test(token))
    .map(findRole);
  if (roles.includes(null)) return null;
  return ROLE_PRECEDENCE.find((role) => roles.includes(role)) ?? null;
}

export function isWordRole(role: LabelRole | null): boolean {
  return role === "english" || role === "word";
}

export function mentionsEnglish(label: string): boolean {
  return label
    .split(/[\s_()]/)
    .some((token) => token.length > 2 && getLabelRole(token) === "english");
}

/** True for "Spanish" and "German word". */
export function isOtherLanguageLabel(label: string): boolean {
  return OTHER_LANGUAGES.has(foldForSearch(stripMarkup(label)).replace(/ words?$/, ""));
}

/** True for a lone header such as "word" or "Term". In lowercase, "term" is a learner's word. */
export function isWordLabel(text: string): boolean {
  return isWordRole(getLabelRole(text)) && /^(?:words?$|[^a-z])/.test(text);
}

/** True for "My work vocabulary", "Phrasal verbs" and "Unit 3". */
export function isTitle(text: string): boolean {
  return TITLE.test(text) && !IDIOM_LIKE_TITLE.test(text);
}

/** True for the capitalised name of a common group of words: "Emotions", "Food and drink". */
export function isCategory(text: string): boolean {
  return /^\p{Lu}/u.test(text) && CATEGORY.test(text);
}

function findRole(label: string): LabelRole | null {
  return ROLES_BY_LABEL.get(label) ?? ROLES_BY_LABEL.get(label.replace(/s$/, "")) ?? null;
}
