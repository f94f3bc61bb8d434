import type { UserServices } from "@/services/userServices";
import { getAllReviewEvents } from "@/storage/reviewEventRepository";
import { createLongLesson, getStoredLesson, startListening } from "@test/listening";
import { advanceTime } from "@test/session";

async function playToEnd({ playback }: UserServices) {
  playback.controls.seek(99);
  await advanceTime(1000);
}

test("finishing in the background records one Listened event for each word", async () => {
  const { adapters, services, lessonId } = await startListening();
  adapters.appLifecycle.emit(false);

  await playToEnd(services);

  const events = await services.database.read(getAllReviewEvents);
  const { wordIds } = (await getStoredLesson(services, lessonId))!;
  expect(events.map(({ type, wordId }) => `${type} ${wordId}`).sort()).toEqual(
    wordIds.map((wordId) => `listened ${wordId}`).sort(),
  );
});

test("a finished lesson stays Played when the player closes", async () => {
  const { services, playback, lessonId } = await startListening();
  await playToEnd(services);

  playback.close();

  const expectedProgress = { positionSec: 0, completedAt: expect.any(String) };
  expect(await getStoredLesson(services, lessonId)).toMatchObject(expectedProgress);
});

test("a played lesson restarts from the beginning", async () => {
  const { services, playback, lessonId, player } = await startListening();
  await playToEnd(services);

  playback.playLesson(lessonId);
  await advanceTime(0);

  expect(player).toMatchObject({ isPlaying: true, positionSec: 0 });
});

test("the summary offers the next unplayed lesson without starting it", async () => {
  const { services, getState, player } = await startListening();
  const nextLessonId = await createLongLesson(services);

  await playToEnd(services);

  expect(getState().summary?.nextLesson?.id).toBe(nextLessonId);
  expect(player.isPlaying).toBe(false);
});

test("a lesson that finishes on a full disk leaves the lock screen", async () => {
  const { adapters, services, player } = await startListening();
  const errorLog = jest.spyOn(console, "error").mockImplementation(() => {});
  adapters.sqlDriver.setReadOnly(true);

  await playToEnd(services);

  expect(player.lockScreen).toBeNull();
  errorLog.mockRestore();
});

describe("with automatic play", () => {
  async function startFirstOfTwoLessons() {
    const listening = await startListening();
    await listening.services.settings.update({ autoplayNextLesson: true });
    return { ...listening, nextLessonId: await createLongLesson(listening.services) };
  }

  test("the next lesson starts at the same speed", async () => {
    const { services, controls, getState, player, nextLessonId } = await startFirstOfTwoLessons();
    controls.setSpeed(2);

    await playToEnd(services);

    expect(getState().lessonId).toBe(nextLessonId);
    expect(player).toMatchObject({ isPlaying: true, speed: 2 });
  });

  test("a lesson that needs a connection is not started offline", async () => {
    const { adapters, services, getState } = await startFirstOfTwoLessons();
    adapters.networkMonitor.setState({ isOnline: false });

    await playToEnd(services);

    expect(getState()).toMatchObject({ phase: "finished", summary: { nextLesson: null } });
  });

  test("a sleep timer for the end of the lesson stops playback", async () => {
    const { services, playback, getState } = await startFirstOfTwoLessons();
    playback.sleepTimer.set("endOfLesson");

    await playToEnd(services);

    expect(getState().phase).toBe("finished");
  });

  test("a sleep timer that expired during a stall does not stop the next Play", async () => {
    const { playback, controls, player, getState } = await startListening();
    playback.sleepTimer.set({ durationMinutes: 1 });
    await advanceTime(1000);
    player.isStalled = true;
    await advanceTime(61_000);
    controls.pause();

    controls.play();

    expect(getState().isPlaying).toBe(true);
  });

  test("a sleep timer that expires as the lesson ends stops playback", async () => {
    const { playback, controls, getState } = await startFirstOfTwoLessons();
    playback.sleepTimer.set({ durationMinutes: 1 });
    controls.seek(40);

    await advanceTime(61_000);

    expect(getState().phase).toBe("finished");
  });
});
