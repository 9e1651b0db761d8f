import { getUserAudienceIds, hasAudienceMember } from "~/domain/audience";
import { canViewRecord } from "~/domain/permissions";

export const changeRoutes = [
  { method: "GET", path: "/changes", handle: getChanges },
  { method: "GET", path: "/notifications", handle: listNotifications },
];

function getChanges({ state, user, query: { since, wait } }) {
  const records = [...state.records.values()].filter(
    (record) => record.revision > Number(since ?? 0) && hasAudienceMember(record, getUserAudienceIds(user)),
  );
  if (wait && since && records.length === 0) return { status: 204 };

  const incidentIds = [...new Set(records.map((record) => record.incidentId))];
  return { status: 200, body: { cursor: String(state.revision), incidentIds } };
}

function listNotifications({ state, user, query: { facilityId, recordId } }) {
  const isListed = (record, notification) =>
    recordId
      ? record.id === recordId && canViewRecord(user, record)
      : notification.facilityId === facilityId && user.facilityId === facilityId;

  const notifications = [...state.records.values()].flatMap((record) =>
    record.notifications
      .filter((notification) => isListed(record, notification))
      .map((notification) => ({
        ...notification,
        recordId: record.id,
        incidentId: record.incidentId,
        tagNumber: record.tagNumber,
      })),
  );
  notifications.sort((first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt));
  return { status: 200, body: notifications.reverse() };
}
