import { defineConfig } from "@playwright/test";

import { API_PORT, APP_URL, browserOptions, TEST_DATABASE_URL } from "./e2e/environment";

export default defineConfig({
  testDir: "e2e",
  outputDir: "artifacts/playwright",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  use: {
    ...browserOptions,
    baseURL: APP_URL,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
  webServer: {
    command: `tsx dev/scripts/startDevelopment.ts --api-port ${API_PORT} --app-port ${new URL(APP_URL).port}`,
    env: { DATABASE_URL: TEST_DATABASE_URL, EARWORD_AUDIO_DIRECTORY: "var/e2e-audio", CI: "1" },
    cwd: __dirname,
    url: `http://localhost:${API_PORT}/health`,
    gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
