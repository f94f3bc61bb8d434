import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { STAGE_LABELS } from "@/domain/formatting";
import type { Stage } from "@/domain/schedule";
import { radii, spacing } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

import { Text } from "./Text";

export function StageChip({ stage }: { stage: Stage }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${stage}Fill`] }]}>
      <Text variant="smallStrong" color={`${stage}Text`} maxFontSizeMultiplier={1.3}>
        {STAGE_LABELS[stage]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
