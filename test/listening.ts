import type { LessonLine } from "@/api/types";
import type { UserServices } from "@/services/userServices";
import { getLesson, saveLessonRecords, saveTranscript } from "@/storage/lessonRepository";

import type { FakeAdapters } from "./fakes/fakeAdapters";
import { advanceTime, createLesson, openSession } from "./session";

const LESSON_DURATION_SEC = 100;

/** One line every 10 seconds. The question about "blunt" is open from 50 s to 70 s. */
export function buildLessonLines(bluntId: string, candidId: string): LessonLine[] {
  const lines: [LessonLine["lineType"], string | null, string][] = [
    ["chapter", null, "Welcome."],
    ["chapter", bluntId, "First up."],
    ["example", bluntId, "That was a blunt reply."],
    ["chapter", candidId, "Moving on."],
    ["example", candidId, "Thanks for being candid."],
    ["question", bluntId, "Fill the gap."],
    ["question", bluntId, "That was a ____ reply."],
    ["answer", bluntId, "Blunt"],
    ["example", bluntId, "Yes, a blunt reply."],
    ["chapter", null, "Let's sum up."],
  ];
  return lines.map(([lineType, wordId, text], index) => ({
    startSec: index * 10,
    lineType,
    wordId,
    text,
  }));
}

/** Generates a lesson, and replaces the in-memory server's 12-second sample with `buildLines`. */
export async function createLongLesson(
  services: UserServices,
  { durationSec = LESSON_DURATION_SEC, buildLines = buildLessonLines } = {},
) {
  const { lessonPlayer, server } = services.adapters as FakeAdapters;
  const lessonId = await createLesson(services);
  const lesson = (await getStoredLesson(services, lessonId))!;
  const learner = server.getLearner("learner");
  const lines = buildLines(lesson.wordIds[0]!, lesson.wordIds[1]!);
  learner.updateRow(learner.lessons, lessonId, { durationSec });
  lessonPlayer.durationSec = durationSec;
  await services.database.write(["lessons"], async (sql) => {
    await saveLessonRecords(sql, [{ ...lesson, durationSec }]);
    await saveTranscript(sql, lessonId, lines);
  });
  return lessonId;
}

export function getStoredLesson(services: UserServices, lessonId: string) {
  return services.database.read((sql) => getLesson(sql, lessonId));
}

/** A session in which a long lesson has just started playing. */
export async function startListening({ isDownloaded = false } = {}) {
  const session = await openSession();
  const { services, adapters } = session;
  const lessonId = await createLongLesson(services);
  if (isDownloaded) await services.downloads.requestDownloads([lessonId]);
  await advanceTime(0);
  services.playback.playLesson(lessonId);
  await advanceTime(0);
  return {
    ...session,
    lessonId,
    player: adapters.lessonPlayer,
    playback: services.playback,
    controls: services.playback.controls,
    getState: services.playback.store.getState,
    getSavedPositionSec: async () => (await getStoredLesson(services, lessonId))?.positionSec,
  };
}
