import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { type TextVariant, textVariants } from "@/theme/tokens";

import { Text, type TextProps } from "./Text";

const VARIANTS_BY_SIZE: TextVariant[] = ["display", "headword", "title", "heading"];
const CHARACTER_WIDTH_EM = 0.58;
const MAX_LINE_COUNT = 2;

interface HeadwordProps extends Omit<TextProps, "children" | "variant"> {
  children: string;
  maxVariant?: "display" | "headword";
  /** The horizontal space that margins and neighbouring controls take. */
  reservedWidth: number;
}

/** A vocabulary word in the largest size at which no token breaks across lines. */
export function Headword({
  children,
  maxVariant = "headword",
  reservedWidth,
  ...props
}: HeadwordProps): ReactElement {
  const { width } = useWindowDimensions();
  const tokenLengths = children.split(/[ -]/).map((token) => token.length);
  const lineLength = Math.max(children.length / MAX_LINE_COUNT, ...tokenLengths);
  const maxFontSize = (width - reservedWidth) / (lineLength * CHARACTER_WIDTH_EM);
  const variant = VARIANTS_BY_SIZE.slice(VARIANTS_BY_SIZE.indexOf(maxVariant)).find(
    (candidate) => textVariants[candidate].fontSize <= maxFontSize,
  );
  return (
    <Text role="heading" variant={variant ?? "heading"} maxFontSizeMultiplier={1} {...props}>
      {children}
    </Text>
  );
}
