import type { DocumentExchange } from "@/platform/documentExchange";
import { getDocumentAsync } from "expo-document-picker";

/** Uses the browser's file dialog, and a download in place of the share sheet. */
export const browserDocumentExchange: DocumentExchange = {
  async pickFile(maxByteCount) {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    const buffer = await file.slice(0, maxByteCount).arrayBuffer();
    return { name: file.name, bytes: new Uint8Array(buffer) };
  },

  async shareCsv(fileName, text) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
    link.download = fileName;
    link.click();
  },
};
