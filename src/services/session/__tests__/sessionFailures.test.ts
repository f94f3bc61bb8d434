import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { holdNextResponse } from "@test/heldRequests";
import { addWords, advanceTime, getServices, getWord, openSession } from "@test/session";

import { SessionManager } from "../sessionManager";

const NATIVE_ERROR = new Error("Native module failed");

function silenceErrorLog() {
  jest.spyOn(console, "error").mockImplementation(() => {});
}

afterEach(() => jest.restoreAllMocks());

describe("a late response", () => {
  test("with 410 for the previous learner does not erase the new one", async () => {
    const { adapters, server, services, sessionManager } = await openSession();
    server.deletedLoginNames.add("learner");
    const releaseResponse = holdNextResponse(adapters, "/sync/pull", { isAbortable: false });
    const pull = services.synchronizer.synchronize().catch(() => {});
    await advanceTime(0);
    adapters.identityProvider.loginName = "other";
    await sessionManager.signIn();

    releaseResponse();
    await pull;
    await advanceTime(0);

    expect(getServices(sessionManager).userId).toBe(server.getLearner("other").user.id);
  });

  test("with 401 for a replaced token does not expire the renewed session", async () => {
    const { adapters, server, services, sessionManager } = await openSession();
    server.expiredTokens.add("learner");
    const releaseResponse = holdNextResponse(adapters, "/account");
    services.account.requestRefresh();
    await advanceTime(0);
    // A login name is also its token, so this is a second token for the same learner.
    server.learners.set("renewed", server.getLearner("learner"));
    adapters.identityProvider.loginName = "renewed";
    await sessionManager.signIn();

    releaseResponse();
    await advanceTime(0);

    expect(services.connectivity.store.getState().isSessionExpired).toBe(false);
  });
});

describe("signing out", () => {
  test("does not wait for a request in progress", async () => {
    const { adapters, services, sessionManager } = await openSession();
    holdNextResponse(adapters, "/sync/push");
    await addWords(services, "blunt");

    await sessionManager.signOut();

    expect(sessionManager.store.getState().status).toBe("signedOut");
  });

  test("erases the database when a service fails to stop", async () => {
    const { adapters, sessionManager } = await openSession();
    silenceErrorLog();
    jest.spyOn(adapters.clipPlayer, "unload").mockImplementation(() => {
      throw NATIVE_ERROR;
    });

    await sessionManager.signOut();

    expect(adapters.sqlDriver.databases.size).toBe(0);
  });

  test("erases the database when a service fails to erase its data", async () => {
    const { adapters, sessionManager } = await openSession();
    silenceErrorLog();
    jest.spyOn(adapters.reminderScheduler, "cancelAll").mockRejectedValue(NATIVE_ERROR);

    await sessionManager.signOut();

    expect(adapters.sqlDriver.databases.size).toBe(0);
  });
});

describe("a service that fails to start", () => {
  function failReminderStart({ reminderScheduler }: ReturnType<typeof createFakeAdapters>) {
    jest.spyOn(reminderScheduler, "subscribeToTaps").mockImplementation(() => {
      throw NATIVE_ERROR;
    });
  }

  test("leaves no other service running", async () => {
    const adapters = createFakeAdapters();
    failReminderStart(adapters);
    await expect(new SessionManager(adapters).signIn()).rejects.toThrow(NATIVE_ERROR);
    const fetchSpy = jest.spyOn(adapters.http, "fetch");

    await advanceTime(120_000);

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test("for another learner returns to Sign-in", async () => {
    const { adapters, sessionManager } = await openSession();
    adapters.identityProvider.loginName = "other";
    failReminderStart(adapters);

    await expect(sessionManager.signIn()).rejects.toThrow(NATIVE_ERROR);

    expect(sessionManager.store.getState().status).toBe("signedOut");
  });
});

describe("deleting the account succeeds", () => {
  test("when an earlier attempt lost its response", async () => {
    const { server, sessionManager } = await openSession();
    server.deletedLoginNames.add("learner");

    await sessionManager.deleteAccount();

    expect(sessionManager.store.getState().status).toBe("signedOut");
  });

  test("when another request gets 410 before its response arrives", async () => {
    const { adapters, services, sessionManager } = await openSession();
    holdNextResponse(adapters, "/account");
    const deletion = sessionManager.deleteAccount();
    await advanceTime(0);

    services.account.requestRefresh();

    await expect(deletion).resolves.toBeUndefined();
  });
});

test("the app opens with its words on a full disk", async () => {
  const { adapters, services, sessionManager } = await openSession();
  await addWords(services, "blunt");
  await sessionManager.close();
  silenceErrorLog();
  adapters.sqlDriver.setReadOnly(true);

  const restarted = await openSession(adapters);

  expect(await getWord(restarted.services, "blunt")).toBeDefined();
});

describe("a reinstall that keeps the iOS keychain", () => {
  test("gets the learner's words without a sign-in", async () => {
    const { adapters, server, services } = await openSession();
    await addWords(services, "blunt");
    const newAdapters = { ...createFakeAdapters(server), secretStore: adapters.secretStore };
    newAdapters.identityProvider.loginName = null;

    const reinstalled = await openSession(newAdapters);

    expect(await getWord(reinstalled.services, "blunt")).toBeDefined();
  });

  test("shows Sign-in when the stored session has an unknown shape", async () => {
    const adapters = createFakeAdapters();
    await adapters.secretStore.set("session", '{"accessToken":"learner"}');
    const sessionManager = new SessionManager(adapters);

    await sessionManager.restore();

    expect(sessionManager.store.getState().status).toBe("signedOut");
  });
});
