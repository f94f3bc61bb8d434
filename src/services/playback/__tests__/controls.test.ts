import { createFakeAdapters } from "@test/fakes/fakeAdapters";
import { holdNextResponse } from "@test/heldRequests";
import { createLongLesson, getStoredLesson, startListening } from "@test/listening";
import { advanceTime, openSession } from "@test/session";

describe("the lock screen", () => {
  test("acceptance check 10: its commands pause and resume a download in airplane mode", async () => {
    const firstSession = await startListening({ isDownloaded: true });
    const { adapters, server, player, lessonId } = firstSession;
    await firstSession.sessionManager.close();
    server.expiredTokens.add("learner");
    adapters.networkMonitor.setState({ isOnline: false });
    const { playback } = (await openSession(adapters)).services;
    playback.playLesson(lessonId);
    adapters.appLifecycle.emit(false);
    await advanceTime(3000);

    player.pause();
    await advanceTime(3000);
    expect(playback.store.getState()).toMatchObject({ isPlaying: false, positionSec: 3 });
    player.play();
    await advanceTime(2000);

    expect(playback.store.getState()).toMatchObject({ isPlaying: true, positionSec: 5 });
    expect(playback.store.getState().transcript.lines).not.toEqual([]);
  });

  test("shows the title and the current word", async () => {
    const { player, lessonId } = await startListening();

    await advanceTime(31_000);

    expect(player.lockScreen).toEqual({
      title: "Blunt, candid and 1 more",
      subtitle: "Now: candid",
      coverId: lessonId,
    });
  });

  test("does not name the answer of an open question", async () => {
    const { player } = await startListening();

    await advanceTime(51_000);

    expect(JSON.stringify(player.lockScreen)).not.toMatch(/blunt/i);
  });

  test("a scrub while paused is saved", async () => {
    const { player, getSavedPositionSec } = await startListening();
    player.pause();

    player.seek(42);
    await advanceTime(0);

    expect(await getSavedPositionSec()).toBe(42);
  });

  test("its Play does not resume the previous lesson while another one loads", async () => {
    const { adapters, services, playback, player } = await startListening();
    const otherLessonId = await createLongLesson(services);
    holdNextResponse(adapters, `/lessons/${otherLessonId}`);
    playback.playLesson(otherLessonId);
    await advanceTime(0);

    player.play();
    await advanceTime(1000);

    expect(player.isPlaying).toBe(false);
  });

  test("is cleared on sign-out", async () => {
    const { player, sessionManager } = await startListening();

    await sessionManager.signOut();

    expect(player).toMatchObject({ isPlaying: false, lockScreen: null });
  });
});

describe("the position", () => {
  test("is saved every few seconds, for an app that is killed", async () => {
    const { getSavedPositionSec } = await startListening();

    await advanceTime(12_000);

    expect(await getSavedPositionSec()).toBe(10);
  });

  test("is saved on a pause", async () => {
    const { controls, getSavedPositionSec } = await startListening();
    await advanceTime(2000);

    controls.pause();

    expect(await getSavedPositionSec()).toBe(2);
  });

  test("is saved on a seek", async () => {
    const { controls, getSavedPositionSec } = await startListening();

    controls.seek(3);

    expect(await getSavedPositionSec()).toBe(3);
  });

  test("is not overwritten by the zero that a loading player reports", async () => {
    const { controls, playback, player, lessonId, getSavedPositionSec } = await startListening();
    controls.seek(42);
    playback.close();
    player.isStalled = true;
    playback.playLesson(lessonId);
    await advanceTime(0);

    player.emit({ type: "paused", positionSec: 0 });
    controls.pause();

    expect(await getSavedPositionSec()).toBe(42);
  });

  test("survives a restart", async () => {
    const { adapters, sessionManager, lessonId, player } = await startListening();
    await advanceTime(23_000);
    await sessionManager.close();

    (await openSession(adapters)).services.playback.playLesson(lessonId);
    await advanceTime(0);

    expect(player).toMatchObject({ isPlaying: true, positionSec: 23 });
  });

  test("reaches another device after a pause", async () => {
    const { controls, server, lessonId } = await startListening();
    await advanceTime(7000);

    controls.pause();
    await advanceTime(0);

    const { services } = await openSession(createFakeAdapters(server));
    expect((await getStoredLesson(services, lessonId))?.positionSec).toBe(7);
  });

  test("follows another device while this one is paused", async () => {
    const { controls, services, server, lessonId, player } = await startListening();
    controls.pause();
    await advanceTime(1000);
    const otherServices = (await openSession(createFakeAdapters(server))).services;
    await otherServices.lessons.savePosition(lessonId, 42);
    await otherServices.synchronizer.synchronize();

    await services.synchronizer.synchronize();
    await advanceTime(0);

    expect(player.positionSec).toBe(42);
  });

  test("stays with its lesson when another lesson starts", async () => {
    const { services, playback, getSavedPositionSec, player } = await startListening();
    const otherLessonId = await createLongLesson(services);
    await advanceTime(7000);

    playback.playLesson(otherLessonId);
    await advanceTime(1000);

    expect([await getSavedPositionSec(), player.positionSec]).toEqual([7, 1]);
  });

  test("stops short of the end after a skip", async () => {
    const { controls, getState } = await startListening();
    controls.seek(95);

    controls.skipForward();

    expect(getState().positionSec).toBe(99);
  });
});

describe("resuming", () => {
  test.each([
    { name: "in place after a short pause", pauseMs: 5000, expectedSec: 26 },
    { name: "at the start of the line after a long pause", pauseMs: 60_000, expectedSec: 20 },
  ])("continues $name", async ({ pauseMs, expectedSec }) => {
    const { controls, player } = await startListening();
    await advanceTime(26_000);
    controls.pause();
    await advanceTime(pauseMs);

    controls.play();

    expect(player.positionSec).toBe(expectedSec);
  });

  test("keeps a position that the learner chose during a long pause", async () => {
    const { controls, player } = await startListening();
    controls.pause();
    await advanceTime(60_000);

    controls.playFrom(26);

    expect(player.positionSec).toBe(26);
  });

  test("after a call continues in place at the same speed", async () => {
    const { controls, player } = await startListening();
    controls.setSpeed(1.5);
    await advanceTime(16_000);
    player.pause();
    await advanceTime(120_000);

    player.play();
    await advanceTime(0);

    expect(player).toMatchObject({ positionSec: 24, speed: 1.5 });
  });

  test("a lesson that was paused while it loaded does not start", async () => {
    const { playback, controls, player, lessonId } = await startListening();
    playback.close();

    playback.playLesson(lessonId);
    controls.pause();
    await advanceTime(1000);

    expect(player.isPlaying).toBe(false);
  });
});

test("a lesson starts at the default speed", async () => {
  const { services, adapters } = await openSession();
  await services.settings.update({ defaultSpeed: 1.25 });

  services.playback.playLesson(await createLongLesson(services));
  await advanceTime(0);

  expect(adapters.lessonPlayer.speed).toBe(1.25);
});

describe("the sleep timer", () => {
  test("pauses after its time, which does not include pauses", async () => {
    const { playback, controls, player } = await startListening();
    playback.sleepTimer.set({ durationMinutes: 1 });
    await advanceTime(20_000);
    controls.pause();
    await advanceTime(10_000);

    controls.play();
    await advanceTime(60_000);

    expect(player.isPlaying).toBe(false);
    expect(player.positionSec).toBeCloseTo(60, 0);
  });

  test("does not pause a second time", async () => {
    const { playback, controls, player } = await startListening();
    playback.sleepTimer.set({ durationMinutes: 1 });
    await advanceTime(61_000);

    controls.play();
    await advanceTime(5000);

    expect(player.isPlaying).toBe(true);
  });
});
