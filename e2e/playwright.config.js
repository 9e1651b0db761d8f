import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/browser.js";
import { OUTPUT_DIRECTORY, PREVIEW_URL, USES_DEV_SERVERS } from "./support/environment.js";

export default defineConfig({
  globalSetup: USES_DEV_SERVERS ? undefined : "./support/startServers.js",
  outputDir: OUTPUT_DIRECTORY,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: "only-on-failure",
    trace: { mode: "retain-on-failure", screenshots: false },
  },
});
