import { randomUUID } from "node:crypto";

import { createApiClient, readBody } from "@/api/client";
import type { Adapters } from "@/platform/adapters";
import { LessonService } from "@/services/lessonService";
import { ReviewService } from "@/services/reviewService";
import { SettingsService } from "@/services/settingsService";
import { Synchronizer } from "@/services/sync/synchronizer";
import { WordService } from "@/services/wordService";
import { Database } from "@/storage/database";
import { getLessons } from "@/storage/lessonRepository";
import { getAllReviewEvents } from "@/storage/reviewEventRepository";
import { SETTINGS } from "@/storage/storedValues";
import { getValue } from "@/storage/valueRepository";
import { getWords } from "@/storage/wordQueries";
import { getAllWordRecords } from "@/storage/wordRepository";
import { buildTestLoginRequest } from "@dev/test-login/testLoginProvider";
import { SqlJsDriver } from "@test/fakes/sqlJsDriver";

export type Device = Awaited<ReturnType<typeof openDevice>>;
type SendRequest = (request: Request) => Promise<Response>;

/** A fresh install, signed in to a real server. It syncs only when the caller asks. */
export async function openDevice(apiUrl: string, loginName: string) {
  const environment = { clockOffsetMs: 0, sendRequest: fetch as SendRequest };
  const http = {
    apiUrl,
    fetch: (request: Request) => environment.sendRequest(request),
    openWebSocket: null,
  };
  const body = buildTestLoginRequest(loginName);
  const { token, user } = await readBody(createApiClient(http).POST("/auth/signin", { body }));
  const api = createApiClient(http, {
    getToken: () => token,
    onTokenExpired() {},
    onAccountDeleted() {},
    signal: new AbortController().signal,
  });
  const adapters = {
    createId: (): string => randomUUID(),
    getNow: () => new Date(Date.now() + environment.clockOffsetMs),
  } as Adapters;
  const database = await Database.open(new SqlJsDriver(), user.id);
  const context = { adapters, api, database, userId: user.id };
  const synchronizer = new Synchronizer(context);
  const reviews = new ReviewService(context);
  return {
    api,
    database,
    environment,
    synchronizer,
    reviews,
    lessons: new LessonService(context, synchronizer, reviews),
    settings: new SettingsService(context),
    words: new WordService(context, reviews),
  };
}

/** Saves the words, has the server enrich them, and pulls the result. Resolves to their ids. */
export async function addEnrichedWords(device: Device, texts: string[]) {
  const drafts = texts.map((text) => ({ text, source: "manual" as const }));
  const { addedWordIds: wordIds } = await device.words.addWords(drafts);
  await device.synchronizer.pushOutbox();
  await device.api.POST("/words/enrich", { body: { wordIds } });
  await device.synchronizer.synchronize();
  return wordIds;
}

/** Everything that syncs, except the lesson fields that the worker changes at its own pace. */
export function readSyncedState(device: Device) {
  return device.database.read(async (sql) => {
    const records = await getAllWordRecords(sql);
    const wordIds = records.map((record) => record.id);
    const words = await getWords(sql, wordIds);
    return {
      records,
      schedules: Object.fromEntries(words.map((word) => [word.id, word.schedule])),
      reviewEvents: await getAllReviewEvents(sql),
      lessons: (await getLessons(sql)).map((lesson) => ({
        id: lesson.id,
        title: lesson.title,
        wordIds: lesson.wordIds,
        positionSec: lesson.positionSec,
        listenedAt: lesson.listenedAt,
        completedAt: lesson.completedAt,
      })),
      settings: await getValue(sql, SETTINGS),
    };
  });
}
