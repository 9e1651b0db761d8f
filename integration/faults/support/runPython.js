import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { SERVER_DIRECTORY } from "../../../dev/launcher/processes.mjs";

/** Resolves with the output of `lines` in a Django shell. Unlike `runServerTool`, it blocks no proxy. */
export async function runPython(env, lines) {
  const { stdout } = await promisify(execFile)(
    ".venv/bin/python",
    ["manage.py", "shell", "--verbosity", "0", "--command", lines.join("\n")],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, ...env } },
  );
  return stdout.trim();
}
