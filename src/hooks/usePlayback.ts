import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { PlaybackState } from "@/services/playback/playbackState";

import { useServices } from "./useServices";

/** The store changes several times a second, so select only what the component shows. */
export function usePlayback<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(useServices().playback.store, useShallow(selector));
}

/** Whole seconds, which limits a component to one render for each second of audio. */
export function usePlaybackPositionSec(): number {
  return usePlayback((state) => Math.floor(state.positionSec));
}
