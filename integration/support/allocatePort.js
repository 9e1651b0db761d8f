import { readPort } from "../../dev/launcher/network.mjs";

const PORTS_PER_WORKER = 50;

let allocatedCount = 0;

/**
 * Returns a port that no concurrent test file uses. The operating system could assign one of its own ports
 * again while a service is starting or stopped, and a test would then reach another file's service.
 */
export function allocatePort() {
  if (allocatedCount === PORTS_PER_WORKER) throw new Error(`A test file can use ${PORTS_PER_WORKER} ports.`);
  const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;
  return readPort("INTEGRATION_FIRST_PORT") + workerIndex * PORTS_PER_WORKER + allocatedCount++;
}
