import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";
import { useColors } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";
import { Fill, Row } from "./Row";
import { Text } from "./Text";

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: "info" | "warning";
  /** Compact buttons, shown below the message. */
  children?: ReactNode;
}

export function Banner({ icon, message, tone = "info", children }: BannerProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isWarning = tone === "warning";
  const backgroundColor = isWarning ? colors.learningFill : colors.accentSoft;
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Row>
        {!isLargeText && (
          <Icon name={icon} size={22} color={isWarning ? "learningText" : "accent"} />
        )}
        <Fill>
          <Text variant="caption">{message}</Text>
        </Fill>
      </Row>
      {children && (
        <Row gap="sm" isWrapping style={styles.actions}>
          {children}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  actions: { justifyContent: "flex-end" },
});
