import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/theme/tokens";

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isSpaced?: boolean;
  isWrapping?: boolean;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = "md", isSpaced, isWrapping, style, ...props }: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        isSpaced && styles.spaced,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

/** Takes the remaining space of a row or a screen. */
export function Fill({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spaced: { justifyContent: "space-between" },
  wrapping: { flexWrap: "wrap" },
  fill: { flex: 1 },
});
