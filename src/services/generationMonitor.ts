import type { LessonRecord } from "@/api/types";
import type { Unsubscribe } from "@/platform/adapters";
import { getGeneratingLessons, getLesson, saveLessonRecords } from "@/storage/lessonRepository";

import { BackgroundTask, logUnexpectedError } from "./backgroundTask";
import type { BackgroundService, ServiceContext } from "./context";
import type { LessonService } from "./lessonService";

const POLL_INTERVAL_MS = 3000;
const GENERATION_TIMEOUT_MS = 5 * 60_000;

/** Polls generating lessons and fails those past the timeout. The server's status replaces it. */
export class GenerationMonitor implements BackgroundService {
  private readonly task = new BackgroundTask(() => this.pollLessons());
  /** Measured on this device, because its clock may differ from the server's. */
  private pollStartTimesMs = new Map<string, number>();
  private isPollScheduled = false;
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly context: ServiceContext,
    private readonly lessons: LessonService,
  ) {}

  start(): void {
    this.unsubscribe = this.context.database.subscribe((scopes) => {
      if (scopes.includes("lessons")) this.schedulePoll();
    });
    this.task.request();
  }

  stop(): Promise<void> {
    this.unsubscribe?.();
    return this.task.stop();
  }

  private schedulePoll(): void {
    if (this.isPollScheduled) return;
    this.isPollScheduled = true;
    this.task.requestAfter(POLL_INTERVAL_MS);
  }

  private async pollLessons(): Promise<void> {
    const { adapters, connectivity, database } = this.context;
    this.isPollScheduled = false;
    const lessons = await database.read(getGeneratingLessons);
    if (lessons.length > 0) this.schedulePoll();
    if (!connectivity.canSendRequests) {
      // Offline, the lesson is most likely finished, so that time does not count.
      this.pollStartTimesMs.clear();
      return;
    }

    const nowMs = adapters.getNow().getTime();
    const previousStartTimesMs = this.pollStartTimesMs;
    this.pollStartTimesMs = new Map();
    for (const lesson of lessons) {
      const attemptKey = getAttemptKey(lesson);
      const startTimeMs = previousStartTimesMs.get(attemptKey) ?? nowMs;
      this.pollStartTimesMs.set(attemptKey, startTimeMs);
      await this.lessons.fetchLesson(lesson.id).catch(logUnexpectedError);
      if (nowMs - startTimeMs >= GENERATION_TIMEOUT_MS) await this.failIfGenerating(lesson.id);
    }
  }

  private failIfGenerating(lessonId: string): Promise<void> {
    return this.context.database.write(["lessons"], async (sql) => {
      const lesson = await getLesson(sql, lessonId);
      if (lesson?.status !== "generating") return;
      await saveLessonRecords(sql, [{ ...lesson, status: "failed", errorCode: "timeout" }]);
    });
  }
}

function getAttemptKey(lesson: LessonRecord): string {
  return `${lesson.id} ${lesson.generationStartedAt}`;
}
