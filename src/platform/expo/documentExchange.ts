import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { DocumentExchange } from "../documentExchange";

const EXPORT_DIRECTORY_NAME = "exports";

export const documentExchange: DocumentExchange = {
  async pickFile(maxByteCount) {
    // No type filter: providers label CSV and Markdown files inconsistently, and a workbook
    // should get advice instead of being disabled.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const cachedCopy = new File(assets[0].uri);
    const handle = cachedCopy.open();
    try {
      return { name: assets[0].name, bytes: handle.readBytes(maxByteCount) };
    } finally {
      handle.close();
      cachedCopy.delete();
    }
  },

  async shareCsv(fileName, text) {
    // The file stays in the cache: on Android the receiving app reads it after shareAsync resolves.
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },

  async deleteSharedFiles() {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
