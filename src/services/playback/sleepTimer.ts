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

  /** Returns true, and turns the timer off, when the time is up. */
  update(isPlaying: boolean): boolean {
    const { setting, remainingMs } = this.store.getState();
    if (setting === null || setting === "endOfLesson") return false;
    const nowMs = this.getNow().getTime();
    const elapsedMs = nowMs - (this.previousUpdateAtMs ?? nowMs);
    this.previousUpdateAtMs = isPlaying ? nowMs : null;
    if (elapsedMs >= remainingMs) this.set(null);
    else this.store.setState({ remainingMs: remainingMs - elapsedMs });
    return elapsedMs >= remainingMs;
  }

  /** Returns true, and turns the timer off, when it is "endOfLesson" or has just expired. */
  consumeEndOfLesson(): boolean {
    if (this.store.getState().setting !== "endOfLesson") return this.update(false);
    this.set(null);
    return true;
  }
}
