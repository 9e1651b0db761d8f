import { defineConfig } from "@playwright/test";

import e2eConfig from "../playwright.config.js";

export default defineConfig(e2eConfig, {
  globalSetup: e2eConfig.globalSetup && "../support/startServers.js",
  testMatch: "*.capture.js",
  use: { trace: "off" },
});
