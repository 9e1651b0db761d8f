import path from "node:path";

import { LOOPBACK_ADDRESS, readFreePort, waitForUrl } from "../../dev/launcher/network.mjs";
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY, runCommand } from "../../dev/launcher/processes.mjs";
import { getServerCommand, getServerEnvironment, prepareDatabase } from "../../dev/launcher/server.mjs";
import { startServices } from "../../dev/launcher/services.mjs";
import { DATABASE_SUFFIX, PREVIEW_URL, SERVER_URL } from "./environment.js";

const PREVIEW_PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");

/** Playwright's global setup: serves a fresh database and an exported preview. Returns the teardown. */
export default async function startServers() {
  const serverPort = await readFreePort("E2E_SERVER_PORT");
  const previewPort = await readFreePort("E2E_PREVIEW_PORT");
  const env = getServerEnvironment({ previewUrl: PREVIEW_URL, databaseSuffix: DATABASE_SUFFIX });
  const exportDirectory = `dist/${previewPort}`;

  prepareDatabase(env, { reset: true });
  runCommand("expo", ["export", "--platform", "web", "--output-dir", exportDirectory], {
    cwd: PREVIEW_PROJECT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: SERVER_URL },
  });

  const stopServices = startServices([
    getServerCommand({ env, port: serverPort }),
    {
      name: "preview",
      command: `sirv ${exportDirectory} --single --quiet --host ${LOOPBACK_ADDRESS} --port ${previewPort}`,
      cwd: PREVIEW_PROJECT_DIRECTORY,
    },
  ]);
  await Promise.all([waitForUrl(`${SERVER_URL}/health`), waitForUrl(PREVIEW_URL)]);
  return stopServices;
}
