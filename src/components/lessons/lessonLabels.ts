import type { LessonRecord } from "@/api/types";
import { formatCount, formatSeconds } from "@/domain/formatting";
import type { LessonDownload } from "@/hooks/useDownloads";

const STEP_LABELS = {
  queued: "starting",
  script: "writing the script",
  audio: "recording audio",
};

const STATUS_LABELS = {
  none: "Ready",
  queued: "Waiting",
  downloading: "Downloading",
  downloaded: "Downloaded",
};

const PAUSE_LABELS = {
  offline: "Needs connection",
  sessionExpired: "Sign in to download",
  cellular: "Waiting for Wi-Fi",
};

export function describeGeneration(lesson: LessonRecord, isOnline: boolean): string {
  const step = isOnline ? STEP_LABELS[lesson.generationStep ?? "queued"] : "you're offline";
  return `Generating · ${step}`;
}

/** `summary` is "5 words · 6:14 left · Downloaded". A `warning` replaces its last part. */
export function describeReadyLesson(
  lesson: LessonRecord,
  { status, pauseReason }: LessonDownload,
  isOnline: boolean,
): { summary: string; warning: string | null } {
  const blocker = !isOnline && status !== "downloaded" ? "offline" : pauseReason;
  const parts = [formatCount(lesson.wordIds.length, "word"), describeListening(lesson)];
  if (!blocker) parts.push(STATUS_LABELS[status]);
  return { summary: parts.join(" · "), warning: blocker && PAUSE_LABELS[blocker] };
}

function describeListening({ durationSec, positionSec, completedAt }: LessonRecord): string {
  const remainingText = formatSeconds((durationSec ?? 0) - positionSec);
  if (positionSec > 0) return `${remainingText} left`;
  return completedAt ? "Played" : remainingText;
}
