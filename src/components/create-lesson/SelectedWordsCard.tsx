import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { SectionHeader } from "@/components/ui/Headers";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatWordList } from "@/domain/formatting";
import { MAX_LESSON_WORD_COUNT, MIN_LESSON_WORD_COUNT } from "@/domain/lesson";
import type { Word } from "@/domain/word";
import { radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

import type { WordSelection } from "./useWordSelection";

const CHIP_ICONS: Record<Word["enrichStatus"], IconName> = {
  ready: "close",
  pending: "clock-outline",
  failed: "alert-circle-outline",
};

interface SelectedWordsCardProps {
  selection: WordSelection;
  onOpenMenu(): void;
}

export function SelectedWordsCard({ selection, onOpenMenu }: SelectedWordsCardProps): ReactElement {
  const { words } = selection;
  const readyCount = words.filter((word) => word.enrichStatus === "ready").length;
  const hint = getHint(words);
  return (
    <Card>
      <SectionHeader
        title="Your words"
        action={
          <Text variant="caption" color="textMuted">
            {readyCount} of {MIN_LESSON_WORD_COUNT}–{MAX_LESSON_WORD_COUNT}
          </Text>
        }
      />
      <Row gap="sm" isWrapping>
        {words.map((word) => (
          <WordChip key={word.id} word={word} onRemove={() => selection.remove(word.id)} />
        ))}
        {!selection.isFull && (
          <IconButton
            icon="plus"
            label="Add words to the lesson"
            fill="accent"
            color="onAccent"
            onPress={onOpenMenu}
          />
        )}
      </Row>
      {hint && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Card>
  );
}

function getHint(words: Word[]): string | null {
  if (words.length === 0) return "Tap + to choose the words for this lesson.";
  const failedTexts = words.flatMap((word) =>
    word.enrichStatus === "failed" ? `“${word.text}”` : [],
  );
  if (failedTexts.length > 0) {
    const pronoun = failedTexts.length === 1 ? "it" : "them";
    return `We have no meaning for ${formatWordList(failedTexts, failedTexts.length)}, so the lesson leaves ${pronoun} out. You can fix ${pronoun} in Words.`;
  }
  const hasPendingWord = words.some((word) => word.enrichStatus === "pending");
  return hasPendingWord ? "Grey words join as soon as their meaning is ready." : null;
}

function WordChip({ word, onRemove }: { word: Word; onRemove(): void }): ReactElement {
  const styles = useStyles();
  const isReady = word.enrichStatus === "ready";
  const color = isReady ? "accent" : "textMuted";
  return (
    <Touchable
      aria-label={`Remove ${word.text}${isReady ? "" : ", not ready"}`}
      style={[styles.chip, !isReady && styles.unready]}
      onPress={onRemove}
    >
      <Text variant="word" color={color} style={styles.label}>
        {word.text}
      </Text>
      <Icon name={CHIP_ICONS[word.enrichStatus]} size={18} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentSoft,
  },
  unready: { backgroundColor: colors.border },
  label: { flexShrink: 1, minWidth: 0, fontSize: 17 },
}));
