import { createStore } from "zustand/vanilla";

export type SleepTimerSetting = { durationMinutes: number } | "endOfLesson" | null;

export interface SleepTimerState {
  setting: SleepTimerSetting;
  remainingMs: number;
}

/** Counts listening time from audio events, because Android runs no timers in the background. */
export class SleepTimer {
  readonly store = createStore<SleepTimerState>(() => ({ setting: null, remainingMs: 0 }));
  private previousUpdateAtMs: number | null = null;

  constructor(private readonly getNow: () => Date) {}

  set(setting: SleepTimerSetting): void {
    const durationMinutes = setting === "endOfLesson" ? 0 : (setting?.durationMinutes ?? 0);
    this.previousUpdateAtMs = null;
    this.store.setState({ setting, remainingMs: durationMinutes * 60_000 });
  }

  /** Returns true, and turns the timer off, when it has expired and `isPlaying` is true. */
  update(isPlaying: boolean): boolean {
    const { setting, remainingMs } = this.store.getState();
    if (setting === null || setting === "endOfLesson") return false;
    const nowMs = this.getNow().getTime();
    const elapsedMs = nowMs - (this.previousUpdateAtMs ?? nowMs);
    this.previousUpdateAtMs = isPlaying ? nowMs : null;
    const shouldPause = isPlaying && elapsedMs >= remainingMs;
    if (shouldPause) this.set(null);
    else this.store.setState({ remainingMs: Math.max(0, remainingMs - elapsedMs) });
    return shouldPause;
  }

  /** Returns true, and turns the timer off, when it is "endOfLesson" or expired with the lesson. */
  consumeEndOfLesson(): boolean {
    const { setting, remainingMs } = this.store.getState();
    const isDue = setting === "endOfLesson" || (setting !== null && remainingMs === 0);
    if (isDue) this.set(null);
    return isDue;
  }
}
