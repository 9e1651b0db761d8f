import {
  buildAssessment,
  buildIncident,
  buildNotification,
  buildRecord,
  buildStatusEvent,
} from "../../dev/testing/builders";
import { countInboxRecords, getHandoverAssessments, groupInboxRecords } from "./inbox";

const getTimestamp = (minute) => new Date(Date.UTC(2026, 0, 1, 12, minute)).toISOString();

test("groups records by status, and omits registered and discharged ones", () => {
  const statuses = ["registered", "awaiting_transport", "in_transport", "arrived", "received", "discharged"];
  const records = statuses.map((status) => buildRecord({ status, createdAt: getTimestamp(0) }));

  expect(groupInboxRecords(records, [])).toMatchObject({
    incoming: [{ status: "awaiting_transport" }, { status: "in_transport" }],
    arrived: [{ status: "arrived" }],
    received: [{ status: "received" }],
  });
});

test("orders incoming records by their notification or routing time, not by their pickup", () => {
  const notifiedRecord = buildRecord({
    status: "in_transport",
    notifications: [buildNotification({ sentAt: getTimestamp(1) })],
    statusEvents: [buildStatusEvent({ to: "in_transport", at: getTimestamp(3) })],
  });
  const routedRecord = buildRecord({
    status: "awaiting_transport",
    statusEvents: [buildStatusEvent({ to: "awaiting_transport", at: getTimestamp(2) })],
  });

  expect(groupInboxRecords([notifiedRecord, routedRecord], []).incoming).toEqual([
    routedRecord,
    notifiedRecord,
  ]);
});

describe("a record of a closed incident", () => {
  const closedIncident = buildIncident({ id: "closed-incident", status: "closed" });
  const incidents = [buildIncident(), closedIncident];
  const activeRecord = buildRecord({ status: "in_transport", createdAt: getTimestamp(1) });
  const closedRecord = buildRecord({
    incidentId: closedIncident.id,
    status: "in_transport",
    createdAt: getTimestamp(2),
  });
  const records = [closedRecord, activeRecord];

  test("is sorted after an older record of an active incident", () => {
    expect(groupInboxRecords(records, incidents).incoming).toEqual([activeRecord, closedRecord]);
  });

  test("is not counted", () => {
    expect(countInboxRecords(records, incidents)).toEqual({ incoming: 1, arrived: 0, received: 0 });
  });
});

test("selects the attached assessments and those made after the notification", () => {
  const assessments = [1, 2, 4].map((minute) => buildAssessment({ createdAt: getTimestamp(minute) }));
  const notification = buildNotification({ sentAt: getTimestamp(3), assessmentIds: [assessments[1].id] });

  expect(getHandoverAssessments(buildRecord({ assessments }), notification)).toEqual(assessments.slice(1));
});
