import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";

import { LOOPBACK_ADDRESS } from "../../dev/launcher/network.mjs";
import { getServerCommand } from "../../dev/launcher/server.mjs";
import { allocatePort } from "./allocatePort";

const POLL_INTERVAL_MS = 100;
// Without a limit, a graceful stop waits up to 25 s for the held long polls.
const UVICORN_ARGUMENTS = "--log-level info --timeout-graceful-shutdown 1";

/** Starts one server process on its own port. Processes with the same `env` share all their data. */
export async function startServer(env) {
  const port = allocatePort();
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  const { command, cwd } = getServerCommand({ env, port, extraArguments: UVICORN_ARGUMENTS });
  const logChunks = [];
  const readLog = () => logChunks.join("");
  let serverProcess;
  let processExit;

  async function startProcess() {
    const logOffset = readLog().length;
    // `exec` replaces the shell, so that signals reach Uvicorn.
    serverProcess = spawn(`exec ${command}`, {
      shell: true,
      cwd,
      env: { ...process.env, ...env, PYTHONUNBUFFERED: "1" },
    });
    processExit = once(serverProcess, "close");
    for (const stream of [serverProcess.stdout, serverProcess.stderr]) {
      stream.setEncoding("utf8").on("data", (chunk) => logChunks.push(chunk));
    }

    // A request to `url` could be answered by another process that holds the port.
    while (!readLog().includes(`Uvicorn running on ${url}`, logOffset)) {
      const exitStatus = serverProcess.exitCode ?? serverProcess.signalCode;
      if (exitStatus !== null) throw new Error(`The server exited with status ${exitStatus}:\n${readLog()}`);
      await delay(POLL_INTERVAL_MS);
    }
  }

  async function endProcess(signal) {
    serverProcess.kill(signal);
    await processExit;
  }

  await startProcess();
  return {
    url,
    /** Returns the output of every run so far, which includes the access log and sent email. */
    readLog,
    stop: () => endProcess("SIGTERM"),
    kill: () => endProcess("SIGKILL"),

    /** Stops the process if it is running, and starts another at the same `url`. */
    async restart() {
      await endProcess("SIGTERM");
      await startProcess();
    },
  };
}
