import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, radii, spacing } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

import { Text } from "./Text";

interface BadgeProps {
  label: string;
  textColor: ColorName;
  fillColor: ColorName;
}

export function Badge({ label, textColor, fillColor }: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[fillColor] }]}>
      <Text variant="smallStrong" color={textColor} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
