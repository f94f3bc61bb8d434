import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { getCoverPalette } from "@/theme/coverPalettes";
import { radii, sizes } from "@/theme/tokens";
import { useColors } from "@/theme/useTheme";

const ARC_RADII = [20, 38, 56, 74, 92];
/** Degrees below the top edge, one for each word of the longest lesson. */
const DOT_ANGLES = [38, 68, 20, 48, 76, 70, 22, 54, 14, 34];
const DOT_ARC_INDEXES = [1, 2, 3, 4, 4, 1, 2, 3, 4, 0];

interface ArcsProps {
  size: number;
  color: string;
  dotCount: number;
  opacity?: number;
}

/** Concentric arcs around the top right corner of the parent, with one dot for each word. */
export const Arcs = memo(function Arcs({ size, color, dotCount, opacity = 1 }: ArcsProps) {
  const pointsToUnits = 100 / size;
  const dotRadius = (size > sizes.cover ? 4 : 2.2) * pointsToUnits;
  return (
    <View aria-hidden style={[styles.arcs, { opacity }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {ARC_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={100}
            cy={0}
            r={radius}
            fill="none"
            stroke={color}
            strokeOpacity={0.5}
            strokeWidth={1.2 * pointsToUnits}
          />
        ))}
        {DOT_ANGLES.slice(0, dotCount).map((degrees, index) => {
          const radius = ARC_RADII[DOT_ARC_INDEXES[index] ?? 0] ?? 0;
          const radians = (degrees * Math.PI) / 180;
          const x = 100 - radius * Math.cos(radians);
          const y = radius * Math.sin(radians);
          return <Circle key={index} cx={x} cy={y} r={dotRadius} fill={color} />;
        })}
      </Svg>
    </View>
  );
});

export function CoverArt({ id, wordCount }: { id: string; wordCount: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.cover, { backgroundColor: getCoverPalette(id).primary }]}>
      <Arcs size={sizes.cover} color={colors.onCover} dotCount={wordCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  arcs: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
  cover: { width: sizes.cover, height: sizes.cover, borderRadius: radii.small, overflow: "hidden" },
});
