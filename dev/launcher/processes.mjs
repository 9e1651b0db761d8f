import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");

/** Keeps the Expo CLI from contacting Expo's services and from opening windows. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/**
 * Runs `command` and exits if it fails. With `captureOutput`, returns its standard output.
 * `formatErrorOutput` maps its standard error to the text that is printed instead.
 */
export function runCommand(
  command,
  args,
  { cwd = ROOT_DIRECTORY, env, captureOutput = false, formatErrorOutput } = {},
) {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ["inherit", captureOutput ? "pipe" : "inherit", formatErrorOutput ? "pipe" : "inherit"],
    encoding: "utf8",
  });
  if (error) exitWithError(`Cannot run ${command}: ${error.message}`);
  if (stderr) console.error(formatErrorOutput(stderr));
  if (status !== 0) process.exit(status ?? 1);
  return stdout;
}

/** Runs the executable `toolName` of the server's virtual environment in the server directory. */
export function runServerTool(toolName, args, options) {
  const getToolPath = (name) => path.join(SERVER_DIRECTORY, ".venv/bin", name);
  // A failed installation leaves a virtual environment that has python but no packages.
  const missingName = [toolName, "django-admin"].find((name) => !existsSync(getToolPath(name)));
  if (missingName) {
    exitWithError(
      `server/.venv has no ${missingName}. Install the server's packages: poetry -C server install`,
    );
  }
  return runCommand(getToolPath(toolName), args, { cwd: SERVER_DIRECTORY, ...options });
}
