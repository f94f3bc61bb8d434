import type { Adapters } from "@/platform/adapters";
import { basicAdapters } from "@/platform/expo/basicAdapters";
import type { ServerAdapterName } from "@/platform/expo/createDeviceAdapters";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitAsset from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";
import { TextInput } from "react-native";

import { createBrowserAudioPlayers } from "./browserAudioPlayers";
import { browserDocumentExchange } from "./browserDocumentExchange";
import { browserFileStore } from "./browserFileStore";
import { browserReminderScheduler } from "./browserReminderScheduler";
import { browserSecretStore } from "./browserSecretStore";

// A covered screen keeps its layout on a phone. Under `display: none`, its list would measure
// every row as empty and mount them all.
const COVERED_SCREEN_STYLE = `<style>
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
</style>`;

/** Loads what the browser preview lacks, and returns its stand-ins for the phone's adapters. */
export async function prepareBrowser(): Promise<Omit<Adapters, ServerAdapterName>> {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
  // The bottom sheet calls currentlyFocusedInput, which react-native-web does not provide.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  document.head.insertAdjacentHTML("beforeend", COVERED_SCREEN_STYLE);
  return {
    ...basicAdapters,
    ...createBrowserAudioPlayers(),
    documentExchange: browserDocumentExchange,
    fileStore: browserFileStore,
    // Browsers log a warning for vibration without a user gesture.
    haptics: { playTick() {}, playSuccess() {} },
    reminderScheduler: browserReminderScheduler,
    secretStore: browserSecretStore,
  };
}
