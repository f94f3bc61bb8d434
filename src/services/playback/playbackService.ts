import { getListenedAtMs } from "@/domain/lesson";
import { buildTranscript } from "@/domain/transcript";
import type { Unsubscribe } from "@/platform/adapters";
import type { AudioEvent } from "@/platform/audioPlayer";
import { getLesson, getTranscript } from "@/storage/lessonRepository";
import { SETTINGS } from "@/storage/storedValues";
import { getValue } from "@/storage/valueRepository";

import { logUnexpectedError } from "../backgroundTask";
import type { BackgroundService, ServiceContext } from "../context";
import type { LessonService } from "../lessonService";
import { AudioLoader } from "./audioLoader";
import { type DownloadedAudio, LessonSources } from "./lessonSources";
import { connectLockScreen } from "./lockScreen";
import { PlaybackControls } from "./playbackControls";
import { createPlaybackStore, IDLE_STATE, type PlaybackState } from "./playbackState";
import { PositionSaver } from "./positionSaver";
import { SleepTimer } from "./sleepTimer";

/** Owns the lesson player, and decides which lesson is in it: opening, finishing and closing. */
export class PlaybackService implements BackgroundService {
  readonly store = createPlaybackStore();
  readonly controls: PlaybackControls;
  readonly sleepTimer: SleepTimer;
  private readonly sources: LessonSources;
  private readonly loader: AudioLoader;
  private readonly positionSaver: PositionSaver;
  private readonly pendingTasks = new Set<Promise<void>>();
  private subscriptions: Unsubscribe[] = [];
  /** Advances with each change of lesson, so that a task for an earlier one can stop. */
  private generation = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly lessons: LessonService,
    downloads: DownloadedAudio,
    requestSync: () => void,
  ) {
    this.sources = new LessonSources(context, lessons, downloads);
    this.loader = new AudioLoader(context, this.store, this.sources);
    this.positionSaver = new PositionSaver(this.store, lessons, requestSync);
    this.controls = new PlaybackControls(
      context.adapters,
      this.store,
      this.loader,
      this.positionSaver,
    );
    this.sleepTimer = new SleepTimer(context.adapters.getNow);
  }

  start(): void {
    const { adapters, database } = this.context;
    this.subscriptions = [
      connectLockScreen(this.store, adapters.lessonPlayer),
      adapters.lessonPlayer.subscribe((event) => this.handleAudioEvent(event)),
      this.store.subscribe(({ isPlaying }) => {
        if (this.sleepTimer.update(isPlaying)) this.controls.pause();
      }),
      database.subscribe((scopes) => {
        if (scopes.includes("lessons")) this.runTask(this.applyStoredLesson());
      }),
    ];
  }

  async stop(): Promise<void> {
    this.close();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    await Promise.all(this.pendingTasks);
  }

  /** Starts the lesson at its saved position, or resumes it. A finished one starts again. */
  playLesson(lessonId: string): void {
    const { lessonId: currentLessonId, phase } = this.store.getState();
    const isOpen = lessonId === currentLessonId && phase !== "finished" && phase !== "missing";
    if (isOpen) this.controls.play();
    else this.openLesson(lessonId, { isPlaying: true });
  }

  /** Makes the lesson the current one without starting it. */
  showLesson(lessonId: string): void {
    if (lessonId !== this.store.getState().lessonId) this.openLesson(lessonId, {});
  }

  close(): void {
    this.controls.pause();
    this.clearLesson({});
  }

  dismissSummary(): void {
    this.store.setState({ summary: null });
  }

  private clearLesson(state: Partial<PlaybackState>): void {
    this.generation++;
    this.loader.unload();
    this.sleepTimer.set(null);
    this.store.setState({ ...IDLE_STATE, ...state });
  }

  private openLesson(lessonId: string, state: Partial<PlaybackState>): void {
    this.controls.pause();
    this.controls.pausedAtMs = null;
    this.generation++;
    this.loader.cancel();
    this.store.setState({ ...IDLE_STATE, phase: "loading", lessonId, ...state });
    this.runTask(this.readLesson(lessonId, state.speed));
  }

  private async readLesson(lessonId: string, speed?: number): Promise<void> {
    const { generation } = this;
    const { lesson, lines, settings } = await this.context.database.read(async (sql) => ({
      lesson: await getLesson(sql, lessonId),
      lines: await getTranscript(sql, lessonId),
      settings: await getValue(sql, SETTINGS),
    }));
    if (generation !== this.generation) return;
    if (lesson?.status !== "ready") return this.clearLesson({ phase: "missing", lessonId });
    this.positionSaver.storedPositionSec = lesson.positionSec;
    this.controls.pausedAtMs = getListenedAtMs(lesson);
    this.store.setState({
      lesson,
      transcript: buildTranscript(lines ?? []),
      positionSec: lesson.positionSec,
      speed: speed ?? settings.defaultSpeed,
    });
    this.loader.load();
  }

  private handleAudioEvent(event: AudioEvent): void {
    const { isPlaying, phase } = this.store.getState();
    if (event.type === "failed") {
      // A paused position is saved already, and a new listenedAt would override another device's.
      if (phase === "ready" && isPlaying) this.positionSaver.save();
      this.loader.handleFailure();
    } else if (event.type === "loaded") {
      if (this.loader.handleLoaded() && this.store.getState().isPlaying) this.controls.play();
    } else if (phase !== "ready") {
      // The lock screen can start the previous source until its replacement is in the player.
      if (event.type === "playing") this.context.adapters.lessonPlayer.pause();
    } else if ("positionSec" in event) {
      this.controls.applyStatus(event.type, event.positionSec);
    } else {
      this.runTask(this.finishLesson());
    }
  }

  private async finishLesson(): Promise<void> {
    const { lesson, speed } = this.store.getState();
    if (!lesson) return;
    const { generation } = this;
    const isSleepDue = this.sleepTimer.consumeEndOfLesson();
    this.loader.cancel();
    const summary = { lesson, nextLesson: null };
    this.store.setState({ phase: "finished", isPlaying: false, problem: null, summary });
    try {
      await this.lessons.completeLesson(lesson.id);
    } catch (error) {
      if (generation === this.generation) this.loader.unload();
      throw error;
    }
    const nextLesson = await this.sources.findNextLesson();
    const settings = await this.context.database.read((sql) => getValue(sql, SETTINGS));
    if (generation !== this.generation) return;
    if (nextLesson && settings.autoplayNextLesson && !isSleepDue) {
      this.openLesson(nextLesson.id, { isPlaying: true, speed, summary });
    } else {
      this.loader.unload();
      this.store.setState({ summary: { lesson, nextLesson } });
    }
  }

  /** Follows a deletion, and the position that another device saved while this one is paused. */
  private async applyStoredLesson(): Promise<void> {
    const { lesson } = this.store.getState();
    if (!lesson) return;
    const { generation } = this;
    const { storedPositionSec } = this.positionSaver;
    const storedLesson = await this.context.database.read((sql) => getLesson(sql, lesson.id));
    if (generation !== this.generation) return;
    if (!storedLesson) return this.clearLesson({ phase: "missing", lessonId: lesson.id });
    const { isPlaying, phase } = this.store.getState();
    const hasSavedSinceRead = storedPositionSec !== this.positionSaver.storedPositionSec;
    if (isPlaying || phase === "finished" || hasSavedSinceRead) return;
    if (storedLesson.positionSec === storedPositionSec) return;
    this.positionSaver.storedPositionSec = storedLesson.positionSec;
    this.controls.moveTo(storedLesson.positionSec);
    this.controls.pausedAtMs = getListenedAtMs(storedLesson);
  }

  private runTask(task: Promise<void>): void {
    const pendingTask = task
      .catch((error: unknown) => {
        logUnexpectedError(error);
        this.context.toasts.show("That didn't work. Please try again.");
      })
      .finally(() => this.pendingTasks.delete(pendingTask));
    this.pendingTasks.add(pendingTask);
  }
}
