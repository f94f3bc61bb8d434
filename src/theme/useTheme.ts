import { StyleSheet, useColorScheme } from "react-native";

import { type Colors, darkColors, lightColors } from "./tokens";

export function useIsDark(): boolean {
  return useColorScheme() === "dark";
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
