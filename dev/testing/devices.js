// Simulated phones for tests in Node: a real user session on fake adapters, without React.
import { setTimeout as delay } from "node:timers/promises";

import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { startInMemoryServer } from "../in-memory-server";
import { buildIncident, buildUser } from "./builders";
import { createDeviceDriver } from "./createDeviceDriver";
import { createSignedInSession } from "./createSignedInSession";

const WAIT_TIMEOUT_MS = 10_000;
const WAIT_INTERVAL_MS = 5;

const openResources = [];

afterEach(async () => {
  while (openResources.length > 0) await openResources.pop().close();
});

/** Starts a server with the default incident and `records`. */
export async function startServer(records = []) {
  const server = await startInMemoryServer();
  openResources.push(server);
  server.addIncident(buildIncident());
  records.forEach(server.addRecord);
  return server;
}

/** Opens a session that syncs only in `syncNow`, until `session.start()`. Reusing `adapters` is a restart. */
export async function openDevice(
  server,
  { user = buildUser(), adapters = createFakeAdapters(), ...options } = {},
) {
  const session = await createSignedInSession({ server, user, adapters, ...options });
  openResources.push(session);
  return createDeviceDriver({ adapters, session });
}

/** Like `openDevice`, with the default incident open and downloaded. */
export async function openSyncedDevice(server, options) {
  const device = await openDevice(server, options);
  await device.openIncident(buildIncident().id);
  await device.syncNow();
  await waitUntilLoaded(device);
  return device;
}

export async function startServerAndDevice({ records, ...deviceOptions } = {}) {
  const server = await startServer(records);
  return { server, device: await openSyncedDevice(server, deviceOptions) };
}

/** Closes `device` and opens its stored data again without using the network. */
export async function restartDevice(server, device, options) {
  await device.session.close();
  const restartedDevice = await openDevice(server, {
    adapters: device.adapters,
    profile: undefined,
    ...options,
  });
  await waitUntilLoaded(restartedDevice);
  return restartedDevice;
}

/** Resolves, once the server has processed the next matching request, with a function that sends the response. */
export function holdNextResponse(server, isMatch) {
  return new Promise((resolveHeld) => {
    server.setInterceptor(async (request, getResponse) => {
      const response = await getResponse();
      if (!isMatch(request)) return response;
      server.setInterceptor(null);
      await new Promise((releaseResponse) => resolveHeld(releaseResponse));
      return response;
    });
  });
}

/** Answers each matching request with an API error instead of processing it. */
export function rejectRequests(server, isMatch, { status, code }) {
  server.setInterceptor((request, getResponse) =>
    isMatch(request) ? { status, body: { code, message: code } } : getResponse(),
  );
}

export const isWriteRequest = ({ method }) => method !== "GET";
export const isFeedRequest = ({ method, path }) => method === "GET" && path.endsWith("/records");

/** Polls `isSatisfied` on real timers, so it also works under fake timers. */
export async function waitUntil(isSatisfied) {
  for (let elapsedMs = 0; !isSatisfied(); elapsedMs += WAIT_INTERVAL_MS) {
    if (elapsedMs > WAIT_TIMEOUT_MS) throw new Error(`Timed out waiting for ${isSatisfied}.`);
    await delay(WAIT_INTERVAL_MS);
  }
}

function waitUntilLoaded(device) {
  return waitUntil(() => device.getRecordsState().loadState !== "loading");
}
