import { runServerTool } from "../dev/launcher/processes.mjs";
import { createDatabase, getServerEnvironment } from "../dev/launcher/server.mjs";

const env = { DATABASE_URL: getServerEnvironment().DATABASE_URL };

// Reports an unusable DATABASE_URL in one line, where pytest would print a traceback for each test.
createDatabase(env);
// pytest-django prefixes the database name with "test_".
runServerTool("pytest", process.argv.slice(2), { env });
