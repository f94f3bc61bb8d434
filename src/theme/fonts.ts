import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { FontSource } from "expo-font";

import frauncesSemibold from "@assets/fonts/Fraunces_600SemiBold.ttf";
import interRegular from "@assets/fonts/Inter_400Regular.ttf";
import interSemibold from "@assets/fonts/Inter_600SemiBold.ttf";

import { fontFamilies } from "./tokens";

export const fontSources: Record<string, FontSource> = {
  [fontFamilies.serif]: frauncesSemibold,
  [fontFamilies.regular]: interRegular,
  [fontFamilies.semibold]: interSemibold,
  ...MaterialCommunityIcons.font,
};
