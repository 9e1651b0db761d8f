import concurrently from "concurrently";

import { exitWithError } from "./processes.mjs";

/**
 * Starts long-running `commands` with prefixed output. Ctrl-C, or the exit of any one, stops them all.
 * Returns a function that stops them and resolves once they have exited.
 */
export function startServices(commands) {
  const services = concurrently(commands, { killOthersOn: ["success", "failure"], prefixColors: ["auto"] });
  let isStopRequested = false;

  const completion = services.result.catch(([firstExit]) => {
    if (!isStopRequested)
      exitWithError(`${firstExit.command.name} exited with status ${firstExit.exitCode}.`);
  });

  return function stopServices() {
    isStopRequested = true;
    services.commands.forEach((command) => command.kill());
    return completion;
  };
}
