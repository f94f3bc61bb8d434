import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { Headword } from "@/components/ui/Headword";
import { Row } from "@/components/ui/Row";
import { StageChip } from "@/components/ui/StageChip";
import { Text } from "@/components/ui/Text";
import { ExampleText } from "@/components/word-detail/ExampleText";
import { PronunciationButton } from "@/components/word-detail/PronunciationButton";
import { formatSentence } from "@/domain/formatting";
import type { Word } from "@/domain/word";
import { ANIMATION_DURATION_MS, radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

/** The screen margins and the card's padding. */
const HEADWORD_RESERVED_WIDTH = 80;

interface ReviewCardProps {
  word: Word;
  isRevealed: boolean;
  onReveal(): void;
}

export function ReviewCard({ word, isRevealed, onReveal }: ReviewCardProps): ReactElement {
  const styles = useStyles();
  // A different example on each review, so that the word is not tied to one sentence.
  const example = word.examples[(word.schedule.reps + word.schedule.lapses) % word.examples.length];
  return (
    // Screen readers use the "Show meaning" button, and read the card's parts one by one.
    <Pressable accessible={false} tabIndex={-1} style={styles.card} onPress={onReveal}>
      <View style={styles.prompt}>
        <StageChip stage={word.schedule.stage} />
        <Headword isCentered reservedWidth={HEADWORD_RESERVED_WIDTH}>
          {word.headword}
        </Headword>
        <Row gap="xs">
          {word.partOfSpeech && <Text color="textMuted">{word.partOfSpeech}</Text>}
          <PronunciationButton word={word} />
        </Row>
      </View>
      <View style={styles.divider} />
      <View aria-live="polite" style={styles.answer}>
        {isRevealed ? (
          <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.meaning}>
            <Text variant="lead" isCentered>
              {formatSentence(word.definition ?? "")}
            </Text>
            {example && <ExampleText word={word} example={example} color="textMuted" isCentered />}
            {word.note && (
              <Text variant="caption" color="textMuted" isCentered>
                Your note: {word.note}
              </Text>
            )}
          </Animated.View>
        ) : (
          <Text color="textMuted" isCentered>
            Think of the meaning, then tap to check.
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  prompt: { alignItems: "center", gap: spacing.sm },
  divider: { alignSelf: "center", width: sizes.cover, height: 1, backgroundColor: colors.border },
  // The height of a typical answer, so that the word does not move when it is revealed.
  answer: { minHeight: 168, paddingTop: spacing.sm },
  meaning: { gap: spacing.md },
}));
