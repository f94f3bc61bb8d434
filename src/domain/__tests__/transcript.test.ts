import { buildLessonLines } from "@test/listening";

import { getChapterLabels, getNowPlaying } from "../nowPlaying";
import {
  buildTranscript,
  findIndexAt,
  getLineStartSec,
  getNextChapterStartSec,
  getPreviousChapterStartSec,
  isAnswerLine,
} from "../transcript";

const transcript = buildTranscript(buildLessonLines("id-1", "id-2"));
const { lines, chapters } = transcript;
const lesson = {
  title: "Candid and blunt",
  words: [
    { wordId: "id-2", headword: "candid", partOfSpeech: "adjective", ipa: "ˈkændɪd" },
    { wordId: "id-1", headword: "blunt", partOfSpeech: "adjective", ipa: "blʌnt" },
  ],
};

test.each([
  [0, 0],
  [19.9, 1],
  [19.999, 2],
  [20, 2],
  [500, 9],
])("the line at %d s has index %d", (positionSec, expectedIndex) => {
  expect(findIndexAt(lines, positionSec)).toBe(expectedIndex);
});

test.each([
  [1, 0],
  [31, 10],
  [36, 30],
])("the previous chapter from %d s starts at %d s", (positionSec, expectedSec) => {
  expect(getPreviousChapterStartSec(chapters, positionSec)).toBe(expectedSec);
});

test.each([
  [10, 30],
  [95, null],
])("the next chapter from %d s starts at %s", (positionSec, expectedSec) => {
  expect(getNextChapterStartSec(chapters, positionSec)).toBe(expectedSec);
});

test("an open question repeats from its instruction", () => {
  expect(getLineStartSec(lines, 65)).toBe(50);
});

test("an answer and its completed sentence count as answer lines", () => {
  const answerLines = lines.filter((_line, index) => isAnswerLine(lines, index));

  expect(answerLines.map((line) => line.text)).toEqual(["Blunt", "Yes, a blunt reply."]);
});

test("a chapter without a word is a quiz when it contains a question", () => {
  const quizLines = [...lines, { ...lines[5]!, startSec: 100 }];

  expect(buildTranscript(quizLines).chapters.at(-1)?.kind).toBe("quiz");
});

test("words are numbered in the order of teaching", () => {
  expect(getNowPlaying(lesson, transcript, 41)).toMatchObject({
    overline: "Word 2 of 2",
    headline: "candid",
    detail: "adjective · /\u2060ˈkændɪd/",
  });
});

test.each([50, 69.9])("no text names the answer at %d s, in an open question", (positionSec) => {
  const texts = [
    ...Object.values(getNowPlaying(lesson, transcript, positionSec)),
    ...getChapterLabels(lesson, transcript, positionSec),
  ];

  expect(texts.join()).not.toMatch(/blunt|blʌnt/i);
});

test("the answer is the headline while it is spoken", () => {
  const nowPlaying = getNowPlaying(lesson, transcript, 70);

  expect(nowPlaying).toMatchObject({ overline: "Answer", headline: "blunt" });
});
