/** @typedef {import("../api").components["schemas"]} Schemas */

export function createArrivalReportCalls(callApi) {
  /** @returns {Promise<Schemas["Incident"]>} */
  const postForIncident = (incidentId, request) =>
    callApi({ ...request, method: "post", isExpected: (body) => body?.id === incidentId });

  return {
    createArrivalReport: ({ incidentId, report, idempotencyKey }) =>
      postForIncident(incidentId, {
        url: `/incidents/${incidentId}/arrival-reports`,
        data: report,
        idempotencyKey,
      }),

    resolveArrivalReport: ({ incidentId, reportId, status, idempotencyKey }) =>
      postForIncident(incidentId, {
        url: `/arrival-reports/${reportId}/resolution`,
        data: { status },
        idempotencyKey,
      }),
  };
}
