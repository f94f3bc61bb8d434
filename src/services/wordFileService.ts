import { MAX_FILE_SIZE_BYTES } from "@/domain/import/decoding";
import { type Extraction, extractWords, MAX_IMPORT_WORD_COUNT } from "@/domain/import/extractWords";
import { parseWordFile } from "@/domain/import/parseWordFile";
import type { ImportedWord, WordFile } from "@/domain/import/types";
import { toLocalDate } from "@/domain/localDate";
import { buildWordsCsvParts } from "@/domain/wordExport";
import { insertImportBatch } from "@/storage/importBatchRepository";
import { getSavedTexts } from "@/storage/savedTextQueries";
import { getAllWords } from "@/storage/wordQueries";

import type { ServiceContext } from "./context";
import type { AddWordsResult, WordService } from "./wordService";

export interface ImportPreview extends Extraction {
  fileName: string;
  file: WordFile;
  /** Null for the detected column. */
  columnIndex: number | null;
  newWords: ImportedWord[];
  savedWords: ImportedWord[];
}

/** Imports words from a file and exports them to one. */
export class WordFileService {
  constructor(
    private readonly context: Pick<ServiceContext, "adapters" | "database">,
    private readonly words: WordService,
  ) {}

  /** Resolves to null when the learner cancels, and rejects with a WordFileError for a bad file. */
  async chooseFile(): Promise<ImportPreview | null> {
    // One byte above the limit is enough for the parser to reject an oversized file.
    const picked = await this.context.adapters.documentExchange.pickFile(MAX_FILE_SIZE_BYTES + 1);
    return picked && this.buildPreview(picked.name, parseWordFile(picked.name, picked.bytes), null);
  }

  async buildPreview(
    fileName: string,
    file: WordFile,
    columnIndex: number | null,
  ): Promise<ImportPreview> {
    const extraction = extractWords(file, columnIndex);
    const texts = extraction.words.map((word) => word.normalized);
    const savedTexts = await this.context.database.read((sql) => getSavedTexts(sql, texts));
    return {
      ...extraction,
      fileName,
      file,
      columnIndex,
      newWords: extraction.words.filter((word) => !savedTexts.has(word.normalized)),
      savedWords: extraction.words.filter((word) => savedTexts.has(word.normalized)),
    };
  }

  /** Saves the words and their ImportBatch in one transaction. */
  async importWords(preview: ImportPreview, words: ImportedWord[]): Promise<AddWordsResult> {
    if (words.length > MAX_IMPORT_WORD_COUNT) {
      throw new Error(`words.length must be at most ${MAX_IMPORT_WORD_COUNT}, got ${words.length}`);
    }
    const { adapters, database } = this.context;
    const drafts = words.map(({ text, note }) => ({ text, note, source: "import" as const }));
    return database.write(["words", "outbox"], async (sql) => {
      const result = await this.words.insertWords(sql, drafts);
      await insertImportBatch(sql, {
        id: adapters.createId(),
        fileName: preview.fileName,
        found: preview.words.length,
        added: result.addedWordIds.length,
        at: adapters.getNow().toISOString(),
      });
      return result;
    });
  }

  /** Opens the share sheet once for each part of the export. */
  async exportWords(): Promise<void> {
    const { adapters, database } = this.context;
    const parts = buildWordsCsvParts(await database.read(getAllWords));
    const baseName = `earword-words-${toLocalDate(adapters.getNow())}`;
    for (const [index, csv] of parts.entries()) {
      const suffix = parts.length > 1 ? `-part-${index + 1}-of-${parts.length}` : "";
      await adapters.documentExchange.shareCsv(`${baseName}${suffix}.csv`, csv);
    }
  }
}
