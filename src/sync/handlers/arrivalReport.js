import { addArrivalReport } from "~/domain/arrivalReports";

import { saveIncident } from "../local/incidents";
import { PRIORITY } from "../outbox/priorities";

const ARRIVAL_REPORT = { entity: "arrivalReport", op: "upsert" };

export const ARRIVAL_HANDLER_OPTIONS = {
  isVoidWhenFailed: true,
  permanentErrorCodes: ["validation_error", "not_found"],
  getPriority: () => PRIORITY.urgent,
  storeResponse: (transaction, _item, incident) => saveIncident(transaction, incident),
};

export function queueArrivalReport(transaction, incident, { id, tagNumber }) {
  return transaction.addItem({
    ...ARRIVAL_REPORT,
    incidentId: incident.id,
    recordId: null,
    subject: { name: incident.name },
    payload: { id, tagNumber, reportedAt: transaction.getTimestamp() },
  });
}

/** @type {import(".").Handler} */
export const arrivalReportHandler = {
  ...ARRIVAL_REPORT,
  ...ARRIVAL_HANDLER_OPTIONS,
  queue: "arrivalReports",
  getProvidedKeys: ({ payload }) => [payload.id],

  applyToView: (incident, { payload }, { facilityId, displayName }) =>
    incident &&
    addArrivalReport(incident, { ...payload, facilityId, reportedByName: displayName, status: "open" }),

  sendItem: (api, { id, incidentId, payload }) =>
    api.createArrivalReport({ incidentId, report: payload, idempotencyKey: id }),
};
