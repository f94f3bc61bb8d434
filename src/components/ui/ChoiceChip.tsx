import type { ReactElement } from "react";

import { radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a single choice. Place the options in a view with the role `radiogroup`. */
export function ChoiceChip({ label, isSelected, onPress }: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="captionStrong" color={isSelected ? "background" : "text"} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
