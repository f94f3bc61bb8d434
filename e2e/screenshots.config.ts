import { defineConfig } from "@playwright/test";

import baseConfig from "../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "captureScreenshots.ts",
  outputDir: "../artifacts/screenshots",
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
});
