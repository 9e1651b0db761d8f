import { randomUUID } from "node:crypto";

import { buildIncident, buildRecord, buildUnit, buildUser } from "../../../dev/testing/builders";
import {
  isWriteRequest,
  rejectRequests,
  restartDevice,
  startServerAndDevice,
} from "../../../dev/testing/devices";

const INVALID_VITALS = { hr: 999 };

function createRecords(device, recordCount) {
  return Promise.all(
    Array.from({ length: recordCount }, (_, index) => device.createRecord({ notes: `${index}` })),
  );
}

test("shows a record as queued until the server acknowledges it", async () => {
  const { server, device } = await startServerAndDevice();

  const id = await device.createRecord({ firstName: "Ana", triage: "immediate" });
  expect(device.getView(id)).toMatchObject({ firstName: "Ana", status: "registered", syncState: "queued" });
  await device.syncNow();

  expect(device.getView(id)).toEqual({ ...server.getRecord(id), syncState: "synced", conflict: null });
  expect(device.getItems()).toEqual([]);
});

test.each(["offline", "captivePortal"])("keeps an item queued in mode %s", async (mode) => {
  const { server, device } = await startServerAndDevice();
  await device.createRecord({});

  server.setMode(mode);
  await device.syncNow();

  expect(device.getItems()).toMatchObject([{ state: "queued", attempts: 1, lastError: "network" }]);
  expect(device.getSyncState().isOffline).toBe(true);
});

test("repeats the same body under the same key after a lost response and a restart", async () => {
  const { server, device } = await startServerAndDevice();
  await device.createRecord({ firstName: "Ana" });
  server.setMode("loseResponses");
  await device.syncNow();

  server.setMode("normal");
  await (await restartDevice(server, device)).syncNow();

  const [first, retry] = server.requests.filter(isWriteRequest);
  expect(JSON.stringify(retry.body)).toBe(JSON.stringify(first.body));
  expect(retry.headers["idempotency-key"]).toBe(first.headers["idempotency-key"]);
  expect(server.getRecords()).toMatchObject([{ firstName: "Ana", version: 1 }]);
});

test("uploads an incident before its record, and the record before its assignment", async () => {
  const { server, device } = await startServerAndDevice({ user: buildUser({ roles: ["supervisor"] }) });
  await device.openIncident(await device.createIncident({ name: "Flood", type: "evacuation" }));
  const id = await device.createRecord({ triage: "immediate" });
  await device.assignUnit(id, buildUnit().id);

  await device.syncNow();

  const paths = server.requests.filter(isWriteRequest).map(({ path }) => path);
  expect(paths).toEqual(["/incidents", `/records/${id}`, `/records/${id}/assignment`]);
});

test("uploads the items of an incident that is no longer open", async () => {
  const { server, device } = await startServerAndDevice();
  const id = await device.createRecord({});
  await device.openIncident(server.addIncident(buildIncident({ id: randomUUID() })).id);

  await device.syncNow();

  expect(server.getRecord(id).incidentId).toBe(buildIncident().id);
  expect(device.getView(id)).toBeUndefined();
});

describe("backlog", () => {
  test("is sent in batches, immediate patients in a smaller first one", async () => {
    const { server, device } = await startServerAndDevice();
    await createRecords(device, 119);
    const immediateId = await device.createRecord({ triage: "immediate" });

    await device.syncNow();

    const batches = server.requests.filter(isWriteRequest).map(({ body }) => body);
    batches.sort((first, second) => first.length - second.length);
    expect(batches.map((batch) => batch.length)).toEqual([50, 70]);
    expect(batches[0][0].record.id).toBe(immediateId);
    expect(device.getItems()).toEqual([]);
  });

  test("completes although the batch response refuses one record", async () => {
    const { server, device } = await startServerAndDevice();
    const recordId = await device.createRecord({ vitals: INVALID_VITALS });
    await createRecords(device, 19);

    await device.syncNow();

    expect(server.getRecords()).toHaveLength(19);
    expect(device.getItems()).toMatchObject([{ recordId, state: "queued", lastError: "validation_error" }]);
  });

  test.each([
    { status: 413, code: "payload_too_large" },
    { status: 500, code: "server_error" },
  ])("is sent singly if one record fails the batch with $status", async (error) => {
    const { server, device } = await startServerAndDevice();
    const recordId = await device.createRecord({ notes: "unprocessable" });
    await createRecords(device, 19);
    const downloadedRecord = server.addRecord(buildRecord());
    rejectRequests(server, ({ body }) => JSON.stringify(body)?.includes("unprocessable"), error);

    await device.syncNow();

    expect(device.getItems()).toMatchObject([{ recordId, state: "queued", lastError: error.code }]);
    expect(server.getRecords()).toHaveLength(20);
    expect(device.getView(downloadedRecord.id)).toBeDefined();
  });

  test("is not sent singly to a server that throttles it", async () => {
    const { server, device } = await startServerAndDevice();
    await createRecords(device, 3);
    rejectRequests(server, isWriteRequest, { status: 429, code: "throttled" });

    await device.syncNow();

    expect(server.requests.filter(isWriteRequest)).toHaveLength(1);
  });
});
