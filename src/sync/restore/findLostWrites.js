import { getEffectiveStatusEvents } from "~/domain/status";

import { hasWrite } from "./lostWrites";

/** Returns `record` as its creation alone leaves it. */
export function removeHistory(record) {
  return {
    ...record,
    status: "registered",
    destinationFacilityId: null,
    unitId: null,
    assessments: [],
    photos: [],
    statusEvents: [],
    notifications: [],
  };
}

/**
 * Returns the writes that `storedRecord` has and `serverRecord` lacks, in an order that the server accepts.
 *
 * @returns {import("./lostWrites").LostWrite[]}
 */
export function findLostWrites(storedRecord, serverRecord) {
  const history = findLostHistory(storedRecord, serverRecord);
  const { unitId, revision, notifications, statusEvents } = storedRecord;
  const isStoredCopyNewer =
    history.length > 0 || serverRecord.unitId === null || revision > serverRecord.revision;
  if (unitId === null || !isStoredCopyNewer) return history;

  const formerUnitIds = [...notifications, ...statusEvents].map((handover) => handover.unitId);
  return [...history, { entity: "assignment", value: { unitId, formerUnitIds } }];
}

/** Omits the assignment. The remaining writes are append-only, so only a restore removes one. */
export function findLostHistory(storedRecord, serverRecord) {
  const writes = [
    ...storedRecord.assessments.map((value) => ({ entity: "assessment", value })),
    ...storedRecord.photos.map((value) => ({ entity: "photo", value })),
    ...getHandoverWrites(storedRecord),
  ];
  return writes.filter((write) => !hasWrite(serverRecord, write));
}

function getHandoverWrites(record) {
  const { notifications } = record;
  const replies = notifications
    .filter(({ status }) => status === "confirmed" || status === "diverted")
    .map((notification) => ({ ...notification, notificationId: notification.id }));
  const events = getEffectiveStatusEvents(record).filter((event) => !isSideEffect(event, notifications));
  return [
    ...notifications.map((value) => ({ entity: "notification", value, at: value.sentAt })),
    ...replies.map((value) => ({ entity: "reply", value, at: value.repliedAt })),
    ...events.map((value) => ({ entity: "statusEvent", value, at: value.at })),
  ].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

/** Tells whether the server logged the event for a notification or a diversion. */
function isSideEffect({ from, to, at }, notifications) {
  if (to !== "awaiting_transport") return false;
  return from !== "registered" || notifications.some(({ sentAt }) => Date.parse(sentAt) === Date.parse(at));
}
