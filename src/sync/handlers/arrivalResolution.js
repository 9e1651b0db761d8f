import { resolveArrivalReport } from "~/domain/arrivalReports";

import { ARRIVAL_HANDLER_OPTIONS } from "./arrivalReport";

const ARRIVAL_RESOLUTION = { entity: "arrivalResolution", op: "upsert" };

/**
 * `status` is confirmed or dismissed. `arrivalItemId` is the unsent status event that makes a confirmation
 * true: the resolution waits for that item, and is withdrawn if the item fails or is discarded.
 */
export function queueArrivalResolution(transaction, { incident, report, arrivalItemId }, status) {
  return transaction.addItem({
    ...ARRIVAL_RESOLUTION,
    incidentId: incident.id,
    recordId: null,
    subject: { name: incident.name },
    payload: { reportId: report.id, tagNumber: report.tagNumber, status, arrivalItemId },
  });
}

/** @type {import(".").Handler} */
export const arrivalResolutionHandler = {
  ...ARRIVAL_RESOLUTION,
  ...ARRIVAL_HANDLER_OPTIONS,
  // In the reports' queue, a waiting confirmation would delay the user's own reports.
  queue: "arrivalResolutions",
  getRequiredKeys: ({ payload }) => [payload.reportId, payload.arrivalItemId],

  applyToView: (incident, { payload }) =>
    incident && resolveArrivalReport(incident, payload.reportId, payload.status),

  sendItem: (api, { id, incidentId, payload: { reportId, status } }) =>
    api.resolveArrivalReport({ incidentId, reportId, status, idempotencyKey: id }),
};
