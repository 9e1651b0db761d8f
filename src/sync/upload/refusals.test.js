import { buildIncident, buildRecord, buildUnit } from "../../../dev/testing/builders";
import { rejectRequests, startServerAndDevice, waitUntil } from "../../../dev/testing/devices";

const INVALID_VITALS = { hr: 999 };
const record = buildRecord({ notes: "original" });

async function startWithForbiddenWrite(queueWrite) {
  const { server, device } = await startServerAndDevice({ records: [record] });
  await queueWrite(device);
  server.setMode("forbidden");
  await device.syncNow();
  server.setMode("normal");
  return { server, device, failedItem: device.getItems()[0] };
}

const editNotes = (device) => device.editRecord(record.id, { notes: "edited" });

test("a 403 fails an edit, which stays visible and is not sent again", async () => {
  const { device } = await startWithForbiddenWrite(editNotes);

  await device.syncNow();

  expect(device.getItems()).toMatchObject([{ state: "failed", attempts: 1, lastError: "permission_denied" }]);
  expect(device.getView(record.id)).toMatchObject({ notes: "edited", syncState: "local" });
});

test("retryItem sends a failed item again", async () => {
  const { server, device, failedItem } = await startWithForbiddenWrite(editNotes);

  await device.retryItem(failedItem.id);
  await waitUntil(() => device.getItems().length === 0);

  expect(server.getRecord(record.id).notes).toBe("edited");
});

test("discardItem restores the server copy", async () => {
  const { device, failedItem } = await startWithForbiddenWrite(editNotes);

  await device.discardItem(failedItem.id);

  expect(device.getView(record.id)).toMatchObject({ notes: "original", syncState: "synced" });
});

describe.each([
  ["assignment", (device) => device.assignUnit(record.id, buildUnit().id)],
  ["deletion", (device) => device.deleteRecord(record.id)],
])("a failed %s", (_name, queueWrite) => {
  test("leaves the local view", async () => {
    const { device } = await startWithForbiddenWrite(queueWrite);

    expect(device.getView(record.id)).toMatchObject({ unitId: null, syncState: "local" });
  });

  test("is replaced by the next one", async () => {
    const { device } = await startWithForbiddenWrite(queueWrite);

    await queueWrite(device);

    expect(device.getItems()).toMatchObject([{ state: "queued" }]);
  });
});

test.each([
  { status: 400, code: "validation_error" },
  { status: 403, code: "permission_denied" },
  { status: 500, code: "server_error" },
])("an edit replaces a creation that got $status, under a new id", async (error) => {
  const { server, device } = await startServerAndDevice();
  const id = await device.createRecord({ firstName: "Ana", notes: "invalid" });
  rejectRequests(server, ({ body }) => body?.notes === "invalid", error);
  await device.syncNow();
  const [refusedItem] = device.getItems();

  await device.editRecord(id, { notes: "corrected" });
  expect(device.getItems()).toEqual([expect.not.objectContaining({ id: refusedItem.id })]);
  await device.syncNow();

  expect(server.getRecord(id)).toMatchObject({ firstName: "Ana", notes: "corrected", version: 1 });
});

test("a correction that was queued before the refusal is applied", async () => {
  const { server, device } = await startServerAndDevice();
  const id = await device.createRecord({ firstName: "Ana", vitals: INVALID_VITALS });
  await device.editRecord(id, { vitals: { hr: 99 } });

  await device.syncNow();

  expect(server.getRecord(id)).toMatchObject({ firstName: "Ana", vitals: { hr: 99 } });
});

test("the items of a closed incident upload when it is reopened", async () => {
  const { server, device } = await startServerAndDevice();
  const id = await device.createRecord({});
  server.addIncident(buildIncident({ status: "closed" }));
  await device.syncNow();
  expect(device.getItems()).toMatchObject([{ state: "failed", lastError: "incident_closed" }]);

  server.addIncident(buildIncident({ status: "active" }));
  await device.syncNow();

  expect(device.getView(id).syncState).toBe("synced");
});

test("discarding a record's creation drops only that record's items", async () => {
  const { device } = await startServerAndDevice();
  const id = await device.createRecord({});
  await device.editRecord(id, { notes: "edited" });
  await device.assignUnit(id, buildUnit().id);
  const otherId = await device.createRecord({});

  await device.discardItem(device.getItems()[0].id);

  expect(device.getItems()).toMatchObject([{ recordId: otherId }]);
  expect(device.getView(id)).toBeUndefined();
});

test("discarding an incident's creation drops its records", async () => {
  const { device } = await startServerAndDevice();
  await device.openIncident(await device.createIncident({ name: "Flood", type: "evacuation" }));
  await device.createRecord({});

  await device.discardItem(device.getItems()[0].id);

  expect(device.getItems()).toEqual([]);
  expect(device.getDirectory().incidents).toMatchObject([{ id: buildIncident().id }]);
});
