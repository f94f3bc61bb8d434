import { type AudioMetadata, type AudioStatus, createAudioPlayer } from "expo-audio";

import type { Unsubscribe } from "../adapters";
import type { AudioEvent, AudioPlayer, LockScreenMetadata } from "../audioPlayer";

const STATUS_INTERVAL_MS = 250;
// Without isLiveStream, iOS guesses from the duration, which is indefinite while a source loads.
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true, isLiveStream: false };

export type ArtworkLoader = (coverId: string) => Promise<string>;

type Source = { phase: "none" | "seeking" | "loaded" } | { phase: "loading"; startSec: number };

export class ExpoAudioPlayer implements AudioPlayer {
  // iOS would otherwise deactivate the session, and suspend the app, between two lessons.
  private readonly player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  private readonly listeners = new Set<(event: AudioEvent) => void>();
  private readonly artworkUris = new Map<string, string>();
  private source: Source = { phase: "none" };
  private isPlayRequested = false;
  private pendingSeekCount = 0;
  private speed = 1;
  private metadata: LockScreenMetadata | null = null;

  constructor(private readonly loadArtworkUri: ArtworkLoader) {
    this.player.addListener("playbackStatusUpdate", (status) => this.handleStatus(status));
  }

  load(uri: string, startSec: number): void {
    this.pause();
    this.source = { phase: "loading", startSec };
    this.player.replace({ uri });
  }

  unload(): void {
    this.pause();
    this.source = { phase: "none" };
    if (this.metadata) this.player.setActiveForLockScreen(false);
    this.metadata = null;
  }

  play(): void {
    try {
      this.player.play();
      this.isPlayRequested = true;
    } catch (error) {
      // iOS refuses to activate the audio session during a call.
      console.warn("AudioPlayer.play was refused", error);
      this.emit({ type: "paused", positionSec: this.player.currentTime });
    }
  }

  pause(): void {
    this.isPlayRequested = false;
    this.player.pause();
  }

  seek(positionSec: number): void {
    this.seekExactly(positionSec).catch((error) => this.emitFailure(error));
  }

  setSpeed(speed: number): void {
    this.speed = speed;
    this.player.setPlaybackRate(speed, "high");
  }

  showOnLockScreen(metadata: LockScreenMetadata): void {
    const previousMetadata = this.metadata;
    this.metadata = metadata;
    const audioMetadata = this.toAudioMetadata(metadata);
    if (previousMetadata) this.player.updateLockScreenMetadata(audioMetadata);
    else this.player.setActiveForLockScreen(true, audioMetadata, LOCK_SCREEN_OPTIONS);
    if (!audioMetadata.artworkUrl && metadata.coverId !== previousMetadata?.coverId) {
      this.showArtwork(metadata.coverId).catch(console.error);
    }
  }

  subscribe(listener: (event: AudioEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async showArtwork(coverId: string): Promise<void> {
    this.artworkUris.set(coverId, await this.loadArtworkUri(coverId));
    if (this.metadata) this.player.updateLockScreenMetadata(this.toAudioMetadata(this.metadata));
  }

  private toAudioMetadata({ title, subtitle, coverId }: LockScreenMetadata): AudioMetadata {
    return { title, artist: subtitle, artworkUrl: this.artworkUris.get(coverId) };
  }

  private async seekExactly(positionSec: number): Promise<void> {
    this.pendingSeekCount++;
    try {
      await this.player.seekTo(positionSec, 0, 0);
    } finally {
      this.pendingSeekCount--;
    }
  }

  private handleStatus(status: AudioStatus): void {
    const { source } = this;
    if (source.phase === "none") {
      // The end of a call resumes a player that was unloaded during the call.
      if (status.playing) this.player.pause();
    } else if (status.error) {
      this.emitFailure(status.error);
    } else if (source.phase === "loading") {
      // status.isLoaded can still describe the previous source, so the property decides.
      if (!this.player.isLoaded) return;
      this.finishLoading(source.startSec).catch((error) => this.emitFailure(error));
    } else if (source.phase === "loaded") {
      this.reportStatus(status);
    }
  }

  private async finishLoading(startSec: number): Promise<void> {
    const source: Source = { phase: "seeking" };
    this.source = source;
    if (startSec > 0) await this.seekExactly(startSec);
    if (this.source !== source) return;
    this.source = { phase: "loaded" };
    // The pitch algorithm on iOS belongs to the item that `replace` discarded.
    this.setSpeed(this.speed);
    this.emit({ type: "loaded" });
  }

  private reportStatus(status: AudioStatus): void {
    if (status.didJustFinish) {
      this.isPlayRequested = false;
      this.emit({ type: "finished" });
      return;
    }
    if (this.pendingSeekCount > 0) return;
    // While buffering, `playing` is false on iOS and stays true after a pause on Android.
    if (!status.isBuffering && status.playing !== this.isPlayRequested) {
      if (this.isOutdated(status)) return;
      this.isPlayRequested = status.playing;
      // After a resume by the system, this restores the rate on iOS and audio focus on Android.
      if (status.playing) this.play();
    }
    const activeType = status.isBuffering ? "buffering" : "playing";
    const type = this.isPlayRequested ? activeType : "paused";
    this.emit({ type, positionSec: status.currentTime });
  }

  /** A status crosses threads, so it can arrive after the `play` or `pause` call that it predates. */
  private isOutdated(status: AudioStatus): boolean {
    return status.playing ? this.player.paused : !this.player.paused || this.player.isBuffering;
  }

  private emitFailure(error: unknown): void {
    this.emit({ type: "failed", message: String(error) });
  }

  private emit(event: AudioEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
