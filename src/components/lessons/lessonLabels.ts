import type { LessonRecord } from "@/api/types";
import { formatCount, formatSeconds } from "@/domain/formatting";

const STEP_LABELS = {
  queued: "starting",
  script: "writing the script",
  audio: "recording audio",
};

export function describeGeneration(lesson: LessonRecord, isOnline: boolean): string {
  const step = isOnline ? STEP_LABELS[lesson.generationStep ?? "queued"] : "you're offline";
  return `Generating · ${step}`;
}

/** Returns text such as "5 words · 6:14 left". */
export function describeReadyLesson(lesson: LessonRecord): string {
  return `${formatCount(lesson.wordIds.length, "word")} · ${describeListening(lesson)}`;
}

function describeListening({ durationSec, positionSec, completedAt }: LessonRecord): string {
  const remainingText = formatSeconds((durationSec ?? 0) - positionSec);
  if (positionSec > 0) return `${remainingText} left`;
  return completedAt ? "Played" : remainingText;
}
