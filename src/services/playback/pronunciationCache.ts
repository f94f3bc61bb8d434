import { NetworkError } from "@/api/errors";
import { addLocalDays, toLocalDate } from "@/domain/localDate";
import type { Word } from "@/domain/word";
import type { Unsubscribe } from "@/platform/adapters";
import type { FileDirectory } from "@/platform/fileStore";
import { getDueWords } from "@/storage/wordQueries";

import { BackgroundTask } from "../backgroundTask";
import type { BackgroundService, ServiceContext } from "../context";

export const MAX_CLIP_COUNT = 1000;
const PREFETCH_WORD_LIMIT = 50;
const PREFETCH_DELAY_MS = 5000;
const DOWNLOAD_TIMEOUT_MS = 15_000;

/** Keeps the clips of due words, and of words heard before, on disk for offline use. */
export class PronunciationCache implements BackgroundService {
  private readonly directory: FileDirectory;
  private readonly prefetchTask = new BackgroundTask(() => this.prefetchDueClips());
  private readonly abortController = new AbortController();
  private readonly pendingDownloads = new Map<string, Promise<void>>();
  private dueFileNames = new Set<string>();
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly context: ServiceContext) {
    this.directory = context.adapters.fileStore.getDirectory(context.userId, "pronunciations");
  }

  start(): void {
    const { connectivity, database } = this.context;
    const requestPrefetch = (): void => this.prefetchTask.requestAfter(PREFETCH_DELAY_MS);
    this.subscriptions = [
      connectivity.onReconnect(requestPrefetch),
      connectivity.onForeground(requestPrefetch),
      database.subscribe((scopes) => {
        if (scopes.includes("words")) requestPrefetch();
      }),
    ];
    requestPrefetch();
  }

  async stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.abortController.abort();
    await Promise.allSettled([this.prefetchTask.stop(), ...this.pendingDownloads.values()]);
  }

  eraseData(): Promise<void> {
    return this.directory.deleteAll();
  }

  /** Rejects with `NetworkError` when the clip is not on disk and cannot be downloaded. */
  async getClipUri(word: Word): Promise<string> {
    const fileName = getFileName(word);
    if ((await this.directory.getSizeBytes(fileName)) === null) await this.downloadOnce(word);
    const uri = await this.directory.getPlayableUri(fileName);
    if (uri === null) throw new Error(`Clip ${fileName} is missing after its download`);
    return uri;
  }

  deleteClip(word: Word): Promise<void> {
    return this.directory.delete(getFileName(word));
  }

  /** Includes tomorrow's words, for a learner who goes offline overnight. */
  private async prefetchDueClips(): Promise<void> {
    const { adapters, connectivity, database } = this.context;
    const tomorrow = addLocalDays(toLocalDate(adapters.getNow()), 1);
    const words = await database.read((sql) => getDueWords(sql, tomorrow, PREFETCH_WORD_LIMIT));
    this.dueFileNames = new Set(words.map(getFileName));
    for (const word of words) {
      if (!connectivity.canSendRequests) return;
      if ((await this.directory.getSizeBytes(getFileName(word))) === null) {
        await this.downloadOnce(word);
      }
    }
  }

  private downloadOnce(word: Word): Promise<void> {
    const fileName = getFileName(word);
    const download =
      this.pendingDownloads.get(fileName) ??
      this.downloadClip(word).finally(() => this.pendingDownloads.delete(fileName));
    this.pendingDownloads.set(fileName, download);
    return download;
  }

  private async downloadClip(word: Word): Promise<void> {
    const { adapters, connectivity, getToken } = this.context;
    // An iOS background download would wait for the connection instead of failing.
    if (!connectivity.store.getState().isOnline) throw new NetworkError("Device is offline");
    const fileName = getFileName(word);
    const stagingName = `${fileName}.part`;
    const timeoutSignal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
    try {
      await this.directory.download(stagingName, {
        url: `${adapters.http.apiUrl}/words/${word.id}/pronunciation?senseIndex=${word.senseIndex}`,
        headers: { Authorization: `Bearer ${getToken()}` },
        signal: AbortSignal.any([timeoutSignal, this.abortController.signal]),
      });
    } catch (error) {
      await this.directory.delete(stagingName);
      throw new NetworkError(error);
    }
    await this.directory.move(stagingName, fileName);
    await this.evictOldestClips();
  }

  private async evictOldestClips(): Promise<void> {
    const files = await this.directory.list();
    const evictedFiles = files
      .filter((file) => !this.dueFileNames.has(file.name))
      .sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)
      .slice(0, Math.max(0, files.length - MAX_CLIP_COUNT));
    for (const file of evictedFiles) await this.directory.delete(file.name);
  }
}

/** The sense decides the pronunciation. Without an entry, the server reads the spelling. */
function getFileName({ id, entry, senseIndex }: Word): string {
  return `${id}-${entry ? senseIndex : "spelling"}.m4a`;
}
