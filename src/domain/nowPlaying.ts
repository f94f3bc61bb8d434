import type { LessonRecord } from "@/api/types";

import { formatCount, formatGrammar } from "./formatting";
import { type Chapter, findIndexAt, type Transcript } from "./transcript";

/** Every text that describes the current moment of a lesson, wherever it is shown. */
export interface NowPlaying {
  title: string;
  /** For the mini player and the lock screen. */
  subtitle: string;
  overline: string;
  headline: string;
  detail: string;
}

type TitledLesson = Pick<LessonRecord, "title" | "words">;

const CHAPTER_LABELS = { introduction: "Welcome", word: "Word", quiz: "Quiz", recap: "Recap" };

/** The lesson's title names its words, so an open question replaces the title too. */
const OPEN_QUESTION: NowPlaying = {
  title: "Your lesson",
  subtitle: "Question: which word is it?",
  overline: "Question",
  headline: "Your turn",
  detail: "Say your answer out loud",
};

function isQuestionOpen({ lines }: Transcript, positionSec: number): boolean {
  return lines[findIndexAt(lines, positionSec)]?.lineType === "question";
}

export function getNowPlaying(
  { title, words }: TitledLesson,
  transcript: Transcript,
  positionSec: number,
): NowPlaying {
  if (isQuestionOpen(transcript, positionSec)) return OPEN_QUESTION;
  const { lines, chapters } = transcript;
  const line = lines[findIndexAt(lines, positionSec)];
  const chapter = chapters[findIndexAt(chapters, positionSec)];
  const wordId = line?.wordId ?? chapter?.wordId;
  const word = words.find((candidate) => candidate.wordId === wordId);
  if (!word) {
    const headline = CHAPTER_LABELS[chapter?.kind ?? "introduction"];
    const detail = formatCount(words.length, "word");
    return { title, subtitle: headline, overline: "Lesson", headline, detail };
  }
  const wordNumber = getWordNumber(chapters, word.wordId);
  return {
    title,
    subtitle: `Now: ${word.headword}`,
    overline: line?.lineType === "answer" ? "Answer" : `Word ${wordNumber} of ${words.length}`,
    headline: word.headword,
    detail: formatGrammar(word),
  };
}

/** While a question is open, a word's chapter is labelled with its number only. */
export function getChapterLabels(
  { words }: TitledLesson,
  transcript: Transcript,
  positionSec: number,
): string[] {
  const hidesWords = isQuestionOpen(transcript, positionSec);
  return transcript.chapters.map(({ kind, wordId }) => {
    if (wordId === null) return CHAPTER_LABELS[kind];
    const headword = words.find((word) => word.wordId === wordId)?.headword;
    return hidesWords || !headword
      ? `Word ${getWordNumber(transcript.chapters, wordId)}`
      : headword;
  });
}

/** The order of teaching, which can differ from the order of the lesson's `words`. */
function getWordNumber(chapters: Chapter[], wordId: string): number {
  const wordChapters = chapters.filter((chapter) => chapter.kind === "word");
  return wordChapters.findIndex((chapter) => chapter.wordId === wordId) + 1;
}
