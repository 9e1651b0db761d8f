import { randomUUID } from "node:crypto";

import { applyStatusEvent } from "~/domain/handover";

import {
  addArrival,
  addReply,
  buildNotifiedRecord,
  crew,
  facility,
  otherFacility,
  otherReceiver,
} from "../../../dev/testing/alertScenarios";
import { buildIncident, buildRecord, buildStatusEvent, buildUser } from "../../../dev/testing/builders";
import { corruptRows } from "../../../dev/testing/deviceDatabase";
import {
  openSyncedDevice,
  rejectRequests,
  restartDevice,
  startServerAndDevice,
  waitUntil,
} from "../../../dev/testing/devices";

const TAG_NUMBER = "T-1001";
const incidentId = buildIncident().id;

const getReports = (device) => device.getDirectory().incidents[0].arrivalReports;
const addPickup = (record) =>
  applyStatusEvent(record, buildStatusEvent({ from: "awaiting_transport", to: "in_transport" }));

/** Completes the diversion's status event with the UUID and author that the API schema requires. */
function addDiversion(record) {
  const { statusEvents, ...divertedRecord } = addReply(record, "diverted");
  return {
    ...divertedRecord,
    statusEvents: statusEvents.map((event) => ({
      ...event,
      id: randomUUID(),
      by: crew.id,
      byName: crew.displayName,
    })),
  };
}

/** `otherFacility` has reported TAG_NUMBER, and the supervisor has downloaded the report. */
async function startReportedWalkIn(record = buildRecord({ tagNumber: TAG_NUMBER })) {
  const { server, device: receiver } = await startServerAndDevice({ user: otherReceiver, records: [record] });
  await receiver.reportArrival(incidentId, TAG_NUMBER);
  await receiver.syncNow();
  const supervisor = await openSyncedDevice(server, {
    user: buildUser({ id: randomUUID(), roles: ["supervisor"] }),
  });
  return { server, receiver, supervisor, recordId: record.id, reportId: getReports(supervisor)[0].id };
}

async function waitForAlerts(device) {
  device.startMonitoring(jest.fn());
  await waitUntil(() => device.getAlerts().length > 0);
  return device.getAlerts();
}

test("a report made offline survives a restart and uploads once", async () => {
  const { server, device } = await startServerAndDevice({ user: otherReceiver });
  await device.reportArrival(incidentId, " t-1001 ");
  await device.reportArrival(incidentId, TAG_NUMBER);

  const restartedDevice = await restartDevice(server, device, { user: otherReceiver });
  await restartedDevice.syncNow();

  expect(server.getIncident(incidentId).arrivalReports).toMatchObject([
    { tagNumber: TAG_NUMBER, facilityId: otherFacility.id, status: "open" },
  ]);
});

test("a refused report leaves the view and alerts its author", async () => {
  const { server, device } = await startServerAndDevice({ user: otherReceiver });
  server.setMode("forbidden");

  await device.reportArrival(incidentId, TAG_NUMBER);
  await device.syncNow();

  expect(getReports(device)).toEqual([]);
  expect(await waitForAlerts(device)).toMatchObject([{ type: "refused", tagNumber: TAG_NUMBER }]);
});

test("a supervisor has an alert until they resolve the report, offline too", async () => {
  const { supervisor, reportId } = await startReportedWalkIn();
  expect(await waitForAlerts(supervisor)).toMatchObject([{ type: "walkIn", tagNumber: TAG_NUMBER }]);

  await supervisor.dismissArrival(reportId);

  await waitUntil(() => supervisor.getAlerts().length === 0);
});

test.each([
  ["registered", buildRecord({ tagNumber: TAG_NUMBER, unitId: crew.unitId }), null],
  ["awaiting transport", buildNotifiedRecord(), null],
  ["diverted on scene", addDiversion(buildNotifiedRecord()), null],
  ["in transport", addPickup(buildNotifiedRecord()), crew.unitId],
  ["diverted in transport", addDiversion(addPickup(buildNotifiedRecord())), crew.unitId],
])(
  "a record that is %s arrives, with a unit only if that logged the pickup",
  async (_name, record, unitId) => {
    const { server, supervisor, reportId } = await startReportedWalkIn(record);

    await supervisor.confirmArrival(reportId, record.id);
    await supervisor.syncNow();

    const { statusEvents, ...arrivedRecord } = server.getRecord(record.id);
    const eventUnitIds = statusEvents.slice(record.statusEvents.length).map((event) => event.unitId);
    expect(arrivedRecord).toMatchObject({
      status: "arrived",
      destinationFacilityId: otherFacility.id,
      unitId,
    });
    expect(new Set(eventUnitIds)).toEqual(new Set([unitId]));
    expect(supervisor.getItems()).toEqual([]);
  },
);

test("a confirmation cancels the other facility's notification before it uploads", async () => {
  const { supervisor, reportId, recordId } = await startReportedWalkIn(buildNotifiedRecord());

  await supervisor.confirmArrival(reportId, recordId);

  expect(supervisor.getView(recordId).notifications).toMatchObject([
    { facilityId: facility.id, status: "cancelled", cancellationReason: "arrived_elsewhere" },
  ]);
});

test("a confirmation reaches the receiver", async () => {
  const { receiver, supervisor, reportId, recordId } = await startReportedWalkIn();

  await supervisor.confirmArrival(reportId, recordId);
  await supervisor.syncNow();
  await receiver.syncNow();

  expect(getReports(receiver)).toMatchObject([{ status: "confirmed" }]);
  expect(await waitForAlerts(receiver)).toMatchObject([{ type: "walkInConfirmed" }]);
});

test("a report is open again if the server refuses the arrival", async () => {
  const record = buildNotifiedRecord();
  const { server, supervisor, reportId } = await startReportedWalkIn(record);
  await supervisor.confirmArrival(reportId, record.id);
  server.addRecord(addArrival(record, facility));

  await supervisor.syncNow();

  expect(server.getIncident(incidentId).arrivalReports).toMatchObject([{ status: "open" }]);
  expect(getReports(supervisor)).toMatchObject([{ status: "open" }]);
});

test("a report is open again if the unsent arrival is corrupt", async () => {
  const { server, supervisor, reportId, recordId } = await startReportedWalkIn();
  await supervisor.confirmArrival(reportId, recordId);
  await corruptRows(supervisor, "outbox", { entity: "statusEvent" });
  const restartedDevice = await restartDevice(server, supervisor, { user: supervisor.getDirectory().user });

  await restartedDevice.syncNow();

  expect(server.getIncident(incidentId).arrivalReports).toMatchObject([{ status: "open" }]);
  expect(getReports(restartedDevice)).toMatchObject([{ status: "open" }]);
});

test("a confirmation does not upload before the arrival", async () => {
  const { server, supervisor, reportId, recordId } = await startReportedWalkIn();
  await supervisor.confirmArrival(reportId, recordId);
  rejectRequests(server, ({ path }) => path.endsWith("/status-events"), {
    status: 500,
    code: "server_error",
  });

  await supervisor.syncNow();

  expect(server.getIncident(incidentId).arrivalReports).toMatchObject([{ status: "open" }]);
});

test("discarding the arrival opens the report again", async () => {
  const { supervisor, reportId, recordId } = await startReportedWalkIn(addPickup(buildNotifiedRecord()));
  await supervisor.confirmArrival(reportId, recordId);

  await supervisor.discardItem(supervisor.getItems()[0].id);

  expect(getReports(supervisor)).toMatchObject([{ status: "open" }]);
});

test("a second tap queues nothing more", async () => {
  const { supervisor, reportId, recordId } = await startReportedWalkIn(addPickup(buildNotifiedRecord()));

  await Promise.all([
    supervisor.confirmArrival(reportId, recordId),
    supervisor.confirmArrival(reportId, recordId),
  ]);

  expect(supervisor.getItems().map(({ entity }) => entity)).toEqual(["statusEvent", "arrivalResolution"]);
});

test("confirming a record that has arrived at the reporting facility queues only the resolution", async () => {
  const { supervisor, reportId, recordId } = await startReportedWalkIn(
    addArrival(buildNotifiedRecord(), otherFacility),
  );

  await supervisor.confirmArrival(reportId, recordId);

  expect(supervisor.getItems().map(({ entity }) => entity)).toEqual(["arrivalResolution"]);
});

test("confirming a record that has arrived elsewhere rejects and queues nothing", async () => {
  const { supervisor, reportId, recordId } = await startReportedWalkIn(
    addArrival(buildNotifiedRecord(), facility),
  );

  await expect(supervisor.confirmArrival(reportId, recordId)).rejects.toThrow("from status arrived");

  expect(supervisor.getItems()).toEqual([]);
});
