import type { AudioEvent, AudioPlayer, LockScreenMetadata } from "@/platform/audioPlayer";

import { FakeEventSource } from "./basicFakes";

const STATUS_INTERVAL_MS = 250;

/** Plays on the fake clock. A test calls `play`, `pause` and `seek` as the lock screen would. */
export class FakeAudioPlayer extends FakeEventSource<AudioEvent> implements AudioPlayer {
  uri: string | null = null;
  positionSec = 0;
  speed = 1;
  isPlaying = false;
  lockScreen: LockScreenMetadata | null = null;
  /** The position stops advancing, and a load stays pending. */
  isStalled = false;
  /** The next loads that fail. */
  failingLoadCount = 0;
  loadCount = 0;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(
    public durationSec: number,
    private readonly canReadUri: (uri: string) => boolean,
  ) {
    super();
  }

  load(uri: string, startSec: number) {
    this.stopClock();
    Object.assign(this, { uri, positionSec: startSec });
    const loadId = ++this.loadCount;
    const canLoad = this.failingLoadCount === 0 && this.canReadUri(uri);
    this.failingLoadCount = Math.max(0, this.failingLoadCount - 1);
    queueMicrotask(() => {
      if (loadId !== this.loadCount || this.uri === null || this.isStalled) return;
      if (canLoad) this.emit({ type: "loaded" });
      else this.fail();
    });
  }

  unload() {
    this.stopClock();
    Object.assign(this, { uri: null, lockScreen: null });
  }

  play() {
    if (this.isPlaying || this.uri === null) return;
    this.isPlaying = true;
    this.timer = setInterval(() => this.advancePosition(), STATUS_INTERVAL_MS);
    this.scheduleStatus();
  }

  pause() {
    this.stopClock();
    this.scheduleStatus();
  }

  seek(positionSec: number) {
    this.positionSec = positionSec;
    this.scheduleStatus();
  }

  setSpeed(speed: number) {
    this.speed = speed;
  }

  showOnLockScreen(metadata: LockScreenMetadata) {
    this.lockScreen = metadata;
  }

  fail() {
    this.stopClock();
    this.emit({ type: "failed", message: "Source error" });
  }

  private advancePosition() {
    if (this.isStalled) return;
    this.positionSec += (this.speed * STATUS_INTERVAL_MS) / 1000;
    if (this.positionSec < this.durationSec) return this.emitStatus();
    this.stopClock();
    // expo-audio can report the end twice.
    this.emit({ type: "finished" });
    this.emit({ type: "finished" });
  }

  private scheduleStatus() {
    const { loadCount } = this;
    queueMicrotask(() => loadCount === this.loadCount && this.emitStatus());
  }

  private emitStatus() {
    if (this.uri === null) return;
    this.emit({ type: this.isPlaying ? "playing" : "paused", positionSec: this.positionSec });
  }

  private stopClock() {
    this.isPlaying = false;
    clearInterval(this.timer);
  }
}
