import { execFileSync } from "node:child_process";

import { openApiSession } from "../../dev/launcher/apiSession.mjs";
import { runServerTool } from "../../dev/launcher/processes.mjs";
import { createDatabase } from "../../dev/launcher/server.mjs";
import { ACCOUNTS, MERCY, ORGANISATIONS } from "../drill/participants";
import { getFacilityId } from "../drill/phoneActions";
import { buildJpegCapture } from "../support/buildJpegCapture";
import { createTestDatabase } from "../support/createTestDatabase";
import { openPhone } from "../support/openPhone";
import { startServer } from "../support/startServer";
import { waitForEmptyOutbox } from "../support/waitForEmptyOutbox";
import { waitForValue } from "../support/waitForValue";

const DISPLAY_NAMES = {
  supervisor: "Supervisor",
  medic: "Medic 1",
  outdatedMedic: "Medic 2",
  lateMedic: "Medic 3",
  crew: "Ambulance 1",
  receiver: MERCY,
};

const accounts = ACCOUNTS.filter(({ displayName }) => Object.values(DISPLAY_NAMES).includes(displayName));
const phones = {};
const incidentIds = {};
const recordIds = {};
let env;
let server;
let expectedRecords;

// The tests are consecutive steps of one restore.
describe("the server is restored from a backup", () => {
  beforeAll(async () => {
    env = createTestDatabase({ suiteName: "restore", organisations: ORGANISATIONS, accounts });
    server = await startServer(env);
    for (const [name, displayName] of Object.entries(DISPLAY_NAMES)) {
      const account = accounts.find((candidate) => candidate.displayName === displayName);
      phones[name] = await openPhone({ serverUrl: server.url, account });
    }

    await writeBeforeBackup();
    const dump = execFileSync("pg_dump", ["--format=custom", env.DATABASE_URL]);
    await writeAfterBackup();
    expectedRecords = await readServerRecords();
    await restoreServer(dump);
  });

  afterAll(async () => {
    await Promise.all(Object.values(phones).map((phone) => phone.close()));
    await server?.stop();
  });

  test("a crew and a receiver keep a record that they cannot create, also across a sign-out", async () => {
    for (const phone of [phones.crew, phones.receiver]) {
      await signInAfterRestore(phone);
      await phone.getAuthState().signOut();
      expect(phone.getAuthState().unsentCount).toBeGreaterThan(0);

      await phone.signIn();
      await phone.syncNow();
      await phone.openIncident(incidentIds.backedUp);

      await waitForValue(() => phone.getView(recordIds.received)?.status, "received");
      expect(phone.getItems()).toContainEqual(
        expect.objectContaining({ recordId: recordIds.received, lastError: "awaiting_restoration" }),
      );
    }
  });

  test("a phone restores an incident that is not open, and a later copy replaces it without a conflict", async () => {
    await signInAfterRestore(phones.outdatedMedic);
    await waitForValue(() => readServerTriage(recordIds.edited), "delayed");

    await signInAfterRestore(phones.medic);

    await waitForValue(() => readServerTriage(recordIds.edited), "immediate");
    expect(phones.medic.getItems().filter(({ state }) => state === "conflict")).toEqual([]);
  });

  test("a responder keeps a lost incident and its records as unsent items", () => {
    const { medic } = phones;

    expect(medic.getDirectory().incidents.map(({ id }) => id)).toContain(incidentIds.lost);
    expect(medic.getView(recordIds.released)).toMatchObject({ tagNumber: "T-5", status: "discharged" });
    expect(medic.getItems().map(({ recordId }) => recordId)).toContain(recordIds.released);
  });

  test("every lost write returns exactly once after a supervisor signs in", async () => {
    await Promise.all([phones.supervisor, phones.lateMedic].map(signInAfterRestore));
    await phones.medic.syncNow();

    await Promise.all(Object.values(phones).map(waitForEmptyOutbox));

    expect(expectedRecords).toHaveLength(5);
    expect(await readServerRecords()).toEqual(expectedRecords);
  });
});

async function writeBeforeBackup() {
  incidentIds.backedUp = await openNewIncident("Bus crash", Object.values(phones));
  recordIds.edited = await phones.medic.createRecord({ tagNumber: "T-1", triage: "minor" });
  recordIds.diverted = await phones.medic.createRecord({ tagNumber: "T-2" });
  await notifyFacility(recordIds.diverted);
  await syncPhones();
}

async function writeAfterBackup() {
  const { supervisor, medic, outdatedMedic, lateMedic, crew, receiver } = phones;
  await medic.editRecord(recordIds.edited, { triage: "delayed" });
  recordIds.assigned = await medic.createRecord({ tagNumber: "T-3" });
  await medic.editRecord(recordIds.assigned, { notes: "first" });
  await syncPhones();
  await Promise.all([outdatedMedic, lateMedic].map((phone) => phone.openIncident(null)));
  [outdatedMedic, lateMedic].forEach((phone) => phone.setConnected(false));

  await medic.editRecord(recordIds.edited, { triage: "immediate" });
  await medic.editRecord(recordIds.assigned, { notes: "second" });
  await medic.assignUnit(recordIds.assigned, crew.getDirectory().user.unitId);
  const [{ id: notificationId }] = receiver.getView(recordIds.diverted).notifications;
  await receiver.replyToNotification(recordIds.diverted, notificationId, {
    status: "diverted",
    reply: "CT down",
  });
  await handOverPatient();

  incidentIds.lost = await openNewIncident("Flood", [supervisor, medic]);
  recordIds.released = await medic.createRecord({ tagNumber: "T-5" });
  await medic.changeStatus(recordIds.released, { to: "discharged", disposition: "treated_released" });
  await syncPhones();
}

async function handOverPatient() {
  const { medic, crew, receiver } = phones;
  const recordId = await medic.createRecord({ tagNumber: "T-4" });
  recordIds.received = recordId;
  await medic.addPhoto(recordId, buildJpegCapture("ECG"));
  await medic.createAssessments(recordId, [{ type: "stroke", answers: {}, onsetTime: null }]);
  await waitForEmptyOutbox(medic);
  const notificationId = await notifyFacility(recordId, {
    unitId: crew.getDirectory().user.unitId,
    assessmentIds: medic.getView(recordId).assessments.map(({ id }) => id),
  });
  await syncPhones();
  await receiver.replyToNotification(recordId, notificationId, { status: "confirmed", reply: "Bay 2" });
  await crew.changeStatus(recordId, { to: "in_transport" });
  await crew.changeStatus(recordId, { to: "arrived" });
  await syncPhones();
  await receiver.changeStatus(recordId, { to: "received" });
  await syncPhones();
}

function notifyFacility(recordId, fields) {
  const { medic } = phones;
  return medic.notifyFacility(recordId, {
    facilityId: getFacilityId(medic, MERCY),
    etaMinutes: 10,
    ...fields,
  });
}

async function openNewIncident(name, participantPhones) {
  const incidentId = await phones.supervisor.createIncident({ name, type: "mci" });
  await syncPhones();
  for (const phone of participantPhones) await phone.openIncident(incidentId);
  return incidentId;
}

async function syncPhones() {
  await Promise.all(Object.values(phones).map(waitForEmptyOutbox));
  await Promise.all(Object.values(phones).map((phone) => phone.syncNow()));
}

async function restoreServer(dump) {
  Object.values(phones).forEach((phone) => phone.setConnected(false));
  await server.stop();
  createDatabase(env, { reset: true });
  execFileSync("pg_restore", ["--no-comments", "--dbname", env.DATABASE_URL], { input: dump });
  runServerTool("python", ["manage.py", "start_epoch"], { env, captureOutput: true });
  await server.restart();
}

/** Reconnects `phone`, and signs in once the server has rejected its former session. */
async function signInAfterRestore(phone) {
  phone.setConnected(true);
  await waitForValue(() => phone.getAuthState().signInError, "sessionEnded");
  await phone.signIn();
  await phone.syncNow();
}

async function readServerTriage(recordId) {
  return (await readServerRecords()).find(({ id }) => id === recordId).triage;
}

/** Omits what a restoration does not preserve: authors, counters and the server's own timestamps. */
async function readServerRecords() {
  const api = await openApiSession({ serverUrl: server.url, account: phones.supervisor.account });
  const incidents = await api.sendRequest("GET", "/incidents");
  const records = (await Promise.all(incidents.map(({ id }) => api.listRecords(id)))).flat();
  return records
    .sort((first, second) => first.tagNumber.localeCompare(second.tagNumber))
    .map((record) => ({
      ...pickFields(record, [
        "id",
        "tagNumber",
        "triage",
        "notes",
        "status",
        "destinationFacilityId",
        "unitId",
      ]),
      incident: pickFields(
        incidents.find(({ id }) => id === record.incidentId),
        ["id", "name", "startedAt"],
      ),
      assessments: record.assessments.map((item) => pickFields(item, ["id", "type", "createdAt"])),
      photos: record.photos.map((item) => pickFields(item, ["id", "caption", "takenAt"])),
      statusEvents: record.statusEvents.map((item) => pickFields(item, ["from", "to", "at", "disposition"])),
      notifications: record.notifications.map((item) =>
        pickFields(item, ["id", "sentAt", "assessmentIds", "status", "reply", "repliedAt"]),
      ),
    }));
}

function pickFields(source, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, source[name]]));
}
