import type { ReactElement } from "react";

import { radii, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChoiceCardProps {
  title: string;
  unit?: string;
  caption: string;
  isSelected: boolean;
  onPress(): void;
}

/** One large option of a single choice. Place the options in a row with the role `radiogroup`. */
export function ChoiceCard(props: ChoiceCardProps): ReactElement {
  const { title, unit, caption, isSelected, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Text variant="heading" isCentered>
        {title}
        {unit && (
          <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
            {` ${unit}`}
          </Text>
        )}
      </Text>
      <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    alignSelf: "stretch",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
