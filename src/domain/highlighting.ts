interface TextSegment {
  text: string;
  isWordForm: boolean;
}

/** Splits `sentence` around whole-word occurrences of `forms`, preferring the longest. */
export function splitAtWordForms(sentence: string, forms: string[]): TextSegment[] {
  const alternatives = [...forms]
    .sort((left, right) => right.length - left.length)
    .map((form) => form.replace(/[.*+?^${}()|[\]\\]/g, "\\$&"));
  const pattern = new RegExp(`(?<!\\p{L})(${alternatives.join("|")})(?!\\p{L})`, "iu");
  return sentence
    .split(pattern)
    .map((text, index) => ({ text, isWordForm: index % 2 === 1 }))
    .filter((segment) => segment.text !== "");
}
