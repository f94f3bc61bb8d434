import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Fill } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/theme/tokens";

interface WordOptionProps {
  text: string;
  caption: string;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
  onDeselect(): void;
}

export function WordOption(props: WordOptionProps): ReactElement {
  const { text, caption, isSelected, isDisabled, onSelect, onDeselect } = props;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled && !isSelected}
      style={styles.option}
      onPress={isSelected ? onDeselect : onSelect}
    >
      <Fill>
        <Text variant="word">{text}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {caption}
        </Text>
      </Fill>
      <Icon name={isSelected ? "check-circle" : "plus-circle-outline"} size={26} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
});
