import { type ReactElement, type ReactNode, useLayoutEffect, useState } from "react";
import { type AccessibilityProps, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { ANIMATION_DURATION_MS, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { IsSwipingContext } from "./Touchable";

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;
/** A swiped row stays open until the list removes its item, or for at most this time. */
const REMOVAL_TIMEOUT_MS = 800;

interface SwipeToDeleteProps {
  itemId: string;
  onDelete(): void;
  children: ReactNode;
}

/** One gesture and one animated style per row: ReanimatedSwipeable made lists slow to open. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [phase, setPhase] = useState<"idle" | "dragging" | "deleting">("idle");
  const isSwiping = phase !== "idle";
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // The row also closes when `itemId` changes, because the list recycles it for another item.
  useLayoutEffect(() => {
    if (phase !== "deleting") return;
    const timer = setTimeout(() => setPhase("idle"), REMOVAL_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      offset.set(0);
      setPhase("idle");
    };
  }, [itemId, offset, phase]);

  function finishSwipe(shouldDelete: boolean): void {
    if (shouldDelete) {
      setPhase("deleting");
      onDelete();
    } else {
      // Under Reduce Motion this runs on release, before the press that `isSwiping` must block.
      requestAnimationFrame(() => setPhase("idle"));
    }
  }

  const pan = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setPhase, "dragging"))
    .onUpdate((event) => offset.set(Math.min(0, event.translationX)))
    .onEnd((event, isCompleted) => {
      const shouldDelete = isCompleted && event.translationX <= -DELETE_DISTANCE;
      offset.set(
        withTiming(shouldDelete ? -width : 0, { duration: ANIMATION_DURATION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(finishSwipe, shouldDelete);
        }),
      );
    });

  return (
    <View>
      {isSwiping && (
        <View style={styles.action}>
          <Icon name="trash-can-outline" color="onDanger" />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.content, offsetStyle]}>
          <IsSwipingContext value={isSwiping}>{children}</IsSwipingContext>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

/** Gives screen readers the swipe as an action. Spread the result on the row's button. */
export function buildDeleteActionProps(onDelete: () => void): AccessibilityProps {
  return {
    accessibilityActions: [{ name: "delete", label: "Delete" }],
    onAccessibilityAction(event) {
      if (event.nativeEvent.actionName === "delete") onDelete();
    },
  };
}

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.surface },
  action: {
    position: "absolute",
    inset: 0,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: spacing.xxl,
    backgroundColor: colors.danger,
  },
}));
