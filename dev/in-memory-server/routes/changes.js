import { getUserAudienceIds, hasAudienceMember } from "~/domain/audience";
import { canViewRecord, hasRole } from "~/domain/permissions";

export const changeRoutes = [
  { method: "GET", path: "/changes", handle: getChanges },
  { method: "GET", path: "/notifications", handle: listNotifications },
];

function getChanges({ state, user, query: { since, wait } }) {
  const [sinceRevision, sinceReportCount] = (since ?? "0.0").split(".").map(Number);
  const records = [...state.records.values()].filter(
    (record) => record.revision > sinceRevision && hasAudienceMember(record, getUserAudienceIds(user)),
  );
  const reportIncidentIds = getReportIncidentIds(state, user);
  const incidentIds = [
    ...new Set([
      ...records.map((record) => record.incidentId),
      ...(reportIncidentIds.length > sinceReportCount ? reportIncidentIds : []),
    ]),
  ];
  if (wait && since && incidentIds.length === 0) return { status: 204 };

  return { status: 200, body: { cursor: `${state.revision}.${reportIncidentIds.length}`, incidentIds } };
}

/** Returns the incident id of each arrival report that alerts `user`. */
function getReportIncidentIds(state, user) {
  if (!hasRole(user, "supervisor")) return [];
  return [...state.incidents.values()].flatMap(({ id, arrivalReports }) => arrivalReports.map(() => id));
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
