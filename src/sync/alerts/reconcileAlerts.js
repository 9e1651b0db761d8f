/**
 * Returns `newAlerts`, those of `currentAlerts` to raise now, and the next `raisedAlerts`: the new ones
 * first, without those that are no longer true.
 */
export function reconcileAlerts({ raisedAlerts, firstSyncedAt }, currentAlerts) {
  const raisedIds = new Set(raisedAlerts.map(({ id }) => id));
  const currentAlertsById = new Map(currentAlerts.map((alert) => [alert.id, alert]));

  const newAlerts = currentAlerts
    .filter(({ id }) => !raisedIds.has(id))
    .filter(({ occurredAt }) => !occurredAt || Date.parse(occurredAt) >= Date.parse(firstSyncedAt))
    .map((alert) => ({ ...alert, isAcknowledged: false }));
  const retainedAlerts = raisedAlerts
    .filter(({ id }) => currentAlertsById.has(id))
    .map(({ id, isAcknowledged }) => ({ ...currentAlertsById.get(id), isAcknowledged }));

  return { newAlerts, raisedAlerts: [...newAlerts, ...retainedAlerts] };
}
