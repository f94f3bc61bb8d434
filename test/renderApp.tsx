import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { App } from "@/App";
import type { UserServices } from "@/services/userServices";

import { createFakeAdapters, type FakeAdapters } from "./fakes/fakeAdapters";
import { loadSqlJs } from "./fakes/sqlJsDriver";
import { advanceTime, openSession } from "./session";

interface RenderOptions {
  adapters?: FakeAdapters;
  fontScale?: number;
  /** Prepares the learner's data through the real services before the app launches. */
  seed?(services: UserServices): Promise<unknown>;
}

/** Launches the whole app, signed in, on fake adapters and the in-memory server. */
export async function renderApp({
  adapters = createFakeAdapters(),
  fontScale,
  seed,
}: RenderOptions = {}) {
  const { services, sessionManager } = await openSession(adapters);
  await seed?.(services);
  await sessionManager.close();
  return launchApp(adapters, fontScale);
}

/** Launches the app with whatever session the adapters hold. */
export async function launchApp(adapters = createFakeAdapters(), fontScale = 1) {
  // React Native's Jest preset reports a fontScale of 2, which selects the large-text layouts.
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
  // Compiling WebAssembly takes real time, which the fake clock cannot advance.
  await loadSqlJs();
  render(<App adapters={adapters} />);
  await advanceApp();
  return { adapters, server: adapters.server };
}

/** Advances the fake clock, then renders the resulting queries and the ones that they start. */
export async function advanceApp(durationMs = 0) {
  await act(() => advanceTime(durationMs));
  for (let round = 0; round < 4; round++) await act(() => advanceTime(1));
}

export async function press(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceApp();
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceApp();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceApp();
}

export async function setOnline(adapters: FakeAdapters, isOnline: boolean) {
  act(() => adapters.networkMonitor.setState({ isOnline }));
  await advanceApp();
}
