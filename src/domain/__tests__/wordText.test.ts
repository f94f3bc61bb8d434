import vectors from "@test/word-text-vectors.json";

import { findWordViolation, normalizeWordText, splitWordEntries } from "../wordText";

test.each(vectors)("$input normalises to $normalized", ({ input, normalized }) => {
  expect(normalizeWordText(input)).toBe(normalized);
});

test.each(vectors)("$input has the violation $violation", ({ input, violation }) => {
  expect(findWordViolation(input)).toBe(violation);
});

test.each([
  [" blunt ,, candid,", ["blunt", "candid"]],
  ["blunt\r\ncandid; thrive", ["blunt", "candid", "thrive"]],
  ["blunt，candid", ["blunt", "candid"]],
  ["• blunt\n2) well-being.", ["blunt", "well-being"]],
])("%j splits into %j", (input, expectedEntries) => {
  expect(splitWordEntries(input)).toEqual(expectedEntries);
});
