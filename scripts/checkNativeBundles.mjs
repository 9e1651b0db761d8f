// Compiles the Android and iOS bundles and checks their source maps for the expected modules.
import { readFileSync } from "node:fs";
import path from "node:path";

import { exitWithError } from "../dev/launcher/processes.mjs";
import { runExpo } from "./expo.mjs";

const OUTPUT_DIRECTORY = "dist/native";
const PLATFORMS = ["android", "ios"];
const REQUIRED_SOURCES = ["/index.js", "/src/adapters/createNativeAdapters.js"];
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|benchmarks|node_modules\/(tagtrail-dev|sql\.js|react-native-web))\//;

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function checkBundle(platform) {
  const { bundle } = readOutputJson("metadata.json").fileMetadata[platform];
  const { sources } = readOutputJson(`${bundle}.map`);

  const missingSources = REQUIRED_SOURCES.filter((source) => !sources.includes(source));
  if (missingSources.length > 0) {
    exitWithError(`The ${platform} bundle lacks ${missingSources.join(", ")}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    exitWithError(`The ${platform} bundle contains development modules: ${developmentSources.join(", ")}.`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}

runExpo([
  "export",
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  "--source-maps",
  "--output-dir",
  OUTPUT_DIRECTORY,
  // The Hermes compiler has no Linux binary for Arm.
  ...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
]);
PLATFORMS.forEach(checkBundle);
