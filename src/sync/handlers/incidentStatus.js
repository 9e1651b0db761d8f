import { saveIncident } from "../local/incidents";
import { PRIORITY } from "../outbox/priorities";

const INCIDENT_CLOSURE = { entity: "incidentClosure", op: "upsert" };
const INCIDENT_REOPENING = { entity: "incidentReopening", op: "upsert" };

export function queueIncidentClosure(transaction, incident) {
  return queueIncidentItem(transaction, incident, INCIDENT_CLOSURE);
}

export function queueIncidentReopening(transaction, incident) {
  return queueIncidentItem(transaction, incident, INCIDENT_REOPENING);
}

const incidentStatusHandler = {
  queue: "events",
  isVoidWhenFailed: true,
  permanentErrorCodes: ["not_found"],
  getPriority: () => PRIORITY.urgent,
  storeResponse: (transaction, _item, incident) => saveIncident(transaction, incident),
};

/** @type {import(".").Handler} */
export const incidentClosureHandler = {
  ...INCIDENT_CLOSURE,
  ...incidentStatusHandler,
  isIncidentBarrier: true,
  applyToView: (incident, { createdAt }) =>
    incident && { ...incident, status: "closed", closedAt: incident.closedAt ?? createdAt },
  sendItem: (api, { id, incidentId }) => api.closeIncident({ incidentId, idempotencyKey: id }),
};

/** @type {import(".").Handler} */
export const incidentReopeningHandler = {
  ...INCIDENT_REOPENING,
  ...incidentStatusHandler,
  getProvidedKeys: (item) => [item.incidentId],
  applyToView: (incident) => incident && { ...incident, status: "active", closedAt: null },
  sendItem: (api, { id, incidentId }) => api.reopenIncident({ incidentId, idempotencyKey: id }),
};

function queueIncidentItem(transaction, { id, name }, itemType) {
  return transaction.addItem({ ...itemType, incidentId: id, recordId: null, subject: { name }, payload: {} });
}
