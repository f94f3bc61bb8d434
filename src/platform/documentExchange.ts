export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Files that the learner brings into the app or takes out of it. */
export interface DocumentExchange {
  /** Reads at most `maxByteCount` bytes of the chosen file. Null when the learner cancels. */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
  /** Opens the share sheet. The system does not report whether the learner shared the file. */
  shareCsv(fileName: string, text: string): Promise<void>;
  /** Deletes the files that `shareCsv` left on the device. Absent where it leaves none. */
  deleteSharedFiles?(): Promise<void>;
}
