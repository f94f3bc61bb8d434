import type { SyncOperation, WordFields, WordRecord } from "@/api/types";
import { toLocalDate } from "@/domain/localDate";
import { mergeLearnerText } from "@/domain/wordEdits";
import {
  cleanWordText,
  createWordId,
  findWordViolation,
  type RejectedWord,
} from "@/domain/wordText";
import type { SqlExecutor } from "@/platform/adapters";
import { deleteEnrichmentAttempts } from "@/storage/enrichmentAttemptRepository";
import { enqueueOperations } from "@/storage/outboxRepository";
import { insertMissingSchedules } from "@/storage/scheduleRepository";
import { getWordRecords, saveWordRecords } from "@/storage/wordRepository";

import type { ServiceContext } from "./context";
import type { ReviewService } from "./reviewService";
import { buildAddWordOperation } from "./sync/operations";

export type WordDraft = Pick<WordRecord, "text" | "source"> &
  Partial<Pick<WordRecord, "gloss" | "note" | "senseIndex">>;

export interface AddWordsResult {
  addedWordIds: string[];
  duplicates: { wordId: string; text: string }[];
  rejectedWords: RejectedWord[];
}

/** Returns the ids of the added words and of those that were saved already. */
export function getSavedIds({ addedWordIds, duplicates }: AddWordsResult): string[] {
  return [...new Set([...addedWordIds, ...duplicates.map((duplicate) => duplicate.wordId)])];
}

export class WordService {
  constructor(
    private readonly context: Pick<ServiceContext, "adapters" | "database" | "userId">,
    private readonly reviews: ReviewService,
    private readonly onMergeConflict?: (savedText: string) => void,
  ) {}

  getWordId(text: string): string {
    return createWordId(this.context.userId, text);
  }

  addWords(drafts: WordDraft[]): Promise<AddWordsResult> {
    return this.write((sql) => this.insertWords(sql, drafts));
  }

  updateWord(wordId: string, fields: WordFields): Promise<void> {
    return this.write((sql) => this.saveFields(sql, wordId, fields));
  }

  deleteWord(wordId: string): Promise<void> {
    return this.write((sql) => this.setDeleted(sql, wordId, true));
  }

  restoreWord(wordId: string): Promise<void> {
    return this.write((sql) => this.setDeleted(sql, wordId, false));
  }

  /**
   * Replaces a word with `text`, keeping its edits and progress. If `text` is already saved, that
   * word keeps its own progress and gains the note and edits. Resolves to the new word's id.
   */
  replaceSpelling(wordId: string, text: string): Promise<string> {
    const newWordId = this.getWordId(text);
    return this.write(async (sql) => {
      const [record] = await getWordRecords(sql, [wordId]);
      if (!record || newWordId === wordId) return wordId;
      const [savedRecord] = await getWordRecords(sql, [newWordId]);
      if (savedRecord && !savedRecord.isDeleted) {
        await this.mergeWords(sql, savedRecord, record);
        return newWordId;
      }
      const { source, note, editedDefinition, editedExamples } = record;
      // The deletion comes first, so that an account at its word limit accepts the addition.
      await this.setDeleted(sql, wordId, true);
      const result = await this.insertWords(sql, [{ text, source, note }]);
      if (result.rejectedWords[0]) {
        throw new Error(`text "${text}" is not a word: ${result.rejectedWords[0].violation}`);
      }
      await this.saveFields(sql, newWordId, { editedDefinition, editedExamples });
      await this.reviews.copyHistory(sql, record, newWordId);
      return newWordId;
    });
  }

  /** Leaves both words unchanged if deleting `source` would lose the learner's text. */
  private async mergeWords(
    sql: SqlExecutor,
    target: WordRecord,
    source: WordRecord,
  ): Promise<void> {
    const fields = mergeLearnerText(target, source);
    if (!fields) return this.onMergeConflict?.(target.text);
    await this.saveFields(sql, target.id, fields);
    await this.setDeleted(sql, source.id, true);
  }

  private write<Result>(task: (sql: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.context.database.write(["words", "outbox"], task);
  }

  /** The caller provides the transaction, with the scopes "words" and "outbox". */
  async insertWords(sql: SqlExecutor, drafts: WordDraft[]): Promise<AddWordsResult> {
    const { createId } = this.context.adapters;
    const result: AddWordsResult = { addedWordIds: [], duplicates: [], rejectedWords: [] };
    const candidates: WordRecord[] = [];
    for (const draft of drafts) {
      const violation = findWordViolation(draft.text);
      if (violation) result.rejectedWords.push({ text: draft.text, violation });
      else candidates.push(this.buildRecord(draft));
    }

    const storedRecords = await getWordRecords(
      sql,
      candidates.map((record) => record.id),
    );
    const savedIds = new Set(storedRecords.filter((row) => !row.isDeleted).map((row) => row.id));
    const revivedIds = storedRecords.filter((row) => row.isDeleted).map((row) => row.id);

    const newRecords: WordRecord[] = [];
    for (const record of candidates) {
      if (savedIds.has(record.id)) {
        result.duplicates.push({ wordId: record.id, text: record.text });
      } else {
        savedIds.add(record.id);
        newRecords.push(record);
        result.addedWordIds.push(record.id);
      }
    }

    await saveWordRecords(sql, newRecords);
    await insertMissingSchedules(sql, newRecords);
    await enqueueOperations(
      sql,
      newRecords.map((record) => buildAddWordOperation(createId(), record)),
    );
    if (revivedIds.length > 0) {
      await deleteEnrichmentAttempts(sql, revivedIds);
      await this.reviews.appendEvents(sql, revivedIds, "reset");
    }
    return result;
  }

  private buildRecord(draft: WordDraft): WordRecord {
    const now = this.context.adapters.getNow();
    return {
      id: this.getWordId(draft.text),
      text: cleanWordText(draft.text),
      source: draft.source,
      gloss: draft.gloss ?? null,
      note: draft.note ?? null,
      senseIndex: draft.senseIndex ?? 0,
      editedDefinition: null,
      editedExamples: null,
      entry: null,
      enrichStatus: "pending",
      spellingSuggestions: [],
      createdAt: now.toISOString(),
      createdLocalDate: toLocalDate(now),
      updatedAt: now.toISOString(),
      isDeleted: false,
    };
  }

  private saveFields(sql: SqlExecutor, wordId: string, fields: WordFields): Promise<void> {
    const operationId = this.context.adapters.createId();
    return this.changeWord(sql, fields, { operationId, type: "updateWord", wordId, fields });
  }

  private setDeleted(sql: SqlExecutor, wordId: string, isDeleted: boolean): Promise<void> {
    const operationId = this.context.adapters.createId();
    const type = isDeleted ? "deleteWord" : "restoreWord";
    return this.changeWord(sql, { isDeleted }, { operationId, type, wordId });
  }

  private async changeWord(
    sql: SqlExecutor,
    changes: Partial<WordRecord>,
    operation: Extract<SyncOperation, { wordId: string }>,
  ): Promise<void> {
    const [record] = await getWordRecords(sql, [operation.wordId]);
    if (!record) throw new Error(`wordId ${operation.wordId} is not stored`);
    const updatedAt = this.context.adapters.getNow().toISOString();
    await saveWordRecords(sql, [{ ...record, ...changes, updatedAt }]);
    await enqueueOperations(sql, [operation]);
  }
}
