import { ApiError } from "~/network/errors";

/** The server lists a closed incident for the same period. */
const RETENTION_PERIOD_MS = 7 * 24 * 3_600_000;

/** Erases the incidents that closed more than RETENTION_PERIOD_MS ago. Uses no network. */
export async function eraseExpiredIncidents(localStore) {
  // Spares the periodic check a transaction.
  if (getExpiredIds(localStore.getState()).length === 0) return;
  await localStore.runTransaction((transaction) =>
    eraseIncidents(transaction, getExpiredIds(localStore.getState())),
  );
}

/**
 * Resolves with the ids of the stored incidents that are absent from `listedIncidents` because they
 * expired, possibly without this device seeing them close. An incident that a server restore lost is
 * also absent but must be retained, so the feed, which still serves an expired incident, decides.
 */
export async function findUnlistedExpiredIds({ api, localStore, listedIncidents }) {
  const { values, items } = localStore.getState();
  const unlistedIds = (values.incidents ?? [])
    .map(({ id }) => id)
    .filter((id) => !listedIncidents.some((listed) => listed.id === id) && !hasOutboxItems(items, id));
  const statuses = await Promise.all(unlistedIds.map((id) => downloadIncidentStatus(api, id)));
  return unlistedIds.filter((_, index) => statuses[index] === "closed");
}

/** Skips an incident that has outbox items. The photo library deletes the images of the removed records. */
export async function eraseIncidents(transaction, incidentIds) {
  for (const incidentId of incidentIds) {
    if (hasOutboxItems(transaction.getItems(), incidentId)) continue;
    await transaction.markIncidentStale(incidentId);
    await transaction.removeRecords(await transaction.getStaleRecordIds(incidentId));
    await transaction.saveValues(omitIncident(transaction.getValues(), incidentId));
  }
}

function getExpiredIds({ values, items }) {
  const closedBefore = Date.now() + values.clockOffsetMs - RETENTION_PERIOD_MS;
  return (values.incidents ?? [])
    .filter(({ status, closedAt }) => status === "closed" && Date.parse(closedAt) < closedBefore)
    .map(({ id }) => id)
    .filter((id) => !hasOutboxItems(items, id));
}

function hasOutboxItems(items, incidentId) {
  return items.some((item) => item.incidentId === incidentId);
}

/** Resolves with null if the server has no such incident for this user. */
async function downloadIncidentStatus(api, incidentId) {
  try {
    const { incident } = await api.getRecordFeed({ incidentId, cursor: null });
    return incident.status;
  } catch (error) {
    if (error instanceof ApiError && error.code === "not_found") return null;
    throw error;
  }
}

function omitIncident({ incidents, feeds, openIncidentId, facilityNotifications, raisedAlerts }, incidentId) {
  const isRetained = (entity) => entity.incidentId !== incidentId;
  return {
    incidents: incidents.filter(({ id }) => id !== incidentId),
    feeds: Object.fromEntries(Object.entries(feeds).filter(([id]) => id !== incidentId)),
    openIncidentId: openIncidentId === incidentId ? null : openIncidentId,
    facilityNotifications: facilityNotifications?.filter(isRetained) ?? null,
    raisedAlerts: raisedAlerts.filter(isRetained),
  };
}
