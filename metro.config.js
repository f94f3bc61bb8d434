const { getDefaultConfig } = require("expo/metro-config");
const tsx = require("tsx/cjs/api");

const { parseReleaseSettings } = tsx.require("./src/platform/releaseSettings.ts", __filename);

const config = getDefaultConfig(__dirname);

if (process.env.NODE_ENV === "production") {
  // Invalid settings fail the build here, instead of the app's launch.
  const settings = parseReleaseSettings(process.env);
  // Babel inlines the settings, and Metro's cache key would otherwise ignore a change to them.
  config.cacheVersion = JSON.stringify(settings);
}

module.exports = config;
