import type { WordRecord } from "@/api/types";
import { mergeLearnerText } from "@/domain/wordEdits";
import type { SqlExecutor } from "@/platform/adapters";
import type { Database } from "@/storage/database";
import { deleteEnrichmentAttempts } from "@/storage/enrichmentAttemptRepository";
import { REFUSED_WORDS } from "@/storage/storedValues";
import { getValue, setValue } from "@/storage/valueRepository";
import { getSavedWordIds, getWordRecords, saveWordRecords } from "@/storage/wordRepository";

import type { ServiceContext } from "../context";
import { enqueueWordsWithHistory } from "./reupload";

/** The learner's two choices for the words that the server refused with `word_limit_reached`. */
export class RefusedWordService {
  constructor(private readonly context: Pick<ServiceContext, "adapters" | "database">) {}

  /** Restores the words with their notes, edits and reviews, and queues them for the server. */
  retryWords(): Promise<void> {
    const { adapters, database } = this.context;
    return database.write(["words", "values", "outbox"], async (sql) => {
      const refusedRecords = await getValue(sql, REFUSED_WORDS);
      const wordIds = refusedRecords.map((record) => record.id);
      const savedIds = await getSavedWordIds(sql, wordIds);
      const records = refusedRecords.filter((record) => !savedIds.has(record.id));
      await saveWordRecords(sql, records);
      await deleteEnrichmentAttempts(sql, wordIds);
      await enqueueWordsWithHistory(sql, records, adapters.createId);
      await setValue(sql, REFUSED_WORDS, []);
    });
  }

  discardWords(): Promise<void> {
    return this.context.database.write(["values"], (sql) => setValue(sql, REFUSED_WORDS, []));
  }
}

/**
 * Turns the live words among `wordIds` into tombstones, so that the device agrees with the server,
 * and adds them to REFUSED_WORDS. Resolves to their count.
 */
export async function markWordsRefused(sql: SqlExecutor, wordIds: string[]): Promise<number> {
  if (wordIds.length === 0) return 0;
  const records = (await getWordRecords(sql, wordIds)).filter((record) => !record.isDeleted);
  const newIds = new Set(records.map((record) => record.id));
  await saveWordRecords(
    sql,
    records.map((record) => ({ ...record, isDeleted: true })),
  );
  const earlierRecords = await getValue(sql, REFUSED_WORDS);
  await setValue(sql, REFUSED_WORDS, [
    ...records.map((record) => {
      const earlierRecord = earlierRecords.find(({ id }) => id === record.id);
      return earlierRecord ? mergeRefusedRecords(record, earlierRecord) : record;
    }),
    ...earlierRecords.filter((word) => !newIds.has(word.id)),
  ]);
  return records.length;
}

/** Keeps the learner's text from both. If one word cannot hold it, `record` wins per field. */
function mergeRefusedRecords(record: WordRecord, earlierRecord: WordRecord): WordRecord {
  const fields = mergeLearnerText(record, earlierRecord) ?? {
    note: record.note ?? earlierRecord.note,
    editedDefinition: record.editedDefinition ?? earlierRecord.editedDefinition,
    editedExamples: record.editedExamples ?? earlierRecord.editedExamples,
  };
  return { ...record, ...fields };
}

/** Removes from REFUSED_WORDS each word that has since been saved, on any device. */
export async function pruneRefusedWords(database: Database): Promise<void> {
  const savedIds = await database.read(async (sql) => {
    const wordIds = (await getValue(sql, REFUSED_WORDS)).map((word) => word.id);
    return getSavedWordIds(sql, wordIds);
  });
  if (savedIds.size === 0) return;
  await database.write(["values"], async (sql) => {
    const words = (await getValue(sql, REFUSED_WORDS)).filter((word) => !savedIds.has(word.id));
    await setValue(sql, REFUSED_WORDS, words);
  });
}
