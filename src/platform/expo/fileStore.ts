import { Directory, File, Paths } from "expo-file-system";

import type { DownloadRequest, FileDirectory, FileStore, StoredFile } from "../fileStore";
import { computeSha256 } from "./sha256";

class ExpoFileDirectory implements FileDirectory {
  constructor(private readonly directory: Directory) {}

  async download(fileName: string, request: DownloadRequest): Promise<void> {
    const { url, headers, signal, onProgress } = request;
    this.directory.create({ intermediates: true, idempotent: true });
    await this.delete(fileName);
    const task = File.createDownloadTask(url, this.getFile(fileName), {
      headers,
      signal,
      onProgress: (progress) => onProgress?.(progress.bytesWritten),
    });
    // On Android, downloadAsync never settles when the abort arrives between two reads.
    await new Promise((resolve, reject) => {
      const handleAbort = (): void => reject(new Error(`Download of ${fileName} was aborted`));
      signal.addEventListener("abort", handleAbort, { once: true });
      task
        .downloadAsync()
        .then(resolve, reject)
        .finally(() => signal.removeEventListener("abort", handleAbort));
    });
  }

  move(sourceName: string, destinationName: string): Promise<void> {
    return this.getFile(sourceName).move(this.getFile(destinationName), { overwrite: true });
  }

  async delete(fileName: string): Promise<void> {
    const file = this.getFile(fileName);
    if (file.exists) file.delete();
  }

  async deleteAll(): Promise<void> {
    if (this.directory.exists) this.directory.delete();
  }

  async list(): Promise<StoredFile[]> {
    if (!this.directory.exists) return [];
    return this.directory
      .list()
      .filter((entry) => entry instanceof File)
      .map(({ name, size, lastModified }) => ({
        name,
        sizeBytes: size,
        modifiedAtMs: lastModified ?? 0,
      }));
  }

  async getSizeBytes(fileName: string): Promise<number | null> {
    const file = this.getFile(fileName);
    return file.exists ? file.size : null;
  }

  async computeSha256(fileName: string): Promise<string> {
    return computeSha256(await this.getFile(fileName).bytes());
  }

  async getPlayableUri(fileName: string): Promise<string | null> {
    const file = this.getFile(fileName);
    return file.exists ? file.uri : null;
  }

  private getFile(fileName: string): File {
    return new File(this.directory, fileName);
  }
}

export const fileStore: FileStore = {
  // The system may empty the cache directory at any time, which would break offline use.
  getDirectory: (userId, name) =>
    new ExpoFileDirectory(new Directory(Paths.document, `${name}-${userId}`)),
  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
};
