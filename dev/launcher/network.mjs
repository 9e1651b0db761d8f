import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout } from "node:timers/promises";

import { exitWithError } from "./processes.mjs";

export const LOOPBACK_ADDRESS = "127.0.0.1";
const IPV6_LOOPBACK_ADDRESS = "::1";

const DEFAULT_PORTS = {
  SERVER_PORT: 8000,
  METRO_PORT: 8081,
  PREVIEW_PORT: 8082,
  E2E_SERVER_PORT: 8100,
  E2E_PREVIEW_PORT: 8182,
  BENCHMARK_PORT: 8200,
  INTEGRATION_FIRST_PORT: 20_000,
};
const MAX_PORT = 65_535;
const POLL_INTERVAL_MS = 250;

const variableNamesByPort = new Map();

/** Returns the port in the environment variable `variableName`, or its default. */
export function readPort(variableName) {
  const port = Number(process.env[variableName] || DEFAULT_PORTS[variableName]);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    exitWithError(
      `${variableName} must be an integer from 1 to ${MAX_PORT}, not "${process.env[variableName]}".`,
    );
  }
  return port;
}

/** Like `readPort`, but exits unless a server can listen on that port of `host`. */
export async function readFreePort(variableName, host = LOOPBACK_ADDRESS) {
  const port = readPort(variableName);
  const otherName = variableNamesByPort.get(port) ?? variableName;
  if (otherName !== variableName) {
    exitWithError(`${otherName} and ${variableName} are both ${port}. Set one of them to another port.`);
  }
  variableNamesByPort.set(port, variableName);

  // A URL with "localhost" can reach an IPv6 listener. Any other error there means that IPv6 is disabled.
  const isUsedOnIpv6 = (await getListenErrorCode(port, IPV6_LOOPBACK_ADDRESS)) === "EADDRINUSE";
  const code = isUsedOnIpv6 ? "EADDRINUSE" : await getListenErrorCode(port, host);
  if (code) exitWithError(describeListenError({ code, host, port, variableName }));
  return port;
}

/** Resolves with null if a server can listen on `port` of `host`. */
async function getListenErrorCode(port, host) {
  const server = createServer().listen(port, host);
  try {
    await once(server, "listening");
  } catch (error) {
    return error.code;
  }
  await once(server.close(), "close");
  return null;
}

function describeListenError({ code, host, port, variableName }) {
  switch (code) {
    case "EADDRINUSE":
      return `Port ${port} is in use. Stop the process that listens on it, or set ${variableName}.`;
    case "EACCES":
      return `Port ${port} requires privileges. Set ${variableName} to a port above 1023.`;
    default:
      return `Cannot listen on ${host} (${code}). Set DEV_HOST to an IPv4 address of this computer.`;
  }
}

/** Resolves once `url` responds successfully. Polling does not keep the process alive. */
export async function waitForUrl(url) {
  while (!(await isResponding(url))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

function isResponding(url) {
  return fetch(url, { method: "HEAD" }).then(
    (response) => response.ok,
    () => false,
  );
}
