import { randomUUID } from "node:crypto";

import type { Adapters, HttpTransport } from "@/platform/adapters";
import { FakeBilling } from "@dev/billing/fakeBilling";
import { SAMPLE_AUDIO_FIELDS } from "@dev/in-memory-server/cannedContent";
import { InMemoryServer } from "@dev/in-memory-server/inMemoryServer";

import {
  FakeAppLifecycle,
  FakeClipboard,
  FakeHaptics,
  FakeIdentityProvider,
  FakeLegalPages,
  FakeNetworkMonitor,
  FakeSecretStore,
} from "./basicFakes";
import { FakeAudioPlayer } from "./fakeAudioPlayer";
import { FakeDocumentExchange } from "./fakeDocumentExchange";
import { FakeFileStore } from "./fakeFileStore";
import { FakeReminderScheduler } from "./fakeReminderScheduler";
import { SqlJsDriver } from "./sqlJsDriver";

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** One phone. Reuse the result to restart the app, and share `server` for a second phone. */
export function createFakeAdapters(server = new InMemoryServer()) {
  const networkMonitor = new FakeNetworkMonitor();
  const http: HttpTransport = {
    apiUrl: "http://localhost",
    async fetch(request) {
      if (!networkMonitor.state.isOnline) throw new TypeError("Network request failed");
      return server.app.fetch(request);
    },
    openWebSocket: null,
  };
  const fileStore = new FakeFileStore(http);
  const canReadUri = (uri: string) =>
    uri.startsWith("file:") ? fileStore.hasUri(uri) : networkMonitor.state.isOnline;
  const adapters = {
    appLifecycle: new FakeAppLifecycle(),
    billing: new FakeBilling(async () => "purchased"),
    clipboard: new FakeClipboard(),
    clipPlayer: new FakeAudioPlayer(1, canReadUri),
    createId: (): string => randomUUID(),
    documentExchange: new FakeDocumentExchange(),
    fileStore,
    getNow: () => new Date(),
    haptics: new FakeHaptics(),
    http,
    identityProvider: new FakeIdentityProvider(),
    legalPages: new FakeLegalPages(),
    lessonPlayer: new FakeAudioPlayer(SAMPLE_AUDIO_FIELDS.durationSec, canReadUri),
    networkMonitor,
    reminderScheduler: new FakeReminderScheduler(),
    secretStore: new FakeSecretStore(),
    sqlDriver: new SqlJsDriver(),
  } satisfies Adapters;
  return { ...adapters, server };
}
