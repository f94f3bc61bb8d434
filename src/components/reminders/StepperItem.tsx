import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { sizes, spacing } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";

interface Step<Value> {
  label: string;
  /** Null disables the button. */
  value: Value | null;
}

interface StepperItemProps<Value> {
  title: string;
  value: Value;
  decrement: Step<Value>;
  increment: Step<Value>;
  formatValue(value: Value): string;
  onChange(value: Value): void;
}

export function StepperItem<Value>(props: StepperItemProps<Value>): ReactElement {
  const { title, value, decrement, increment, formatValue, onChange } = props;
  const isLargeText = useIsLargeText();

  function renderButton(icon: "minus" | "plus", step: Step<Value>): ReactElement {
    return (
      <IconButton
        icon={icon}
        iconSize={20}
        label={step.label}
        color="accent"
        fill="accentSoft"
        disabled={step.value === null}
        onPress={() => {
          if (step.value === null) return;
          onChange(step.value);
          AccessibilityInfo.announceForAccessibility(`${title} ${formatValue(step.value)}`);
        }}
      />
    );
  }

  return (
    <Row isSpaced isWrapping gap="sm" style={styles.item}>
      <Text variant="label" style={isLargeText && styles.stacked}>
        {title}
      </Text>
      <Row gap="xs" isSpaced style={isLargeText && styles.stacked}>
        {renderButton("minus", decrement)}
        <Text variant="label" isCentered style={styles.value}>
          {formatValue(value)}
        </Text>
        {renderButton("plus", increment)}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: sizes.button, paddingVertical: spacing.xs },
  stacked: { width: "100%" },
  value: { minWidth: sizes.cover, fontVariant: ["tabular-nums"] },
});
