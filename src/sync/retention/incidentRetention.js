import { saveFeed } from "../local/incidents";

/** The server lists a closed incident for the same period. */
const RETENTION_PERIOD_MS = 7 * 24 * 3_600_000;

/** Erases the incidents whose retention period has ended, except those with outbox items. Uses no network. */
export async function eraseExpiredIncidents(localStore) {
  // Spares the periodic check a transaction.
  if (getExpiredIds(localStore.getState()).length === 0) return;
  await localStore.runTransaction(async (transaction) => {
    for (const incidentId of getExpiredIds(localStore.getState()))
      await eraseIncident(transaction, incidentId);
  });
}

/**
 * Sets `retentionStartedAt` on the feed of each incident that is absent from `listedIncidents`, and clears it
 * on the others. Must precede `saveIncidentList`, which drops an unlisted incident and its `closedAt`.
 */
export async function updateRetentionPeriods(transaction, listedIncidents) {
  const { incidents, feeds } = transaction.getValues();
  for (const [incidentId, feed] of Object.entries(feeds)) {
    const hasIncidentId = ({ id }) => id === incidentId;
    const retentionStartedAt = listedIncidents.some(hasIncidentId)
      ? undefined
      : (feed.retentionStartedAt ?? incidents?.find(hasIncidentId)?.closedAt ?? transaction.getTimestamp());
    await saveFeed(transaction, incidentId, { ...feed, retentionStartedAt });
  }
}

function getExpiredIds({ values: { incidents, feeds, clockOffsetMs }, items }) {
  const isExpired = (startedAt) => Date.parse(startedAt) < Date.now() + clockOffsetMs - RETENTION_PERIOD_MS;
  const closedIds = (incidents ?? [])
    .filter(({ status, closedAt }) => status === "closed" && isExpired(closedAt))
    .map(({ id }) => id);
  const unlistedIds = Object.keys(feeds).filter((id) => isExpired(feeds[id].retentionStartedAt));
  return [...closedIds, ...unlistedIds].filter((id) => !items.some((item) => item.incidentId === id));
}

/** The photo library deletes the images of the removed records. */
async function eraseIncident(transaction, incidentId) {
  await transaction.markIncidentStale(incidentId);
  await transaction.removeRecords(await transaction.getStaleRecordIds(incidentId));
  await transaction.saveValues(omitIncident(transaction.getValues(), incidentId));
}

function omitIncident({ incidents, feeds, openIncidentId, facilityNotifications, raisedAlerts }, incidentId) {
  const isRetained = (entity) => entity.incidentId !== incidentId;
  return {
    incidents: incidents?.filter(({ id }) => id !== incidentId) ?? null,
    feeds: Object.fromEntries(Object.entries(feeds).filter(([id]) => id !== incidentId)),
    openIncidentId: openIncidentId === incidentId ? null : openIncidentId,
    facilityNotifications: facilityNotifications?.filter(isRetained) ?? null,
    raisedAlerts: raisedAlerts.filter(isRetained),
  };
}
