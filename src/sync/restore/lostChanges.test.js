import { buildAssessment, buildNotification, buildRecord, buildUser } from "../../../dev/testing/builders";
import {
  isFeedRequest,
  isWriteRequest,
  rejectRequests,
  startServerAndDevice,
} from "../../../dev/testing/devices";

const backupRecord = buildRecord();
const assessment = buildAssessment({ recordId: backupRecord.id });
const record = { ...backupRecord, assessments: [assessment] };
const THROTTLED = { status: 429, code: "throttled" };

/** The first round uploads the lost writes, and the second downloads their result. */
async function completeRestoration({ server, device }) {
  server.setInterceptor(null);
  await device.syncNow();
  await device.syncNow();
}

test.each([
  ["lacks", []],
  ["holds", [backupRecord]],
])("restores an assessment after an early edit of a record that the backup %s", async (_state, backup) => {
  const { server, device } = await startServerAndDevice({ records: [record] });
  server.restoreBackup(backup);
  await device.editRecord(record.id, { notes: "unsent" });
  rejectRequests(server, isFeedRequest, THROTTLED);
  await device.syncNow();

  await completeRestoration({ server, device });

  expect(server.getRecord(record.id).assessments).toMatchObject([{ id: assessment.id }]);
  expect(device.getItems()).toEqual([]);
});

test("keeps a lost assessment if a second restore precedes its upload", async () => {
  const { server, device } = await startServerAndDevice({ records: [record] });
  server.restoreBackup([backupRecord]);
  rejectRequests(server, isWriteRequest, THROTTLED);
  await device.syncNow();
  server.restoreBackup([]);
  await device.syncNow();

  await completeRestoration({ server, device });

  expect(server.getRecord(record.id).assessments).toMatchObject([{ id: assessment.id }]);
  expect(device.getItems()).toEqual([]);
});

test("replaces an older copy that another phone restores during the upload", async () => {
  const latestRecord = buildRecord({ triage: "immediate", version: 3, updatedAt: "2026-05-01T11:00:00Z" });
  const olderRecord = { ...latestRecord, triage: "minor", version: 1, updatedAt: "2026-05-01T10:00:00Z" };
  const { server, device } = await startServerAndDevice({ records: [latestRecord] });
  server.restoreBackup([]);
  server.setInterceptor((request, getResponse) => {
    if (isWriteRequest(request) && !server.getRecord(olderRecord.id)) server.addRecord(olderRecord);
    return getResponse();
  });

  await device.syncNow();

  expect(server.getRecord(latestRecord.id).triage).toBe("immediate");
  expect(device.getItems()).toEqual([]);
});

test("shows a receiver a triage category that was set after the lost one", async () => {
  const { facilityId } = buildNotification();
  const user = buildUser({ roles: ["receiver"], facilityId });
  const incomingRecord = buildRecord({ status: "awaiting_transport", destinationFacilityId: facilityId });
  const lostRecord = { ...incomingRecord, triage: "minor", version: 4, updatedAt: "2026-05-01T10:00:00Z" };
  const { server, device } = await startServerAndDevice({ user, records: [lostRecord] });
  server.restoreBackup([incomingRecord]);
  server.addRecord({ ...incomingRecord, triage: "immediate", version: 2, updatedAt: "2026-05-01T11:00:00Z" });

  await device.syncNow();

  expect(device.getView(lostRecord.id).triage).toBe("immediate");
  expect(device.getItems()).toMatchObject([{ lastError: "awaiting_restoration" }]);
});
