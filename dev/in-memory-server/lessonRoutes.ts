import { capitalize, formatWordList } from "@/domain/formatting";
import { type Context, Hono } from "hono";

import { buildSampleTranscript, SAMPLE_AUDIO_FIELDS } from "./cannedContent";
import type { LearnerData } from "./learnerData";
import type { Schemas, ServerEnvironment, Switches } from "./types";

const MAX_MINUTES_PER_WORD = 3;

/** A lesson stays generating until the app next fetches it. */
export function createLessonRoutes(switches: Switches): Hono<ServerEnvironment> {
  return new Hono<ServerEnvironment>()
    .post("/", async (context) => {
      const request = await context.req.json<Schemas["CreateLessonRequest"]>();
      const { learner } = context.var;
      const { nextAvailableAt } = learner.getAccount().lessonQuota;
      if (nextAvailableAt) {
        const error = { code: "lesson_limit_reached", message: "Quota is used", nextAvailableAt };
        return context.json(error satisfies Schemas["QuotaErrorResponse"], 402);
      }
      learner.lessons.set(request.id, buildLesson(learner, request));
      return respondWithLesson(context, request.id, {});
    })
    .post("/estimate", async (context) => {
      const { wordIds, targetMinutes } = await context.req.json<Schemas["LessonEstimateRequest"]>();
      const requiredWordCount = Math.ceil(targetMinutes / MAX_MINUTES_PER_WORD);
      return context.json({
        expectedDurationSec: Math.min(targetMinutes, wordIds.length * MAX_MINUTES_PER_WORD) * 60,
        additionalWordCount: Math.max(0, requiredWordCount - wordIds.length),
      } satisfies Schemas["LessonEstimate"]);
    })
    .post("/:id/retry", (context) =>
      respondWithLesson(context, context.req.param("id"), {
        status: "generating",
        errorCode: null,
        generationStartedAt: new Date().toISOString(),
      }),
    )
    .get("/:id", (context) => {
      const lessonId = context.req.param("id");
      const isGenerating = context.var.learner.lessons.get(lessonId)?.status === "generating";
      const outcome = switches.failLessons
        ? ({ status: "failed", errorCode: "synthesis_failed" } as const)
        : ({ status: "ready", ...SAMPLE_AUDIO_FIELDS } as const);
      return respondWithLesson(context, lessonId, isGenerating ? outcome : {});
    });
}

function respondWithLesson(
  context: Context<ServerEnvironment>,
  lessonId: string,
  changes: Partial<Schemas["LessonRecord"]>,
): Response {
  const { learner } = context.var;
  learner.updateRow(learner.lessons, lessonId, changes);
  const lesson = learner.lessons.get(lessonId);
  if (!lesson) return context.json({ code: "not_found", message: `No lesson ${lessonId}` }, 404);
  const isReady = lesson.status === "ready";
  return context.json({
    ...lesson,
    transcript: isReady ? buildSampleTranscript(lesson.wordIds[0] ?? null) : [],
    audioUrl: isReady ? new URL("/sample.m4a", context.req.url).href : null,
  } satisfies Schemas["LessonDetail"]);
}

function buildLesson(
  learner: LearnerData,
  { id, wordIds, targetMinutes }: Schemas["CreateLessonRequest"],
): Schemas["LessonRecord"] {
  const now = new Date().toISOString();
  const words = wordIds.map((wordId) => ({
    wordId,
    headword: learner.words.get(wordId)?.text ?? "",
    partOfSpeech: "adjective",
    ipa: null,
  }));
  const titleWords = words.slice(0, 2).map((word) => word.headword);
  return {
    id,
    title: capitalize(formatWordList(titleWords, words.length)),
    wordIds,
    words,
    targetMinutes,
    status: "generating",
    generationStep: "audio",
    progressPercent: 50,
    generationStartedAt: now,
    errorCode: null,
    durationSec: null,
    audioSizeBytes: null,
    audioSha256: null,
    positionSec: 0,
    listenedAt: null,
    completedAt: null,
    createdAt: now,
    isDeleted: false,
  };
}
