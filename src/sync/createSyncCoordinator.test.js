import { buildRecord } from "../../dev/testing/builders";
import {
  holdNextResponse,
  isFeedRequest,
  isWriteRequest,
  openSyncedDevice,
  rejectRequests,
  restartDevice,
  startServerAndDevice,
  waitUntil,
} from "../../dev/testing/devices";

const HOUR_MS = 3_600_000;
const MAX_POLL_INTERVAL_MS = 2_250;
const SERVER_ERROR = { status: 500, code: "server_error" };

// Timers advance only on request, so a retry that a test observes has no other cause.
beforeEach(() => jest.useFakeTimers({ doNotFake: ["Date", "nextTick", "queueMicrotask", "setImmediate"] }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startRunningDevice(options) {
  const { server, device } = await startServerAndDevice(options);
  device.session.start();
  await device.syncNow();
  return { server, device };
}

/** Leaves one item in its first backoff, with a server that accepts the retry. */
async function startWithDelayedItem() {
  const { server, device } = await startRunningDevice();
  rejectRequests(server, isWriteRequest, SERVER_ERROR);
  await device.createRecord({});
  await waitUntil(() => device.getItems()[0].attempts === 1);
  server.setInterceptor(null);
  return { server, device };
}

const waitUntilUploaded = (device) => waitUntil(() => device.getItems().length === 0);

test("uploads a save at once, and a second device's poll shows it", async () => {
  const { server, device } = await startRunningDevice();
  const secondDevice = await openSyncedDevice(server);
  secondDevice.session.start();
  await secondDevice.syncNow();

  const id = await device.createRecord({ firstName: "Ana" });
  await waitUntilUploaded(device);
  jest.advanceTimersByTime(MAX_POLL_INTERVAL_MS);
  await waitUntil(() => secondDevice.getView(id));

  expect(secondDevice.getView(id).firstName).toBe("Ana");
});

test.each([
  ["a poll", () => jest.advanceTimersByTimeAsync(MAX_POLL_INTERVAL_MS)],
  ["a push", ({ adapters }, incidentId) => adapters.pushGateway.emitMessage({ incidentIds: [incidentId] })],
])("%s during a refresh does not download the same page again", async (_trigger, triggerDownload) => {
  const { server, device } = await startRunningDevice();
  const { incidentId } = server.addRecord(buildRecord());
  server.requests.length = 0;
  const getCursors = () => server.requests.filter(isFeedRequest).map(({ query }) => query.since);
  const heldRequest = holdNextResponse(server, isFeedRequest);
  device.syncNow();
  const releaseResponse = await heldRequest;

  await triggerDownload(device, incidentId);
  await device.refreshDirectory();
  releaseResponse();
  await waitUntil(() => getCursors().length > 1);

  expect(getCursors()[1]).not.toBe(getCursors()[0]);
});

test("the timed retry uploads while connectivity reports offline", async () => {
  const { server, device } = await startWithDelayedItem();
  device.adapters.connectivity.setConnected(false);
  expect(device.getSyncState().isOffline).toBe(true);

  jest.advanceTimersByTime(5_000);
  await waitUntilUploaded(device);

  expect(server.getRecords()).toHaveLength(1);
  expect(device.getSyncState().isOffline).toBe(false);
});

test("another record's upload does not end an item's backoff", async () => {
  const { server, device } = await startWithDelayedItem();

  const id = await device.createRecord({});
  await waitUntil(() => device.getView(id).syncState === "synced");

  expect(server.getRecords()).toMatchObject([{ id }]);
});

test.each([
  [
    "reconnect",
    ({ adapters }) => [false, true].forEach((state) => adapters.connectivity.setConnected(state)),
  ],
  [
    "foreground",
    ({ adapters }) => ["background", "active"].forEach((state) => adapters.appState.setState(state)),
  ],
  ["syncNow", (device) => device.syncNow()],
  ["retryItem", (device) => device.retryItem(device.getItems()[0].id)],
])("%s ends the backoff", async (_name, triggerRetry) => {
  const { server, device } = await startWithDelayedItem();

  await triggerRetry(device);
  await waitUntilUploaded(device);

  expect(server.getRecords()).toHaveLength(1);
});

test("a poll that reaches the server again ends the backoff", async () => {
  const { server, device } = await startRunningDevice();
  server.setMode("captivePortal");
  await device.createRecord({});
  await device.syncNow();

  server.setMode("normal");
  jest.advanceTimersByTime(MAX_POLL_INTERVAL_MS);
  await waitUntilUploaded(device);

  expect(server.getRecords()).toHaveLength(1);
});

test("an ended session stops syncing, and its items upload after the next sign-in", async () => {
  const onSessionEnded = jest.fn();
  const { server, device } = await startRunningDevice({ onSessionEnded });
  server.revokeSessions();

  await device.createRecord({});
  await waitUntil(() => onSessionEnded.mock.calls.length > 0);
  expect(jest.getTimerCount()).toBe(0);
  expect(device.getItems()).toMatchObject([{ state: "queued", attempts: 0 }]);
  await (await restartDevice(server, device)).syncNow();

  expect(server.getRecords()).toHaveLength(1);
});

test("the stored clock offset corrects event times after an offline restart", async () => {
  const getRealTime = Date.now;
  jest.spyOn(Date, "now").mockImplementation(() => getRealTime() - 26 * HOUR_MS);
  const { server, device } = await startServerAndDevice();
  const restartedDevice = await restartDevice(server, device);

  const id = await restartedDevice.createRecord({});

  const { updatedAt } = restartedDevice.getView(id);
  expect((Date.parse(updatedAt) - getRealTime()) / HOUR_MS).toBeCloseTo(0, 1);
  expect(restartedDevice.getSyncState().clockOffsetMs / HOUR_MS).toBeCloseTo(26, 1);
});
