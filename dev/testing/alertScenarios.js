// The participants of one handover, and its record at each step.
import { randomUUID } from "node:crypto";

import { applyNotification, applyReply, applyStatusEvent } from "~/domain/handover";

import { buildFacility, buildNotification, buildRecord, buildStatusEvent, buildUser } from "./builders";

export const facility = buildFacility({ id: randomUUID(), name: "Mercy General" });
export const otherFacility = buildFacility({ id: randomUUID(), name: "St Luke's" });
export const sender = buildUser();
export const crew = buildUser({ id: randomUUID(), roles: ["transport"], unitId: randomUUID() });
export const receiver = buildUser({ id: randomUUID(), roles: ["receiver"], facilityId: facility.id });
export const otherReceiver = { ...receiver, id: randomUUID(), facilityId: otherFacility.id };

export function addNotification(record, { id: facilityId }) {
  const { id: recordId, incidentId, triage } = record;
  return applyNotification(
    record,
    buildNotification({ recordId, incidentId, triage, facilityId, unitId: crew.unitId }),
  );
}

export function addReply(record, status) {
  const notification = record.notifications.at(-1);
  const repliedAt = new Date().toISOString();
  return applyReply(record, notification.id, { ...notification, status, reply: "CT down", repliedAt });
}

function addStatusEvent(record, fields) {
  return applyStatusEvent(record, buildStatusEvent({ from: record.status, by: crew.id, ...fields }));
}

export function addArrival(record, { id: facilityId }) {
  return addStatusEvent(addStatusEvent(record, { to: "in_transport" }), { to: "arrived", facilityId });
}

export function buildNotifiedRecord(overrides) {
  return addNotification(buildRecord({ tagNumber: "T-1001", triage: "immediate", ...overrides }), facility);
}

export function buildUnannouncedRecord(overrides) {
  return addStatusEvent(buildRecord(overrides), { to: "awaiting_transport", facilityId: facility.id });
}
