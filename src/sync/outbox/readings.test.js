import { normalizeVitals } from "~/domain/vitals";

import { buildIncident, buildRecord } from "../../../dev/testing/builders";
import { rejectRequests, startServerAndDevice, waitUntil } from "../../../dev/testing/devices";

const record = buildRecord({ triage: "minor", vitals: null });

const getReadings = ({ observations }) =>
  observations
    .filter(({ vitals }) => vitals)
    .map(({ at, triage, vitals }) => ({ at, triage, hr: vitals.hr }));

/** Saves each of `edits` at a distinct time, and resolves with the readings that the device shows. */
async function saveEdits(device, edits) {
  for (const fields of edits) {
    await device.editRecord(record.id, fields);
    const savedAt = Date.now();
    await waitUntil(() => Date.now() > savedAt);
  }
  return getReadings(device.getView(record.id));
}

async function startWithOfflineReadings() {
  const { server, device } = await startServerAndDevice({ records: [record] });
  const readings = await saveEdits(device, [
    { vitals: normalizeVitals({ hr: 90 }), notes: "first" },
    { vitals: normalizeVitals({ hr: 110 }), triage: "delayed" },
    { vitals: normalizeVitals({ hr: 130 }), triage: "immediate" },
  ]);
  expect(readings).toHaveLength(3);
  return { server, device, readings };
}

test("a resolved conflict uploads each reading with its time", async () => {
  const { server, device, readings } = await startWithOfflineReadings();
  server.addRecord({ ...record, notes: "theirs", version: 2 });
  await device.syncNow();

  await device.resolveConflict(record.id, device.getView(record.id).conflict.local);
  await device.syncNow();

  expect(getReadings(server.getRecord(record.id))).toEqual(readings);
});

test("a resolved conflict never uploads a triage that the user rejected", async () => {
  const { server, device, readings } = await startWithOfflineReadings();
  server.addRecord({ ...record, triage: "expectant", version: 2 });
  await device.syncNow();

  await device.resolveConflict(record.id, {
    ...device.getView(record.id).conflict.local,
    triage: "expectant",
  });
  await device.syncNow();

  const expectedReadings = readings.map((reading) => ({ ...reading, triage: "expectant" }));
  expect(getReadings(server.getRecord(record.id))).toEqual(expectedReadings);
});

test("readings from before and after a refusal upload when the incident is reopened", async () => {
  const { server, device, readings } = await startWithOfflineReadings();
  server.addIncident(buildIncident({ status: "closed" }));
  await device.syncNow();
  const lastReading = (await saveEdits(device, [{ vitals: normalizeVitals({ hr: 150 }) }])).at(-1);

  server.addIncident(buildIncident({ status: "active" }));
  await device.syncNow();

  expect(getReadings(server.getRecord(record.id))).toEqual([...readings, lastReading]);
});

test("correcting another field of a refused edit keeps each reading", async () => {
  const { server, device, readings } = await startWithOfflineReadings();
  rejectRequests(server, ({ body }) => body?.notes === "first", { status: 400, code: "validation_error" });
  await device.syncNow();

  await device.editRecord(record.id, { notes: "corrected" });
  await device.syncNow();

  expect(getReadings(server.getRecord(record.id))).toEqual(readings);
});
