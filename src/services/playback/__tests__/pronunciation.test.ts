import { NetworkError } from "@/api/errors";
import { startListening } from "@test/listening";
import { addWords, advanceTime, getWord, openSession } from "@test/session";

import { MAX_CLIP_COUNT } from "../pronunciationCache";

async function openSessionWithWord() {
  const session = await openSession();
  const { adapters, services } = session;
  await addWords(services, "candid");
  const word = await getWord(services, "candid");
  const directory = adapters.fileStore.getDirectory(services.userId, "pronunciations");
  return { ...session, directory, playWord: () => services.pronunciation.playWord(word!) };
}

describe("during a lesson", () => {
  async function playClipInLesson() {
    const listening = await startListening();
    const word = await getWord(listening.services, "candid");
    const playClip = async () => {
      await listening.services.pronunciation.playWord(word!);
      await advanceTime(0);
    };
    await advanceTime(3000);
    await playClip();
    return { ...listening, playClip, clipPlayer: listening.adapters.clipPlayer };
  }

  test("a clip pauses the lesson and keeps its lock-screen controls", async () => {
    const { player, clipPlayer } = await playClipInLesson();

    expect(clipPlayer).toMatchObject({ isPlaying: true, lockScreen: null });
    expect(player).toMatchObject({ isPlaying: false, lockScreen: expect.anything() });
  });

  test("the lesson continues in place after the clip", async () => {
    const { player } = await playClipInLesson();

    await advanceTime(1000);

    expect(player).toMatchObject({ isPlaying: true, positionSec: 3 });
  });

  test("the lesson continues after a clip that was tapped twice", async () => {
    const { player, playClip } = await playClipInLesson();

    await playClip();
    await advanceTime(1000);

    expect(player.isPlaying).toBe(true);
  });

  test("the lesson stays paused when the learner paused it during the clip", async () => {
    const { player, services } = await playClipInLesson();

    services.playback.controls.play();
    services.playback.controls.pause();
    await advanceTime(2000);

    expect(player.isPlaying).toBe(false);
  });

  test("the lesson stays paused when the system stopped the previous clip", async () => {
    const { player, clipPlayer, playClip } = await playClipInLesson();
    clipPlayer.pause();
    await advanceTime(0);

    await playClip();
    await advanceTime(2000);

    expect(player.isPlaying).toBe(false);
  });
});

test("a clip that was played before works offline", async () => {
  const { adapters, playWord } = await openSessionWithWord();
  await playWord();
  await advanceTime(1000);
  adapters.networkMonitor.setState({ isOnline: false });

  await playWord();
  await advanceTime(0);

  expect(adapters.clipPlayer.isPlaying).toBe(true);
});

test("the clip of a due word works offline without having been played", async () => {
  const { adapters, playWord } = await openSessionWithWord();
  await advanceTime(10_000);
  adapters.networkMonitor.setState({ isOnline: false });

  await playWord();
  await advanceTime(0);

  expect(adapters.clipPlayer.isPlaying).toBe(true);
});

test("a clip that is not on disk needs a connection", async () => {
  const { adapters, playWord } = await openSessionWithWord();
  adapters.networkMonitor.setState({ isOnline: false });

  await expect(playWord()).rejects.toThrow(NetworkError);
});

test("a failed download leaves no file", async () => {
  const { adapters, directory, playWord } = await openSessionWithWord();
  adapters.fileStore.freeSpaceBytes = 0;

  await expect(playWord()).rejects.toThrow();

  expect(directory.fileNames).toEqual([]);
});

test("a clip that cannot be played is removed, so that the next tap downloads it", async () => {
  const { adapters, directory, playWord } = await openSessionWithWord();
  adapters.clipPlayer.failingLoadCount = 1;

  await playWord();
  await advanceTime(0);

  expect(directory.fileNames).toEqual([]);
});

test("a full cache evicts its oldest clip", async () => {
  const { directory, playWord } = await openSessionWithWord();
  for (let index = 0; index < MAX_CLIP_COUNT; index++) {
    directory.files.set(`${index}.m4a`, { bytes: new Uint8Array(), modifiedAtMs: index });
  }

  await playWord();

  expect(directory.fileNames).toHaveLength(MAX_CLIP_COUNT);
  expect(directory.fileNames).not.toContain("0.m4a");
});

test("deleting the account erases the clips", async () => {
  const { directory, playWord, sessionManager } = await openSessionWithWord();
  await playWord();

  await sessionManager.deleteAccount();

  expect(directory.fileNames).toEqual([]);
});
