import { getArrivalReports, getOpenArrivalReports, hasTagNumber } from "~/domain/arrivalReports";
import { isSenderOrCrew } from "~/domain/audience";
import { TRANSPORT_STATUSES } from "~/domain/enums";
import { getLatestNotification, getOpenNotification, needsDestination } from "~/domain/notifications";
import { canResolveArrivalReport, hasRole } from "~/domain/permissions";

import { getRedirection, getUnhandledDiversion, getUnplannedArrival } from "./planChanges";

/**
 * @typedef {object} Alert
 * @property {string} id Constant while the alert is true, so that it is raised once.
 * @property {string} type
 * @property {string | null} recordId Null for an arrival report, which names only a tag.
 * @property {string} incidentId
 * @property {string | null} tagNumber
 * @property {string} [triage]
 * @property {string} [facilityId]
 * @property {string} [reason]
 * @property {string} [errorCode]
 * @property {string} [occurredAt] Set if the alert needs no action. It is then raised only if it
 *   occurred after this device's first download.
 */

// Each rule returns the alerts that are true now. Of alerts raised together, the earlier rule's shows first.
const ALERT_RULES = [
  getDiversionAlerts,
  getRedirectionAlerts,
  getWalkInAlerts,
  getUnplannedArrivalAlerts,
  getIncomingAlerts,
  getRefusalAlerts,
  getCancellationAlerts,
  getRerouteAlerts,
];

const HANDOVER_ENTITIES = ["statusEvent", "notification", "reply", "arrivalReport", "arrivalResolution"];
const EXPECTED_STATUSES = [...TRANSPORT_STATUSES, "arrived"];

/**
 * @param {{user, incidents, records, formerNotifications, items, raisedAlerts}} context `incidents` are the
 *   views of the active incidents, `records` are their views that concern `user`, and `items` is the outbox.
 * @returns {Alert[]}
 */
export function getCurrentAlerts(context) {
  return ALERT_RULES.flatMap((getAlerts) => getAlerts(context));
}

function getDiversionAlerts({ user, records }) {
  return records.flatMap((record) => {
    const diversion = getUnhandledDiversion(user, record);
    if (!diversion || !isSenderOrCrew(user, record)) return [];
    return {
      ...getSubject(record),
      id: `diverted:${diversion.id}`,
      type: "diverted",
      facilityId: diversion.facilityId,
      reason: diversion.reply,
      occurredAt: needsDestination(record) ? undefined : diversion.repliedAt,
    };
  });
}

function getRedirectionAlerts({ user, records }) {
  return records.flatMap((record) => {
    const redirection = getRedirection(user, record);
    if (!redirection) return [];
    const { id, facilityId, deliveredAt: occurredAt } = redirection;
    return { ...getSubject(record), id: `redirected:${id}`, type: "redirected", facilityId, occurredAt };
  });
}

function getWalkInAlerts({ user, incidents }) {
  if (!canResolveArrivalReport(user)) return [];
  return incidents.flatMap((incident) =>
    getOpenArrivalReports(incident).map(({ id, tagNumber, facilityId }) => ({
      id: `walkIn:${id}`,
      type: "walkIn",
      recordId: null,
      incidentId: incident.id,
      tagNumber,
      facilityId,
    })),
  );
}

function getUnplannedArrivalAlerts({ user, records }) {
  return records.flatMap((record) => {
    const arrival = getUnplannedArrival(record);
    if (!arrival || !(isSenderOrCrew(user, record) || isReceiverAt(user, arrival.facilityId))) return [];
    // The author of an arrival knows where it was, but may not have seen a diversion.
    if (arrival.by === user.id && getLatestNotification(record)?.status !== "diverted") return [];
    return {
      ...getSubject(record),
      id: `unplannedArrival:${arrival.id}`,
      type: "unplannedArrival",
      facilityId: arrival.facilityId,
      occurredAt: record.status === "arrived" ? undefined : arrival.at,
    };
  });
}

function getIncomingAlerts({ user, incidents, records }) {
  return records.flatMap((record) => {
    const facilityId = record.destinationFacilityId;
    const isExpected = isReceiverAt(user, facilityId) && EXPECTED_STATUSES.includes(record.status);
    if (!isExpected || getUnplannedArrival(record)) return [];

    const notification = getOpenNotification(record);
    if (notification === null) {
      const type = isConfirmedWalkIn(record, incidents) ? "walkInConfirmed" : "unannounced";
      return { ...getSubject(record), id: `unannounced:${record.id}`, type, facilityId };
    }
    if (notification.status !== "pending") return [];
    return { ...getSubject(record), id: `incoming:${notification.id}`, type: "incoming" };
  });
}

function getRefusalAlerts({ items }) {
  return items
    .filter(({ entity, state }) => state === "failed" && HANDOVER_ENTITIES.includes(entity))
    .map(({ id, entity, recordId, incidentId, subject, payload, lastError }) => ({
      ...getSubject({ tagNumber: payload.tagNumber, ...subject, id: recordId, incidentId }),
      id: `refused:${id}`,
      type: "refused",
      entity,
      errorCode: lastError,
    }));
}

function getCancellationAlerts({ user, formerNotifications }) {
  return formerNotifications
    .filter(({ status, facilityId }) => status === "cancelled" && isReceiverAt(user, facilityId))
    .map((notification) => ({
      ...getSubject({ ...notification, id: notification.recordId }),
      id: `cancelled:${notification.id}`,
      type: "cancelled",
      occurredAt: notification.cancelledAt,
    }));
}

/** A patient without a notification leaves nothing to cancel, so the earlier alert is the only evidence. */
function getRerouteAlerts({ user, records, formerNotifications, raisedAlerts }) {
  const explainedIds = new Set([
    ...records.filter((record) => isReceiverAt(user, record.destinationFacilityId)).map(({ id }) => id),
    ...formerNotifications.map(({ recordId }) => recordId),
  ]);
  return raisedAlerts
    .filter(({ type, isAcknowledged }) => type === "unannounced" || (type === "rerouted" && !isAcknowledged))
    .filter(({ facilityId, recordId }) => isReceiverAt(user, facilityId) && !explainedIds.has(recordId))
    .map(({ isAcknowledged, ...alert }) => ({
      ...alert,
      id: `rerouted:${alert.recordId}`,
      type: "rerouted",
    }));
}

function isConfirmedWalkIn(record, incidents) {
  return getArrivalReports(incidents.find(({ id }) => id === record.incidentId)).some(
    ({ status, facilityId, tagNumber }) =>
      status === "confirmed" &&
      facilityId === record.destinationFacilityId &&
      hasTagNumber(record, tagNumber),
  );
}

function isReceiverAt(user, facilityId) {
  return hasRole(user, "receiver") && user.facilityId !== null && user.facilityId === facilityId;
}

function getSubject({ id, incidentId, tagNumber, duplicateTagNumber = null, triage }) {
  return { recordId: id, incidentId, tagNumber: tagNumber ?? duplicateTagNumber, triage };
}
