import { buildNotification, buildRecord, buildUnit } from "../../../dev/testing/builders";
import {
  holdNextResponse,
  isFeedRequest,
  isWriteRequest,
  rejectRequests,
  startServerAndDevice,
  waitUntil,
} from "../../../dev/testing/devices";
import { selectReadyItems } from "../upload/selectReadyItems";

const record = buildRecord();
const draft = { type: "trauma", answers: { gcs: 9 }, onsetTime: null };
const fields = { facilityId: "facility-a", etaMinutes: 10 };

/** Returns a Set that collects each status that the record's view has from now on. */
function collectStatuses(device) {
  const statuses = new Set();
  device.session.stores.records.subscribe(() => statuses.add(device.getView(record.id).status));
  return statuses;
}

test("uploads an offline record, its assessment, its notification and its departure in order", async () => {
  const { server, device } = await startServerAndDevice();
  const recordId = await device.createRecord({ triage: "delayed" });
  await device.createAssessments(recordId, [draft]);
  const assessmentIds = device.getView(recordId).assessments.map(({ id }) => id);
  await device.notifyFacility(recordId, { ...fields, assessmentIds });
  await device.changeStatus(recordId, { to: "in_transport" });

  await device.syncNow();

  const resourceNames = server.requests.filter(isWriteRequest).map(({ path }) => path.split("/").at(-1));
  expect(resourceNames).toEqual([recordId, "assessments", "notifications", "status-events"]);
  expect(server.getRecord(recordId)).toMatchObject({
    status: "in_transport",
    notifications: [{ assessmentIds, triage: "delayed" }],
  });
});

test("uploads without an attached assessment that the user discarded", async () => {
  const { server, device } = await startServerAndDevice({ records: [record] });
  await device.createAssessments(record.id, [draft, draft]);
  const assessmentIds = device.getView(record.id).assessments.map(({ id }) => id);
  const id = await device.notifyFacility(record.id, { ...fields, assessmentIds });
  await device.discardItem(device.getItems()[0].id);

  await device.syncNow();

  expect(server.getRecord(record.id).notifications).toMatchObject([
    { id, assessmentIds: [assessmentIds[1]] },
  ]);
});

test.each(["assessment", "assignment"])("uploads after an %s that is refused with 400", async (entity) => {
  const { server, device } = await startServerAndDevice({ records: [record] });
  rejectRequests(server, ({ path }) => path.includes(entity), { status: 400, code: "validation_error" });
  await device.createAssessments(record.id, [draft]);
  await device.assignUnit(record.id, server.addUnit(buildUnit()).id);
  const assessmentIds = device.getView(record.id).assessments.map(({ id }) => id);
  await device.notifyFacility(record.id, { ...fields, assessmentIds });

  await device.syncNow();

  expect(server.getRecord(record.id).notifications).toMatchObject([fields]);
  expect(device.getItems()).toMatchObject([{ entity, state: "failed" }]);
});

test("replaces a displayed notification whose sentAt is ahead of the device clock", async () => {
  const notifications = [buildNotification({ sentAt: new Date(Date.now() + 60_000).toISOString() })];
  const { device } = await startServerAndDevice({ records: [{ ...record, notifications }] });

  await device.notifyFacility(record.id, fields);

  expect(device.getView(record.id).notifications).toMatchObject([
    { status: "cancelled" },
    { status: "pending" },
  ]);
});

test("has no deliveredAt until the server acknowledges it", async () => {
  const { device } = await startServerAndDevice({ records: [record] });
  const id = await device.notifyFacility(record.id, fields);
  expect(device.getView(record.id).notifications).toMatchObject([{ id, deliveredAt: null }]);

  await device.syncNow();

  expect(device.getView(record.id).notifications).toMatchObject([{ id, deliveredAt: expect.any(String) }]);
});

test("uploads before an earlier record of an immediate patient", async () => {
  const { device } = await startServerAndDevice({ records: [record] });
  await device.createRecord({ triage: "immediate" });
  await device.notifyFacility(record.id, fields);

  expect(selectReadyItems(device.getItems())).toMatchObject([
    { entity: "notification" },
    { entity: "record" },
  ]);
});

test("uploads while an edit of its record is in conflict", async () => {
  const { server, device } = await startServerAndDevice({ records: [record] });
  await device.editRecord(record.id, { notes: "Local edit" });
  server.addRecord({ ...record, version: 2 });
  await device.syncNow();
  await device.notifyFacility(record.id, fields);

  await device.syncNow();

  expect(device.getView(record.id).syncState).toBe("conflict");
  expect(server.getRecord(record.id).notifications).toMatchObject([fields]);
});

test.each([
  ["a feed page", isFeedRequest],
  ["an edit's response", isWriteRequest],
])("stays in the view when %s from before it arrives after its acknowledgement", async (_name, isDelayed) => {
  const { server, device } = await startServerAndDevice({ records: [record] });
  server.addRecord({ ...record, unitId: "unit-a" });
  if (isDelayed === isWriteRequest) await device.editRecord(record.id, { notes: "Local edit" });
  const heldResponse = holdNextResponse(server, isDelayed);
  const syncRound = device.syncNow();
  const releaseResponse = await heldResponse;
  await device.notifyFacility(record.id, fields);
  const statuses = collectStatuses(device);
  await device.retryItem(device.getItems().at(-1).id);
  await waitUntil(() => device.getView(record.id).notifications[0].deliveredAt !== null);

  releaseResponse();
  await syncRound;

  expect(device.getView(record.id).unitId).toBe("unit-a");
  expect([...statuses]).toEqual(["awaiting_transport"]);
});
