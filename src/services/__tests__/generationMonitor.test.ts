import { getLesson } from "@/storage/lessonRepository";
import { addWords, advanceTime, openSession } from "@test/session";

const MINUTE_MS = 60_000;

async function startGeneration() {
  const session = await openSession();
  const { services } = session;
  const wordIds = await addWords(services, "blunt", "candid", "thrive");
  const lessonId = services.adapters.createId();
  await services.lessons.createLesson(lessonId, { wordIds, targetMinutes: 5 });
  const getStatus = async () =>
    (await services.database.read((sql) => getLesson(sql, lessonId)))?.status;
  return { ...session, lessonId, getStatus };
}

test("polling finds a finished lesson without a WebSocket", async () => {
  const { getStatus } = await startGeneration();

  await advanceTime(3000);

  expect(await getStatus()).toBe("ready");
});

test("a lesson fails after 5 minutes without a result", async () => {
  const { server, getStatus } = await startGeneration();
  server.switches.unreachable = true;

  await advanceTime(4.9 * MINUTE_MS);
  expect(await getStatus()).toBe("generating");
  await advanceTime(0.3 * MINUTE_MS);
  expect(await getStatus()).toBe("failed");
});

test("time offline does not count towards the timeout", async () => {
  const { adapters, getStatus } = await startGeneration();
  adapters.networkMonitor.setState({ isOnline: false });

  await advanceTime(10 * MINUTE_MS);

  expect(await getStatus()).toBe("generating");
});

test("a lesson that timed out on the device becomes ready when the server finishes it", async () => {
  const { server, lessonId, getStatus } = await startGeneration();
  server.switches.unreachable = true;
  await advanceTime(6 * MINUTE_MS);
  const learner = server.getLearner("learner");

  learner.updateRow(learner.lessons, lessonId, { status: "ready" });
  server.switches.unreachable = false;
  await advanceTime(MINUTE_MS);

  expect(await getStatus()).toBe("ready");
});
