import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, type TextVariant, textVariants } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

const LARGE_FONT_SIZE = 24;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[variantStyle, { color: colors[color] }, isCentered && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
