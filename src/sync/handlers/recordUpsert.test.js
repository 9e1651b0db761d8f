import { buildRecord, buildUnit } from "../../../dev/testing/builders";
import { rejectRequests, restartDevice, startServerAndDevice } from "../../../dev/testing/devices";

describe("version conflict", () => {
  const record = buildRecord({ triage: "minor" });

  async function startWithConflict() {
    const { server, device } = await startServerAndDevice({ records: [record] });
    await device.editRecord(record.id, { triage: "immediate" });
    await device.editRecord(record.id, { notes: "mine" });
    server.addRecord({ ...record, triage: "delayed", version: 2 });
    await device.syncNow();
    return { server, device };
  }

  test("keeps the base, every local edit and the server copy across a restart", async () => {
    const { server, device } = await startWithConflict();

    const restartedDevice = await restartDevice(server, device);

    expect(restartedDevice.getView(record.id)).toMatchObject({
      syncState: "conflict",
      conflict: {
        base: { triage: "minor", notes: "" },
        local: { triage: "immediate", notes: "mine" },
        server: { triage: "delayed", version: 2 },
      },
    });
  });

  test("uploads the chosen fields", async () => {
    const { server, device } = await startWithConflict();

    await device.resolveConflict(record.id, { triage: "delayed", notes: "mine" });
    await device.syncNow();

    expect(server.getRecord(record.id)).toMatchObject({ triage: "delayed", notes: "mine", version: 3 });
    expect(device.getView(record.id)).toMatchObject({ syncState: "synced", conflict: null });
  });

  test("queues nothing if the server copy is chosen", async () => {
    const { device } = await startWithConflict();

    await device.resolveConflict(record.id, { triage: "delayed", notes: "" });

    expect(device.getView(record.id)).toMatchObject({ triage: "delayed", syncState: "synced" });
  });

  test("does not delay the record's assignment", async () => {
    const { server, device } = await startWithConflict();
    const unit = buildUnit();

    await device.assignUnit(record.id, unit.id);
    await device.syncNow();

    expect(server.getRecord(record.id).unitId).toBe(unit.id);
  });
});

describe("duplicate tag", () => {
  async function startWithQueuedDuplicate() {
    const { server, device } = await startServerAndDevice();
    const id = await device.createRecord({ tagNumber: "T-1", firstName: "Ana" });
    server.addRecord(buildRecord({ tagNumber: "T-1" }));
    return { server, device, id };
  }

  test("is resent at once as a possible duplicate, ahead of the record's other items", async () => {
    const { server, device, id } = await startWithQueuedDuplicate();
    const { id: unitId } = buildUnit();
    await device.assignUnit(id, unitId);

    await device.syncNow();

    expect(server.getRecord(id)).toMatchObject({
      firstName: "Ana",
      tagNumber: null,
      duplicateTagNumber: "T-1",
      unitId,
    });
  });

  test.each([
    ["before", async () => {}],
    ["after", (device) => device.syncNow()],
  ])("is cleared by a retag queued %s the refusal", async (_order, prepareDevice) => {
    const { server, device, id } = await startWithQueuedDuplicate();
    await prepareDevice(device);

    await device.editRecord(id, { tagNumber: "T-2" });
    await device.syncNow();

    expect(server.getRecord(id)).toMatchObject({ tagNumber: "T-2", duplicateTagNumber: null });
  });

  test.each([
    ["deletion", (device, id) => device.deleteRecord(id)],
    ["retag", (device, id) => device.editRecord(id, { tagNumber: "T-2" })],
  ])("does not occur for a tag that a queued %s released", async (_name, releaseTag) => {
    const taggedRecord = buildRecord({ tagNumber: "T-1" });
    const { server, device } = await startServerAndDevice({ records: [taggedRecord] });
    await releaseTag(device, taggedRecord.id);
    const id = await device.createRecord({ tagNumber: "T-1", triage: "immediate" });
    rejectRequests(server, ({ path }) => path.endsWith(taggedRecord.id), { status: 429, code: "throttled" });
    await device.syncNow();

    server.setInterceptor(null);
    await device.syncNow();

    expect(server.getRecord(id).tagNumber).toBe("T-1");
  });
});
