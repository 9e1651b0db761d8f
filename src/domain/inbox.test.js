import {
  buildAssessment,
  buildNotification,
  buildRecord,
  buildStatusEvent,
} from "../../dev/testing/builders";
import { getHandoverAssessments, groupInboxRecords } from "./inbox";

const getTimestamp = (minute) => new Date(Date.UTC(2026, 0, 1, 12, minute)).toISOString();

test("groups records by status, and omits registered and discharged ones", () => {
  const statuses = ["registered", "awaiting_transport", "in_transport", "arrived", "received", "discharged"];
  const records = statuses.map((status) => buildRecord({ status, createdAt: getTimestamp(0) }));

  expect(groupInboxRecords(records)).toMatchObject({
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

  expect(groupInboxRecords([notifiedRecord, routedRecord]).incoming).toEqual([routedRecord, notifiedRecord]);
});

test("selects the attached assessments and those made after the notification", () => {
  const assessments = [1, 2, 4].map((minute) => buildAssessment({ createdAt: getTimestamp(minute) }));
  const notification = buildNotification({ sentAt: getTimestamp(3), assessmentIds: [assessments[1].id] });

  expect(getHandoverAssessments(buildRecord({ assessments }), notification)).toEqual(assessments.slice(1));
});
