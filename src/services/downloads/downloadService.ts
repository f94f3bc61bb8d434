import prettyBytes from "pretty-bytes";

import { formatCount } from "@/domain/formatting";
import type { Unsubscribe } from "@/platform/adapters";
import {
  DOWNLOAD_PREFERENCES,
  type DownloadPreferences,
  getAudioSizes,
} from "@/storage/downloadRepository";
import { getValue, setValue } from "@/storage/valueRepository";

import { BackgroundTask, logUnexpectedError } from "../backgroundTask";
import type { BackgroundService, ServiceContext } from "../context";
import type { LessonService } from "../lessonService";
import { type DownloadFailure, DownloadQueue } from "./downloadQueue";
import { createDownloadStore, getPauseReason } from "./downloadState";
import { LessonFiles } from "./lessonFiles";
import { claimNewLessonIds } from "./newLessons";

export const LOW_SPACE_BYTES = 200e6;

/** Keeps lessons on the device for offline listening. */
export class DownloadService implements BackgroundService {
  readonly store = createDownloadStore();
  private readonly files: LessonFiles;
  private readonly queue: DownloadQueue;
  private readonly reconcileTask = new BackgroundTask(() => this.reconcileLessons());
  /** The failures since the latest request, which one toast offers to retry together. */
  private readonly failedIds = new Set<string>();
  private isWifiOnly = false;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: ServiceContext,
    lessons: LessonService,
  ) {
    const directory = context.adapters.fileStore.getDirectory(context.userId, "downloads");
    this.files = new LessonFiles(directory, this.store);
    this.queue = new DownloadQueue(context, this.store, this.files, lessons, (lessonId, failure) =>
      this.showFailure(lessonId, failure),
    );
  }

  async start(): Promise<void> {
    const { connectivity, database } = this.context;
    this.applyPreferences(await database.read((sql) => getValue(sql, DOWNLOAD_PREFERENCES)));
    // A disk error here must not keep the app from opening.
    await this.files.load(await database.read(getAudioSizes)).catch(logUnexpectedError);
    await this.queue.load().catch(logUnexpectedError);
    this.subscriptions = [
      connectivity.store.subscribe(() => this.updatePauseReason()),
      database.subscribe((scopes) => {
        if (scopes.includes("lessons")) this.reconcileTask.request();
      }),
    ];
    this.updatePauseReason();
    this.reconcileTask.request();
  }

  async stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    await Promise.all([this.reconcileTask.stop(), this.queue.stop()]);
  }

  eraseData(): Promise<void> {
    return this.files.deleteDirectory();
  }

  /** Null unless the lesson is downloaded. Its transcript is then stored too. */
  getAudioUri(lessonId: string): Promise<string | null> {
    return this.files.getUri(lessonId);
  }

  /** Resolves once the requests are stored, which is before their transfers end. */
  async requestDownloads(lessonIds: string[]): Promise<void> {
    const { adapters, toasts } = this.context;
    const freeSpaceBytes = await adapters.fileStore.getFreeSpaceBytes();
    if (freeSpaceBytes < LOW_SPACE_BYTES) {
      toasts.show(`Your phone is almost full. Only ${prettyBytes(freeSpaceBytes)} is free.`);
    }
    this.failedIds.clear();
    await this.queue.add(lessonIds);
  }

  /** Cancels the lessons' requests and deletes their files. */
  async removeDownloads(lessonIds: string[]): Promise<void> {
    // The files go even if a full disk fails the database write.
    await Promise.all([this.queue.cancel(lessonIds), this.files.delete(lessonIds)]);
  }

  cancelRequests(): Promise<void> {
    return this.queue.cancel([...this.store.getState().requestedIds]);
  }

  clearDownloads(): Promise<void> {
    return this.removeDownloads(this.getTrackedIds());
  }

  async updatePreferences(changes: Partial<DownloadPreferences>): Promise<void> {
    const preferences = await this.context.database.write(["values"], async (sql) => {
      const newPreferences = { ...(await getValue(sql, DOWNLOAD_PREFERENCES)), ...changes };
      await setValue(sql, DOWNLOAD_PREFERENCES, newPreferences);
      return newPreferences;
    });
    this.applyPreferences(preferences);
    this.reconcileTask.request();
  }

  private applyPreferences(preferences: DownloadPreferences): void {
    this.isWifiOnly = preferences.isWifiOnly;
    this.updatePauseReason();
  }

  private updatePauseReason(): void {
    const connectivityState = this.context.connectivity.store.getState();
    this.queue.setPauseReason(getPauseReason(connectivityState, this.isWifiOnly));
  }

  private getTrackedIds(): string[] {
    const { fileSizes, requestedIds } = this.store.getState();
    return [...fileSizes.keys(), ...requestedIds];
  }

  /** Removes the downloads of deleted lessons, and requests new lessons if that is automatic. */
  private async reconcileLessons(): Promise<void> {
    const { database } = this.context;
    const trackedIds = this.getTrackedIds();
    const audioSizes = await database.read(getAudioSizes);
    const deletedIds = trackedIds.filter((lessonId) => !audioSizes.has(lessonId));
    if (deletedIds.length > 0) await this.removeDownloads(deletedIds);
    const newIds = await database.write([], claimNewLessonIds);
    if (newIds.length > 0) await this.requestDownloads(newIds);
  }

  private showFailure(lessonId: string, failure: DownloadFailure): void {
    const failedIds = [...this.failedIds.add(lessonId)];
    const subject = failedIds.length === 1 ? "the lesson" : formatCount(failedIds.length, "lesson");
    const reason = failure === "diskFull" ? " Your phone is full." : "";
    this.context.toasts.show(`Couldn't download ${subject}.${reason}`, {
      label: "Retry",
      onPress: () => void this.requestDownloads(failedIds).catch(logUnexpectedError),
    });
  }
}
