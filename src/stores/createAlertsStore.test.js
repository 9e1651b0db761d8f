import { randomUUID } from "node:crypto";

import {
  addArrival,
  addNotification,
  addReply,
  buildNotifiedRecord,
  buildUnannouncedRecord,
  crew,
  facility,
  otherFacility,
  otherReceiver,
  receiver,
  sender,
} from "../../dev/testing/alertScenarios";
import { buildIncident, buildUser } from "../../dev/testing/builders";
import { restartDevice, startServerAndDevice, waitUntil } from "../../dev/testing/devices";

const otherResponder = buildUser({ id: randomUUID() });

const divertRecord = (record) => addReply(record, "diverted");
const confirmRecord = (record) => addReply(record, "confirmed");
const resendRecord = (record) => addNotification(record, facility);
const redirectRecord = (record) => addNotification(record, otherFacility);
const divertAndRedirectRecord = (record) => redirectRecord(divertRecord(record));
const addPlannedArrival = (record) => addArrival(record, facility);
const addArrivalElsewhere = (record) => addArrival(record, otherFacility);
const addArrivalAfterDiversion = (record) => addArrival(divertRecord(record), facility);

function addVoidedArrivalElsewhere(record) {
  const { statusEvents } = addArrivalElsewhere(record);
  const arrival = { ...statusEvents.at(-1), voidedAt: new Date().toISOString() };
  return { ...record, status: "in_transport", statusEvents: [...statusEvents.slice(0, -1), arrival] };
}

/** Transactions run in order, so an empty one ends after every queued evaluation of the rules. */
async function getAlertTypes(device) {
  await device.openIncident(buildIncident().id);
  return device.getAlerts().map(({ type }) => type);
}

async function startMonitoredDevice(user, record = buildNotifiedRecord()) {
  const { server, device } = await startServerAndDevice({ user, records: [record] });
  const onAlert = jest.fn();
  device.startMonitoring(onAlert);

  async function downloadChange(changeRecord) {
    server.addRecord(changeRecord(server.getRecord(record.id)));
    await device.syncNow();
  }

  return { server, device, record, onAlert, downloadChange };
}

test.each([
  ["a diversion", "the sender", ["diverted"], divertRecord, sender],
  ["a diversion", "the crew", ["diverted"], divertRecord, crew],
  ["a diversion", "another responder", [], divertRecord, otherResponder],
  ["a diversion", "the receiver", [], divertRecord, receiver],
  ["a diversion and a redirection", "the crew", ["diverted"], divertAndRedirectRecord, crew],
  ["a confirmation", "the receiver", [], confirmRecord, receiver],
  ["a resend", "the receiver", ["incoming"], resendRecord, receiver],
  ["a redirection", "the former receiver", ["cancelled"], redirectRecord, receiver],
  ["a redirection", "the new receiver", ["incoming"], redirectRecord, otherReceiver],
  ["a redirection", "the crew", ["redirected"], redirectRecord, crew],
  ["a redirection", "the sender", [], redirectRecord, sender],
  ["a redirection", "the crew that sent it", [], redirectRecord, { ...crew, id: sender.id }],
  ["a resend", "the crew", [], resendRecord, crew],
  ["a voided arrival elsewhere", "the sender", [], addVoidedArrivalElsewhere, sender],
  ["a planned arrival", "the sender", [], addPlannedArrival, sender],
  ["an arrival elsewhere", "the sender", ["unplannedArrival"], addArrivalElsewhere, sender],
  ["an arrival elsewhere", "its author", [], addArrivalElsewhere, crew],
  ["an arrival elsewhere", "the former receiver", ["cancelled"], addArrivalElsewhere, receiver],
  ["an arrival elsewhere", "the new receiver", ["unplannedArrival"], addArrivalElsewhere, otherReceiver],
  ["an arrival after a diversion", "its author", ["unplannedArrival"], addArrivalAfterDiversion, crew],
  ["an arrival after a diversion", "the receiver", ["unplannedArrival"], addArrivalAfterDiversion, receiver],
])("after %s, %s has the alerts %j", async (_change, _role, expectedTypes, changeRecord, user) => {
  const { device, downloadChange } = await startMonitoredDevice(user);

  await downloadChange(changeRecord);

  expect(await getAlertTypes(device)).toEqual(expectedTypes);
});

test.each([
  ["an unresolved diversion", ["diverted"], sender, divertRecord(buildNotifiedRecord())],
  ["a resolved diversion", [], sender, redirectRecord(divertRecord(buildNotifiedRecord()))],
  ["a pending notification", ["incoming"], receiver, buildNotifiedRecord()],
  ["a patient without a notification", ["unannounced"], receiver, buildUnannouncedRecord()],
  ["an earlier cancellation", [], receiver, redirectRecord(buildNotifiedRecord())],
])("a first download with %s raises %j", async (_name, expectedTypes, user, record) => {
  const { device } = await startMonitoredDevice(user, record);

  expect(await getAlertTypes(device)).toEqual(expectedTypes);
});

test("alerts the crew when a patient without a notification is redirected", async () => {
  const record = buildUnannouncedRecord({ unitId: crew.unitId });
  const { device, downloadChange } = await startMonitoredDevice(crew, record);

  await downloadChange(redirectRecord);

  expect(await getAlertTypes(device)).toEqual(["redirected"]);
});

test("alerts the receiver when a patient without a notification arrives elsewhere", async () => {
  const { device, downloadChange } = await startMonitoredDevice(receiver, buildUnannouncedRecord());

  await downloadChange(addArrivalElsewhere);

  expect(await getAlertTypes(device)).toEqual(["rerouted"]);
});

test.each([
  ["statusEvent", crew, (device, { id }) => device.changeStatus(id, { to: "in_transport" })],
  [
    "notification",
    sender,
    (device, { id }) =>
      device.notifyFacility(id, { facilityId: facility.id, etaMinutes: 5, unitId: null, assessmentIds: [] }),
  ],
  [
    "reply",
    receiver,
    (device, { id, notifications }) =>
      device.replyToNotification(id, notifications[0].id, { status: "confirmed" }),
  ],
])("a refused %s alerts its author", async (entity, user, queueWrite) => {
  const { server, device, record } = await startMonitoredDevice(user);
  server.setMode("forbidden");

  await queueWrite(device, record);
  await device.syncNow();

  expect(await getAlertTypes(device)).toContain("refused");
  expect(device.getAlerts()).toContainEqual(
    expect.objectContaining({ entity, errorCode: "permission_denied" }),
  );
});

test.each([
  ["another facility", "the sender", [], redirectRecord, sender],
  ["another facility", "the crew", ["diverted"], redirectRecord, crew],
  ["the same facility", "the crew", [], resendRecord, crew],
])(
  "notifying %s after a diversion leaves %s with %j",
  async (_facility, _role, expectedTypes, changeRecord, user) => {
    const { device, downloadChange } = await startMonitoredDevice(user, divertRecord(buildNotifiedRecord()));

    await downloadChange(changeRecord);

    expect(await getAlertTypes(device)).toEqual(expectedTypes);
  },
);

test("removes the alerts of a closed incident", async () => {
  const { server, device } = await startMonitoredDevice(receiver, buildUnannouncedRecord());

  server.addIncident(buildIncident({ status: "closed", closedAt: new Date().toISOString() }));
  await device.syncNow();

  expect(await getAlertTypes(device)).toEqual([]);
});

test("does not signal an alert again when its record changes", async () => {
  const { onAlert, downloadChange } = await startMonitoredDevice(receiver);

  await downloadChange((record) => ({ ...record, notes: "Stable" }));

  expect(onAlert).toHaveBeenCalledTimes(1);
});

test.each([
  ["an unacknowledged", ["incoming"], false],
  ["an acknowledged", [], true],
])("a restart with %s alert shows %j without a signal", async (_name, expectedTypes, isAcknowledged) => {
  const { server, device } = await startMonitoredDevice(receiver);
  await getAlertTypes(device);
  if (isAcknowledged) await device.acknowledgeAlerts([device.getAlerts()[0].id]);
  const onAlert = jest.fn();

  const restartedDevice = await restartDevice(server, device, { user: receiver });
  restartedDevice.startMonitoring(onAlert);
  await waitUntil(() => restartedDevice.getInbox().loadState === "ready");

  expect(await getAlertTypes(restartedDevice)).toEqual(expectedTypes);
  expect(onAlert).not.toHaveBeenCalled();
});
