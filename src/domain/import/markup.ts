/** Bounds the cost of the patterns below on an oversized cell. */
export const MAX_CELL_LENGTH = 2000;

const MARKUP_CHARACTERS = /[<&[{*_`\\\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/;

const HTML_ENTITIES: Record<string, string> = {
  amp: "&",
  apos: "'",
  gt: ">",
  lt: "<",
  nbsp: " ",
  quot: '"',
  rsquo: "'",
  "#39": "'",
  "#x27": "'",
};

const REPLACEMENTS: [RegExp, string][] = [
  // U+200C and U+200D stay: they change how Persian and Indic notes are drawn.
  [/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, ""],
  [/<(?:br|\/?div|\/?p|\/?li|hr)\b[^<>]*>/gi, "\n"],
  [/<\/?(?:a|b|i|u|em|strong|span|font|img|sub|sup|ul|ol|small|mark)\b[^<>]*>/gi, ""],
  [/\[sound:[^[\]]*\]/g, ""],
  [/\{\{c\d+::([^{}:]*)(?:::[^{}]*)?\}\}/g, "$1"],
  [/\[([^[\]]+)\]\(http[^()]*\)/g, "$1"],
  [/\[\[([^[\]]+)\]\]/g, "$1"],
  [/(\*{1,3}|`)(?!\s)([^*`]*[^*`\s])\1/g, "$2"],
  [/\*\*/g, ""],
  [/\b(_{1,2})(?!\s)([^_]+)\1\b/g, "$2"],
  [/\\([|*_.-])/g, "$1"],
];

/** Removes HTML, Anki and Markdown markup, and invisible characters. */
export function stripMarkup(cell: string): string {
  let text = cell.slice(0, MAX_CELL_LENGTH);
  if (!MARKUP_CHARACTERS.test(text)) return text.trim();
  for (const [pattern, replacement] of REPLACEMENTS) text = text.replace(pattern, replacement);
  return text
    .replace(/&(#?\w{2,4});/g, (entity, name: string) => HTML_ENTITIES[name] ?? entity)
    .trim();
}
