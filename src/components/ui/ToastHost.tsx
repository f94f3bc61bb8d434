import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, KeyboardAvoidingView, Pressable } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import type { Toasts } from "@/services/toasts";
import { ANIMATION_DURATION_MS, radii, sizes, spacing } from "@/theme/tokens";
import { createThemedStyles } from "@/theme/useTheme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar with the mini player, and a screen's footer. */
const BOTTOM_OFFSET = 128;

export function ToastHost({ toasts }: { toasts: Toasts }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useStore(toasts.store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => toasts.dismiss(), durationMs);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  const action = toast?.action;
  // Mounted without a toast too: KeyboardAvoidingView ignores a keyboard that is open at mount.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.sm}
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      {toast && (
        <Animated.View
          key={toast.id}
          role="status"
          entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
          style={[styles.toast, !action && styles.passive]}
        >
          {/* A toast with an action can cover a control, so a tap on its message dismisses it. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={styles.message}
            onPress={() => toasts.dismiss()}
          >
            <Text variant="caption" color="background">
              {toast.message}
            </Text>
          </Pressable>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                toasts.dismiss();
                action.onPress();
              }}
            >
              <Text variant="captionStrong" color="inverseAccent">
                {action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: "absolute",
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  passive: { pointerEvents: "none" },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
}));
