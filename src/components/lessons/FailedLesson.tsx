import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { hasStatus } from "@/api/errors";
import type { LessonRecord } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { UpgradeSheet } from "@/components/upgrade/UpgradeSheet";
import { MIN_LESSON_WORD_COUNT } from "@/domain/lesson";
import { describeError } from "@/hooks/queryClient";
import { useServices } from "@/hooks/useServices";
import { spacing } from "@/theme/tokens";

import { LessonSummary } from "./LessonSummary";

interface FailedLessonProps {
  lesson: LessonRecord;
  onRemove(): void;
}

export function FailedLesson({ lesson, onRemove }: FailedLessonProps): ReactElement {
  const navigation = useNavigation();
  const { lessons, toasts } = useServices();
  const [isUpgrading, setIsUpgrading] = useState(false);
  const { wordIds } = lesson;

  const openCreateLesson = (): void =>
    navigation.navigate("CreateLesson", wordIds.length > 0 ? { wordIds } : undefined);
  const retry = useMutation({
    mutationFn: () => lessons.retryLesson(lesson.id),
    onError(error) {
      if (hasStatus(error, 402)) setIsUpgrading(true);
      // Another device has deleted words that this one has not pulled yet.
      else if (hasStatus(error, 409)) openCreateLesson();
      else toasts.show(describeError(error));
    },
  });
  const handleRetry = (): void => {
    if (wordIds.length < MIN_LESSON_WORD_COUNT) openCreateLesson();
    else retry.mutate();
  };
  return (
    <View style={styles.row}>
      <LessonSummary lesson={lesson} statusText="Failed · Audio failed" statusColor="danger">
        <Row gap="sm" isWrapping style={styles.actions}>
          <Button
            label="Retry"
            variant="soft"
            isCompact
            isBusy={retry.isPending}
            onPress={handleRetry}
          />
          <Button label="Remove" variant="neutral" isCompact onPress={onRemove} />
        </Row>
      </LessonSummary>
      <UpgradeSheet isOpen={isUpgrading} onClose={() => setIsUpgrading(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.lg },
  actions: { marginTop: spacing.sm },
});
