import { execFileSync, spawnSync } from "node:child_process";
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

  test("adopts the scene life cycle, without which an Xcode 27 build does not launch", () => {
    expect(readInfoPlist()).toContain("EXExpoAppSceneDelegate");
  });

  test("excludes downloads from the device backup", () => {
    expect(readProjectFile("ios/Earword/AppDelegate.swift")).toContain(
      "isExcludedFromBackup = true",
    );
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  test("registers the URL scheme of the sign-in redirect", () => {
    expect(readInfoPlist()).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>earword</);
    expect(readManifest()).toContain('android:scheme="earword"');
  });

  test.each(["Earword", "ExpoWidgetsTarget"])(
    "entitles %s to the App Group, not to push",
    (target) => {
      const entitlements = readProjectFile(`ios/${target}/${target}.entitlements`);

      expect(entitlements).toContain("group.app.earword");
      expect(entitlements).not.toContain("aps-environment");
    },
  );

  test("allows cleartext HTTP only in Android's debug build", () => {
    expect(readProjectFile("android/app/src/debug/AndroidManifest.xml")).toContain(
      'usesCleartextTraffic="true"',
    );
    expect(readManifest()).not.toContain("usesCleartextTraffic");
  });

  test("requests no microphone permission", () => {
    expect(readInfoPlist()).not.toContain("NSMicrophoneUsageDescription");
    expect(readManifest()).not.toMatch(/RECORD_AUDIO|MICROPHONE/);
  });
});

test("a release bundle without its settings fails to build", () => {
  const { status, stderr } = spawnSync(process.execPath, ["metro.config.js"], {
    cwd: ROOT_DIRECTORY,
    env: { NODE_ENV: "production" },
    encoding: "utf8",
  });

  expect(status).toBe(1);
  expect(stderr).toContain("at EXPO_PUBLIC_API_URL");
});

describe("the expo-audio patch", () => {
  const kotlinDirectory = "android/src/main/java/expo/modules/audio";

  test.each([
    [`${kotlinDirectory}/AudioModule.kt`, "it.player.playWhenReady"],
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
