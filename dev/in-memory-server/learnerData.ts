import type {
  Account,
  LessonRecord,
  OperationResult,
  PullResponse,
  ReviewEventRecord,
  SettingsRecord,
  SyncOperation,
  User,
  WordRecord,
} from "@/api/types";
import { SETTINGS } from "@/storage/storedValues";

const FREE_LESSONS_PER_WEEK = 3;
const WEEK_MS = 7 * 86_400_000;

/** One learner's rows. A pull returns all of them whenever any has changed. */
export class LearnerData {
  readonly words = new Map<string, WordRecord>();
  readonly lessons = new Map<string, LessonRecord>();
  readonly reviewEvents = new Map<string, ReviewEventRecord>();
  settings: SettingsRecord = SETTINGS.defaultValue;
  maxWordCount = 50_000;
  private revision = 0;

  constructor(readonly user: User) {}

  getAccount(): Account {
    if (this.user.entitlement === "premium") {
      const lessonQuota = { weeklyLimit: null, remainingCount: null, nextAvailableAt: null };
      return { user: this.user, lessonQuota };
    }
    const usedCount = [...this.lessons.values()].filter((row) => row.status !== "failed").length;
    const remainingCount = Math.max(0, FREE_LESSONS_PER_WEEK - usedCount);
    const nextAvailableAt = remainingCount ? null : new Date(Date.now() + WEEK_MS).toISOString();
    const lessonQuota = { weeklyLimit: FREE_LESSONS_PER_WEEK, remainingCount, nextAvailableAt };
    return { user: this.user, lessonQuota };
  }

  pullRows(sinceRevision: number): Omit<PullResponse, "epoch"> {
    const hasChanges = sinceRevision < this.revision;
    return {
      words: hasChanges ? [...this.words.values()] : [],
      lessons: hasChanges ? [...this.lessons.values()] : [],
      reviewEvents: hasChanges ? [...this.reviewEvents.values()] : [],
      settings: hasChanges ? this.settings : null,
      revision: this.revision,
      latestRevision: this.revision,
      hasMore: false,
    };
  }

  updateRow<Row>(rows: Map<string, Row>, id: string, changes: Partial<Row>): void {
    const row = rows.get(id);
    if (row) rows.set(id, { ...row, ...changes });
    this.revision++;
  }

  processOperation(operation: SyncOperation): OperationResult {
    const errorCode = this.findErrorCode(operation);
    if (!errorCode) this.applyOperation(operation);
    const word = errorCode && "wordId" in operation ? this.words.get(operation.wordId) : null;
    return {
      operationId: operation.operationId,
      status: errorCode ? "rejected" : "applied",
      errorCode,
      word: word ?? null,
      lesson: null,
      settings: null,
    };
  }

  private findErrorCode(operation: SyncOperation): OperationResult["errorCode"] {
    if (operation.type === "addReviewEvent") {
      return this.words.has(operation.event.wordId) ? null : "not_found";
    }
    if (operation.type !== "addWord" && operation.type !== "restoreWord") return null;
    if (this.words.size < this.maxWordCount) return null;
    if (this.words.get(operation.wordId)?.isDeleted === false) return null;
    const liveWordCount = [...this.words.values()].filter((word) => !word.isDeleted).length;
    return liveWordCount < this.maxWordCount ? null : "word_limit_reached";
  }

  private applyOperation(operation: SyncOperation): void {
    this.revision++;
    switch (operation.type) {
      case "addWord":
        return this.addWord(operation);
      case "updateWord":
        return this.updateRow(this.words, operation.wordId, operation.fields);
      case "deleteWord":
        return this.updateRow(this.words, operation.wordId, { isDeleted: true });
      case "restoreWord":
        return this.updateRow(this.words, operation.wordId, { isDeleted: false });
      case "deleteLesson":
        return this.updateRow(this.lessons, operation.lessonId, { isDeleted: true });
      case "updateLessonProgress": {
        const { lessonId, positionSec, listenedAt, completedAt } = operation;
        return this.updateRow(this.lessons, lessonId, { positionSec, listenedAt, completedAt });
      }
      case "addReviewEvent":
        this.reviewEvents.set(operation.event.id, operation.event);
        return;
      case "updateSettings":
        this.settings = { ...this.settings, ...operation.fields };
    }
  }

  private addWord(operation: Extract<SyncOperation, { type: "addWord" }>): void {
    const { operationId, type, wordId, ...fields } = operation;
    if (this.words.get(wordId)?.isDeleted === false) return;
    this.words.set(wordId, {
      ...fields,
      id: wordId,
      editedDefinition: null,
      editedExamples: null,
      entry: null,
      enrichStatus: "pending",
      spellingSuggestions: [],
      updatedAt: fields.createdAt,
      isDeleted: false,
    });
  }
}
