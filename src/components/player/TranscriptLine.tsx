import { memo } from "react";
import { StyleSheet } from "react-native";

import type { LessonLine } from "@/api/types";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { isAnswerLine } from "@/domain/transcript";
import { usePlayback } from "@/hooks/usePlayback";
import { selectLineIndex } from "@/services/playback/playbackState";
import { radii, sizes, spacing } from "@/theme/tokens";

import { useIsCompact } from "./playerLayout";

interface TranscriptLineProps {
  line: LessonLine;
  index: number;
  highlightColor: string;
  onPress(line: LessonLine): void;
}

/** Subscribes by itself, so that a change of line renders two lines and not the list. */
export const TranscriptLine = memo(function TranscriptLine(props: TranscriptLineProps) {
  const { line, index, highlightColor, onPress } = props;
  const isCompact = useIsCompact();
  const isCurrent = usePlayback((state) => selectLineIndex(state) === index);
  const isConcealed = usePlayback(
    (state) => index > selectLineIndex(state) && isAnswerLine(state.transcript.lines, index),
  );
  const spokenVariant = isCompact ? "label" : "transcript";
  return (
    <Touchable
      aria-label={isConcealed ? "Hidden answer" : line.text}
      aria-current={isCurrent}
      accessibilityState={{ selected: isCurrent }}
      accessibilityHint="Plays from this line"
      style={[styles.line, isCurrent && { backgroundColor: highlightColor }]}
      onPress={() => onPress(line)}
    >
      <Text
        variant={line.lineType === "word" ? "word" : spokenVariant}
        color={isCurrent ? "onCover" : "onCoverMuted"}
        maxFontSizeMultiplier={1.6}
      >
        {isConcealed ? "• • •" : line.text}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
  },
});
