import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { findWordViolation, normalizeWordText } from "@/domain/wordText";

import { TOPICS } from "../topics";

const topicWords = TOPICS.flatMap((topic) => topic.words);

test("there are 24 topics with distinct ids", () => {
  expect(new Set(TOPICS.map((topic) => topic.id)).size).toBe(24);
});

test("each topic has 30 distinct words", () => {
  const wordCounts = TOPICS.map(
    ({ words }) => new Set(words.map(({ text }) => normalizeWordText(text))).size,
  );

  expect(wordCounts).toEqual(Array(24).fill(30));
});

test("each icon exists in the icon font", () => {
  expect(TOPICS.filter((topic) => !(topic.icon in MaterialCommunityIcons.glyphMap))).toEqual([]);
});

test("each word can be saved", () => {
  expect(topicWords.filter((word) => findWordViolation(word.text))).toEqual([]);
});

test("each word has a short gloss", () => {
  expect(topicWords.filter(({ gloss }) => gloss === "" || gloss.length > 60)).toEqual([]);
});
