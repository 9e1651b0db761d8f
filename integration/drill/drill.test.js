import { openApiSession } from "../../dev/launcher/apiSession.mjs";
import { createTestDatabase } from "../support/createTestDatabase";
import { downloadIncidentCsv } from "../support/downloadIncidentCsv";
import { openPhone } from "../support/openPhone";
import { startServer } from "../support/startServer";
import { waitForEmptyOutbox } from "../support/waitForEmptyOutbox";
import { waitForValue } from "../support/waitForValue";
import {
  ACCOUNTS,
  buildPatient,
  formatTag,
  getRange,
  LAKESHORE,
  MERCY,
  NORTHSIDE,
  ORGANISATIONS,
  ST_LUKES,
} from "./participants";
import { PHASES } from "./phases";
import { getIncident, getRecord, getRecords } from "./phoneActions";

const EXPECTED_COUNTS = {
  total: 60,
  byTriage: { immediate: 13, delayed: 15, minor: 29, expectant: 1, deceased: 2 },
  byStatus: { registered: 3, in_transport: 3, arrived: 1, received: 39, discharged: 14 },
  byFacility: { [MERCY]: 10, [ST_LUKES]: 10, [NORTHSIDE]: 11, [LAKESHORE]: 22 },
};

const EXPECTED_PATIENTS_BY_PHONE = {
  Supervisor: getRange(1, 60),
  "Medic 1": getRange(1, 60),
  "Medic 2": getRange(1, 60),
  "Medic 3": getRange(1, 60),
  "Medic 4": getRange(1, 60),
  "Ambulance 1": [1, 2],
  "Ambulance 2": [3, 4],
  "Ambulance 3": [5, 6],
  "Ambulance 4": [7, 8],
  "Ambulance 5": [9, 10],
  "Ambulance 6": [11, 12],
  "Ambulance 7": [13, 14, 15, 16],
  "Ambulance 8": [17, 18, 19],
  "Ambulance 9": [20, 21, 22],
  "Ambulance 10": [23, 24, 25],
  "Ambulance 11": [26, 27, 28],
  Bus: getRange(29, 50),
  [MERCY]: [...getRange(1, 6), 26, 27, 28, 52],
  [ST_LUKES]: [...getRange(7, 12), 23, 24, 25, 53],
  [NORTHSIDE]: [...getRange(13, 22), 51],
  [LAKESHORE]: getRange(29, 50),
};

const phones = {};
let server;
let supervisorApi;
let incidentId;

beforeAll(async () => {
  server = await startServer(
    createTestDatabase({ suiteName: "drill", organisations: ORGANISATIONS, accounts: ACCOUNTS }),
  );
  await Promise.all(
    ACCOUNTS.map(async (account) => {
      phones[account.displayName] = await openPhone({ serverUrl: server.url, account });
    }),
  );

  for (const runPhase of PHASES) await runPhase({ server, phones });

  await Promise.all(Object.values(phones).map(waitForEmptyOutbox));
  supervisorApi = await openApiSession({ serverUrl: server.url, account: phones.Supervisor.account });
  incidentId = getIncident(phones.Supervisor).id;
});

afterAll(() => Promise.all([server?.stop(), ...Object.values(phones).map((phone) => phone.close())]));

test("each phone holds the server's copy of exactly the patients that its user may see", async () => {
  const serverRecords = await supervisorApi.listRecords(incidentId);
  const getServerRecord = (number) => serverRecords.find(({ tagNumber }) => tagNumber === formatTag(number));

  for (const [name, phone] of Object.entries(phones)) {
    const expectedRecords = EXPECTED_PATIENTS_BY_PHONE[name].map(getServerRecord);
    const getPhoneRecords = () => sortByTag(getRecords(phone));
    const formatRevision = ({ tagNumber, revision }) => `${name} has ${tagNumber} at revision ${revision}`;

    await waitForValue(() => getPhoneRecords().map(formatRevision), expectedRecords.map(formatRevision));
    expect(getPhoneRecords()).toMatchObject(expectedRecords);
  }
});

test("each facility's inbox lists exactly its patients", async () => {
  for (const facility of [MERCY, ST_LUKES, NORTHSIDE, LAKESHORE]) {
    const getTags = () => sortByTag(phones[facility].getInbox().records).map(({ tagNumber }) => tagNumber);
    await waitForValue(getTags, EXPECTED_PATIENTS_BY_PHONE[facility].map(formatTag));
  }
});

test("the summary route reports the expected counts", async () => {
  const { people } = await supervisorApi.sendRequest("GET", `/incidents/${incidentId}/summary`);
  const facilityNames = new Map((await supervisorApi.listFacilities()).map(({ id, name }) => [id, name]));
  const facilityTotals = people.byFacility.map(({ facilityId, total }) => [
    facilityNames.get(facilityId),
    total,
  ]);

  expect({ ...people, byFacility: Object.fromEntries(facilityTotals) }).toMatchObject(EXPECTED_COUNTS);
});

test("the CSV export lists each patient once under their own tag, with the expected counts", async () => {
  const rows = await downloadIncidentCsv({
    serverUrl: server.url,
    account: phones.Supervisor.account,
    incidentId,
  });
  const expectedPatients = getRange(1, 60).map((number) => buildPatient(number));

  expect(rows).toMatchObject(
    expectedPatients.map(({ tagNumber, lastName }) => ({ Tag: tagNumber, "Last name": lastName })),
  );
  expect({
    total: rows.length,
    byTriage: countValues(rows.map((row) => row.Triage.toLowerCase())),
    byStatus: countValues(rows.map((row) => row.Status.toLowerCase().replace(" ", "_"))),
    byFacility: countValues(rows.map((row) => row.Destination).filter(Boolean)),
  }).toEqual(EXPECTED_COUNTS);
});

test("a merged record keeps the name that only one medic entered", () => {
  expect(getRecord(phones[NORTHSIDE], 15).firstName).toBe("Ana");
  expect(getRecord(phones[LAKESHORE], 45).firstName).toBe("Ben");
});

test("a crew sees a facility's whole load, which may exceed its capacity", async () => {
  const getCapacity = () => getIncident(phones["Ambulance 11"]).capacities[0];

  await waitForValue(() => getCapacity().load, { immediate: 6, delayed: 3, minor: 1 });
  expect(getCapacity()).toMatchObject({ immediate: 5, delayed: 10, minor: 20 });
});

test("a facility sees the outcome of its own arrival reports only", async () => {
  const getOutcomes = () =>
    sortByTag(getIncident(phones[ST_LUKES]).arrivalReports).map(
      ({ tagNumber, status }) => `${tagNumber} ${status}`,
    );

  await waitForValue(getOutcomes, ["T-1053 confirmed", "T-1099 dismissed"]);
});

test("no phone has an outbox item or a storage error", () => {
  for (const phone of Object.values(phones)) {
    expect(phone.getSyncState()).toMatchObject({ items: [], localError: null });
  }
});

test("the server answered no request with status 5xx", () => {
  expect(server.readLog()).toMatch(/HTTP\/1\.1" 201/);
  expect(server.readLog().match(/.*HTTP\/1\.1" 5\d\d/g)).toBeNull();
});

function sortByTag(entities) {
  return [...entities].sort((first, second) => first.tagNumber.localeCompare(second.tagNumber));
}

function countValues(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}
