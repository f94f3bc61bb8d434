import type { LessonLine } from "@/api/types";

/** A player can report a position a few milliseconds before the target of a seek. */
const SEEK_TOLERANCE_SEC = 0.05;
/** Later than this into a chapter, "previous" restarts it. */
const CHAPTER_RESTART_THRESHOLD_SEC = 3;
const ANSWER_FOLLOW_UP_LINE_COUNT = 2;

export interface Chapter {
  startSec: number;
  kind: "introduction" | "word" | "quiz" | "recap";
  wordId: string | null;
}

export interface Transcript {
  lines: LessonLine[];
  chapters: Chapter[];
}

export interface RecallQuestion {
  /** The consecutive question lines. */
  lines: LessonLine[];
  /** Null while the question is open. */
  answer: LessonLine | null;
}

export function buildTranscript(lines: LessonLine[]): Transcript {
  const chapters: Chapter[] = [];
  for (const { lineType, startSec, wordId } of lines) {
    const currentChapter = chapters.at(-1);
    if (lineType === "chapter") {
      const kindWithoutWord = currentChapter ? "recap" : "introduction";
      chapters.push({ startSec, wordId, kind: wordId === null ? kindWithoutWord : "word" });
    } else if (lineType === "question" && currentChapter?.kind === "recap") {
      currentChapter.kind = "quiz";
    }
  }
  return { lines, chapters };
}

/** The index of the last item that starts at or before `positionSec`, and 0 when there is none. */
export function findIndexAt(items: { startSec: number }[], positionSec: number): number {
  const nextIndex = items.findIndex((item) => item.startSec > positionSec + SEEK_TOLERANCE_SEC);
  return Math.max(0, (nextIndex === -1 ? items.length : nextIndex) - 1);
}

/** The question that the line at `lineIndex` asks or answers. */
export function findRecallQuestion(lines: LessonLine[], lineIndex: number): RecallQuestion | null {
  const line = lines[lineIndex];
  if (line?.lineType !== "question" && line?.lineType !== "answer") return null;
  let startIndex = lineIndex;
  while (lines[startIndex - 1]?.lineType === "question") startIndex--;
  let endIndex = lineIndex;
  while (lines[endIndex]?.lineType === "question") endIndex++;
  const answer = line.lineType === "answer" ? line : null;
  return { lines: lines.slice(startIndex, endIndex), answer };
}

/** True for an answer, and for the completed sentence or the remark that can follow it. */
export function isAnswerLine(lines: LessonLine[], lineIndex: number): boolean {
  const line = lines[lineIndex];
  if (line?.lineType !== "example" && line?.lineType !== "narration") {
    return line?.lineType === "answer";
  }
  return lines
    .slice(Math.max(0, lineIndex - ANSWER_FOLLOW_UP_LINE_COUNT), lineIndex)
    .some(({ lineType, wordId }) => lineType === "answer" && wordId === line.wordId);
}

/** An open question counts as one line, so that repeating it includes its instruction. */
export function getLineStartSec(lines: LessonLine[], positionSec: number): number {
  const lineIndex = findIndexAt(lines, positionSec);
  const question = findRecallQuestion(lines, lineIndex);
  const line = question?.answer === null ? question.lines[0] : lines[lineIndex];
  return line?.startSec ?? positionSec;
}

export function getPreviousChapterStartSec(chapters: Chapter[], positionSec: number): number {
  const chapterIndex = findIndexAt(chapters, positionSec - CHAPTER_RESTART_THRESHOLD_SEC);
  return chapters[chapterIndex]?.startSec ?? 0;
}

export function getNextChapterStartSec(chapters: Chapter[], positionSec: number): number | null {
  return chapters[findIndexAt(chapters, positionSec) + 1]?.startSec ?? null;
}
