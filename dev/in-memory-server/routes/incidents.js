import { canCloseIncident, canCreateIncident } from "~/domain/permissions";

import { createErrorResponse } from "../http";
import { withIdempotency } from "../withIdempotency";

export const incidentRoutes = [
  { method: "GET", path: "/incidents", handle: listIncidents },
  { method: "POST", path: "/incidents", handle: withIdempotency(createIncident) },
  { method: "POST", path: "/incidents/{id}/close", handle: withIdempotency(closeIncident) },
  { method: "POST", path: "/incidents/{id}/reopen", handle: withIdempotency(reopenIncident) },
];

export function canViewIncident(user, incident) {
  return user.roles.length > 0 && incident.participantIds.includes(user.organisationId);
}

function listIncidents({ state, user }) {
  const incidents = [...state.incidents.values()].filter((incident) => canViewIncident(user, incident));
  return { status: 200, body: incidents };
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
  };
  state.incidents.set(incident.id, incident);
  return { status: 201, body: incident };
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

  state.incidents.set(id, { ...incident, ...fields });
  return { status: 200, body: state.incidents.get(id) };
}
