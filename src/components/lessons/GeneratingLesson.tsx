import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LessonRecord } from "@/api/types";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { buildDeleteActionProps } from "@/components/ui/SwipeToDelete";
import { useIsOnline } from "@/hooks/useServices";
import { spacing } from "@/theme/tokens";

import { describeGeneration } from "./lessonLabels";
import { LessonSummary } from "./LessonSummary";

interface GeneratingLessonProps {
  lesson: LessonRecord;
  onDelete(): void;
}

export function GeneratingLesson({ lesson, onDelete }: GeneratingLessonProps): ReactElement {
  const statusText = describeGeneration(lesson, useIsOnline());
  return (
    <View accessible {...buildDeleteActionProps(onDelete)} style={styles.row}>
      <LessonSummary lesson={lesson} statusText={statusText} statusColor="accent">
        <View style={styles.progress}>
          <ProgressBar
            label={`${lesson.progressPercent}% done`}
            fraction={lesson.progressPercent / 100}
          />
        </View>
      </LessonSummary>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.lg },
  progress: { marginTop: spacing.sm },
});
