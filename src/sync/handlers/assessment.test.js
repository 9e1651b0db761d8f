import { buildRecord } from "../../../dev/testing/builders";
import {
  isFeedRequest,
  isWriteRequest,
  rejectRequests,
  restartDevice,
  startServerAndDevice,
} from "../../../dev/testing/devices";

const SERVER_ERROR = { status: 500, code: "server_error" };
const record = buildRecord();
const draft = { type: "trauma", answers: { gcs: 9 }, onsetTime: null };

async function startWithQueuedAssessment() {
  const { server, device } = await startServerAndDevice({ records: [record] });
  await device.createAssessments(record.id, [draft]);
  return { server, device };
}

test("shows a queued assessment after a restart", async () => {
  const { server, device } = await startWithQueuedAssessment();

  const restartedDevice = await restartDevice(server, device);

  expect(restartedDevice.getView(record.id)).toMatchObject({
    syncState: "queued",
    assessments: [{ ...draft, positive: true, createdByName: "Dana Whitfield" }],
  });
});

test("uploads the assessment of an unsent record with its original createdAt", async () => {
  const { server, device } = await startServerAndDevice();
  const recordId = await device.createRecord({});
  await device.createAssessments(recordId, [draft]);
  const [queuedAssessment] = device.getView(recordId).assessments;

  await device.syncNow();

  expect(server.getRecord(recordId).assessments).toEqual([queuedAssessment]);
});

test("keeps an acknowledged assessment in the view while the feed fails", async () => {
  const { server, device } = await startWithQueuedAssessment();
  rejectRequests(server, isFeedRequest, SERVER_ERROR);

  await device.syncNow();

  expect(device.getView(record.id)).toMatchObject({ syncState: "synced", assessments: [draft] });
});

test("shows an assessment once if the feed delivers it before the acknowledgement", async () => {
  const { server, device } = await startWithQueuedAssessment();
  server.setInterceptor((request, getResponse) => {
    const response = getResponse();
    return isWriteRequest(request) ? { status: 502 } : response;
  });

  await device.syncNow();
  await device.syncNow();

  const { revision, assessments } = server.getRecord(record.id);
  expect(assessments).toHaveLength(1);
  expect(device.getView(record.id)).toMatchObject({ syncState: "queued", revision, assessments });
});

test("uploads an assessment while an edit of its record is in conflict", async () => {
  const { server, device } = await startServerAndDevice({ records: [record] });
  await device.editRecord(record.id, { notes: "Local edit" });
  await device.createAssessments(record.id, [draft]);
  server.addRecord({ ...record, version: 2 });

  await device.syncNow();

  expect(device.getView(record.id).syncState).toBe("conflict");
  expect(server.getRecord(record.id).assessments).toMatchObject([draft]);
});

test("keeps a refused assessment in the outbox and out of the view", async () => {
  const { server, device } = await startWithQueuedAssessment();
  server.setMode("forbidden");

  await device.syncNow();

  expect(device.getItems()).toMatchObject([{ entity: "assessment", state: "failed" }]);
  expect(device.getView(record.id).assessments).toEqual([]);
});
