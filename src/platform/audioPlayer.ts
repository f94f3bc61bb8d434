export type AudioEvent =
  /** Sent several times a second during playback, also in the background, and on each change. */
  | { type: "playing" | "buffering" | "paused"; positionSec: number }
  | { type: "loaded" | "finished" }
  | { type: "failed"; message: string };

export interface LockScreenMetadata {
  title: string;
  subtitle: string;
  /** Selects the cover palette of the artwork. */
  coverId: string;
}

/** The system controls a player too (lock screen, calls, headphones); events report the result. */
export interface AudioPlayer {
  /** Pauses and replaces the source. The next event is `loaded`, at `startSec`, or `failed`. */
  load(uri: string, startSec: number): void;
  /** Pauses, leaves the lock screen and sends no events until the next `load`. */
  unload(): void;
  play(): void;
  pause(): void;
  seek(positionSec: number): void;
  /** Keeps the pitch, and stays in effect for later sources. */
  setSpeed(speed: number): void;
  showOnLockScreen(metadata: LockScreenMetadata): void;
  subscribe(listener: (event: AudioEvent) => void): () => void;
}
