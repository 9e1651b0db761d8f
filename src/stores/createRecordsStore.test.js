import { buildRecord } from "../../dev/testing/builders";
import {
  openDevice,
  openSyncedDevice,
  restartDevice,
  startServer,
  startServerAndDevice,
  waitUntil,
} from "../../dev/testing/devices";

test("a cold start without a network opens the last incident with its unsent records", async () => {
  const record = buildRecord();
  const { server, device } = await startServerAndDevice({ records: [record] });
  const unsentId = await device.createRecord({});
  server.setMode("offline");

  const { incidentId, recordsById, loadState } = (await restartDevice(server, device)).getRecordsState();

  expect({ incidentId, loadState }).toEqual({ incidentId: record.incidentId, loadState: "ready" });
  expect(new Set(recordsById.keys())).toEqual(new Set([record.id, unsentId]));
});

test("an incident whose first download failed is notDownloaded and accepts records", async () => {
  const server = await startServer();
  server.setMode("offline");
  const device = await openSyncedDevice(server);

  const id = await device.createRecord({});

  expect(device.getRecordsState().loadState).toBe("notDownloaded");
  expect(device.getView(id).syncState).toBe("queued");
});

test("one changed record changes one view", async () => {
  const [changedRecord, otherRecord] = [buildRecord(), buildRecord()];
  const { server, device } = await startServerAndDevice({ records: [changedRecord, otherRecord] });
  const otherView = device.getView(otherRecord.id);

  server.addRecord({ ...changedRecord, notes: "changed" });
  await device.syncNow();

  expect(device.getView(changedRecord.id).notes).toBe("changed");
  expect(device.getView(otherRecord.id)).toBe(otherView);
});

test.each(["normal", "offline"])(
  "a round without changes in mode %s notifies no subscriber",
  async (mode) => {
    const { server, device } = await startServerAndDevice();
    await device.createRecord({});
    server.setMode(mode);
    await device.syncNow();
    const listener = jest.fn();
    device.session.stores.records.subscribe(listener);
    device.session.stores.directory.subscribe(listener);

    await device.syncNow();

    expect(listener).not.toHaveBeenCalled();
  },
);

test("an edit of a record that has left the device is rejected", async () => {
  const record = buildRecord();
  const { device } = await startServerAndDevice({ records: [record] });
  const displayedRecord = device.getView(record.id);
  await device.deleteRecord(record.id);

  await expect(device.updateRecord(displayedRecord, { notes: "late" })).rejects.toThrow(
    "is not on this device",
  );
});

describe("while a large incident loads", () => {
  const records = Array.from({ length: 200 }, (_, index) => buildRecord({ tagNumber: `T-${index}` }));

  async function startLoading() {
    const { server, device } = await startServerAndDevice({ records });
    await device.session.close();
    return openDevice(server, { adapters: device.adapters });
  }

  test("the first rows are published early", async () => {
    const device = await startLoading();
    const rowCounts = new Set();
    device.session.stores.records.subscribe(({ recordsById }) => rowCounts.add(recordsById.size));

    await waitUntil(() => device.getRecordsState().loadState === "ready");

    expect([...rowCounts]).toEqual([8, 16, 32, 64, 128, 200]);
  });

  test("a tag lookup finds and publishes a record of the last batch", async () => {
    const device = await startLoading();

    const view = await device.findRecordByTag("T-0");

    expect(device.getRecordsState().loadState).toBe("loading");
    expect(device.getView(records[0].id)).toBe(view);
  });

  test("opening another incident shows none of its records", async () => {
    const device = await startLoading();

    await device.openIncident(await device.createIncident({ name: "Flood", type: "evacuation" }));
    await waitUntil(() => device.getRecordsState().loadState === "ready");

    expect(device.getRecordsState().recordsById.size).toBe(0);
  });
});

describe("tags", () => {
  const record = buildRecord({ tagNumber: "T-1" });

  test("a lookup normalizes its input and follows an unsent retag", async () => {
    const { device } = await startServerAndDevice({ records: [record] });

    await device.editRecord(record.id, { tagNumber: "t-2" });

    expect(await device.findRecordByTag(" t-2 ")).toMatchObject({ id: record.id });
    expect(await device.findRecordByTag("T-1")).toBeNull();
  });

  test("a lookup ignores other incidents", async () => {
    const { device } = await startServerAndDevice({ records: [record] });

    await device.openIncident(await device.createIncident({ name: "Flood", type: "evacuation" }));

    expect(await device.findRecordByTag("T-1")).toBeNull();
  });

  test.each([
    ["createRecord", (device) => device.createRecord({ tagNumber: " t-1" })],
    [
      "updateRecord",
      async (device) => device.editRecord(await device.createRecord({}), { tagNumber: "T-1" }),
    ],
  ])("%s rejects a tag that another record has", async (_name, saveTag) => {
    const { device } = await startServerAndDevice({ records: [record] });

    await expect(saveTag(device)).rejects.toMatchObject({ name: "DuplicateTagError", recordId: record.id });
  });

  test("two concurrent saves of one tag create one record", async () => {
    const { device } = await startServerAndDevice();

    await Promise.allSettled([1, 2].map(() => device.createRecord({ tagNumber: "T-1" })));

    expect(device.getRecordsState().recordsById.size).toBe(1);
  });
});
