import { setAudioModeAsync } from "expo-audio";

import type { Adapters } from "../adapters";
import { type ArtworkLoader, ExpoAudioPlayer } from "./audioPlayer";

export function createAudioPlayers(
  loadArtworkUri: ArtworkLoader,
): Pick<Adapters, "clipPlayer" | "lessonPlayer"> {
  // Omitted fields reset to their defaults, and lock-screen controls require "doNotMix".
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  }).catch(console.error);
  return {
    clipPlayer: new ExpoAudioPlayer(loadArtworkUri),
    lessonPlayer: new ExpoAudioPlayer(loadArtworkUri),
  };
}
