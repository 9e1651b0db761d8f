import { randomUUID } from "node:crypto";

import { createApiClient } from "~/network/createApiClient";
import { NetworkError } from "~/network/errors";

import { buildFacility, buildIncident, buildRecord, buildUnit, buildUser } from "../testing/builders";
import { startInMemoryServer } from ".";

const incident = buildIncident();

let server;
let client;

beforeEach(async () => {
  server = await startInMemoryServer();
  server.addIncident(incident);
  const tokens = server.addUser(buildUser({ roles: ["supervisor"] }));
  client = createApiClient({ serverUrl: server.url, getAccessToken: () => tokens.access_token });
});

afterEach(() => server.close());

function putRecord(record, idempotencyKey = randomUUID()) {
  return client.putRecord({ record, idempotencyKey });
}

function getRecordFeed(cursor) {
  return client.getRecordFeed({ incidentId: incident.id, cursor });
}

test("lists the added facilities and units", async () => {
  const facility = server.addFacility(buildFacility());
  const unit = server.addUnit(buildUnit());

  expect(await client.listFacilities()).toEqual([facility]);
  expect(await client.listUnits()).toEqual([unit]);
});

test("lists a created incident", async () => {
  const newIncident = { id: randomUUID(), name: "Marathon", type: "event" };

  await client.createIncident({ incident: newIncident });

  expect(await client.listIncidents()).toMatchObject([incident, newIncident]);
});

test("replays a write whose response was lost, also through the batch route", async () => {
  const record = buildRecord({ version: 0 });
  server.setMode("loseResponses");
  await expect(putRecord(record, "item-1")).rejects.toThrow(NetworkError);
  server.setMode("normal");

  const results = await client.putRecordBatch([{ record, idempotencyKey: "item-1" }]);

  expect(results).toMatchObject([{ status: 201, body: { version: 1, revision: 1 } }]);
});

test.each([
  [{ version: 0 }, "version_conflict"],
  [{ tagNumber: " t-1001 " }, "duplicate_tag"],
  [{ vitals: { sbp: 120, dbp: 150 } }, "validation_error"],
])("refuses an update with %j as %s", async (fields, code) => {
  server.addRecord(buildRecord({ tagNumber: "T-1001" }));
  const record = server.addRecord(buildRecord());

  await expect(putRecord({ ...record, ...fields })).rejects.toMatchObject({ code });
});

test("refuses a field that the user's role cannot edit", async () => {
  const unitId = randomUUID();
  const { id: recordId } = server.addRecord(buildRecord());
  const record = await client.assignUnit({ recordId, unitId });
  server.addUser(buildUser({ roles: ["transport"], unitId }));

  await expect(putRecord({ ...record, triage: "minor" })).rejects.toMatchObject({ status: 403 });
  await expect(putRecord({ ...record, notes: "Stable" })).resolves.toMatchObject({ version: 2 });
});

test.each([
  ["offline", { name: "NetworkError" }],
  ["captivePortal", { name: "NetworkError" }],
  ["forbidden", { code: "permission_denied" }],
  ["conflict", { code: "version_conflict" }],
])("commits nothing in mode %s", async (mode, expectedError) => {
  const record = server.addRecord(buildRecord());
  server.setMode(mode);

  await expect(putRecord({ ...record, triage: "minor" })).rejects.toMatchObject(expectedError);
  expect(server.getRecords()).toEqual([record]);
});

test("still answers in slow mode", async () => {
  server.setMode("slow");

  expect(await client.listIncidents()).toEqual([incident]);
});

test("pages the record feed", async () => {
  const records = Array.from({ length: 101 }, () => server.addRecord(buildRecord()));

  const firstPage = await getRecordFeed();

  expect(firstPage.hasMore).toBe(true);
  expect(await getRecordFeed(firstPage.cursor)).toMatchObject({ records: [records[100]], hasMore: false });
});

test("reports a deleted record as removed", async () => {
  const { id: recordId } = server.addRecord(buildRecord());
  const { cursor } = await getRecordFeed();

  await client.deleteRecord({ recordId });

  expect(await getRecordFeed(cursor)).toMatchObject({ records: [], removedIds: [recordId] });
});

test.each([
  ["scope_changed", () => server.addUser(buildUser({ roles: ["transport"] }))],
  ["server_restored", () => server.restoreBackup([])],
])("rejects an outdated cursor as %s", async (code, invalidateCursor) => {
  const { cursor } = await getRecordFeed();
  invalidateCursor();

  await expect(getRecordFeed(cursor)).rejects.toMatchObject({ status: 410, code });
});
