import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.5;

/** True when rows must stack their columns and omit decoration to leave the width to the text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
