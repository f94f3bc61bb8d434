import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, type TextVariant, textVariants } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

/** Large variants grow less, as in the system's own text styles, so that words do not break. */
const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  headword: 1.3,
  title: 1.3,
  heading: 1.3,
  word: 1.5,
  lead: 1.7,
  transcript: 1.7,
};
const DEFAULT_FONT_SCALE_LIMIT = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  isCentered = false,
  maxFontSizeMultiplier = FONT_SCALE_LIMITS[variant] ?? DEFAULT_FONT_SCALE_LIMIT,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[variantStyle, { color: colors[color] }, isCentered && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
