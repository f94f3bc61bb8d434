import { SETTINGS } from "@/storage/storedValues";
import { getValue } from "@/storage/valueRepository";
import { createFakeAdapters, type FakeAdapters } from "@test/fakes/fakeAdapters";
import { holdNextResponse } from "@test/heldRequests";
import { addWords, advanceTime, getWord, openSession } from "@test/session";

import { FLUSH_TIMEOUT_MS } from "../synchronizer";

/** Merges `changes` into the body of the next response from `path`. */
function patchNextResponse({ http }: FakeAdapters, path: string, changes: object) {
  const { fetch } = http;
  http.fetch = async (request, options) => {
    if (new URL(request.url).pathname !== path) return fetch(request, options);
    http.fetch = fetch;
    const body = await (await fetch(request, options)).json();
    return new Response(JSON.stringify({ ...body, ...changes }));
  };
}

describe("a pull keeps a change made while its response was on the way", () => {
  async function startPullOfOtherDevicesChanges() {
    const { adapters, server, services } = await openSession();
    const [wordId] = await addWords(services, "blunt");
    const { services: otherDevice } = await openSession(createFakeAdapters(server));
    await otherDevice.words.updateWord(wordId!, { note: "older note" });
    await otherDevice.settings.update({ defaultSpeed: 2 });
    await otherDevice.synchronizer.pushOutbox();
    const releaseResponse = holdNextResponse(adapters, "/sync/pull");
    const pull = services.synchronizer.synchronize();
    await advanceTime(0);
    const finishPull = () => {
      releaseResponse();
      return pull;
    };
    return { services, wordId: wordId!, finishPull };
  }

  test("to a word", async () => {
    const { services, wordId, finishPull } = await startPullOfOtherDevicesChanges();
    await services.words.updateWord(wordId, { note: "newer note" });

    await finishPull();

    expect((await getWord(services, "blunt"))?.note).toBe("newer note");
  });

  test("to the settings", async () => {
    const { services, finishPull } = await startPullOfOtherDevicesChanges();
    await services.settings.update({ defaultSpeed: 1.5 });

    await finishPull();

    expect((await services.database.read((sql) => getValue(sql, SETTINGS))).defaultSpeed).toBe(1.5);
  });
});

test("a pull of several pages reports its progress until it ends", async () => {
  const { adapters, services } = await openSession();
  const fractions: (number | null)[] = [];
  services.synchronizer.store.subscribe((state) => fractions.push(state.pullFraction));
  patchNextResponse(adapters, "/sync/pull", { revision: 1, latestRevision: 4, hasMore: true });

  await services.synchronizer.synchronize();

  expect(fractions).toEqual([0.25, null]);
});

test.each([
  ["closes the connection", 2e6, () => Promise.reject(new TypeError("write EPIPE"))],
  ["answers 413", 2e4, async () => new Response(null, { status: 413 })],
])("an oversized operation blocks no other when the server %s", async (_name, length, refuse) => {
  const { adapters, server, services } = await openSession();
  const [oversizedWordId, validWordId] = await addWords(services, "blunt", "candid");
  const { fetch } = adapters.http;
  adapters.http.fetch = async (request, options) =>
    (await request.clone().text()).length > length ? refuse() : fetch(request, options);
  await services.words.updateWord(oversizedWordId!, { note: "x".repeat(length) });
  await services.words.updateWord(validWordId!, { note: "valid" });

  await services.synchronizer.pushOutbox();

  expect(server.getLearner("learner").words.get(validWordId!)?.note).toBe("valid");
});

describe("on a slow connection", () => {
  beforeEach(() => {
    // Node's implementation ignores the fake clock.
    jest.spyOn(AbortSignal, "timeout").mockImplementation((timeoutMs) => {
      const controller = new AbortController();
      setTimeout(() => controller.abort(), timeoutMs);
      return controller.signal;
    });
  });
  afterEach(() => jest.mocked(AbortSignal.timeout).mockRestore());

  /** Delays each pull by `delayMs`, after another device has added "blunt". */
  async function openSlowSession(delayMs: number) {
    const { adapters, server, services } = await openSession();
    const { services: otherDevice } = await openSession(createFakeAdapters(server));
    await addWords(otherDevice, "blunt");
    const { fetch } = adapters.http;
    adapters.http.fetch = async (request, options) => {
      if (new URL(request.url).pathname !== "/sync/pull") return fetch(request, options);
      await new Promise((resolve, reject) => {
        setTimeout(resolve, delayMs);
        options.signal?.addEventListener("abort", () => reject(new Error("Pull was aborted")));
      });
      return fetch(request, options);
    };
    return { services };
  }

  test("a page that takes 100 s arrives on a later attempt", async () => {
    const { services } = await openSlowSession(100_000);

    await advanceTime(10 * 60_000);

    expect(await getWord(services, "blunt")).toBeDefined();
  });

  test("pushing an empty outbox does not wait for a pull", async () => {
    const { services } = await openSlowSession(20_000);
    const finishedCalls: string[] = [];

    void services.synchronizer.synchronize().then(() => finishedCalls.push("synchronize"));
    void services.synchronizer.pushOutbox().then(() => finishedCalls.push("pushOutbox"));
    await advanceTime(60_000);

    expect(finishedCalls).toEqual(["pushOutbox", "synchronize"]);
  });

  test("the timeout returns to its default after a complete pull", async () => {
    const { services } = await openSlowSession(40_000);
    const results = Promise.allSettled([1, 2, 3].map(() => services.synchronizer.synchronize()));

    await advanceTime(5 * 60_000);

    const statuses = (await results).map((result) => result.status);
    expect(statuses).toEqual(["rejected", "fulfilled", "rejected"]);
  });
});

describe("flushOutbox", () => {
  test("leaves nothing unsynced when the server is reachable", async () => {
    const { services } = await openSession();
    await services.settings.update({ defaultSpeed: 2 });

    expect(await services.synchronizer.flushOutbox()).toBe(0);
  });

  test("counts a word once, whatever its number of operations", async () => {
    const { adapters, services } = await openSession();
    adapters.networkMonitor.setState({ isOnline: false });
    const [wordId] = await addWords(services, "blunt");
    await services.words.updateWord(wordId!, { editedDefinition: "direct" });
    await services.reviews.undoEvent((await services.reviews.recordAnswer(wordId!, "knew"))!);

    expect(await services.synchronizer.flushOutbox()).toBe(1);
  });

  test("stops waiting for a server that does not answer", async () => {
    const { adapters, services } = await openSession();
    await services.settings.update({ defaultSpeed: 2 });
    holdNextResponse(adapters, "/sync/push");

    const flush = services.synchronizer.flushOutbox();
    await advanceTime(FLUSH_TIMEOUT_MS);

    expect(await flush).toBe(1);
  });

  test("does not wait for a pull when the outbox is empty", async () => {
    const { adapters, services } = await openSession();
    holdNextResponse(adapters, "/sync/pull");
    services.synchronizer.synchronize().catch(() => {});

    expect(await services.synchronizer.flushOutbox()).toBe(0);
  });
});
