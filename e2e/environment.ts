import { execFileSync } from "node:child_process";

export const API_PORT = 8100;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = "http://localhost:8181";

/** A database of its own on the server that DATABASE_URL names. */
export const TEST_DATABASE_URL = (process.env.DATABASE_URL ?? "postgresql:///earword").replace(
  /(\?|$)/,
  "_e2e$1",
);

function findChromium() {
  const command = 'command -v "${CHROMIUM_PATH:-chromium}"';
  try {
    return execFileSync("sh", ["-c", command], { encoding: "utf8" }).trim();
  } catch (cause) {
    throw new Error("Install Chromium, or set CHROMIUM_PATH to its executable.", { cause });
  }
}

export const browserOptions = {
  viewport: { width: 390, height: 844 },
  launchOptions: {
    executablePath: findChromium(),
    args: ["--autoplay-policy=no-user-gesture-required", "--mute-audio"],
  },
};
