/** Exports the phone bundles of both entry points, and fails if a production one has dev code. */
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const PLATFORMS = ["ios", "android"] as const;
/** metro.config.js refuses a production bundle without settings. These bundles never run. */
const EXAMPLE_SETTINGS = {
  EXPO_PUBLIC_API_URL: "https://api.example.com",
  EXPO_PUBLIC_OIDC_ISSUER: "https://login.example.com",
  EXPO_PUBLIC_OIDC_CLIENT_ID: "earword",
  EXPO_PUBLIC_PRIVACY_POLICY_URL: "https://example.com/privacy",
  EXPO_PUBLIC_TERMS_URL: "https://example.com/terms",
};

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, "utf8")) as Content;
}

function exportBundles(projectDirectory: string, exportOptions: string[]): string {
  const outputDirectory = path.join(projectDirectory, "dist");
  const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "export", ...platformOptions, ...exportOptions],
    {
      cwd: projectDirectory,
      env: { ...process.env, ...EXAMPLE_SETTINGS, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  return outputDirectory;
}

// Hermes ships no compiler for Linux on Arm.
const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";
const outputDirectory = exportBundles(ROOT_DIRECTORY, [
  "--source-maps",
  ...(canCompileBytecode ? [] : ["--no-bytecode"]),
]);
const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, "metadata.json"));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes("/src/App.tsx")) {
    throw new Error(`Source map of ${bundlePath} lacks the expected source /src/App.tsx`);
  }
  const devSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (devSources.length > 0) {
    throw new Error(`Production bundle for ${platform} contains ${devSources.join(", ")}`);
  }
  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`Production bundle for ${platform}: ${sizeMegabytes} MB, no code from dev/`);
}

exportBundles(path.join(ROOT_DIRECTORY, "dev"), ["--no-bytecode", "--no-minify"]);
console.log("The dev entry point bundles for both phones");
