// The effects of a status event, a notification and a reply on a record. Each apply function returns
// `record` itself for a write that is stale or already applied, so an echoed outbox item changes nothing.
import { PRE_ARRIVAL_STATUSES } from "./enums";
import { getOpenNotification, isNotificationOpen } from "./notifications";
import { getEffectiveStatusEvents, isValidTransition } from "./status";

export function isStatusEventStale(record, event) {
  return !isEventLogged(record, event) && !isEventApplicable(record, event);
}

export function applyStatusEvent(record, event) {
  if (isEventLogged(record, event) || !isEventApplicable(record, event)) return record;

  const movedRecord = logStatusEvent({ ...record, unitId: event.unitId ?? record.unitId }, event);
  if (event.to === "awaiting_transport") return setDestination(movedRecord, event, "redirected");
  if (event.to === "arrived") return setDestination(movedRecord, event, "arrived_elsewhere");
  return movedRecord;
}

export function isNotificationStale({ status }) {
  return !PRE_ARRIVAL_STATUSES.includes(status);
}

export function applyNotification(record, notification) {
  if (findNotification(record, notification.id) || isNotificationStale(record)) return record;

  const { id, facilityId, sentAt, sentBy, sentByName } = notification;
  if (isNotificationSuperseded(record, notification)) {
    return addNotification(record, { ...notification, ...buildCancellation("superseded", sentAt) });
  }

  const reason = record.destinationFacilityId === facilityId ? "resent" : "redirected";
  const notifiedRecord = {
    ...addNotification(cancelOpenNotification(record, reason, sentAt), notification),
    destinationFacilityId: facilityId,
    unitId: notification.unitId ?? record.unitId,
  };
  if (record.status !== "registered") return notifiedRecord;
  const event = { id, to: "awaiting_transport", at: sentAt, by: sentBy, byName: sentByName, facilityId };
  return logStatusEvent(notifiedRecord, event);
}

export function isReplyStale(record, notificationId, { status }) {
  const notification = findNotification(record, notificationId);
  if (notification.status === status) return false;
  return !isNotificationOpen(notification) || (status === "diverted" && isNotificationStale(record));
}

export function applyReply(record, notificationId, { status, reply, repliedBy, repliedByName, repliedAt }) {
  const notification = findNotification(record, notificationId);
  if (!notification || notification.status === status) return record;
  if (isReplyStale(record, notificationId, { status })) return record;

  const replyFields = { status, reply, repliedBy, repliedByName, repliedAt };
  const answeredRecord = updateNotification(record, notificationId, replyFields);
  if (status === "confirmed") return answeredRecord;

  const divertedRecord = { ...answeredRecord, destinationFacilityId: null };
  if (record.status === "awaiting_transport") return divertedRecord;
  return logStatusEvent(divertedRecord, {
    id: `${notificationId}/diversion`,
    to: "awaiting_transport",
    at: repliedAt,
    by: repliedBy,
    byName: repliedByName,
    facilityId: null,
  });
}

/** Brings `record` up to the server's copy of `notification`, unless the record has a later state of it. */
export function mergeNotification(record, notification) {
  if (!findNotification(record, notification.id)) {
    return isNotificationOpen(notification)
      ? applyNotification(record, notification)
      : addNotification(record, notification);
  }
  const isAnswered = notification.status === "confirmed" || notification.status === "diverted";
  return isAnswered ? applyReply(record, notification.id, notification) : record;
}

export function findNotification({ notifications }, notificationId) {
  return notifications.find(({ id }) => id === notificationId);
}

/** Tells whether someone sent a notification, or chose another destination, after `sentAt`. */
function isNotificationSuperseded(record, { sentAt, facilityId }) {
  const isLater = (timestamp) => Date.parse(timestamp) > Date.parse(sentAt);
  return (
    record.notifications.some((other) => isLater(other.sentAt)) ||
    getEffectiveStatusEvents(record).some(
      (event) => event.from === "registered" && event.facilityId !== facilityId && isLater(event.at),
    )
  );
}

/** Tells whether the record has `event` itself, even voided, or the same transition since the last diversion. */
function isEventLogged(record, { id, from, to, facilityId, disposition = null }) {
  const effectiveEvents = getEffectiveStatusEvents(record);
  const recentEvents = effectiveEvents.slice(effectiveEvents.findLastIndex(isDiversionEvent) + 1);
  return (
    record.statusEvents.some((logged) => logged.id === id) ||
    recentEvents.some(
      (logged) =>
        logged.from === from &&
        logged.to === to &&
        [null, logged.facilityId].includes(facilityId) &&
        logged.disposition === disposition,
    )
  );
}

function isEventApplicable(record, event) {
  const { status } = record;
  // A crew that never saw the diversion arrives from in_transport, which the record has since left.
  const isArrivalAfterDiversion =
    event.to === "arrived" &&
    status === "awaiting_transport" &&
    getEffectiveStatusEvents(record).some(isDiversionEvent);
  return isValidTransition(event) && (event.from === status || isArrivalAfterDiversion);
}

function isDiversionEvent({ from, to }) {
  return to === "awaiting_transport" && from !== "registered";
}

function logStatusEvent(record, fields) {
  const event = {
    from: record.status,
    disposition: null,
    voidedAt: null,
    voidedByName: null,
    voidReason: null,
    ...fields,
    recordId: record.id,
    unitId: record.unitId,
  };
  return { ...record, status: event.to, statusEvents: [...record.statusEvents, event] };
}

function setDestination(record, { facilityId, at }, cancellationReason) {
  if (facilityId === null || facilityId === record.destinationFacilityId) return record;
  return { ...cancelOpenNotification(record, cancellationReason, at), destinationFacilityId: facilityId };
}

function cancelOpenNotification(record, reason, cancelledAt) {
  const notification = getOpenNotification(record);
  return notification
    ? updateNotification(record, notification.id, buildCancellation(reason, cancelledAt))
    : record;
}

function buildCancellation(cancellationReason, cancelledAt) {
  return { status: "cancelled", cancellationReason, cancelledAt };
}

function addNotification(record, notification) {
  return { ...record, notifications: [...record.notifications, notification] };
}

function updateNotification(record, notificationId, fields) {
  const notifications = record.notifications.map((notification) =>
    notification.id === notificationId ? { ...notification, ...fields } : notification,
  );
  return { ...record, notifications };
}
