import { isEntityList } from "../responses";

/** @typedef {import("../api").components["schemas"]} Schemas */

export function createIncidentCalls(callApi) {
  /** @returns {Promise<Schemas["Incident"]>} */
  const postAction = (action, { incidentId, idempotencyKey }) =>
    callApi({
      method: "post",
      url: `/incidents/${incidentId}/${action}`,
      idempotencyKey,
      isExpected: (body) => body?.id === incidentId,
    });

  return {
    /** @returns {Promise<Schemas["Incident"][]>} */
    listIncidents: () => callApi({ url: "/incidents", isExpected: isEntityList }),

    /**
     * @param {{incident: Schemas["IncidentRequest"], idempotencyKey: string}} options
     * @returns {Promise<Schemas["Incident"]>}
     */
    createIncident: ({ incident, idempotencyKey }) =>
      callApi({
        method: "post",
        url: "/incidents",
        data: incident,
        idempotencyKey,
        isExpected: (body) => body?.id === incident.id,
      }),

    /** @returns {Promise<Schemas["Incident"]>} */
    putCapacity: ({ incidentId, capacity, idempotencyKey }) =>
      callApi({
        method: "put",
        url: `/incidents/${incidentId}/capacity`,
        data: capacity,
        idempotencyKey,
        isExpected: (body) => body?.id === incidentId,
      }),

    closeIncident: (options) => postAction("close", options),
    reopenIncident: (options) => postAction("reopen", options),
  };
}
