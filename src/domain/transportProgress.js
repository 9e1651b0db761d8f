import { RECORD_STATUSES, TRANSPORT_STATUSES } from "./enums";
import { getLatestNotification } from "./notifications";

export function isEnRoute({ status }) {
  return TRANSPORT_STATUSES.includes(status);
}

/**
 * Returns the notification whose reply still matters for `record`: the one to its destination, or the
 * diversion that left it without one. Returns null after arrival.
 */
export function getCurrentNotification(record) {
  const notification = getLatestNotification(record);
  if (!notification || notification.status === "cancelled" || !isEnRoute(record)) {
    return null;
  }
  return [notification.facilityId, null].includes(record.destinationFacilityId) ? notification : null;
}

export function getUpcomingStatuses({ status }) {
  return RECORD_STATUSES.slice(RECORD_STATUSES.indexOf(status) + 1);
}

/**
 * Returns the status events (`{event}`) and diverted notifications (`{diversion}`) of a record, oldest first.
 * The events keep the server's order, since their times come from different devices' clocks.
 */
export function getHistoryEntries({ statusEvents, notifications }) {
  const entries = statusEvents.map((event) => ({ event }));
  for (const diversion of notifications.filter(({ status }) => status === "diverted")) {
    const repliedAtMs = Date.parse(diversion.repliedAt);
    const index = entries.findIndex(({ event }) => event && Date.parse(event.at) >= repliedAtMs);
    entries.splice(index === -1 ? entries.length : index, 0, { diversion });
  }
  return entries;
}
