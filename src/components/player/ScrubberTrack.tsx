import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Chapter } from "@/domain/transcript";
import { radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

const THUMB_SIZE = 16;
const DRAGGED_THUMB_SCALE = 1.4;
const GAP_WIDTH = 3;

interface ScrubberTrackProps {
  positionSec: number;
  durationSec: number;
  chapters: Chapter[];
  /** The background's colour, which cuts the track at each chapter. */
  gapColor: string;
  /** Called with null when the drag ends. */
  onDrag(dragSec: number | null): void;
  onSeek(targetSec: number): void;
}

export function ScrubberTrack(props: ScrubberTrackProps): ReactElement {
  const { positionSec, durationSec, chapters, gapColor, onDrag, onSeek } = props;
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const dragX = useSharedValue<number | null>(null);
  const pointsPerSec = durationSec > 0 ? width / durationSec : 0;
  const secPerPoint = width > 0 ? durationSec / width : 0;
  const positionX = Math.min(width, positionSec * pointsPerSec);

  // The thumb stays at dragX until the seek has rendered, or it would flash at its old position.
  function endDrag(): void {
    onDrag(null);
    requestAnimationFrame(() => dragX.set(null));
  }

  const pan = Gesture.Pan()
    .minDistance(1)
    .onUpdate(({ x }) => {
      dragX.set(clamp(x, 0, width));
      scheduleOnRN(onDrag, Math.floor(clamp(x, 0, width) * secPerPoint));
    })
    .onEnd(({ x }, isCompleted) => {
      if (isCompleted) scheduleOnRN(onSeek, x * secPerPoint);
      scheduleOnRN(endDrag);
    });
  const tap = Gesture.Tap().onEnd(({ x }, isCompleted) => {
    if (isCompleted) scheduleOnRN(onSeek, x * secPerPoint);
  });

  const fillStyle = useAnimatedStyle(() => ({ width: dragX.get() ?? positionX }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: dragX.get() ?? positionX },
      { scale: dragX.get() === null ? 1 : DRAGGED_THUMB_SCALE },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View style={styles.target} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
          {chapters.slice(1).map(({ startSec }) => (
            <View
              key={startSec}
              style={[styles.gap, { left: startSec * pointsPerSec, backgroundColor: gapColor }]}
            />
          ))}
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { height: sizes.touchTarget, justifyContent: "center" },
  track: {
    height: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.onCoverTrack,
  },
  fill: { height: "100%", backgroundColor: colors.onCover },
  gap: { position: "absolute", width: GAP_WIDTH, height: "100%" },
  thumb: {
    position: "absolute",
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onCover,
  },
}));
