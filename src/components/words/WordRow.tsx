import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { StageChip } from "@/components/ui/StageChip";
import { buildDeleteActionProps, SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatDueDate } from "@/domain/formatting";
import type { LocalDate } from "@/domain/localDate";
import type { Word } from "@/domain/word";
import { spacing } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

import { WordSummary } from "./WordSummary";

interface WordRowProps {
  word: Word;
  today: LocalDate;
  onDelete(word: Word): void;
}

export const WordRow = memo(function WordRow({ word, today, onDelete }: WordRowProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const deleteWord = (): void => onDelete(word);
  return (
    <SwipeToDelete itemId={word.id} onDelete={deleteWord}>
      <Touchable
        {...buildDeleteActionProps(deleteWord)}
        style={[styles.row, isLargeText && styles.stackedRow]}
        onPress={() => navigation.navigate("WordDetail", { wordId: word.id })}
      >
        <WordSummary word={word} />
        <View style={isLargeText ? styles.stackedSchedule : styles.schedule}>
          <StageChip stage={word.schedule.stage} />
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={1.5}>
            {formatDueDate(word.schedule.dueDate, today)}
          </Text>
        </View>
      </Touchable>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stackedRow: { flexWrap: "wrap", rowGap: spacing.xs },
  stackedSchedule: { width: "100%", flexDirection: "row", alignItems: "center", gap: spacing.sm },
  schedule: { alignItems: "flex-end", gap: spacing.xs },
});
