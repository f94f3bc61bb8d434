import type { ReactElement } from "react";

import { Badge } from "@/components/ui/Badge";
import type { LessonDownload } from "@/hooks/useDownloads";
import { useIsOnline } from "@/hooks/useServices";

const STATUS_BADGES = {
  none: { label: "Ready", textColor: "textMuted", fillColor: "background" },
  queued: { label: "Waiting", textColor: "accent", fillColor: "accentSoft" },
  downloading: { label: "Downloading", textColor: "accent", fillColor: "accentSoft" },
  downloaded: { label: "Downloaded", textColor: "learnedText", fillColor: "learnedFill" },
} as const;

const PAUSE_LABELS = {
  offline: "Needs connection",
  sessionExpired: "Sign in to download",
  cellular: "Waiting for Wi-Fi",
};

export function DownloadBadge({ status, pauseReason }: LessonDownload): ReactElement {
  const isOnline = useIsOnline();
  const blocker = !isOnline && status !== "downloaded" ? "offline" : pauseReason;
  if (!blocker) return <Badge {...STATUS_BADGES[status]} />;
  return <Badge label={PAUSE_LABELS[blocker]} textColor="learningText" fillColor="learningFill" />;
}
