import type { Word } from "@/domain/word";
import type { Unsubscribe } from "@/platform/adapters";
import type { AudioEvent } from "@/platform/audioPlayer";

import { logUnexpectedError } from "../backgroundTask";
import type { BackgroundService, ServiceContext } from "../context";
import type { PlaybackService } from "./playbackService";
import type { PronunciationCache } from "./pronunciationCache";

/** Plays clips on a second player. A playing lesson pauses for the clip and then continues. */
export class PronunciationService implements BackgroundService {
  private requestedWord: Word | null = null;
  private isClipActive = false;
  private shouldResumeLesson = false;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: Pick<ServiceContext, "adapters" | "toasts">,
    private readonly cache: PronunciationCache,
    private readonly playback: PlaybackService,
  ) {}

  start(): void {
    const { clipPlayer } = this.context.adapters;
    this.subscriptions = [
      clipPlayer.subscribe((event) => this.handleAudioEvent(event)),
      // Once the learner has resumed the lesson, the end of the clip must not undo a later pause.
      this.playback.store.subscribe((state, previousState) => {
        if (state.isPlaying && !previousState.isPlaying) this.shouldResumeLesson = false;
      }),
    ];
  }

  stop(): void {
    this.requestedWord = null;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.context.adapters.clipPlayer.unload();
  }

  /** Resolves once the clip is on disk and starting. */
  async playWord(word: Word): Promise<void> {
    this.requestedWord = word;
    const uri = await this.cache.getClipUri(word);
    if (word !== this.requestedWord) return;
    const isLessonWaiting = this.isClipActive && this.shouldResumeLesson;
    this.shouldResumeLesson = isLessonWaiting || this.playback.store.getState().isPlaying;
    this.isClipActive = true;
    this.playback.controls.pause();
    this.context.adapters.clipPlayer.load(uri, 0);
  }

  private handleAudioEvent(event: AudioEvent): void {
    if (event.type === "loaded") this.context.adapters.clipPlayer.play();
    // A clip that the system paused, for disconnected headphones say, leaves the lesson paused.
    if (event.type === "paused" || event.type === "playing") {
      this.isClipActive = event.type === "playing";
    }
    if (event.type === "failed") this.discardUnplayableClip();
    if (event.type === "failed" || event.type === "finished") this.endClip();
  }

  private discardUnplayableClip(): void {
    this.context.toasts.show("Couldn't play this word. Please try again.");
    if (this.requestedWord) this.cache.deleteClip(this.requestedWord).catch(logUnexpectedError);
  }

  private endClip(): void {
    this.context.adapters.clipPlayer.unload();
    if (this.shouldResumeLesson) this.playback.controls.play();
    this.isClipActive = false;
    this.shouldResumeLesson = false;
  }
}
