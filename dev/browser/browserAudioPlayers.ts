import type { Adapters } from "@/platform/adapters";
import { getArtworkAsset } from "@/platform/expo/artwork";
import { createAudioPlayers } from "@/platform/expo/audioPlayers";

/** The phone's adapter on expo-audio's web implementation. */
export function createBrowserAudioPlayers(): Pick<Adapters, "clipPlayer" | "lessonPlayer"> {
  // expo-audio leaves the promise of play() unhandled. It rejects when pause() interrupts it, and
  // when the browser blocks autoplay after a reload.
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function (this: HTMLMediaElement) {
    return play.call(this).catch((error: DOMException) => {
      if (error.name === "NotAllowedError") this.dispatchEvent(new Event("pause"));
      else if (error.name !== "AbortError") throw error;
    });
  };
  return createAudioPlayers(
    async (coverId) => new URL(getArtworkAsset(coverId).uri, location.href).href,
  );
}
