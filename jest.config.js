const expoPreset = require("jest-expo/jest-preset");

const ES_MODULE_PACKAGES = ["@exodus", "@shopify", "p-queue", "p-timeout", "pretty-bytes", "uuid"];

module.exports = {
  preset: "jest-expo",
  watchman: false,
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testMatch: ["**/*.test.ts?(x)"],
  testTimeout: 60_000,
  resolver: "react-native-worklets/jest/resolver.js",
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@(assets|dev|test)/(.*)$": "<rootDir>/$1/$2",
  },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
  ),
};
