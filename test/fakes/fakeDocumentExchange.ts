import type { DocumentExchange, PickedFile } from "@/platform/documentExchange";

export class FakeDocumentExchange implements DocumentExchange {
  /** Null cancels the picker. */
  pickerResult: PickedFile | Error | null = null;
  readonly sharedFiles: { fileName: string; text: string }[] = [];

  selectFile(name: string, text: string) {
    this.pickerResult = { name, bytes: new Uint8Array(Buffer.from(text)) };
  }

  async pickFile(maxByteCount: number) {
    const result = this.pickerResult;
    if (result instanceof Error) throw result;
    return result && { name: result.name, bytes: result.bytes.subarray(0, maxByteCount) };
  }

  async shareCsv(fileName: string, text: string) {
    this.sharedFiles.push({ fileName, text });
  }

  async deleteSharedFiles() {
    this.sharedFiles.length = 0;
  }
}
