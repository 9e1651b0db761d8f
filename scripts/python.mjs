import { runServerTool } from "../dev/launcher/processes.mjs";

/** The Python sources outside the server directory, relative to it. */
export const DEV_PYTHON_DIRECTORY = "../dev/database";

/** Runs a Django management command with the settings that need no environment variables. */
export function runManagementCommand(args, options) {
  return runServerTool("python", ["manage.py", ...args, "--settings", "config.tests.settings"], options);
}
