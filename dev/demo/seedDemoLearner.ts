import { createApiClient, readBody } from "@/api/client";
import type { SignInRequest } from "@/api/types";
import { createWordId } from "@/domain/wordText";
import type { HttpTransport } from "@/platform/adapters";
import { basicAdapters } from "@/platform/expo/basicAdapters";

import { buildDemoOperations, DEMO_WORDS } from "./demoHistory";

const PUSH_BATCH_SIZE = 500;
const LESSONS = [
  { words: DEMO_WORDS.slice(18, 22), targetMinutes: 5 },
  { words: DEMO_WORDS.slice(0, 5), targetMinutes: 10 },
] as const;

/** Fills an empty account through the public API, so that it works with either dev server. */
export async function seedDemoLearner(http: HttpTransport, request: SignInRequest): Promise<void> {
  const { createId } = basicAdapters;
  const api = createApiClient(http);
  const { token, user } = await readBody(api.POST("/auth/signin", { body: request }));
  const headers = { Authorization: `Bearer ${token}` };
  const params = { query: { sinceRevision: 0 } };
  if ((await readBody(api.GET("/sync/pull", { headers, params }))).words.length > 0) return;

  const pendingOperations = buildDemoOperations(user.id, createId);
  while (pendingOperations.length > 0) {
    const body = { operations: pendingOperations.splice(0, PUSH_BATCH_SIZE) };
    await readBody(api.POST("/sync/push", { headers, body }));
  }

  const getWordIds = (words: typeof DEMO_WORDS): string[] =>
    words.map((word) => createWordId(user.id, word.text));
  await readBody(api.POST("/words/enrich", { headers, body: { wordIds: getWordIds(DEMO_WORDS) } }));
  for (const { words, targetMinutes } of LESSONS) {
    const body = { id: createId(), wordIds: getWordIds(words), targetMinutes, wordProgress: [] };
    await readBody(api.POST("/lessons", { headers, body }));
  }
}
