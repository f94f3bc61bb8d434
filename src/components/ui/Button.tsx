import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { type ColorName, radii, sizes, spacing } from "@/theme/tokens";
import { useIsLargeText } from "@/theme/useIsLargeText";
import { useColors } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANT_COLORS = {
  primary: { fill: "accent", content: "onAccent" },
  soft: { fill: "accentSoft", content: "accent" },
  surface: { fill: "surface", content: "text" },
  neutral: { fill: "background", content: "text" },
  danger: { fill: "danger", content: "onDanger" },
  link: { fill: null, content: "accent" },
  dangerLink: { fill: null, content: "danger" },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  /** A pill for use inside rows and cards. */
  isCompact?: boolean;
  isBusy?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isBusy = false,
  maxFontSizeMultiplier,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill ? { backgroundColor: colors[fill] } : styles.link,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={isCompact ? "captionStrong" : "label"}
        color={content}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: { maxWidth: "100%", minHeight: sizes.touchTarget, borderRadius: radii.pill },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1, minWidth: 0 },
});
