import { addArrivalReport, findArrivalReport, resolveArrivalReport } from "~/domain/arrivalReports";
import { canReportArrival, canResolveArrivalReport } from "~/domain/permissions";

import { serializeIncident } from "../serializeIncident";
import { saveIncident } from "../state";
import { withIdempotency } from "../withIdempotency";
import { checkIncidentWrite } from "./incidents";

export const arrivalReportRoutes = [
  { method: "POST", path: "/incidents/{id}/arrival-reports", handle: withIdempotency(createReport) },
  { method: "POST", path: "/arrival-reports/{id}/resolution", handle: withIdempotency(resolveReport) },
];

function createReport({ state, user, id, body }) {
  const errorResponse = checkIncidentWrite(state, user, id, canReportArrival(user));
  if (errorResponse) return errorResponse;

  const report = { ...body, facilityId: user.facilityId, reportedByName: user.displayName, status: "open" };
  const incident = saveIncident(state, addArrivalReport(state.incidents.get(id), report));
  return { status: 201, body: serializeIncident(state, user, incident) };
}

function resolveReport({ state, user, id, body }) {
  const incident = [...state.incidents.values()].find((candidate) => findArrivalReport(candidate, id));
  const errorResponse = checkIncidentWrite(state, user, incident?.id, canResolveArrivalReport(user));
  if (errorResponse) return errorResponse;

  const savedIncident = saveIncident(state, resolveArrivalReport(incident, id, body.status));
  return { status: 200, body: serializeIncident(state, user, savedIncident) };
}
