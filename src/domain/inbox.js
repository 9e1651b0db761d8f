import { TRANSPORT_STATUSES } from "./enums";
import { getOpenNotification } from "./notifications";
import { getEffectiveStatusEvents } from "./status";

const STATUSES_BY_SECTION = {
  incoming: TRANSPORT_STATUSES,
  arrived: ["arrived"],
  received: ["received"],
};

export const INBOX_SECTIONS = Object.keys(STATUSES_BY_SECTION);

/**
 * Returns the `records` of each of INBOX_SECTIONS, newest first, with those of closed `incidents` last.
 * Other statuses are omitted.
 */
export function groupInboxRecords(records, incidents) {
  const compareRecords = (first, second) =>
    Number(isInClosedIncident(first, incidents)) - Number(isInClosedIncident(second, incidents)) ||
    getSectionEntryTime(second) - getSectionEntryTime(first);
  return Object.fromEntries(
    Object.entries(STATUSES_BY_SECTION).map(([section, statuses]) => [
      section,
      records.filter((record) => statuses.includes(record.status)).sort(compareRecords),
    ]),
  );
}

/** Returns the record count of each of INBOX_SECTIONS, without the read-only records of closed `incidents`. */
export function countInboxRecords(records, incidents) {
  const activeRecords = records.filter((record) => !isInClosedIncident(record, incidents));
  return Object.fromEntries(
    Object.entries(STATUSES_BY_SECTION).map(([section, statuses]) => [
      section,
      activeRecords.filter((record) => statuses.includes(record.status)).length,
    ]),
  );
}

export function isInClosedIncident(record, incidents) {
  return incidents.some(({ id, status }) => id === record.incidentId && status === "closed");
}

/** Returns when `record` entered its section, in milliseconds. A pickup does not change it. */
export function getSectionEntryTime(record) {
  const getEventTime = (status) => getEffectiveStatusEvents(record).findLast(({ to }) => to === status)?.at;
  const entryTime = isIncoming(record)
    ? (getOpenNotification(record)?.sentAt ?? getEventTime("awaiting_transport"))
    : getEventTime(record.status);
  return Date.parse(entryTime ?? record.createdAt);
}

export function isIncoming(record) {
  return STATUSES_BY_SECTION.incoming.includes(record.status);
}

/** Returns the assessments attached to `notification` or made after it; without one, all of them. */
export function getHandoverAssessments(record, notification) {
  if (!notification) return record.assessments;
  return record.assessments.filter(
    ({ id, createdAt }) =>
      notification.assessmentIds.includes(id) || Date.parse(createdAt) > Date.parse(notification.sentAt),
  );
}
