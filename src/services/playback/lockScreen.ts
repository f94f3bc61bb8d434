import { shallow } from "zustand/vanilla/shallow";

import type { Unsubscribe } from "@/platform/adapters";
import type { AudioPlayer, LockScreenMetadata } from "@/platform/audioPlayer";

import { type PlaybackState, type PlaybackStore, selectNowPlaying } from "./playbackState";

/** Synchronises the lock screen's title and current word with the store. */
export function connectLockScreen(store: PlaybackStore, player: AudioPlayer): Unsubscribe {
  return store.subscribe((state, previousState) => {
    const metadata = selectMetadata(state);
    if (metadata && !shallow(metadata, selectMetadata(previousState))) {
      player.showOnLockScreen(metadata);
    }
  });
}

function selectMetadata(state: PlaybackState): LockScreenMetadata | null {
  const { lessonId, phase } = state;
  const nowPlaying = selectNowPlaying(state);
  // Android starts its media service only from the foreground, so this includes "loading".
  if (!lessonId || !nowPlaying || (phase !== "loading" && phase !== "ready")) return null;
  return { title: nowPlaying.title, subtitle: nowPlaying.subtitle, coverId: lessonId };
}
