import * as Clipboard from "expo-clipboard";
import { getRandomBytes } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { AppState } from "react-native";
import { v4 as createUuidV4 } from "uuid";

import type { Adapters } from "../adapters";
import { networkMonitor } from "./networkMonitor";
import { sqlDriver } from "./sqlDriver";

/** The adapters that need no configuration and no native code beyond Expo's universal modules. */
export const basicAdapters = {
  appLifecycle: {
    subscribe(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state !== "inactive") listener(state === "active");
      });
      return () => subscription.remove();
    },
  },
  clipboard: {
    async setText(text) {
      await Clipboard.setStringAsync(text);
    },
  },
  createId: () => createUuidV4({ random: getRandomBytes(16) }),
  getNow: () => new Date(),
  haptics: {
    playTick: () => void Haptics.selectionAsync(),
    playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  },
  networkMonitor,
  sqlDriver,
} satisfies Partial<Adapters>;
