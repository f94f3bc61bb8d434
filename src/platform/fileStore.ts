export type DirectoryName = "downloads" | "pronunciations";

export interface StoredFile {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface DownloadRequest {
  url: string;
  headers?: Record<string, string>;
  signal: AbortSignal;
  onProgress?(writtenBytes: number): void;
}

/** A flat directory of audio files. iOS plays only those whose name ends in ".m4a". */
export interface FileDirectory {
  /**
   * Replaces `fileName`. Rejects on abort, on a status outside 2xx, on a lost connection and on a
   * full disk, and can then leave a partial file: download to a staging name and `move` it.
   */
  download(fileName: string, request: DownloadRequest): Promise<void>;
  /** Replaces `destinationName`. */
  move(sourceName: string, destinationName: string): Promise<void>;
  /** Does nothing when the file is missing. */
  delete(fileName: string): Promise<void>;
  deleteAll(): Promise<void>;
  list(): Promise<StoredFile[]>;
  /** Null when the file is missing. */
  getSizeBytes(fileName: string): Promise<number | null>;
  /** Lowercase hexadecimal. */
  computeSha256(fileName: string): Promise<string>;
  /** Null when the file is missing. Never store the URI: it changes between launches. */
  getPlayableUri(fileName: string): Promise<string | null>;
}

export interface FileStore {
  getDirectory(userId: string, name: DirectoryName): FileDirectory;
  getFreeSpaceBytes(): Promise<number>;
}
