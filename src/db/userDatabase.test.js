import { randomUUID } from "node:crypto";

import { deleteDataKey } from "~/storage/dataKey";

import { buildFacility, buildIncident, buildRecord, buildUnit, buildUser } from "../../dev/testing/builders";
import { runSql } from "../../dev/testing/deviceDatabase";
import {
  holdNextResponse,
  isFeedRequest,
  isWriteRequest,
  openDevice,
  openSyncedDevice,
  startServer,
  startServerAndDevice,
} from "../../dev/testing/devices";
import { yieldToEventLoop } from "./batches";
import { eraseUserData } from "./eraseUserData";
import { getDatabaseName } from "./getDatabaseName";

const DATABASE_NAME = getDatabaseName(buildUser().id);

test("the database file contains no name, tag or clinical value", async () => {
  const buildFields = (suffix) => ({
    tagNumber: `MARKER-${suffix}`,
    firstName: "MARKER",
    lastName: "MARKER",
    address: "MARKER",
    chiefComplaint: "MARKER",
    notes: "MARKER",
    dob: "1981-03-14",
    triage: "expectant",
  });
  const server = await startServer([buildRecord(buildFields("SYNCED"))]);
  server.addIncident(buildIncident({ name: "MARKER", locationText: "MARKER" }));
  server.addFacility(buildFacility({ name: "MARKER" }));
  server.addUnit(buildUnit({ name: "MARKER" }));
  const device = await openSyncedDevice(server, { user: buildUser({ displayName: "MARKER" }) });
  const unsentId = await device.createRecord({ ...buildFields("UNSENT"), vitals: { spo2: 88 } });
  await device.createIncident({ name: "MARKER", type: "mci" });

  const fileText = Buffer.from(device.adapters.database.exportFile(DATABASE_NAME)).toString("latin1");

  expect(fileText).toContain(unsentId);
  expect(fileText.match(/MARKER|1981-03-14|expectant|"spo2"/g)).toBeNull();
});

describe("storage failure", () => {
  test("a save on a full disk is rolled back, and succeeds once there is space", async () => {
    const { device } = await startServerAndDevice();
    const fields = { notes: "x".repeat(10_000) };

    await runSql(device, "PRAGMA max_page_count = 1");
    await expect(device.createRecord(fields)).rejects.toThrow("disk is full");
    expect(device.getRecordsState().recordsById.size).toBe(0);
    await runSql(device, "PRAGMA max_page_count = 1000");
    await device.createRecord(fields);

    expect(device.getItems()).toHaveLength(1);
  });

  test.each(["records", "named_values"])("a page and its cursor roll back if %s fails", async (table) => {
    const { server, device } = await startServerAndDevice();
    const record = server.addRecord(buildRecord());

    await runSql(
      device,
      `CREATE TRIGGER fault BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ABORT, 'I/O'); END`,
    );
    await device.syncNow();
    expect(await runSql(device, "SELECT id FROM records")).toEqual([]);
    expect(device.getSyncState().localError.message).toBe("I/O");
    await runSql(device, "DROP TRIGGER fault");
    await device.syncNow();

    expect(device.getView(record.id)).toBeDefined();
  });

  test("an acknowledgement that cannot be stored is replayed, and applies once", async () => {
    const { server, device } = await startServerAndDevice();
    const id = await device.createRecord({});

    await runSql(
      device,
      "CREATE TRIGGER fault BEFORE DELETE ON outbox BEGIN SELECT RAISE(ABORT, 'I/O'); END",
    );
    await device.syncNow();
    await runSql(device, "DROP TRIGGER fault");
    await device.syncNow();

    expect(server.requests.filter(isWriteRequest)).toHaveLength(2);
    expect(device.getView(id)).toMatchObject({ version: 1, syncState: "synced" });
  });
});

describe("data key", () => {
  async function startWithClosedDevice() {
    const { server, device } = await startServerAndDevice();
    await device.createRecord({});
    await device.session.close();
    return { server, adapters: device.adapters };
  }

  test("a key store failure deletes nothing", async () => {
    const { server, adapters } = await startWithClosedDevice();
    jest.spyOn(adapters.keyStore, "getItem").mockRejectedValueOnce(new Error("Keychain is locked."));

    await expect(openDevice(server, { adapters })).rejects.toThrow("Keychain is locked.");

    expect((await openDevice(server, { adapters })).getItems()).toHaveLength(1);
  });

  test("a lost key is reported with the unsent count until the data is erased", async () => {
    const { server, adapters } = await startWithClosedDevice();
    const userId = buildUser().id;
    await deleteDataKey({ keyStore: adapters.keyStore, userId });

    await expect(openDevice(server, { adapters })).rejects.toMatchObject({
      name: "DataKeyLostError",
      unsentCount: 1,
    });
    await eraseUserData({ adapters, userId });

    expect((await openDevice(server, { adapters })).getItems()).toEqual([]);
  });
});

describe("sign-out", () => {
  test("erases the database and its key if nothing is unsent", async () => {
    const { device } = await startServerAndDevice({ records: [buildRecord()] });

    expect(await device.session.close({ erase: true })).toEqual({ unsentCount: 0 });

    expect(device.adapters.database.getNames()).toEqual([]);
    expect(device.adapters.keyStore.getKeys()).toEqual([]);
  });

  test.each([
    ["a feed download", isFeedRequest],
    ["a directory download", ({ path }) => path === "/me"],
    ["an upload", isWriteRequest],
  ])("aborts %s in flight", async (_name, isMatch) => {
    const { server, device } = await startServerAndDevice();
    await device.createRecord({});
    const hold = holdNextResponse(server, isMatch);
    const onRoundEnd = jest.fn();
    device.syncNow().then(onRoundEnd);
    await hold;

    await device.session.close({ erase: true });
    await yieldToEventLoop();

    expect(onRoundEnd).toHaveBeenCalled();
  });

  test("retains only the unsent items and their records", async () => {
    const editedRecord = buildRecord();
    const { device } = await startServerAndDevice({ records: [editedRecord, buildRecord()] });
    await device.editRecord(editedRecord.id, { notes: "unsent" });

    expect(await device.session.close({ erase: true })).toEqual({ unsentCount: 1 });

    expect(await runSql(device, "SELECT id FROM records")).toEqual([{ id: editedRecord.id }]);
    expect(await runSql(device, "SELECT name FROM named_values")).toEqual([{ name: "keyCheck" }]);
    await expect(device.createRecord({})).rejects.toThrow("closed");
  });

  test("hides unsent items from the next user, and uploads them when their author returns", async () => {
    const { server, device } = await startServerAndDevice();
    const { adapters } = device;
    const id = await device.createRecord({});
    await device.session.close({ erase: true });

    const otherUserDevice = await openSyncedDevice(server, {
      adapters,
      user: buildUser({ id: randomUUID() }),
    });
    expect(otherUserDevice.getView(id)).toBeUndefined();
    expect(server.getRecords()).toEqual([]);
    await otherUserDevice.session.close({ erase: true });
    await openSyncedDevice(server, { adapters });

    expect(server.getRecords()).toMatchObject([{ id, createdBy: buildUser().id }]);
  });
});
