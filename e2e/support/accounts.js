import { randomUUID } from "node:crypto";

import { openApiSession } from "../../dev/launcher/apiSession.mjs";
import { runServerTool } from "../../dev/launcher/processes.mjs";
import { getServerEnvironment } from "../../dev/launcher/server.mjs";
import { DATABASE_SUFFIX, SERVER_URL, USES_DEV_SERVERS } from "./environment.js";

/** Creates a supervisor whose new organisation uses the OpenID Connect `provider`, or else the default policy. */
export function createAccount({ organisationId = randomUUID(), provider } = {}) {
  const username = `dana-${randomUUID().slice(0, 8)}`;
  const account = { username, email: `${username}@tagtrail.example`, password: randomUUID() };
  runServerTool(
    "python",
    ["../dev/database/create_account.py", JSON.stringify({ ...account, organisationId, provider })],
    {
      env: getServerEnvironment({ databaseSuffix: USES_DEV_SERVERS ? "" : DATABASE_SUFFIX }),
    },
  );
  return account;
}

/** Resolves with the profile of the demo account `username`. */
export async function getProfile(username) {
  return (await openApiSession({ serverUrl: SERVER_URL, username })).profile;
}
