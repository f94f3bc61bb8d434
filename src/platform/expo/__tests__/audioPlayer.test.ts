import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { AudioEvent } from "@/platform/audioPlayer";

import { ExpoAudioPlayer } from "../audioPlayer";
import { createAudioPlayers } from "../audioPlayers";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const METADATA = { title: "Lesson", subtitle: "Now: candid", coverId: "lesson-1" };

/** Behaves as AudioPlayer.swift does: `replace` drops the pitch algorithm with the item. */
class NativePlayerStub {
  isLoaded = false;
  isBuffering = false;
  paused = true;
  currentTime = 0;
  storedRate = 1;
  rate = 0;
  pitchQuality: string | null = null;
  seekTolerances: number[] = [];
  activationCount = 0;
  lockScreenMetadata: object | null = null;
  private listener = (_status: Partial<AudioStatus>) => {};

  addListener(_eventName: string, listener: typeof this.listener) {
    this.listener = listener;
  }

  replace() {
    Object.assign(this, { isLoaded: false, currentTime: 0, pitchQuality: null });
  }

  play() {
    Object.assign(this, { paused: false, rate: this.storedRate });
  }

  pause() {
    this.paused = true;
  }

  async seekTo(positionSec: number, ...seekTolerances: number[]) {
    await Promise.resolve();
    Object.assign(this, { currentTime: positionSec, seekTolerances });
  }

  setPlaybackRate(storedRate: number, pitchQuality: string) {
    Object.assign(this, { storedRate, pitchQuality });
  }

  setActiveForLockScreen(isActive: boolean, metadata: object | null = null) {
    if (isActive) this.activationCount++;
    this.lockScreenMetadata = metadata;
  }

  updateLockScreenMetadata(metadata: object) {
    this.lockScreenMetadata = metadata;
  }

  sendStatus(status: Partial<AudioStatus> = {}) {
    const { currentTime, isBuffering, isLoaded, paused } = this;
    this.listener({ currentTime, isBuffering, isLoaded, playing: !paused, error: null, ...status });
  }
}

function createPlayer() {
  const native = new NativePlayerStub();
  jest.mocked(createAudioPlayer).mockReturnValue(native as never);
  const player = new ExpoAudioPlayer(async (coverId) => `file:///${coverId}.png`);
  const events: AudioEvent[] = [];
  player.subscribe((event) => events.push(event));
  async function load(startSec = 0) {
    player.load("file:///lesson.m4a", startSec);
    native.sendStatus();
    native.isLoaded = true;
    native.sendStatus();
    await jest.advanceTimersByTimeAsync(0);
  }
  return { native, player, events, load };
}

async function createPlayingPlayer() {
  const fixture = createPlayer();
  await fixture.load();
  fixture.player.play();
  fixture.events.length = 0;
  return fixture;
}

test("the audio mode plays in the background and in silent mode", () => {
  createPlayer();

  createAudioPlayers(async () => "");

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  });
});

test("loading reports nothing until the source is exactly at its start position", async () => {
  const { native, events, load } = createPlayer();

  await load(42);

  expect(events).toEqual([{ type: "loaded" }]);
  expect(native).toMatchObject({ currentTime: 42, seekTolerances: [0, 0] });
});

test("a late status of the previous source does not complete a load", async () => {
  const { native, player, events } = await createPlayingPlayer();
  player.load("file:///other.m4a", 0);

  native.sendStatus({ isLoaded: true, didJustFinish: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(events).toEqual([]);
});

test("a new source keeps the speed and the pitch", async () => {
  const { native, player, load } = createPlayer();
  player.setSpeed(1.5);

  await load();

  expect(native).toMatchObject({ storedRate: 1.5, pitchQuality: "high" });
});

test("the end of a call, which iOS resumes at rate 1, restores the speed", async () => {
  const { native, player, events } = await createPlayingPlayer();
  player.setSpeed(1.5);
  native.pause();
  native.sendStatus();

  Object.assign(native, { paused: false, rate: 1 });
  native.sendStatus();

  expect(events.map((event) => event.type)).toEqual(["paused", "playing"]);
  expect(native.rate).toBe(1.5);
});

test("a playing status that arrives after pause does not resume", async () => {
  const { native, player, events } = await createPlayingPlayer();
  player.pause();

  native.sendStatus({ playing: true });

  expect([native.paused, events]).toEqual([true, []]);
});

test("a position from before a seek is not reported", async () => {
  const { native, player, events } = await createPlayingPlayer();

  player.seek(42);
  native.sendStatus();

  expect(events).toEqual([]);
});

test("waiting for data on iOS is buffering, not a pause", async () => {
  const { native, events } = await createPlayingPlayer();

  native.sendStatus({ playing: false, isBuffering: true });

  expect(events).toEqual([{ type: "buffering", positionSec: 0 }]);
});

test("a pause while buffering on Android stays a pause", async () => {
  const { native, player, events } = await createPlayingPlayer();
  player.pause();

  native.sendStatus({ playing: true, isBuffering: true });

  expect(events).toEqual([{ type: "paused", positionSec: 0 }]);
});

test.each([
  [{ didJustFinish: true }, { type: "finished" }],
  [{ error: "Source error" }, { type: "failed", message: "Source error" }],
])("the status %o becomes the event %o", async (status, expectedEvent) => {
  const { native, events } = await createPlayingPlayer();

  native.sendStatus(status);

  expect(events).toEqual([expectedEvent]);
});

test("the lock screen is activated once and then updated, with its artwork", async () => {
  const { native, player } = await createPlayingPlayer();

  player.showOnLockScreen(METADATA);
  player.showOnLockScreen({ ...METADATA, subtitle: "Now: blunt" });
  await jest.advanceTimersByTimeAsync(0);

  expect(native).toMatchObject({
    activationCount: 1,
    lockScreenMetadata: { artist: "Now: blunt", artworkUrl: "file:///lesson-1.png" },
  });
});

test("unloading a player that is not on the lock screen leaves the lock screen alone", async () => {
  const { native, player } = await createPlayingPlayer();
  native.lockScreenMetadata = { title: "The other player's lesson" };

  player.unload();

  expect(native.lockScreenMetadata).not.toBeNull();
});

test("an unloaded player that the system resumes is paused again", async () => {
  const { native, player } = await createPlayingPlayer();
  player.unload();

  native.play();
  native.sendStatus();

  expect(native.paused).toBe(true);
});
