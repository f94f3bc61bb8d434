import { hasStatus, NetworkError } from "@/api/errors";
import type { LessonLine, LessonRecord } from "@/api/types";
import { getUnplayedLessons } from "@/domain/listening";
import { getLessons } from "@/storage/lessonRepository";

import { logUnexpectedError } from "../backgroundTask";
import type { ServiceContext } from "../context";
import type { LessonService } from "../lessonService";
import type { PlaybackProblem } from "./playbackState";

export interface DownloadedAudio {
  getAudioUri(lessonId: string): Promise<string | null>;
}

export type SourceResult =
  /** `lines` is null for a download, whose transcript is already stored. */
  { uri: string; lines: LessonLine[] | null } | { problem: PlaybackProblem };

/** Finds a lesson's audio: its download if there is one, otherwise a newly signed URL. */
export class LessonSources {
  constructor(
    private readonly context: Pick<ServiceContext, "connectivity" | "database">,
    private readonly lessons: LessonService,
    private readonly downloads: DownloadedAudio,
  ) {}

  async resolveSource(lessonId: string): Promise<SourceResult> {
    try {
      const downloadUri = await this.downloads.getAudioUri(lessonId);
      if (downloadUri) return { uri: downloadUri, lines: null };
      if (!this.context.connectivity.store.getState().isOnline) return { problem: "offline" };
      const { audioUrl, transcript } = await this.lessons.fetchLesson(lessonId);
      return audioUrl ? { uri: audioUrl, lines: transcript } : { problem: "unplayable" };
    } catch (error) {
      logUnexpectedError(error);
      if (hasStatus(error, 401)) return { problem: "sessionExpired" };
      return { problem: error instanceof NetworkError ? "offline" : "unplayable" };
    }
  }

  /** The oldest unplayed lesson that can play now. */
  async findNextLesson(): Promise<LessonRecord | null> {
    const { connectivity, database } = this.context;
    for (const lesson of getUnplayedLessons(await database.read(getLessons))) {
      if (connectivity.canSendRequests) return lesson;
      if (await this.downloads.getAudioUri(lesson.id)) return lesson;
    }
    return null;
  }
}
