import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { useLessonDownload } from "@/hooks/useDownloads";
import type { CoverPalette } from "@/theme/coverPalettes";
import { radii, sizes, spacing } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { DownloadControl } from "./DownloadControl";
import { DownloadIndicator } from "./DownloadIndicator";

interface PlayerDownloadButtonProps {
  lessonId: string;
  palette: CoverPalette;
}

export function PlayerDownloadButton({
  lessonId,
  palette,
}: PlayerDownloadButtonProps): ReactElement {
  const download = useLessonDownload(lessonId);
  const isLargeText = useIsLargeText();
  const labels = {
    none: "Download",
    queued: "Waiting",
    downloading: `${download.percent}%`,
    downloaded: "Downloaded",
  };
  return (
    <DownloadControl
      lessonId={lessonId}
      status={download.status}
      style={[styles.pill, { backgroundColor: palette.shade }]}
    >
      <DownloadIndicator download={download} size={20} color="onCover" />
      {!isLargeText && (
        <Text
          variant="captionStrong"
          color="onCover"
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          style={styles.label}
        >
          {labels[download.status]}
        </Text>
      )}
    </DownloadControl>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
