import { buildRecord } from "../../../dev/testing/builders";
import {
  isFeedRequest,
  isWriteRequest,
  rejectRequests,
  startServerAndDevice,
} from "../../../dev/testing/devices";

const backupRecord = buildRecord({ firstName: "Ana", triage: "minor" });

describe.each([
  { version: 1, backupState: "lacks", backupRecords: [] },
  { version: 4, backupState: "lacks", backupRecords: [] },
  { version: 4, backupState: "holds at version 1", backupRecords: [backupRecord] },
])("a record of version $version that the restored server $backupState", ({ version, backupRecords }) => {
  const record = { ...backupRecord, triage: "immediate", version };

  async function startWithRestoredServer() {
    const { server, device } = await startServerAndDevice({ records: [record] });
    server.restoreBackup(backupRecords);
    return { server, device };
  }

  test("is uploaded again", async () => {
    const { server, device } = await startWithRestoredServer();

    await device.syncNow();

    expect(server.getRecord(record.id)).toMatchObject({ firstName: "Ana", triage: "immediate" });
    expect(device.getView(record.id)).toMatchObject({ ...server.getRecord(record.id), syncState: "synced" });
  });

  test.each([
    ["before", isFeedRequest],
    ["after", isWriteRequest],
  ])("keeps its fields and an edit that is uploaded %s the download", async (_order, isPostponed) => {
    const { server, device } = await startWithRestoredServer();
    await device.editRecord(record.id, { notes: "unsent" });
    rejectRequests(server, isPostponed, { status: 429, code: "throttled" });
    await device.syncNow();

    server.setInterceptor(null);
    await device.syncNow();

    expect(server.getRecord(record.id)).toMatchObject({
      firstName: "Ana",
      triage: "immediate",
      notes: "unsent",
    });
    expect(device.getItems()).toEqual([]);
  });

  test("is no conflict if another phone restores it first", async () => {
    const { server, device } = await startWithRestoredServer();
    server.setInterceptor((request, getResponse) => {
      if (isWriteRequest(request)) server.addRecord({ ...record, version: 2 });
      return getResponse();
    });

    await device.syncNow();

    expect(device.getView(record.id)).toMatchObject({ version: 2, syncState: "synced" });
  });
});

test("a record that an unsent edit recreates keeps its location", async () => {
  const location = { latitude: 30.27, longitude: -97.74, accuracy: 8 };
  const { server, device } = await startServerAndDevice({ records: [{ ...backupRecord, location }] });
  await device.editRecord(backupRecord.id, { notes: "unsent" });
  server.restoreBackup([]);
  rejectRequests(server, isFeedRequest, { status: 429, code: "throttled" });

  await device.syncNow();

  expect(server.getRecord(backupRecord.id)).toMatchObject({ notes: "unsent", location });
});

test("a record that the restored server still has is not uploaded", async () => {
  const { server, device } = await startServerAndDevice({ records: [backupRecord] });
  server.restoreBackup([backupRecord]);

  await device.syncNow();

  expect(server.requests.filter(isWriteRequest)).toEqual([]);
  expect(device.getView(backupRecord.id).syncState).toBe("synced");
});

test("an edit made since the restore conflicts with an older copy of a higher version", async () => {
  const olderRecord = { ...backupRecord, triage: "delayed", version: 4, updatedAt: "2026-05-01T10:00:00Z" };
  const newerRecord = { ...backupRecord, triage: "immediate", version: 2, updatedAt: "2026-05-01T11:00:00Z" };
  const { server, device } = await startServerAndDevice({ records: [olderRecord] });
  server.restoreBackup([backupRecord]);
  server.addRecord(newerRecord);

  await device.syncNow();

  expect(server.getRecord(backupRecord.id).triage).toBe("immediate");
  expect(device.getView(backupRecord.id).conflict).toMatchObject({
    local: { triage: "delayed" },
    server: { triage: "immediate" },
  });
});

describe("after edits since the restore have passed the stored version", () => {
  const buildObservation = (triage, at) => ({ triage, at, vitals: null, byName: "Medic 1" });
  const storedObservation = buildObservation("immediate", "2026-05-01T10:00:00Z");
  const laterObservation = buildObservation("delayed", "2026-05-01T11:00:00Z");

  function buildObservedRecord(version, observations) {
    const { triage, at } = observations.at(-1);
    return { ...backupRecord, version, observations, triage, updatedAt: at };
  }

  async function getViewAfterRestore(serverObservations) {
    const records = [buildObservedRecord(2, [storedObservation])];
    const { server, device } = await startServerAndDevice({ records });
    server.restoreBackup([backupRecord]);
    server.addRecord(buildObservedRecord(3, serverObservations));
    await device.syncNow();
    return device.getView(backupRecord.id);
  }

  test("a lost triage change is a conflict", async () => {
    const { conflict } = await getViewAfterRestore([laterObservation]);

    expect(conflict).toMatchObject({ local: { triage: "immediate" }, server: { triage: "delayed" } });
  });

  test("an outdated copy is replaced", async () => {
    const view = await getViewAfterRestore([storedObservation, laterObservation]);

    expect(view).toMatchObject({ triage: "delayed", syncState: "synced" });
  });
});
