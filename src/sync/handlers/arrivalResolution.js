import { resolveArrivalReport } from "~/domain/arrivalReports";

import { ARRIVAL_HANDLER_OPTIONS } from "./arrivalReport";

const ARRIVAL_RESOLUTION = { entity: "arrivalResolution", op: "upsert" };

/** `status` is confirmed or dismissed. */
export function queueArrivalResolution(transaction, { incident, report }, status) {
  return transaction.addItem({
    ...ARRIVAL_RESOLUTION,
    incidentId: incident.id,
    recordId: null,
    subject: { name: incident.name },
    payload: { reportId: report.id, tagNumber: report.tagNumber, status },
  });
}

/** @type {import(".").Handler} */
export const arrivalResolutionHandler = {
  ...ARRIVAL_RESOLUTION,
  ...ARRIVAL_HANDLER_OPTIONS,

  applyToView: (incident, { payload }) =>
    incident && resolveArrivalReport(incident, payload.reportId, payload.status),

  sendItem: (api, { id, incidentId, payload: { reportId, status } }) =>
    api.resolveArrivalReport({ incidentId, reportId, status, idempotencyKey: id }),
};
