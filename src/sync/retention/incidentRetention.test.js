import { randomUUID } from "node:crypto";

import { openUserDatabase } from "~/db/openUserDatabase";

import { buildIncident, buildNotification, buildRecord, buildUser } from "../../../dev/testing/builders";
import { isFeedRequest, restartDevice, startServerAndDevice, waitUntil } from "../../../dev/testing/devices";
import { buildCapture } from "../../../dev/testing/photoScenarios";

const DAY_MS = 24 * 3_600_000;
const { facilityId } = buildNotification();
const user = buildUser({ roles: ["supervisor", "receiver"], facilityId });
const incidentId = buildIncident().id;
const ERASED_COUNTS = { incidents: 0, feeds: 0, records: 0, images: 0, notifications: 0, alerts: 0 };

afterEach(() => jest.restoreAllMocks());

/** Resolves with a device that stores a synced record with a photo, an inbox entry and an alert. */
async function startPopulatedDevice() {
  const record = buildRecord();
  const { server, device } = await startServerAndDevice({ user });
  const sentAt = new Date(Date.now() + 60_000).toISOString();
  const notifications = [buildNotification({ recordId: record.id, sentAt, sentBy: randomUUID() })];
  server.addRecord({
    ...record,
    status: "awaiting_transport",
    destinationFacilityId: facilityId,
    notifications,
  });
  await device.syncNow();
  await device.addPhoto(record.id, buildCapture());
  await device.syncNow();
  const stopMonitoring = device.startMonitoring(() => {});
  await waitUntil(() => device.getAlerts().length > 0);
  stopMonitoring();
  return { server, device };
}

async function closeIncident(device) {
  await device.closeIncident(incidentId);
  await device.syncNow();
}

async function startOffline({ server, device }, { elapsedDays }) {
  server.setMode("offline");
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + elapsedDays * DAY_MS);
  device.session.start();
  await device.syncNow();
}

function omitFromIncidentList(server) {
  server.setInterceptor(({ path }, getResponse) =>
    path === "/incidents" ? { status: 200, body: [] } : getResponse(),
  );
}

async function countStoredData({ session, adapters }) {
  await session.close();
  const database = await openUserDatabase({ adapters, userId: user.id });
  const storedValues = await database.runQuery(({ values }) => values.getValues());
  const recordIds = await database.runQuery(({ records }) => records.getIncidentRecordIds(incidentId));
  await database.close({ erase: false });
  return {
    incidents: storedValues.incidents.length,
    feeds: Object.keys(storedValues.feeds).length,
    records: recordIds.length,
    images: adapters.files.getAllPaths().length,
    notifications: storedValues.facilityNotifications.length,
    alerts: storedValues.raisedAlerts?.length ?? 0,
  };
}

test.each([
  [6.9, { incidents: 1, feeds: 1, records: 1, images: 2, notifications: 1, alerts: 1 }],
  [7.1, ERASED_COUNTS],
])("an offline device stores, %d days after the closure, %j", async (elapsedDays, expectedCounts) => {
  const { server, device } = await startPopulatedDevice();
  await closeIncident(device);

  await startOffline({ server, device }, { elapsedDays });

  expect(await countStoredData(device)).toEqual(expectedCounts);
});

test("retains an active incident", async () => {
  const { server, device } = await startPopulatedDevice();

  await startOffline({ server, device }, { elapsedDays: 30 });

  expect(await countStoredData(device)).toMatchObject({ incidents: 1, records: 1 });
});

test("retains an expired incident until its last outbox item is gone", async () => {
  const { server, device } = await startPopulatedDevice();
  await closeIncident(device);
  await device.createRecord({ lastName: "Late" });

  await startOffline({ server, device }, { elapsedDays: 8 });
  expect(device.getRecordsState().recordsById.size).toBe(2);

  await device.discardItem(device.getItems()[0].id);
  await waitUntil(() => device.adapters.files.getAllPaths().length === 0);
  expect(await countStoredData(device)).toEqual(ERASED_COUNTS);
});

test("erases an incident that closed and expired while the device was offline", async () => {
  const { server, device } = await startServerAndDevice({ user, records: [buildRecord()] });
  server.addIncident(
    buildIncident({ status: "closed", closedAt: new Date(Date.now() - 8 * DAY_MS).toISOString() }),
  );
  omitFromIncidentList(server);

  await device.refreshDirectory();

  expect(await countStoredData(device)).toEqual(ERASED_COUNTS);
});

test("does not download an incident again after erasing it", async () => {
  const { server, device } = await startPopulatedDevice();
  await closeIncident(device);
  await device.openIncident(null);
  const restartedDevice = await restartDevice(server, device, { user });
  await startOffline({ server, device: restartedDevice }, { elapsedDays: 8 });
  const requestCount = server.requests.length;

  omitFromIncidentList(server);
  server.setMode("normal");
  await restartedDevice.syncNow();

  expect(server.requests.slice(requestCount).filter(isFeedRequest)).toEqual([]);
});

describe("an incident that the user can no longer access", () => {
  async function removeAccess({ server, device }) {
    server.setInterceptor(({ path }, getResponse) => {
      if (path.includes("/records"))
        return { status: 404, body: { code: "not_found", message: "Not found." } };
      return path === "/incidents" ? { status: 200, body: [] } : getResponse();
    });
    await device.refreshDirectory();
  }

  test.each([
    [6.9, { records: 1, images: 2 }],
    [7.1, ERASED_COUNTS],
  ])("stores, after %d days, %j", async (elapsedDays, expectedCounts) => {
    const { server, device } = await startPopulatedDevice();
    await removeAccess({ server, device });

    await startOffline({ server, device }, { elapsedDays });

    expect(await countStoredData(device)).toMatchObject(expectedCounts);
  });

  test("is retained while it has an outbox item", async () => {
    const { server, device } = await startPopulatedDevice();
    await device.createRecord({ lastName: "Unsent" });
    await removeAccess({ server, device });

    await startOffline({ server, device }, { elapsedDays: 8 });

    expect(device.getItems()).toHaveLength(1);
    expect(await countStoredData(device)).toMatchObject({ records: 1, images: 2 });
  });

  test("is not checked for a server restore in the next session", async () => {
    const { server, device } = await startPopulatedDevice();
    await device.openIncident(null);
    await removeAccess({ server, device });
    const restartedDevice = await restartDevice(server, device, { user });
    const requestCount = server.requests.length;

    await restartedDevice.syncNow();

    expect(server.requests.slice(requestCount).filter(isFeedRequest)).toEqual([]);
  });

  test("is retained once access returns", async () => {
    const { server, device } = await startPopulatedDevice();
    await removeAccess({ server, device });
    server.setInterceptor(null);
    await device.refreshDirectory();

    await startOffline({ server, device }, { elapsedDays: 8 });

    expect(await countStoredData(device)).toMatchObject({ incidents: 1, records: 1 });
  });
});
