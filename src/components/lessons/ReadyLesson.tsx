import { useNavigation } from "@react-navigation/native";
import prettyBytes from "pretty-bytes";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LessonRecord } from "@/api/types";
import { buildDeleteActionProps } from "@/components/ui/SwipeToDelete";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLessonDownload } from "@/hooks/useDownloads";
import { useIsOnline, useServices } from "@/hooks/useServices";
import { sizes, spacing } from "@/theme/tokens";

import { DownloadBadge } from "./DownloadBadge";
import { DownloadControl } from "./DownloadControl";
import { DownloadIndicator } from "./DownloadIndicator";
import { describeReadyLesson } from "./lessonLabels";
import { LessonSummary } from "./LessonSummary";

interface ReadyLessonProps {
  lesson: LessonRecord;
  onDelete(): void;
}

export function ReadyLesson({ lesson, onDelete }: ReadyLessonProps): ReactElement {
  const navigation = useNavigation();
  const { toasts } = useServices();
  const isOnline = useIsOnline();
  const download = useLessonDownload(lesson.id);
  const isDownloaded = download.status === "downloaded";

  const openLesson = (): void => {
    if (isOnline || isDownloaded) navigation.navigate("Player", { lessonId: lesson.id });
    else toasts.show("This lesson is not downloaded. You need a connection to play it.");
  };
  return (
    <View style={styles.row}>
      <Touchable {...buildDeleteActionProps(onDelete)} style={styles.summary} onPress={openLesson}>
        <LessonSummary
          lesson={lesson}
          statusText={describeReadyLesson(lesson)}
          statusColor="textMuted"
        >
          <View style={styles.badge}>
            <DownloadBadge {...download} />
          </View>
        </LessonSummary>
      </Touchable>
      <DownloadControl
        lessonId={lesson.id}
        lessonTitle={lesson.title}
        status={download.status}
        style={styles.download}
      >
        <DownloadIndicator
          download={download}
          size={24}
          color={isDownloaded ? "learnedText" : "accent"}
        />
        <Text variant="small" color="textMuted" maxFontSizeMultiplier={1.3}>
          {download.status === "downloading"
            ? `${download.percent}%`
            : prettyBytes(lesson.audioSizeBytes ?? 0, { maximumFractionDigits: 1 })}
        </Text>
      </DownloadControl>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  summary: { flex: 1 },
  badge: { alignItems: "flex-start", marginTop: spacing.xs },
  download: {
    minWidth: sizes.cover + spacing.sm,
    alignItems: "center",
    justifyContent: "center",
    paddingRight: spacing.xs,
  },
});
