import { buildTranscript } from "@/domain/transcript";

import type { ServiceContext } from "../context";
import type { LessonSources } from "./lessonSources";
import type { PlaybackProblem, PlaybackStore } from "./playbackState";

const STALL_TIMEOUT_MS = 10_000;
/** The progress after which another failure counts as a new one and is recovered silently. */
const RECOVERY_RESET_DISTANCE_SEC = 2;

/** Puts the lesson's audio into the player, and replaces it after a failure or a stall. */
export class AudioLoader {
  private requestId = 0;
  private loadedPositionSec = 0;
  private recoveryPositionSec: number | null = null;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;
  private isSourceObsolete = true;

  constructor(
    private readonly context: Pick<ServiceContext, "adapters" | "connectivity">,
    private readonly store: PlaybackStore,
    private readonly sources: LessonSources,
  ) {}

  load(): void {
    this.recoveryPositionSec = null;
    this.beginLoading();
  }

  /** Abandons a load in progress and keeps the lock-screen controls. */
  cancel(): void {
    this.requestId++;
    this.isSourceObsolete = true;
    clearTimeout(this.stallTimer);
    this.context.adapters.lessonPlayer.pause();
  }

  unload(): void {
    this.cancel();
    this.context.adapters.lessonPlayer.unload();
  }

  /** Returns false when the event belongs to a source that is being replaced. */
  handleLoaded(): boolean {
    if (this.isSourceObsolete) return false;
    const { positionSec, speed } = this.store.getState();
    const player = this.context.adapters.lessonPlayer;
    player.setSpeed(speed);
    if (positionSec !== this.loadedPositionSec) player.seek(positionSec);
    this.store.setState({ phase: "ready", isBuffering: false, problem: null });
    return true;
  }

  /** The first failure loads a new source, which renews an expired URL or replaces a lost file. */
  handleFailure(): void {
    if (this.isSourceObsolete) return;
    if (this.claimRecovery()) this.beginLoading();
    else this.fail(this.isOnline ? "unplayable" : "offline");
  }

  /** Progress ends a stall, and makes the search for another source unnecessary. */
  handleProgress(): void {
    this.requestId++;
    if (this.store.getState().problem) this.store.setState({ problem: null });
    this.restartStallTimer();
  }

  /** Call it whenever `isPlaying` changes. */
  restartStallTimer(): void {
    clearTimeout(this.stallTimer);
    if (!this.store.getState().isPlaying) return;
    this.stallTimer = setTimeout(() => void this.handleStall(), STALL_TIMEOUT_MS);
  }

  private get isOnline(): boolean {
    return this.context.connectivity.store.getState().isOnline;
  }

  private beginLoading(): void {
    this.cancel();
    this.store.setState({ phase: "loading", isBuffering: false, problem: null });
    this.restartStallTimer();
    void this.replaceSource((problem) => this.fail(problem));
  }

  /** iOS reports an expired URL as a stall. Without a new source, the player keeps waiting. */
  private async handleStall(): Promise<void> {
    const showProblem = (): void =>
      this.store.setState({ isBuffering: true, problem: this.isOnline ? "stalled" : "offline" });
    showProblem();
    if (this.store.getState().phase === "ready" && this.claimRecovery()) {
      await this.replaceSource(showProblem);
    }
  }

  private async replaceSource(onProblem: (problem: PlaybackProblem) => void): Promise<void> {
    const { lessonId } = this.store.getState();
    if (lessonId === null) return;
    const requestId = ++this.requestId;
    const result = await this.sources.resolveSource(lessonId);
    if (requestId !== this.requestId) return;
    if ("problem" in result) return onProblem(result.problem);
    const { positionSec, transcript } = this.store.getState();
    if (result.lines && transcript.lines.length === 0) {
      this.store.setState({ transcript: buildTranscript(result.lines) });
    }
    this.isSourceObsolete = false;
    this.loadedPositionSec = positionSec;
    this.store.setState({ phase: "loading" });
    this.context.adapters.lessonPlayer.load(result.uri, positionSec);
  }

  private claimRecovery(): boolean {
    const { positionSec } = this.store.getState();
    const distanceSec = Math.abs(positionSec - (this.recoveryPositionSec ?? Infinity));
    this.recoveryPositionSec = positionSec;
    return distanceSec >= RECOVERY_RESET_DISTANCE_SEC;
  }

  private fail(problem: PlaybackProblem): void {
    this.unload();
    this.store.setState({ phase: "failed", isPlaying: false, isBuffering: false, problem });
  }
}
