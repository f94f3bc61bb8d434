import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { StageChip } from "@/components/ui/StageChip";
import { Text } from "@/components/ui/Text";
import { formatDueDate } from "@/domain/formatting";
import { isDue, type ReviewEvent } from "@/domain/schedule";
import type { Word } from "@/domain/word";
import { useServices } from "@/hooks/useServices";
import { useToday } from "@/hooks/useToday";
import { sizes, spacing } from "@/theme/tokens";

export function ScheduleCard({ word }: { word: Word }): ReactElement {
  const { reviews, toasts } = useServices();
  const today = useToday();
  const undoReset = useMutation({ mutationFn: (event: ReviewEvent) => reviews.undoEvent(event) });
  const reset = useMutation({
    mutationFn: () => reviews.resetWord(word.id),
    onSuccess(event) {
      if (!event) return;
      toasts.show("Back to New", { label: "Undo", onPress: () => undoReset.mutate(event) });
    },
  });

  const dueText = formatDueDate(word.schedule.dueDate, today);
  return (
    <Card style={styles.card}>
      <Row isSpaced isWrapping gap="xs">
        <Row isWrapping style={styles.status}>
          <StageChip stage={word.schedule.stage} />
          <Text variant="caption" color="textMuted">
            {isDue(word.schedule, today) ? dueText : `Due ${dueText.toLowerCase()}`}
          </Text>
        </Row>
        {word.schedule.stage !== "new" && (
          <Button label="Reset to New" variant="link" isCompact onPress={() => reset.mutate()} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  status: { flexShrink: 1, minHeight: sizes.touchTarget, alignContent: "center" },
});
