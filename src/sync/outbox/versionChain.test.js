import { buildRecord } from "../../../dev/testing/builders";
import {
  holdNextResponse,
  isWriteRequest,
  rejectRequests,
  startServerAndDevice,
} from "../../../dev/testing/devices";

const record = buildRecord();
const BOTH_EDITS = { firstName: "Ana", notes: "second", version: 3, syncState: "synced" };

async function startWithQueuedEdit() {
  const { server, device } = await startServerAndDevice({ records: [record] });
  await device.editRecord(record.id, { firstName: "Ana" });
  return { server, device };
}

test("each queued edit continues from its predecessor's response", async () => {
  const { device } = await startServerAndDevice();
  const id = await device.createRecord({});
  await device.editRecord(id, { firstName: "Ana" });
  await device.editRecord(id, { notes: "second" });

  await device.syncNow();

  expect(device.getView(id)).toMatchObject(BOTH_EDITS);
});

test("an edit after a lost response does not conflict", async () => {
  const { server, device } = await startWithQueuedEdit();
  server.setMode("loseResponses");
  await device.syncNow();
  await device.editRecord(record.id, { notes: "second" });

  server.setMode("normal");
  await device.syncNow();

  expect(device.getView(record.id)).toMatchObject(BOTH_EDITS);
});

test("an edit during an upload stays queued until its own acknowledgement", async () => {
  const { server, device } = await startWithQueuedEdit();
  const firstHold = holdNextResponse(server, isWriteRequest);
  const round = device.syncNow();
  const releaseFirstResponse = await firstHold;
  await device.editRecord(record.id, { notes: "second" });

  const secondHold = holdNextResponse(server, isWriteRequest);
  releaseFirstResponse();
  const releaseSecondResponse = await secondHold;
  expect(device.getView(record.id)).toMatchObject({ notes: "second", syncState: "queued" });
  releaseSecondResponse();
  await round;

  expect(device.getView(record.id)).toMatchObject(BOTH_EDITS);
});

test("an edit does not conflict with writes acknowledged while the editor was open", async () => {
  const { device } = await startServerAndDevice();
  const id = await device.createRecord({});
  await device.editRecord(id, { firstName: "Ana" });
  const displayedRecord = device.getView(id);
  await device.syncNow();

  await device.updateRecord(displayedRecord, { notes: "second" });
  await device.syncNow();

  expect(device.getView(id)).toMatchObject(BOTH_EDITS);
});

test("an edit conflicts with another user's edit that arrived while the editor was open", async () => {
  const { server, device } = await startWithQueuedEdit();
  const displayedRecord = device.getView(record.id);
  await device.syncNow();
  server.addRecord({ ...server.getRecord(record.id), notes: "theirs", version: 3 });
  await device.syncNow();

  await device.updateRecord(displayedRecord, { notes: "second" });
  await device.syncNow();

  expect(device.getView(record.id).syncState).toBe("conflict");
  expect(server.getRecord(record.id).notes).toBe("theirs");
});

test("a replayed response does not replace a newer server copy", async () => {
  const { server, device } = await startWithQueuedEdit();
  server.setMode("loseResponses");
  await device.syncNow();
  server.setMode("normal");
  server.addRecord({ ...server.getRecord(record.id), notes: "theirs", version: 3 });
  rejectRequests(server, isWriteRequest, { status: 429, code: "throttled" });
  await device.syncNow();

  server.setInterceptor(null);
  await device.syncNow();

  expect(device.getView(record.id)).toMatchObject({ notes: "theirs", version: 3, syncState: "synced" });
});
