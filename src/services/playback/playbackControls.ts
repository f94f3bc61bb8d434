import { SKIP_INTERVAL_SEC } from "@/domain/listening";
import {
  getLineStartSec,
  getNextChapterStartSec,
  getPreviousChapterStartSec,
} from "@/domain/transcript";
import type { Adapters } from "@/platform/adapters";

import type { AudioLoader } from "./audioLoader";
import type { PlaybackStore } from "./playbackState";
import type { PositionSaver } from "./positionSaver";

const LONG_PAUSE_MS = 30_000;
/** The lock screen's Play and the end of a call look alike, and a call must resume in place. */
const LONG_SYSTEM_PAUSE_MS = 5 * 60_000;
/** A seek stops short of the end, so that only playback finishes a lesson. */
const END_MARGIN_SEC = 1;

/** Play, pause, seek and speed for the current lesson, from the app or from the system. */
export class PlaybackControls {
  /** Null after a seek, because the learner then chose the position. */
  pausedAtMs: number | null = null;

  constructor(
    private readonly adapters: Pick<Adapters, "getNow" | "lessonPlayer">,
    private readonly store: PlaybackStore,
    private readonly loader: AudioLoader,
    private readonly positionSaver: PositionSaver,
  ) {}

  /** After a problem, this is also Retry. */
  play(): void {
    const { phase, problem } = this.store.getState();
    if (phase !== "loading" && phase !== "ready" && phase !== "failed") return;
    this.resume(LONG_PAUSE_MS);
    if (problem) this.loader.load();
    else if (phase === "ready") this.adapters.lessonPlayer.play();
  }

  pause(): void {
    if (!this.store.getState().isPlaying) return;
    this.adapters.lessonPlayer.pause();
    this.recordPause();
  }

  seek(targetSec: number): void {
    const { lesson, phase } = this.store.getState();
    if (!lesson || phase === "finished") return;
    const maxSec = (lesson.durationSec ?? 0) - END_MARGIN_SEC;
    this.moveTo(Math.max(0, Math.min(targetSec, maxSec)));
    this.positionSaver.save();
  }

  skipBackward(): void {
    this.seek(this.store.getState().positionSec - SKIP_INTERVAL_SEC);
  }

  skipForward(): void {
    this.seek(this.store.getState().positionSec + SKIP_INTERVAL_SEC);
  }

  seekToPreviousChapter(): void {
    const { transcript, positionSec } = this.store.getState();
    this.seek(getPreviousChapterStartSec(transcript.chapters, positionSec));
  }

  seekToNextChapter(): void {
    const { transcript, positionSec } = this.store.getState();
    const startSec = getNextChapterStartSec(transcript.chapters, positionSec);
    if (startSec !== null) this.seek(startSec);
  }

  playFrom(targetSec: number): void {
    this.seek(targetSec);
    this.play();
  }

  repeatLine(): void {
    const { transcript, positionSec } = this.store.getState();
    this.playFrom(getLineStartSec(transcript.lines, positionSec));
  }

  setSpeed(speed: number): void {
    this.store.setState({ speed });
    this.adapters.lessonPlayer.setSpeed(speed);
  }

  /** Moves the playhead without saving it. */
  moveTo(positionSec: number): void {
    this.pausedAtMs = null;
    this.store.setState({ positionSec });
    if (this.store.getState().phase === "ready") this.adapters.lessonPlayer.seek(positionSec);
  }

  /** Takes over the player's status, which includes the effects of the system's commands. */
  applyStatus(type: "playing" | "buffering" | "paused", positionSec: number): void {
    const previousState = this.store.getState();
    const distanceSec = Math.abs(positionSec - previousState.positionSec);
    this.store.setState({ positionSec, isBuffering: type === "buffering" });
    if (type === "paused") {
      if (previousState.isPlaying) this.recordPause();
      else if (distanceSec >= 1) this.pausedAtMs = null;
    } else if (!previousState.isPlaying) {
      this.resume(LONG_SYSTEM_PAUSE_MS);
    } else if (type === "playing" && distanceSec > 0) {
      this.loader.handleProgress();
    }
    this.positionSaver.saveIfMoved();
  }

  private resume(longPauseMs: number): void {
    const { transcript, positionSec } = this.store.getState();
    const nowMs = this.adapters.getNow().getTime();
    if (nowMs - (this.pausedAtMs ?? nowMs) >= longPauseMs) {
      this.moveTo(getLineStartSec(transcript.lines, positionSec));
    }
    this.pausedAtMs = null;
    this.store.setState({ isPlaying: true });
    this.loader.restartStallTimer();
  }

  private recordPause(): void {
    this.pausedAtMs = this.adapters.getNow().getTime();
    this.store.setState({ isPlaying: false, isBuffering: false });
    this.loader.restartStallTimer();
    this.positionSaver.save();
  }
}
