import { readBody } from "@/api/client";
import type { LessonDetail, LessonEstimate, TargetMinutes } from "@/api/types";
import { getListenedAtMs, type LessonProgress } from "@/domain/lesson";
import type { SqlExecutor } from "@/platform/adapters";
import {
  getLesson,
  mergeServerLessons,
  saveLessonRecords,
  saveTranscript,
} from "@/storage/lessonRepository";
import { deleteProgressOperations, enqueueOperations } from "@/storage/outboxRepository";
import { getWords } from "@/storage/wordQueries";

import type { ServiceContext } from "./context";
import type { ReviewService } from "./reviewService";
import type { Synchronizer } from "./sync/synchronizer";

export interface LessonPlan {
  wordIds: string[];
  targetMinutes: TargetMinutes;
}

export class LessonService {
  constructor(
    private readonly context: Pick<ServiceContext, "adapters" | "api" | "database">,
    private readonly synchronizer: Synchronizer,
    private readonly reviews: ReviewService,
  ) {}

  async estimateLesson(plan: LessonPlan): Promise<LessonEstimate> {
    await this.synchronizer.pushOutbox();
    return readBody(this.context.api.POST("/lessons/estimate", { body: plan }));
  }

  /** Repeating a call with the same `lessonId` creates no second lesson. */
  async createLesson(lessonId: string, plan: LessonPlan): Promise<void> {
    const { api, database } = this.context;
    await this.synchronizer.pushOutbox();
    const words = await database.read((sql) => getWords(sql, plan.wordIds));
    const wordProgress = words.map(({ id, schedule: { stage, lapses } }) => ({
      wordId: id,
      stage,
      lapses,
    }));
    const body = { id: lessonId, ...plan, wordProgress };
    await this.saveDetail(await readBody(api.POST("/lessons", { body })));
  }

  async retryLesson(lessonId: string): Promise<void> {
    await this.synchronizer.pushOutbox();
    const params = { path: { lesson_id: lessonId } };
    await this.saveDetail(
      await readBody(this.context.api.POST("/lessons/{lesson_id}/retry", { params })),
    );
  }

  /** Stores the lesson and its transcript. The result has a newly signed `audioUrl`. */
  async fetchLesson(lessonId: string): Promise<LessonDetail> {
    const params = { path: { lesson_id: lessonId } };
    const detail = await readBody(this.context.api.GET("/lessons/{lesson_id}", { params }));
    await this.saveDetail(detail);
    return detail;
  }

  deleteLesson(lessonId: string): Promise<void> {
    const { adapters, database } = this.context;
    return database.write(["lessons", "outbox"], async (sql) => {
      const lesson = await getLesson(sql, lessonId);
      if (!lesson) return;
      await saveLessonRecords(sql, [{ ...lesson, isDeleted: true }]);
      await enqueueOperations(sql, [
        { operationId: adapters.createId(), type: "deleteLesson", lessonId },
      ]);
    });
  }

  /** Triggers no sync of its own, because playback calls it every few seconds. */
  savePosition(lessonId: string, positionSec: number): Promise<void> {
    return this.context.database.write(["lessons"], (sql) =>
      this.saveProgress(sql, lessonId, { positionSec, completedAt: null }),
    );
  }

  /** Marks the lesson as played and gives each of its words one Listened event. */
  completeLesson(lessonId: string): Promise<void> {
    const { adapters, database } = this.context;
    return database.write(["lessons", "words", "outbox"], async (sql) => {
      const lesson = await getLesson(sql, lessonId);
      if (!lesson) return;
      const completedAt = adapters.getNow().toISOString();
      await this.saveProgress(sql, lessonId, { positionSec: 0, completedAt });
      await this.reviews.appendEvents(sql, lesson.wordIds, "listened");
    });
  }

  private async saveProgress(
    sql: SqlExecutor,
    lessonId: string,
    change: Omit<LessonProgress, "listenedAt">,
  ): Promise<void> {
    const { createId, getNow } = this.context.adapters;
    const lesson = await getLesson(sql, lessonId);
    if (!lesson) return;
    // The latest listenedAt wins a merge, so it must advance even when this clock is behind.
    const listenedAtMs = Math.max(getNow().getTime(), getListenedAtMs(lesson) + 1);
    const progress = {
      positionSec: change.positionSec,
      completedAt: change.completedAt ?? lesson.completedAt,
      listenedAt: new Date(listenedAtMs).toISOString(),
    };
    await saveLessonRecords(sql, [{ ...lesson, ...progress }]);
    await deleteProgressOperations(sql, lessonId);
    await enqueueOperations(sql, [
      { operationId: createId(), type: "updateLessonProgress", lessonId, ...progress },
    ]);
  }

  private saveDetail({ transcript, audioUrl, ...record }: LessonDetail): Promise<void> {
    return this.context.database.write(["lessons"], async (sql) => {
      if (record.status === "ready") await saveTranscript(sql, record.id, transcript);
      await mergeServerLessons(sql, [record]);
    });
  }
}
