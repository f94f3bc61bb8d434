import { createStore, type StoreApi } from "zustand/vanilla";

import type { LessonRecord } from "@/api/types";
import { getNowPlaying, type NowPlaying } from "@/domain/nowPlaying";
import { buildTranscript, findIndexAt, type Transcript } from "@/domain/transcript";

/** `failed` has a lesson but no audio in the player. `missing` is a deleted or unready lesson. */
type PlaybackPhase = "idle" | "loading" | "ready" | "failed" | "finished" | "missing";

export type PlaybackProblem = "offline" | "stalled" | "sessionExpired" | "unplayable";

interface LessonSummary {
  lesson: LessonRecord;
  nextLesson: LessonRecord | null;
}

export interface PlaybackState {
  phase: PlaybackPhase;
  lessonId: string | null;
  /** As it was when playback began, so that saving the position re-renders nothing. */
  lesson: LessonRecord | null;
  transcript: Transcript;
  positionSec: number;
  speed: number;
  /** The learner's intent: also true while the audio loads or buffers. */
  isPlaying: boolean;
  isBuffering: boolean;
  problem: PlaybackProblem | null;
  /** The lesson that just finished. It stays when the next one starts automatically. */
  summary: LessonSummary | null;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export const IDLE_STATE: PlaybackState = {
  phase: "idle",
  lessonId: null,
  lesson: null,
  transcript: buildTranscript([]),
  positionSec: 0,
  speed: 1,
  isPlaying: false,
  isBuffering: false,
  problem: null,
  summary: null,
};

export function createPlaybackStore(): PlaybackStore {
  return createStore(() => IDLE_STATE);
}

export function selectLineIndex({ transcript, positionSec }: PlaybackState): number {
  return findIndexAt(transcript.lines, positionSec);
}

export function selectNowPlaying(state: PlaybackState): NowPlaying | null {
  return state.lesson && getNowPlaying(state.lesson, state.transcript, state.positionSec);
}

export function selectIsWaiting({ phase, isBuffering, isPlaying }: PlaybackState): boolean {
  return isPlaying && (phase === "loading" || isBuffering);
}
