import { computeSha256 } from "@/platform/expo/sha256";
import type { DownloadRequest, FileDirectory, FileStore, StoredFile } from "@/platform/fileStore";

/** Keeps files in Cache Storage, which survives a reload, and plays them from blob URLs. */
class BrowserFileDirectory implements FileDirectory {
  constructor(private readonly cacheName: string) {}

  async download(fileName: string, request: DownloadRequest): Promise<void> {
    const { url, headers, signal, onProgress } = request;
    const response = await fetch(url, { headers, signal, cache: "no-store" });
    if (!response.ok || !response.body) {
      throw new Error(`Download of ${fileName} failed with status ${response.status}`);
    }
    let writtenBytes = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        writtenBytes += chunk.byteLength;
        onProgress?.(writtenBytes);
        controller.enqueue(chunk);
      },
    });
    await this.write(
      fileName,
      await new Response(response.body.pipeThrough(progressStream)).blob(),
    );
  }

  async move(sourceName: string, destinationName: string): Promise<void> {
    await this.write(destinationName, await this.readExisting(sourceName));
    await this.delete(sourceName);
  }

  async delete(fileName: string): Promise<void> {
    await (await caches.open(this.cacheName)).delete(`/${fileName}`);
  }

  async deleteAll(): Promise<void> {
    await caches.delete(this.cacheName);
  }

  async list(): Promise<StoredFile[]> {
    const responses = await (await caches.open(this.cacheName)).matchAll();
    return responses.map(parseStoredFile);
  }

  async getSizeBytes(fileName: string): Promise<number | null> {
    const response = await this.findResponse(fileName);
    return response ? parseStoredFile(response).sizeBytes : null;
  }

  async computeSha256(fileName: string): Promise<string> {
    return computeSha256(new Uint8Array(await (await this.readExisting(fileName)).arrayBuffer()));
  }

  async getPlayableUri(fileName: string): Promise<string | null> {
    const blob = await this.read(fileName);
    return blob ? URL.createObjectURL(blob) : null;
  }

  private async write(name: string, blob: Blob): Promise<void> {
    const file: StoredFile = { name, sizeBytes: blob.size, modifiedAtMs: Date.now() };
    const headers = { "Content-Type": "audio/mp4", "X-Stored-File": JSON.stringify(file) };
    await (await caches.open(this.cacheName)).put(`/${name}`, new Response(blob, { headers }));
  }

  private findResponse(fileName: string): Promise<Response | undefined> {
    return caches.match(`/${fileName}`, { cacheName: this.cacheName });
  }

  private async read(fileName: string): Promise<Blob | undefined> {
    return (await this.findResponse(fileName))?.blob();
  }

  private async readExisting(fileName: string): Promise<Blob> {
    const blob = await this.read(fileName);
    if (!blob) throw new Error(`File ${fileName} does not exist in ${this.cacheName}`);
    return blob;
  }
}

function parseStoredFile({ headers }: Response): StoredFile {
  return JSON.parse(headers.get("X-Stored-File") ?? "");
}

export const browserFileStore: FileStore = {
  getDirectory: (userId, name) => new BrowserFileDirectory(`${name}-${userId}`),
  async getFreeSpaceBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
