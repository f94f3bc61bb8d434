import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { type Colors, darkColors, lightColors } from "./tokens";

/** One subscription to the colour scheme at the root, instead of one in every Text. */
export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return useContext(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Builds a style sheet for each colour scheme once, and returns a hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
