import { useNavigation } from "@react-navigation/native";
import { memo, useEffect, useState } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Fill } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { TopicWord } from "@/data/topics";
import { radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

const HIGHLIGHT_DURATION_MS = 900;
const COPY_ACTIONS = [{ name: "longpress", label: "Copy" }];

interface TopicWordRowProps {
  word: TopicWord;
  /** Undefined until the word is saved. */
  savedWordId: string | undefined;
  onAdd(words: TopicWord[]): void;
  onCopy(text: string): void;
}

export const TopicWordRow = memo(function TopicWordRow(props: TopicWordRowProps) {
  const { word, savedWordId, onAdd, onCopy } = props;
  const navigation = useNavigation();
  const styles = useStyles();
  const [isHighlighted, setIsHighlighted] = useState(false);

  useEffect(() => {
    if (!isHighlighted) return;
    const timer = setTimeout(() => setIsHighlighted(false), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHighlighted]);

  function copyWord(): void {
    onCopy(word.text);
    setIsHighlighted(true);
  }

  return (
    <Touchable
      aria-label={`${savedWordId ? `${word.text}, saved` : `Add ${word.text}`}: ${word.gloss}`}
      accessibilityActions={COPY_ACTIONS}
      onAccessibilityAction={copyWord}
      onLongPress={copyWord}
      onPress={() =>
        savedWordId ? navigation.navigate("WordDetail", { wordId: savedWordId }) : onAdd([word])
      }
    >
      <View style={[styles.row, isHighlighted && styles.highlight]}>
        <Fill>
          <Text variant="word">{word.text}</Text>
          <Text variant="caption" color="textMuted">
            {word.gloss}
          </Text>
        </Fill>
        <View style={[styles.badge, savedWordId !== undefined && styles.savedBadge]}>
          <Icon
            name={savedWordId ? "check" : "plus"}
            color={savedWordId ? "learnedText" : "accent"}
          />
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  highlight: { backgroundColor: colors.accentSoft },
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
  savedBadge: { backgroundColor: colors.learnedFill },
}));
