// A group action is the ordinary write of each record, so these rules only combine the per-record ones.
import { PRE_ARRIVAL_STATUSES, RECORD_STATUSES } from "./enums";
import { isInClosedIncident } from "./inbox";
import { getOpenNotification } from "./notifications";
import { canNotify, canReply, hasFieldRole, hasRole } from "./permissions";
import { getAllowedTransitions } from "./status";

/** @typedef {"notify" | "route" | "depart" | "arrive" | "confirm" | "receive"} GroupAction */

/** The status that each transition action leads to. "route" sets a destination without a notification. */
export const STATUS_BY_ACTION = {
  route: "awaiting_transport",
  depart: "in_transport",
  arrive: "arrived",
  receive: "received",
};

/** Returns the action that leads to `status`, or undefined. */
export function getTransitionAction(status) {
  return Object.keys(STATUS_BY_ACTION).find((action) => STATUS_BY_ACTION[action] === status);
}

/** @returns {GroupAction[]} The actions that the roles of `user` offer for a selection. */
export function getGroupActions(user) {
  return [
    ...(hasFieldRole(user) || hasRole(user, "transport") ? ["notify", "depart", "arrive"] : []),
    ...(hasRole(user, "receiver") ? ["confirm", "receive"] : []),
  ];
}

/**
 * Splits `candidates` into the `records` that can take `action` and the `skipped` ones, as `{record, reason}`.
 * `context` is that of getSkipReason.
 */
export function planGroupAction(action, candidates, context) {
  const entries = candidates.map((record) => ({ record, reason: getSkipReason(action, record, context) }));
  return {
    records: entries.filter(({ reason }) => reason === null).map(({ record }) => record),
    skipped: entries.filter(({ reason }) => reason !== null),
  };
}

/**
 * Returns why `record` cannot take `action`, as a key under groupTransport:skipReason, or null.
 * With `groupUnitId` (a unit id or null), "notify" skips a record that is in transport with another unit,
 * so that a broad selection does not redirect a vehicle that has already left.
 */
export function getSkipReason(action, record, { user, incidents, groupUnitId = record.unitId }) {
  if (isInClosedIncident(record, incidents)) return "incidentClosed";
  if (action === "notify") return getNotificationSkipReason(user, record, groupUnitId);
  if (action === "confirm") return getConfirmationSkipReason(user, record);
  return getTransitionSkipReason(user, record, STATUS_BY_ACTION[action]);
}

/** Returns the value of `field` if all `records` have the same one, and otherwise null. */
export function getSharedValue(records, field) {
  const values = new Set(records.map((record) => record[field]));
  return values.size === 1 ? records[0][field] : null;
}

function getNotificationSkipReason(user, record, groupUnitId) {
  if (!PRE_ARRIVAL_STATUSES.includes(record.status)) return `already.${record.status}`;
  if (!canNotify(user, record)) return "forbidden";
  return record.status === "in_transport" && record.unitId !== groupUnitId ? "otherUnit" : null;
}

function getConfirmationSkipReason(user, record) {
  if (!canReply(user, record)) return "forbidden";
  const notification = getOpenNotification(record);
  if (notification === null) return "notNotified";
  return notification.status === "pending" ? null : "already.confirmed";
}

function getTransitionSkipReason(user, record, to) {
  const stepCount = RECORD_STATUSES.indexOf(to) - RECORD_STATUSES.indexOf(record.status);
  if (stepCount <= 0) return `already.${record.status}`;
  if (to !== "awaiting_transport" && record.destinationFacilityId === null) return "noDestination";
  if (stepCount > 1) return to === "arrived" ? "notDeparted" : "notArrived";
  return getAllowedTransitions(user, record).includes(to) ? null : "forbidden";
}
