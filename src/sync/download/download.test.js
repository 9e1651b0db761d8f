import { buildRecord, buildUnit, buildUser } from "../../../dev/testing/builders";
import {
  isFeedRequest,
  isWriteRequest,
  openSyncedDevice,
  rejectRequests,
  restartDevice,
  startServer,
  startServerAndDevice,
} from "../../../dev/testing/devices";

const buildRecords = (recordCount) => Array.from({ length: recordCount }, () => buildRecord());
const isLaterPageRequest = (request) => isFeedRequest(request) && Boolean(request.query.since);

test("an interrupted download shows its first page and resumes from that page's cursor", async () => {
  const server = await startServer(buildRecords(130));
  rejectRequests(server, isLaterPageRequest, { status: 500, code: "server_error" });
  const device = await openSyncedDevice(server);
  expect(device.getRecordsState().recordsById.size).toBe(100);

  server.setInterceptor(null);
  const restartedDevice = await restartDevice(server, device);
  await restartedDevice.syncNow();

  expect(restartedDevice.getRecordsState().recordsById.size).toBe(130);
  expect(server.requests.filter(isFeedRequest).map(isLaterPageRequest)).toEqual([false, true, true]);
});

test("a captive portal does not advance the cursor", async () => {
  const { server, device } = await startServerAndDevice();
  const record = server.addRecord(buildRecord());
  server.setMode("captivePortal");
  await device.syncNow();

  server.setMode("normal");
  await device.syncNow();

  expect(device.getView(record.id)).toBeDefined();
});

test("a download does not overwrite an unsent edit", async () => {
  const record = buildRecord();
  const { server, device } = await startServerAndDevice({ records: [record] });
  await device.editRecord(record.id, { notes: "mine" });
  server.addRecord({ ...record, firstName: "Ana", notes: "theirs", version: 2 });
  rejectRequests(server, isWriteRequest, { status: 429, code: "throttled" });

  await device.syncNow();

  expect(device.getView(record.id)).toMatchObject({ firstName: "Ana", notes: "mine", syncState: "queued" });
});

describe("a transport crew", () => {
  const [ownUnit, otherUnit] = [buildUnit(), buildUnit()];
  const user = buildUser({ roles: ["transport"], unitId: ownUnit.id });
  const record = buildRecord({ firstName: "Ana", unitId: ownUnit.id });

  test("loses a record that moves to another unit", async () => {
    const { server, device } = await startServerAndDevice({ user, records: [record] });

    server.addRecord({ ...record, unitId: otherUnit.id });
    await device.syncNow();

    expect(device.getView(record.id)).toBeUndefined();
  });

  test("can read such a record until its refused edit is discarded", async () => {
    const { server, device } = await startServerAndDevice({ user, records: [record] });
    await device.editRecord(record.id, { notes: "mine" });

    server.addRecord({ ...record, unitId: otherUnit.id });
    await device.syncNow();
    expect(device.getView(record.id)).toMatchObject({ firstName: "Ana", notes: "mine", syncState: "local" });
    await device.discardItem(device.getItems()[0].id);

    expect(device.getView(record.id)).toBeUndefined();
  });

  test("gets the profile and only the records of its new unit after scope_changed", async () => {
    const otherRecord = buildRecord({ unitId: otherUnit.id });
    const { server, device } = await startServerAndDevice({ user, records: [record, otherRecord] });
    server.addUser({ ...user, unitId: otherUnit.id });
    // A download from the start need not list the records that the user cannot see.
    server.setInterceptor(async (request, getResponse) => {
      const { status, body } = await getResponse();
      return { status, body: body.removedIds ? { ...body, removedIds: [] } : body };
    });

    await device.syncNow();

    expect([...device.getRecordsState().recordsById.keys()]).toEqual([otherRecord.id]);
    expect(device.getDirectory().user.unitId).toBe(otherUnit.id);
  });
});
