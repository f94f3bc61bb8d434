import type { Adapters } from "../adapters";
import { loadArtworkUri } from "./artwork";
import { createAudioPlayers } from "./audioPlayers";
import { basicAdapters } from "./basicAdapters";
import { documentExchange } from "./documentExchange";
import { fileStore } from "./fileStore";
import { createReminderScheduler } from "./reminderScheduler";
import { secretStore } from "./secretStore";

/** The adapters that an entry point chooses together with its server. */
export type ServerAdapterName = "billing" | "http" | "identityProvider" | "legalPages";

export function createDeviceAdapters(): Omit<Adapters, ServerAdapterName> {
  return {
    ...basicAdapters,
    ...createAudioPlayers(loadArtworkUri),
    documentExchange,
    fileStore,
    reminderScheduler: createReminderScheduler(),
    secretStore,
  };
}
