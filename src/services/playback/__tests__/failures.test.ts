import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { startListening } from "@test/listening";
import { advanceTime, openSession } from "@test/session";

test("an expired URL is renewed and playback continues in place", async () => {
  const { player, getState } = await startListening();
  await advanceTime(7000);

  player.fail();
  await advanceTime(0);

  expect(player).toMatchObject({ loadCount: 2, isPlaying: true, positionSec: 7 });
  expect(getState().problem).toBeNull();
});

test("a URL that expires a second time is renewed again", async () => {
  const { player } = await startListening();
  player.fail();
  await advanceTime(7000);

  player.fail();
  await advanceTime(0);

  expect(player.isPlaying).toBe(true);
});

test("audio that keeps failing is reported after one renewal", async () => {
  const { player, getState } = await startListening();
  player.failingLoadCount = Infinity;

  player.fail();
  await advanceTime(0);

  expect(getState()).toMatchObject({ problem: "unplayable", isPlaying: false });
  expect(player.loadCount).toBe(2);
});

test("after a lost connection, Retry continues in place", async () => {
  const { adapters, controls, player, getState } = await startListening();
  await advanceTime(7000);
  adapters.networkMonitor.setState({ isOnline: false });
  player.fail();
  await advanceTime(0);
  expect(getState().problem).toBe("offline");

  adapters.networkMonitor.setState({ isOnline: true });
  controls.play();
  await advanceTime(0);

  expect(player).toMatchObject({ isPlaying: true, positionSec: 7 });
});

test("a failure saves the position", async () => {
  const { adapters, player, getSavedPositionSec } = await startListening();
  await advanceTime(8000);
  adapters.networkMonitor.setState({ isOnline: false });

  player.fail();
  await advanceTime(0);

  expect(await getSavedPositionSec()).toBe(8);
});

test("a failure while paused keeps a later position from another device", async () => {
  const { controls, services, server, player, lessonId, getSavedPositionSec } =
    await startListening();
  controls.pause();
  await advanceTime(1000);
  const otherServices = (await openSession(createFakeAdapters(server))).services;
  await otherServices.lessons.savePosition(lessonId, 42);
  await otherServices.synchronizer.synchronize();
  await advanceTime(1000);

  player.fail();
  await services.synchronizer.synchronize();

  expect(await getSavedPositionSec()).toBe(42);
});

test("a stall is reported and keeps the position", async () => {
  const { player, getState } = await startListening();
  await advanceTime(7000);

  player.isStalled = true;
  await advanceTime(30_000);

  expect(getState()).toMatchObject({ problem: "stalled", positionSec: 7 });
});

test("a stall in a tunnel ends by itself when the audio continues", async () => {
  const { adapters, player, getState } = await startListening();
  adapters.networkMonitor.setState({ isOnline: false });
  player.isStalled = true;
  await advanceTime(30_000);
  expect(getState().problem).toBe("offline");

  player.isStalled = false;
  await advanceTime(1000);

  expect(getState()).toMatchObject({ problem: null, isPlaying: true, isBuffering: false });
});

test("a pause is never reported as a stall", async () => {
  const { controls, getState } = await startListening();

  controls.pause();
  await advanceTime(30_000);

  expect(getState().problem).toBeNull();
});

test("streaming with an expired session asks for a sign-in", async () => {
  const { server, player, getState } = await startListening();
  server.expiredTokens.add("learner");

  player.fail();
  await advanceTime(0);

  expect(getState().problem).toBe("sessionExpired");
});

test("a stream that fails offline continues from a download made meanwhile", async () => {
  const { adapters, services, player, lessonId } = await startListening();
  await services.downloads.requestDownloads([lessonId]);
  await advanceTime(7000);
  adapters.networkMonitor.setState({ isOnline: false });

  player.fail();
  await advanceTime(0);

  expect(player).toMatchObject({ uri: expect.stringMatching(/^file:/), isPlaying: true });
});

test("a download that is cleared during playback continues as a stream", async () => {
  const { services, player } = await startListening({ isDownloaded: true });
  await advanceTime(7000);

  await services.downloads.clearDownloads();
  player.fail();
  await advanceTime(0);

  const uri = expect.stringMatching(/^http:/);
  expect(player).toMatchObject({ uri, isPlaying: true, positionSec: 7 });
});

test("deleting the lesson stops it and clears the lock screen", async () => {
  const { services, player, lessonId, getState } = await startListening();

  await services.lessons.deleteLesson(lessonId);
  await advanceTime(0);

  expect(player).toMatchObject({ isPlaying: false, lockScreen: null });
  expect(getState().phase).toBe("missing");
});

test("deleting the lesson on another device stops it", async () => {
  const { services, server, player, lessonId } = await startListening();
  const otherServices = (await openSession(createFakeAdapters(server))).services;
  await otherServices.lessons.deleteLesson(lessonId);
  await otherServices.synchronizer.synchronize();

  await services.synchronizer.synchronize();
  await advanceTime(0);

  expect(player.isPlaying).toBe(false);
});
