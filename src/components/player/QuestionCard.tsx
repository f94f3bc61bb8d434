import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { findRecallQuestion } from "@/domain/transcript";
import { usePlayback } from "@/hooks/usePlayback";
import { selectLineIndex } from "@/services/playback/playbackState";
import type { CoverPalette } from "@/theme/coverPalettes";
import { radii, spacing, textVariants } from "@/theme/tokens";

import { CONTROL_FONT_SCALE_LIMIT, useIsCompact } from "./playerLayout";

export function QuestionCard({ palette }: { palette: CoverPalette }): ReactElement | null {
  const isCompact = useIsCompact();
  const lines = usePlayback((state) => state.transcript.lines);
  const question = findRecallQuestion(lines, usePlayback(selectLineIndex));
  if (!question) return null;
  const { answer } = question;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View style={[styles.card, { backgroundColor: palette.shade }]}>
        <Text
          variant={isCompact ? "label" : "heading"}
          color="onCover"
          isCentered
          maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
        >
          {question.lines.map((line) => line.text).join(" ")}
        </Text>
        <Row gap="sm" style={styles.answerRow}>
          <Icon name={answer ? "check-circle" : "timer-sand"} size={20} color="onCoverMuted" />
          <Text
            variant={answer ? "word" : "caption"}
            color={answer ? "onCover" : "onCoverMuted"}
            style={styles.answer}
          >
            {answer?.text ?? "The answer comes next"}
          </Text>
        </Row>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  card: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
  answerRow: { minHeight: textVariants.word.lineHeight, justifyContent: "center" },
  answer: { flexShrink: 1, minWidth: 0 },
});
