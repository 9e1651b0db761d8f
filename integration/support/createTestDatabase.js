import { rmSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY, runServerTool } from "../../dev/launcher/processes.mjs";
import { getServerEnvironment } from "../../dev/launcher/server.mjs";

/**
 * Recreates the database and the media directory of the suite `suiteName`, and returns the environment of
 * its servers. Concurrent runs of one suite need different values of INTEGRATION_DATABASE_SUFFIX
 * and INTEGRATION_FIRST_PORT.
 *
 * `organisations` and `accounts` have the formats of dev/demo-data/organisations.json and dev/accounts.json.
 */
export function createTestDatabase({ suiteName, organisations, accounts }) {
  const runSuffix = process.env.INTEGRATION_DATABASE_SUFFIX || "_integration";
  const serverEnv = getServerEnvironment({ databaseSuffix: `${runSuffix}_${suiteName}` });
  const env = {
    ...serverEnv,
    DJANGO_SETTINGS_MODULE: "integration_settings",
    PYTHONPATH: [serverEnv.PYTHONPATH, path.join(ROOT_DIRECTORY, "dev/database")].join(path.delimiter),
  };
  const templateUrl = getServerEnvironment({ databaseSuffix: "_integration_template" }).DATABASE_URL;
  const directory = JSON.stringify({ organisations, accounts });

  rmSync(env.MEDIA_ROOT, { recursive: true, force: true });
  runServerTool("python", ["../dev/database/clone_template.py", templateUrl], { env });
  runServerTool("python", ["../dev/database/create_directory.py", directory], { env });
  return env;
}
