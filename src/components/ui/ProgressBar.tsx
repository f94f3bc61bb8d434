import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, radii, spacing } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = "accent",
  trackColor = "border",
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.xs, borderRadius: radii.pill },
});
