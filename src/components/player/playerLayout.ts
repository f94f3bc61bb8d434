import { useWindowDimensions } from "react-native";

const COMPACT_HEIGHT = 700;

/** The controls cannot scroll, so their labels grow less than the transcript does. */
export const CONTROL_FONT_SCALE_LIMIT = 1.3;

/** True when the heading and the controls must shrink to leave space for the transcript. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
