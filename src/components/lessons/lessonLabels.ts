import type { LessonRecord } from "@/api/types";
import { formatCount, formatSeconds } from "@/domain/formatting";
import type { LessonDownload } from "@/hooks/useDownloads";

const STEP_LABELS = {
  queued: "starting",
  script: "writing the script",
  audio: "recording audio",
};

const PAUSE_LABELS = {
  offline: "Needs connection",
  sessionExpired: "Sign in to download",
  cellular: "Waiting for Wi-Fi",
};

export function describeGeneration(lesson: LessonRecord, isOnline: boolean): string {
  const step = isOnline ? STEP_LABELS[lesson.generationStep ?? "queued"] : "you are offline";
  return `Generating · ${step}`;
}

/** "5 words · 6:14 left · Downloaded". A line can break only between the parts. */
export function describeReadyLesson(
  lesson: LessonRecord,
  download: LessonDownload,
  isOnline: boolean,
): string {
  const parts = [
    formatCount(lesson.wordIds.length, "word"),
    describeListening(lesson),
    describeAvailability(download, isOnline),
  ];
  return parts.map((part) => part.replaceAll(" ", "\u00A0")).join("\u00A0· ");
}

function describeListening({ durationSec, positionSec, completedAt }: LessonRecord): string {
  const remainingText = formatSeconds((durationSec ?? 0) - positionSec);
  if (positionSec > 0) return `${remainingText} left`;
  return completedAt ? "Played" : remainingText;
}

function describeAvailability({ status, pauseReason }: LessonDownload, isOnline: boolean): string {
  if (status === "downloaded") return "Downloaded";
  if (!isOnline) return PAUSE_LABELS.offline;
  if (status === "downloading") return "Downloading";
  if (status === "queued") return pauseReason ? PAUSE_LABELS[pauseReason] : "Waiting";
  return "Ready";
}
