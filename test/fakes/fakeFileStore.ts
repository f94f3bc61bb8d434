import { createHash } from "node:crypto";

import type { HttpTransport } from "@/platform/adapters";
import type {
  DirectoryName,
  DownloadRequest,
  FileDirectory,
  FileStore,
} from "@/platform/fileStore";

/** An in-memory disk. Downloads go through the fake phone's HTTP transport in two halves. */
export class FakeFileStore implements FileStore {
  freeSpaceBytes = 10e9;
  /** Downloads resolve normally after writing only the first half of the file. */
  isTruncating = false;
  /** Downloads wait after their first half until `releaseDownloads`, `failDownloads` or an abort. */
  isHolding = false;
  readonly requestedUrls: string[] = [];
  readonly heldDownloads = new Set<{ resolve(): void; reject(error: Error): void }>();
  private readonly directories = new Map<string, FakeFileDirectory>();

  constructor(readonly http: HttpTransport) {}

  getDirectory(userId: string, name: DirectoryName) {
    const path = `${name}-${userId}`;
    const directory = this.directories.get(path) ?? new FakeFileDirectory(this, path);
    this.directories.set(path, directory);
    return directory;
  }

  async getFreeSpaceBytes() {
    return this.freeSpaceBytes;
  }

  hasUri(uri: string) {
    const [path = "", fileName = ""] = uri.replace("file:///", "").split("/");
    return this.directories.get(path)?.files.has(fileName) ?? false;
  }

  releaseDownloads() {
    this.isHolding = false;
    this.heldDownloads.forEach((download) => download.resolve());
  }

  failDownloads() {
    this.isHolding = false;
    this.heldDownloads.forEach((download) => download.reject(new Error("Connection was lost")));
  }
}

class FakeFileDirectory implements FileDirectory {
  readonly files = new Map<string, { bytes: Uint8Array; modifiedAtMs: number }>();

  constructor(
    private readonly store: FakeFileStore,
    private readonly path: string,
  ) {}

  get fileNames() {
    return [...this.files.keys()];
  }

  write(fileName: string, bytes: Uint8Array) {
    this.files.set(fileName, { bytes, modifiedAtMs: Date.now() });
  }

  async download(fileName: string, { url, headers, signal, onProgress }: DownloadRequest) {
    this.store.requestedUrls.push(url);
    const response = await this.store.http.fetch(new Request(url, { headers }), {});
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    const firstHalf = bytes.slice(0, Math.floor(bytes.length / 2));
    this.write(fileName, firstHalf);
    onProgress?.(firstHalf.length);
    if (this.store.isHolding && !signal.aborted) await this.waitForRelease(signal);
    if (signal.aborted) throw new Error(`Download of ${fileName} was aborted`);
    if (bytes.length > this.store.freeSpaceBytes) throw new Error("No space left on device");
    if (this.store.isTruncating) return;
    this.write(fileName, bytes);
    onProgress?.(bytes.length);
  }

  async move(sourceName: string, destinationName: string) {
    this.write(destinationName, this.read(sourceName));
    this.files.delete(sourceName);
  }

  async delete(fileName: string) {
    this.files.delete(fileName);
  }

  async deleteAll() {
    this.files.clear();
  }

  async list() {
    return [...this.files].map(([name, { bytes, modifiedAtMs }]) => ({
      name,
      sizeBytes: bytes.length,
      modifiedAtMs,
    }));
  }

  async getSizeBytes(fileName: string) {
    return this.files.get(fileName)?.bytes.length ?? null;
  }

  async computeSha256(fileName: string) {
    return createHash("sha256").update(this.read(fileName)).digest("hex");
  }

  async getPlayableUri(fileName: string) {
    return this.files.has(fileName) ? `file:///${this.path}/${fileName}` : null;
  }

  private read(fileName: string) {
    const file = this.files.get(fileName);
    if (!file) throw new Error(`File ${fileName} does not exist in ${this.path}`);
    return file.bytes;
  }

  private async waitForRelease(signal: AbortSignal) {
    const download = { resolve() {}, reject(_error: Error) {} };
    this.store.heldDownloads.add(download);
    await new Promise<void>((resolve, reject) => {
      Object.assign(download, { resolve, reject });
      signal.addEventListener("abort", () => resolve());
    }).finally(() => this.store.heldDownloads.delete(download));
  }
}
