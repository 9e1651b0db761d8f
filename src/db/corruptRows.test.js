import { createDataKey } from "~/storage/dataKey";

import { buildIncident, buildRecord, buildUser } from "../../dev/testing/builders";
import { corruptRows } from "../../dev/testing/deviceDatabase";
import {
  isFeedRequest,
  isWriteRequest,
  openDevice,
  restartDevice,
  startServerAndDevice,
} from "../../dev/testing/devices";
import { buildCapture } from "../../dev/testing/photoScenarios";

const record = buildRecord({ tagNumber: "T-1" });
const otherRecord = buildRecord({ tagNumber: "T-2" });

const startWithRecords = () => startServerAndDevice({ records: [record, otherRecord] });

describe("a corrupt outbox item", () => {
  async function restartWithCorruptFirstItem(server, device) {
    await corruptRows(device, "outbox", { id: device.getItems()[0].id });
    return restartDevice(server, device);
  }

  test.each([
    ["creation", (device) => device.createRecord({})],
    ["edit", (device) => device.editRecord(record.id, { notes: "lost" })],
    ["deletion", (device) => device.deleteRecord(record.id)],
    ["photo", (device) => device.addPhoto(record.id, buildCapture("ECG"))],
    ["transition", (device) => device.changeStatus(record.id, { to: "discharged", disposition: "other" })],
    ["closure", (device) => device.closeIncident(record.incidentId)],
  ])("fails alone: %s", async (_type, saveChange) => {
    const { server, device } = await startWithRecords();
    await saveChange(device);
    await device.editRecord(otherRecord.id, { notes: "intact" });
    const restartedDevice = await restartWithCorruptFirstItem(server, device);

    await restartedDevice.syncNow();

    expect(server.getRecord(otherRecord.id).notes).toBe("intact");
    expect(restartedDevice.getView(record.id)).toMatchObject({ status: "registered", photos: [] });
    expect(restartedDevice.getSyncState()).toMatchObject({
      items: [{ state: "failed", lastError: "item_corrupt" }],
      localError: null,
    });
  });

  test("blocks no later edit of its record", async () => {
    const { server, device } = await startWithRecords();
    await device.editRecord(record.id, { notes: "lost" });
    const restartedDevice = await restartWithCorruptFirstItem(server, device);
    await restartedDevice.syncNow();

    await restartedDevice.editRecord(record.id, { tagNumber: "T-3" });
    await restartedDevice.syncNow();

    expect(server.getRecord(record.id).tagNumber).toBe("T-3");
    expect(restartedDevice.getItems()).toMatchObject([{ lastError: "item_corrupt" }]);
  });

  test("that is a creation loses no field if a later edit is intact", async () => {
    const { server, device } = await startWithRecords();
    const id = await device.createRecord({ tagNumber: "T-3", triage: "immediate" });
    await device.editRecord(id, { notes: "intact" });
    const restartedDevice = await restartWithCorruptFirstItem(server, device);

    await restartedDevice.syncNow();

    expect(server.getRecord(id)).toMatchObject({ tagNumber: "T-3", triage: "immediate", notes: "intact" });
  });

  test("that is a creation blocks no event of a record that later edits recreate", async () => {
    const { server, device } = await startWithRecords();
    const id = await device.createRecord({ tagNumber: "T-3" });
    await device.editRecord(id, { notes: "intact" });
    await device.editRecord(id, { triage: "minor" });
    await device.changeStatus(id, { to: "discharged", disposition: "other" });
    const restartedDevice = await restartWithCorruptFirstItem(server, device);

    // The first upload of the event can precede the edit.
    await restartedDevice.syncNow();
    await restartedDevice.syncNow();

    expect(server.getRecord(id)).toMatchObject({ tagNumber: "T-3", triage: "minor", status: "discharged" });
    expect(restartedDevice.getItems()).toMatchObject([{ lastError: "item_corrupt" }]);
  });

  test("that is the only data left by a sign-out does not prevent the next session", async () => {
    const { server, device } = await startWithRecords();
    await device.createRecord({});
    await device.session.close({ erase: true });
    await corruptRows(device, "outbox");

    const nextDevice = await openDevice(server, { adapters: device.adapters });

    expect(nextDevice.getItems()).toHaveLength(1);
  });
});

describe("a corrupt record", () => {
  async function restartWithCorruptRecord(server, device) {
    await corruptRows(device, "records", { id: record.id });
    return restartDevice(server, device);
  }

  test("hides no other record", async () => {
    const { server, device } = await startWithRecords();

    const restartedDevice = await restartWithCorruptRecord(server, device);

    expect([...restartedDevice.getRecordsState().recordsById.keys()]).toEqual([otherRecord.id]);
  });

  test("is downloaded again", async () => {
    const { server, device } = await startWithRecords();
    const restartedDevice = await restartWithCorruptRecord(server, device);

    await restartedDevice.syncNow();

    expect(restartedDevice.getView(record.id)).toMatchObject({ tagNumber: "T-1" });
    expect(restartedDevice.getSyncState()).toMatchObject({ items: [], localError: null });
  });

  test("restarts the feed only once", async () => {
    const { server, device } = await startWithRecords();
    const restartedDevice = await restartWithCorruptRecord(server, device);
    await restartedDevice.syncNow();
    const initialRequestCount = server.requests.length;

    await restartedDevice.syncNow();

    expect(server.requests.slice(initialRequestCount).filter(isFeedRequest)).toHaveLength(1);
  });

  test("does not prevent the upload of its unsent edit", async () => {
    const { server, device } = await startWithRecords();
    await device.editRecord(record.id, { notes: "intact" });
    const restartedDevice = await restartWithCorruptRecord(server, device);

    await restartedDevice.syncNow();

    expect(restartedDevice.getView(record.id)).toMatchObject({ notes: "intact", syncState: "synced" });
    expect(restartedDevice.getSyncState().localError).toBeNull();
  });
});

describe("a corrupt value", () => {
  test.each(["incidents", "feeds", "lastSyncedAt"])("%s is replaced by the next sync", async (name) => {
    const { server, device } = await startWithRecords();
    await corruptRows(device, "named_values", { name });
    const restartedDevice = await restartDevice(server, device);

    await restartedDevice.syncNow();

    expect(restartedDevice.getDirectory().incidents).toHaveLength(1);
    expect(restartedDevice.getRecordsState().recordsById.size).toBe(2);
    expect(restartedDevice.getSyncState()).toMatchObject({
      items: [],
      localError: null,
      lastSyncedAt: expect.any(String),
    });
  });

  test("that held the cursors does not hide a server restore", async () => {
    const { server, device } = await startWithRecords();
    await corruptRows(device, "named_values", { name: "feeds" });
    server.restoreBackup([otherRecord]);
    const restartedDevice = await restartDevice(server, device);

    await restartedDevice.syncNow();

    expect(server.getRecord(record.id)).toMatchObject({ tagNumber: "T-1" });
  });

  test("that held the cursors leaves an unsent incident usable without a download", async () => {
    const { server, device } = await startServerAndDevice({ user: buildUser({ roles: ["supervisor"] }) });
    await device.openIncident(await device.createIncident({ name: "Marina fire", type: "mci" }));
    await corruptRows(device, "named_values", { name: "feeds" });

    const restartedDevice = await restartDevice(server, device);

    expect(restartedDevice.getRecordsState().loadState).toBe("ready");
  });

  test("that held the cursors queues nothing for an incident that the user cannot access", async () => {
    const { server, device } = await startWithRecords();
    server.addIncident(buildIncident({ participantIds: [] }));
    await device.refreshDirectory();
    await corruptRows(device, "named_values", { name: "feeds" });
    const restartedDevice = await restartDevice(server, device);

    await restartedDevice.syncNow();

    expect(server.requests.filter(isWriteRequest)).toEqual([]);
  });
});

test.each([
  ["a restart", false],
  ["a sign-out", true],
])("a wrong data key after %s is not mistaken for corrupt rows", async (_event, erase) => {
  const { server, device } = await startWithRecords();
  const { adapters, session } = device;
  await device.createRecord({});
  await session.close({ erase });
  await createDataKey({ ...adapters, userId: session.userId });

  await expect(openDevice(server, { adapters })).rejects.toThrow("data key decrypts none");
});
