import { saveFeed, saveIncident } from "../local/incidents";
import { hasItemType } from "../outbox/items";
import { PRIORITY } from "../outbox/priorities";

const INCIDENT_CREATION = { entity: "incident", op: "upsert" };

export function buildIncidentCreation({ id, name, type, locationText = "", startedAt }) {
  return {
    ...INCIDENT_CREATION,
    incidentId: id,
    recordId: null,
    subject: { name },
    payload: { id, name, type, locationText, startedAt },
  };
}

export async function queueIncidentCreation(transaction, incident) {
  await transaction.addItem(buildIncidentCreation({ ...incident, startedAt: transaction.getTimestamp() }));
  // A new incident has no records, so it is usable without a first download.
  await saveFeed(transaction, incident.id, { cursor: null, resetReason: null });
}

export function isIncidentCreation(item) {
  return hasItemType(item, INCIDENT_CREATION);
}

/** @type {import(".").Handler} */
export const incidentCreationHandler = {
  ...INCIDENT_CREATION,
  queue: "events",
  getPriority: () => PRIORITY.urgent,
  getProvidedKeys: (item) => [item.incidentId],
  isDependant: (item, other) => other.incidentId === item.incidentId,

  applyToView: (incident, { payload }, { organisationId, partnerIds }) =>
    incident ?? {
      ...payload,
      status: "active",
      closedAt: null,
      organisationId,
      participantIds: [organisationId, ...partnerIds],
      capacities: [],
      arrivalReports: [],
    },

  sendItem: (api, { id, payload }) => api.createIncident({ incident: payload, idempotencyKey: id }),

  async storeResponse(transaction, _item, incident) {
    await saveIncident(transaction, incident);
    // A list that was requested before the creation lacks the incident.
    transaction.invalidateDownloads();
  },
};
