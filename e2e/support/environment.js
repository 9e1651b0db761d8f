import path from "node:path";

import { readPort } from "../../dev/launcher/network.mjs";
import { ROOT_DIRECTORY } from "../../dev/launcher/processes.mjs";

/** E2E_USE_DEV=1 runs the tests against a running `npm run dev`, and leaves their data in its database. */
export const USES_DEV_SERVERS = process.env.E2E_USE_DEV === "1";

export const SERVER_URL = `http://localhost:${readPort(USES_DEV_SERVERS ? "SERVER_PORT" : "E2E_SERVER_PORT")}`;
export const PREVIEW_URL = `http://localhost:${readPort(USES_DEV_SERVERS ? "PREVIEW_PORT" : "E2E_PREVIEW_PORT")}`;

// Each run drops its database, so the name is only ever that of DATABASE_URL plus a suffix.
export const DATABASE_SUFFIX = process.env.E2E_DATABASE_SUFFIX || "_e2e";
export const OUTPUT_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.env.E2E_OUTPUT_DIRECTORY || "test-results",
);
