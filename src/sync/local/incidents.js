import { requeueItem } from "../outbox/items";

/** Adds or replaces the server copy of `incident`, unless the stored copy has a higher revision. */
export async function saveIncident(transaction, incident) {
  const storedIncidents = transaction.getValues().incidents ?? [];
  const storedIncident = findIncident(storedIncidents, incident.id);
  if (storedIncident?.revision > incident.revision) return;

  const incidents = storedIncident
    ? storedIncidents.map((stored) => (stored.id === incident.id ? incident : stored))
    : [incident, ...storedIncidents];
  await transaction.saveValues({ incidents });
  await requeueItemsOfReopenedIncidents(transaction, [incident]);
}

/**
 * Replaces the stored list with `listedIncidents`. An unlisted incident is retained while it has outbox
 * items. `initialIncidents` is the list that was stored when the request began.
 */
export async function saveIncidentList(transaction, listedIncidents, initialIncidents) {
  const storedIncidents = transaction.getValues().incidents ?? [];
  const incidents = listedIncidents.map((listed) => {
    const stored = findIncident(storedIncidents, listed.id);
    // A response cannot predate a copy from before its request: a lower revision then means a server restore.
    const isStoredDuringRequest = stored?.revision !== findIncident(initialIncidents, listed.id)?.revision;
    return isStoredDuringRequest && stored?.revision > listed.revision ? stored : listed;
  });
  const retainedIds = new Set(transaction.getItems().map((item) => item.incidentId));
  incidents.forEach(({ id }) => retainedIds.delete(id));
  const retainedIncidents = storedIncidents.filter(({ id }) => retainedIds.has(id));
  await transaction.saveValues({ incidents: [...incidents, ...retainedIncidents] });
  await requeueItemsOfReopenedIncidents(transaction, incidents);
}

/** @param {{cursor: string | null, resetReason: string | null}} feed */
export function saveFeed(transaction, incidentId, feed) {
  return transaction.saveValues({ feeds: { ...transaction.getValues().feeds, [incidentId]: feed } });
}

function findIncident(incidents, incidentId) {
  return incidents.find(({ id }) => id === incidentId);
}

async function requeueItemsOfReopenedIncidents(transaction, incidents) {
  const activeIds = new Set(incidents.filter(({ status }) => status === "active").map(({ id }) => id));
  for (const item of transaction.getItems()) {
    if (item.lastError === "incident_closed" && activeIds.has(item.incidentId)) {
      await requeueItem(transaction, item);
    }
  }
}
