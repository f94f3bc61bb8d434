import type { LessonDetail } from "@/api/types";
import type { DownloadRequest, FileDirectory } from "@/platform/fileStore";

import type { DownloadStore } from "./downloadState";

const AUDIO_EXTENSION = ".m4a";
const STAGING_EXTENSION = ".partial";

/**
 * The downloaded audio, mirrored in the store's `fileSizes`. A file gets its final name only after
 * verification, so the directory is the only record of what is downloaded.
 */
export class LessonFiles {
  constructor(
    private readonly directory: FileDirectory,
    private readonly store: DownloadStore,
  ) {}

  /** Deletes every file that is not the complete audio of a lesson in `expectedSizes`. */
  async load(expectedSizes: ReadonlyMap<string, number | null>): Promise<void> {
    const fileSizes = new Map<string, number>();
    for (const { name, sizeBytes } of await this.directory.list()) {
      const lessonId = name.replace(AUDIO_EXTENSION, "");
      if (expectedSizes.get(lessonId) === sizeBytes) fileSizes.set(lessonId, sizeBytes);
      else await this.directory.delete(name);
    }
    this.store.setState({ fileSizes });
  }

  async download(lesson: LessonDetail, request: Omit<DownloadRequest, "url">): Promise<void> {
    const { id, audioUrl, status } = lesson;
    if (audioUrl === null) throw new Error(`Lesson ${id} with status ${status} has no audioUrl`);
    const stagingName = id + STAGING_EXTENSION;
    try {
      await this.directory.download(stagingName, { ...request, url: audioUrl });
      const sizeBytes = await this.verifyFile(stagingName, lesson);
      await this.directory.move(stagingName, id + AUDIO_EXTENSION);
      this.store.setState(({ fileSizes }) => ({
        fileSizes: new Map(fileSizes).set(id, sizeBytes),
      }));
    } finally {
      await this.directory.delete(stagingName);
    }
  }

  /** Null when the lesson is not downloaded. A file that has gone missing leaves the store. */
  async getUri(lessonId: string): Promise<string | null> {
    if (!this.store.getState().fileSizes.has(lessonId)) return null;
    const uri = await this.directory.getPlayableUri(lessonId + AUDIO_EXTENSION);
    if (uri === null) await this.delete([lessonId]);
    return uri;
  }

  async delete(lessonIds: string[]): Promise<void> {
    for (const lessonId of lessonIds) await this.directory.delete(lessonId + AUDIO_EXTENSION);
    const fileSizes = new Map(this.store.getState().fileSizes);
    lessonIds.forEach((lessonId) => fileSizes.delete(lessonId));
    this.store.setState({ fileSizes });
  }

  deleteDirectory(): Promise<void> {
    return this.directory.deleteAll();
  }

  /** Resolves to the file's size in bytes. */
  private async verifyFile(fileName: string, lesson: LessonDetail): Promise<number> {
    const sizeBytes = await this.directory.getSizeBytes(fileName);
    if (sizeBytes === null || sizeBytes !== lesson.audioSizeBytes) {
      throw new Error(`${fileName} has ${sizeBytes} bytes, expected ${lesson.audioSizeBytes}`);
    }
    const sha256 = await this.directory.computeSha256(fileName);
    if (sha256 !== lesson.audioSha256) {
      throw new Error(`${fileName} has SHA-256 ${sha256}, expected ${lesson.audioSha256}`);
    }
    return sizeBytes;
  }
}
