import { runServerTool } from "../dev/launcher/processes.mjs";
import { createDatabase, getServerEnvironment } from "../dev/launcher/server.mjs";

// Each worker has a pool of up to 11 connections, and PostgreSQL accepts 100 by default.
const MAX_WORKER_COUNT = 4;

const env = { DATABASE_URL: getServerEnvironment().DATABASE_URL };

// Reports an unusable DATABASE_URL in one line, where pytest would print a traceback for each test.
createDatabase(env);
// pytest-django gives each worker its own database, prefixed with "test_". A later `-n 0` runs in one process.
runServerTool("pytest", ["-n", "auto", `--maxprocesses=${MAX_WORKER_COUNT}`, ...process.argv.slice(2)], {
  env,
});
