import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { addWords, advanceTime, getServices, getWord, openSession } from "@test/session";

const SYNC_INTERVAL_MS = 60_000;

async function addWordWithExpiredSession() {
  const session = await openSession();
  session.server.expiredTokens.add("learner");
  await addWords(session.services, "blunt");
  return session;
}

test("a stored session opens offline with its words", async () => {
  const { adapters, services, sessionManager } = await openSession();
  await addWords(services, "blunt");
  await sessionManager.close();
  adapters.networkMonitor.setState({ isOnline: false });

  const restarted = await openSession(adapters);

  expect(await getWord(restarted.services, "blunt")).toBeDefined();
});

test("signing in again after an expired session uploads the outbox", async () => {
  const { server, sessionManager } = await addWordWithExpiredSession();

  await sessionManager.signIn();
  await advanceTime(0);

  expect(server.getLearner("learner").words.size).toBe(1);
});

test("signing in as someone else does not show the previous learner's words", async () => {
  const { adapters, sessionManager } = await addWordWithExpiredSession();
  adapters.identityProvider.loginName = "other";

  await sessionManager.signIn();

  const words = await getServices(sessionManager).database.read((sql) =>
    sql.query("SELECT id FROM words"),
  );
  expect(words).toEqual([]);
});

test("signing in as someone else does not upload the previous learner's words", async () => {
  const { adapters, server, sessionManager } = await addWordWithExpiredSession();
  adapters.identityProvider.loginName = "other";

  await sessionManager.signIn();
  await advanceTime(SYNC_INTERVAL_MS);

  expect(server.getLearner("other").words.size).toBe(0);
});

test("signing out erases the database and the token, also offline", async () => {
  const { adapters, sessionManager } = await openSession();
  adapters.networkMonitor.setState({ isOnline: false });

  await sessionManager.signOut();

  expect(adapters.sqlDriver.databases.size).toBe(0);
  expect(adapters.secretStore.values.size).toBe(0);
});

test("a failed account deletion keeps the local data", async () => {
  const { server, services, sessionManager } = await openSession();
  await addWords(services, "blunt");
  server.switches.unreachable = true;

  await expect(sessionManager.deleteAccount()).rejects.toThrow("503");

  expect(await getWord(services, "blunt")).toBeDefined();
});

test("another device erases its data at its next contact after account deletion", async () => {
  const firstDevice = await openSession();
  const secondDevice = await openSession(createFakeAdapters(firstDevice.server));

  await firstDevice.sessionManager.deleteAccount();
  await advanceTime(SYNC_INTERVAL_MS);

  expect(secondDevice.adapters.sqlDriver.databases.size).toBe(0);
});
