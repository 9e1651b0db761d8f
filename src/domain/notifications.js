import { TRANSPORT_STATUSES } from "./enums";

const MINUTE_MS = 60_000;
const REPLY_TIMEOUT_MS = 10 * MINUTE_MS;

export function isNotificationOpen({ status }) {
  return status === "pending" || status === "confirmed";
}

/** Returns null if there is none. A notification that uploaded after a newer one is never the latest. */
export function getLatestNotification({ notifications }) {
  return notifications.findLast(({ cancellationReason }) => cancellationReason !== "superseded") ?? null;
}

/** Returns the record's only pending or confirmed notification, or null. */
export function getOpenNotification({ notifications }) {
  return notifications.findLast(isNotificationOpen) ?? null;
}

/** Returns the expected arrival time in epoch milliseconds. */
export function getDueTime({ sentAt, etaMinutes }) {
  return Date.parse(sentAt) + etaMinutes * MINUTE_MS;
}

export function needsDestination({ status, destinationFacilityId }) {
  return TRANSPORT_STATUSES.includes(status) && destinationFacilityId === null;
}

/** @returns {"notSent" | "pending" | "noResponse" | "confirmed" | "diverted" | "cancelled"} */
export function getReplyState({ status, deliveredAt }, currentTime) {
  if (status !== "pending") return status;
  if (deliveredAt === null) return "notSent";
  // The timeout starts at `deliveredAt`, because a facility cannot answer what is still in an outbox.
  return currentTime - Date.parse(deliveredAt) >= REPLY_TIMEOUT_MS ? "noResponse" : "pending";
}

export const PENDING_NOTIFICATION_FIELDS = {
  status: "pending",
  reply: null,
  repliedBy: null,
  repliedByName: null,
  repliedAt: null,
  cancelledAt: null,
  cancellationReason: null,
};

/** Returns the undelivered notification that `user` sends about `record` with the request `fields`. */
export function buildPendingNotification(user, record, fields) {
  return {
    ...fields,
    recordId: record.id,
    incidentId: record.incidentId,
    unitId: fields.unitId ?? record.unitId,
    sentBy: user.id,
    sentByName: user.displayName,
    deliveredAt: null,
    ...PENDING_NOTIFICATION_FIELDS,
  };
}
