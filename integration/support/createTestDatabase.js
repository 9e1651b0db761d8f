import { runServerTool } from "../../dev/launcher/processes.mjs";
import { createDatabase, getServerEnvironment, migrateDatabase } from "../../dev/launcher/server.mjs";

/**
 * Recreates the database and the media directory of the suite `suiteName`, and returns the environment of
 * its servers. Concurrent runs of one suite need different values of INTEGRATION_DATABASE_SUFFIX.
 *
 * `organisations` and `accounts` have the formats of dev/demo-data/organisations.json and dev/accounts.json.
 */
export function createTestDatabase({ suiteName, organisations, accounts }) {
  const runSuffix = process.env.INTEGRATION_DATABASE_SUFFIX || "_integration";
  const env = getServerEnvironment({ databaseSuffix: `${runSuffix}_${suiteName}` });
  const directory = JSON.stringify({ organisations, accounts });

  createDatabase(env, { reset: true });
  migrateDatabase(env);
  runServerTool("python", ["../dev/database/create_directory.py", directory], { env });
  return env;
}
