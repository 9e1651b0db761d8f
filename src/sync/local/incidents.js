import { requeueItem } from "../outbox/items";

/** Adds or replaces the server copy of `incident`. */
export async function saveIncident(transaction, incident) {
  const storedIncidents = transaction.getValues().incidents ?? [];
  const incidents = storedIncidents.some(({ id }) => id === incident.id)
    ? storedIncidents.map((stored) => (stored.id === incident.id ? incident : stored))
    : [incident, ...storedIncidents];
  await transaction.saveValues({ incidents });
  await requeueItemsOfReopenedIncidents(transaction, [incident]);
}

/** Replaces the stored list. An unlisted incident is retained while it has outbox items. */
export async function saveIncidentList(transaction, incidents) {
  const retainedIds = new Set(transaction.getItems().map((item) => item.incidentId));
  incidents.forEach(({ id }) => retainedIds.delete(id));
  const retainedIncidents = transaction.getValues().incidents?.filter(({ id }) => retainedIds.has(id)) ?? [];
  await transaction.saveValues({ incidents: [...incidents, ...retainedIncidents] });
  await requeueItemsOfReopenedIncidents(transaction, incidents);
}

/** @param {{cursor: string | null, resetReason: string | null}} feed */
export function saveFeed(transaction, incidentId, feed) {
  return transaction.saveValues({ feeds: { ...transaction.getValues().feeds, [incidentId]: feed } });
}

async function requeueItemsOfReopenedIncidents(transaction, incidents) {
  const activeIds = new Set(incidents.filter(({ status }) => status === "active").map(({ id }) => id));
  for (const item of transaction.getItems()) {
    if (item.lastError === "incident_closed" && activeIds.has(item.incidentId)) {
      await requeueItem(transaction, item);
    }
  }
}
