import { canCreateIncident } from "~/domain/permissions";

import { createErrorResponse } from "../http";
import { withIdempotency } from "../withIdempotency";

export const incidentRoutes = [
  { method: "GET", path: "/incidents", handle: listIncidents },
  { method: "POST", path: "/incidents", handle: withIdempotency(createIncident) },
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
