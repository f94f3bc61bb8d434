import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { formatNumber } from "@/domain/formatting";
import { useDownloadAction, useDownloadState } from "@/hooks/useDownloads";
import { useReadyLessonIds } from "@/hooks/useLessons";
import { sizes } from "@/theme/tokens";

export function DownloadSummary(): ReactElement | null {
  const readyIds = useReadyLessonIds() ?? [];
  const { fileSizes, requestedIds } = useDownloadState((state) => ({
    fileSizes: state.fileSizes,
    requestedIds: state.requestedIds,
  }));
  const runAction = useDownloadAction();
  if (readyIds.length === 0) return null;

  const missingIds = readyIds.filter((lessonId) => !fileSizes.has(lessonId));
  const canRequestMore = missingIds.some((lessonId) => !requestedIds.has(lessonId));
  const downloadedCount = readyIds.length - missingIds.length;
  return (
    <Row gap="xs" isSpaced isWrapping style={styles.summary}>
      <Text variant="caption" color="textMuted">
        {formatNumber(downloadedCount)} of {formatNumber(readyIds.length)} downloaded
      </Text>
      {missingIds.length > 0 && (
        <Button
          label={canRequestMore ? "Download all" : "Stop downloads"}
          variant="link"
          isCompact
          onPress={() =>
            runAction((downloads) =>
              canRequestMore ? downloads.requestDownloads(missingIds) : downloads.cancelRequests(),
            )
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, alignContent: "center" },
});
