import { SessionManager } from "@/services/session/sessionManager";
import type { UserServices } from "@/services/userServices";
import { getWords } from "@/storage/wordQueries";

import { createFakeAdapters } from "./fakes/fakeAdapters";

const openSessionManagers: SessionManager[] = [];

/** Launches the app's services without React, and signs in unless a session is stored. */
export async function openSession(adapters = createFakeAdapters()) {
  const sessionManager = new SessionManager(adapters);
  openSessionManagers.push(sessionManager);
  await sessionManager.restore();
  if (sessionManager.store.getState().status === "signedOut") await sessionManager.signIn();
  const services = getServices(sessionManager);
  await advanceTime(0);
  return { adapters, server: adapters.server, services, sessionManager };
}

export function getServices(sessionManager: SessionManager) {
  const state = sessionManager.store.getState();
  if (state.status !== "signedIn") throw new Error(`Session status is ${state.status}`);
  return state.services;
}

export async function closeSessions() {
  await Promise.all(openSessionManagers.splice(0).map((manager) => manager.close()));
}

/** Advances the fake clock and lets the background work that it triggers finish. */
export async function advanceTime(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await jest.advanceTimersByTimeAsync(0);
}

export function advanceDays(dayCount: number) {
  jest.setSystemTime(Date.now() + dayCount * 86_400_000);
}

/** Saves the words and, when the device is online, waits for their enrichment. */
export async function addWords(services: UserServices, ...texts: string[]) {
  await services.words.addWords(texts.map((text) => ({ text, source: "manual" })));
  await advanceTime(0);
  return texts.map((text) => services.words.getWordId(text));
}

export async function getWord(services: UserServices, text: string) {
  const wordIds = [services.words.getWordId(text)];
  const [word] = await services.database.read((sql) => getWords(sql, wordIds));
  return word;
}

/** Generates a lesson and waits until it is ready, or failed under `switches.failLessons`. */
export async function createLesson(services: UserServices, texts = ["blunt", "candid", "thrive"]) {
  const wordIds = await addWords(services, ...texts);
  const lessonId = services.adapters.createId();
  await services.lessons.createLesson(lessonId, { wordIds, targetMinutes: 5 });
  await services.lessons.fetchLesson(lessonId);
  return lessonId;
}
