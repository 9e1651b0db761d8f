import { applyCapacityStatement } from "~/domain/capacity";
import { canCloseIncident, canCreateIncident, canStateCapacity } from "~/domain/permissions";

import { createErrorResponse } from "../http";
import { serializeIncident } from "../serializeIncident";
import { saveIncident } from "../state";
import { withIdempotency } from "../withIdempotency";

export const incidentRoutes = [
  { method: "GET", path: "/incidents", handle: listIncidents },
  { method: "POST", path: "/incidents", handle: withIdempotency(createIncident) },
  { method: "POST", path: "/incidents/{id}/close", handle: withIdempotency(closeIncident) },
  { method: "POST", path: "/incidents/{id}/reopen", handle: withIdempotency(reopenIncident) },
  { method: "PUT", path: "/incidents/{id}/capacity", handle: withIdempotency(putCapacity) },
];

export function canViewIncident(user, incident) {
  return user.roles.length > 0 && incident.participantIds.includes(user.organisationId);
}

/** Returns an error response, or null if `user` may write to the incident. */
export function checkIncidentWrite(state, user, incidentId, isPermitted) {
  const incident = state.incidents.get(incidentId);
  if (!incident || !canViewIncident(user, incident)) return createErrorResponse(404, "not_found");
  if (!isPermitted) return createErrorResponse(403, "permission_denied");
  return incident.status === "closed" ? createErrorResponse(403, "incident_closed") : null;
}

function listIncidents({ state, user }) {
  const incidents = [...state.incidents.values()].filter((incident) => canViewIncident(user, incident));
  return { status: 200, body: incidents.map((incident) => serializeIncident(state, user, incident)) };
}

function createIncident({ state, user, body }) {
  if (!canCreateIncident(user)) return createErrorResponse(403, "permission_denied");

  const incident = {
    id: body.id,
    name: body.name,
    type: body.type,
    locationText: body.locationText ?? "",
    status: "active",
    startedAt: body.startedAt ?? new Date().toISOString(),
    closedAt: null,
    organisationId: user.organisationId,
    participantIds: [user.organisationId, ...user.partnerIds],
    capacities: [],
    arrivalReports: [],
  };
  return { status: 201, body: serializeIncident(state, user, saveIncident(state, incident)) };
}

function putCapacity({ state, user, id, body }) {
  const errorResponse = checkIncidentWrite(state, user, id, canStateCapacity(user));
  if (errorResponse) return errorResponse;

  const statement = { ...body, facilityId: user.facilityId, statedByName: user.displayName };
  const incident = saveIncident(state, applyCapacityStatement(state.incidents.get(id), statement));
  return { status: 200, body: serializeIncident(state, user, incident) };
}

function closeIncident(context) {
  return updateIncident(context, { status: "closed", closedAt: new Date().toISOString() });
}

function reopenIncident(context) {
  return updateIncident(context, { status: "active", closedAt: null });
}

function updateIncident({ state, user, id }, fields) {
  const incident = state.incidents.get(id);
  if (!incident) return createErrorResponse(404, "not_found");
  if (!canCloseIncident(user, incident)) return createErrorResponse(403, "permission_denied");

  const savedIncident = saveIncident(state, { ...incident, ...fields });
  return { status: 200, body: serializeIncident(state, user, savedIncident) };
}
