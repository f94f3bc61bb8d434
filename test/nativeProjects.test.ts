import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const ROOT_DIRECTORY = path.join(__dirname, "..");
const PREBUILD_TIMEOUT_MS = 180_000;

let projectDirectory: string;

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "earword-prebuild-"));
  for (const name of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  execFileSync("node_modules/.bin/expo", ["prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
    timeout: PREBUILD_TIMEOUT_MS,
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("expo prebuild", () => {
  const readInfoPlist = () => readProjectFile("ios/Earword/Info.plist");
  const readManifest = () => readProjectFile("android/app/src/main/AndroidManifest.xml");

  test("enables background audio on iOS", () => {
    expect(readInfoPlist()).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>audio</);
  });

  test("declares the media service on Android", () => {
    expect(readManifest()).toMatch(
      /AudioControlsService"[^>]*foregroundServiceType="mediaPlayback"/,
    );
    expect(readManifest()).toContain("FOREGROUND_SERVICE_MEDIA_PLAYBACK");
  });

  test("requests no microphone permission", () => {
    expect(readInfoPlist()).not.toContain("NSMicrophoneUsageDescription");
    expect(readManifest()).not.toMatch(/RECORD_AUDIO|MICROPHONE/);
  });
});

describe("the expo-audio patch", () => {
  const kotlinDirectory = "android/src/main/java/expo/modules/audio";

  test.each([
    [`${kotlinDirectory}/AudioPlayer.kt`, "setHandleAudioBecomingNoisy(true)"],
    [`${kotlinDirectory}/service/AudioControlsService.kt`, "SEEK_INTERVAL_MS = 15000L"],
    ["ios/MediaController.swift", "preferredIntervals = [15.0]"],
  ])("is applied to %s", (relativePath, expectedCode) => {
    expect(readProjectFile(`node_modules/expo-audio/${relativePath}`)).toContain(expectedCode);
  });

  test.each(["android", "apple"])("is compiled from source for %s", (platform) => {
    const output = execFileSync(
      "node_modules/.bin/expo-modules-autolinking",
      ["resolve", "--platform", platform, "--json"],
      { cwd: ROOT_DIRECTORY, encoding: "utf8" },
    );

    expect(JSON.parse(output).configuration.buildFromSource).toContain("expo-audio");
  });
});
