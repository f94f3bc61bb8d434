import { hasStatus } from "@/api/errors";
import { DOWNLOAD_REQUESTS } from "@/storage/downloadRepository";
import { getValue, setValue } from "@/storage/valueRepository";

import { BackgroundTask } from "../backgroundTask";
import type { ServiceContext } from "../context";
import type { LessonService } from "../lessonService";
import type { DownloadStore, PauseReason } from "./downloadState";
import type { LessonFiles } from "./lessonFiles";

/** A transfer can fail before the system reports the lost connection, so it gets a second try. */
export const RETRY_DELAY_MS = 3000;

export type DownloadFailure = "diskFull" | "transferFailed";
type AttemptResult = DownloadFailure | "finished" | "aborted";

/** The stored download requests. It transfers one lesson at a time, so the first is ready soonest. */
export class DownloadQueue {
  private readonly task = new BackgroundTask(() => this.processNextRequest());
  private abortController = new AbortController();
  private retriedLessonId: string | null = null;

  constructor(
    private readonly context: Pick<ServiceContext, "adapters" | "database">,
    private readonly store: DownloadStore,
    private readonly files: LessonFiles,
    private readonly lessons: LessonService,
    private readonly onFailure: (lessonId: string, failure: DownloadFailure) => void,
  ) {}

  async load(): Promise<void> {
    await this.add(await this.context.database.read((sql) => getValue(sql, DOWNLOAD_REQUESTS)));
  }

  async add(lessonIds: string[]): Promise<void> {
    const { fileSizes, requestedIds } = this.store.getState();
    const newIds = lessonIds.filter((id) => !fileSizes.has(id));
    try {
      await this.saveRequests([...requestedIds, ...newIds]);
    } finally {
      // After a failed write the store still holds the requests, which must not stay queued.
      this.task.request();
    }
  }

  cancel(lessonIds: string[]): Promise<void> {
    const { requestedIds, transfer } = this.store.getState();
    const cancelledIds = new Set(lessonIds);
    if (transfer && cancelledIds.has(transfer.lessonId)) this.abortController.abort();
    return this.saveRequests([...requestedIds].filter((id) => !cancelledIds.has(id)));
  }

  /** A pause aborts the transfer and keeps its request. Null resumes. */
  setPauseReason(pauseReason: PauseReason | null): void {
    if (pauseReason === this.store.getState().pauseReason) return;
    this.store.setState({ pauseReason });
    this.retriedLessonId = null;
    if (pauseReason) this.abortController.abort();
    else this.task.request();
  }

  stop(): Promise<void> {
    this.abortController.abort();
    return this.task.stop();
  }

  private saveRequests(lessonIds: string[]): Promise<void> {
    const requestedIds = new Set(lessonIds);
    this.store.setState({ requestedIds });
    return this.context.database.write([], (sql) =>
      setValue(sql, DOWNLOAD_REQUESTS, [...requestedIds]),
    );
  }

  private async processNextRequest(): Promise<void> {
    const { requestedIds, pauseReason } = this.store.getState();
    const [lessonId] = requestedIds;
    if (lessonId === undefined || pauseReason) return;

    const result = await this.attemptDownload(lessonId);
    if (result === "transferFailed" && this.retriedLessonId !== lessonId) {
      this.retriedLessonId = lessonId;
      this.task.requestAfter(RETRY_DELAY_MS);
      return;
    }
    this.retriedLessonId = null;
    this.task.request();
    if (result === "aborted") return;
    if (result !== "finished") this.onFailure(lessonId, result);
    await this.cancel([lessonId]);
  }

  private async attemptDownload(lessonId: string): Promise<AttemptResult> {
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.store.setState({ transfer: { lessonId, percent: 0 } });
    try {
      return await this.downloadLesson(lessonId, signal);
    } catch (error) {
      if (signal.aborted) return "aborted";
      // Another device has deleted the lesson, and the next pull removes its row.
      return hasStatus(error, 404) ? "finished" : "transferFailed";
    } finally {
      this.store.setState({ transfer: null });
    }
  }

  private async downloadLesson(lessonId: string, signal: AbortSignal): Promise<AttemptResult> {
    // This stores the transcript and signs a new audio URL.
    const lesson = await this.lessons.fetchLesson(lessonId);
    const sizeBytes = lesson.audioSizeBytes ?? 0;
    const freeSpaceBytes = await this.context.adapters.fileStore.getFreeSpaceBytes();
    if (signal.aborted) return "aborted";
    if (freeSpaceBytes < sizeBytes) return "diskFull";

    await this.files.download(lesson, {
      signal,
      onProgress: (writtenBytes) => {
        const percent = Math.floor((writtenBytes / sizeBytes) * 100);
        if (!signal.aborted) this.store.setState({ transfer: { lessonId, percent } });
      },
    });
    // Verification cannot be aborted, so a cancellation may have arrived during it.
    if (!this.store.getState().requestedIds.has(lessonId)) await this.files.delete([lessonId]);
    return "finished";
  }
}
