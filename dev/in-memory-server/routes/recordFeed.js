import { canViewRecord } from "~/domain/permissions";

import { createErrorResponse } from "../http";
import { serializeIncident } from "../serializeIncident";
import { canViewIncident } from "./incidents";

const FIRST_PAGE_SIZE = 100;
const PAGE_SIZE = 1000;

export const recordFeedRoutes = [{ method: "GET", path: "/incidents/{id}/records", handle: getRecordFeed }];

function getRecordFeed({ state, user, id, query: { since, wait } }) {
  const incident = state.incidents.get(id);
  if (!incident || !canViewIncident(user, incident)) return createErrorResponse(404, "not_found");

  const scope = [...user.roles, user.unitId, user.facilityId].join("_");
  const [sinceRevision, cursorScope, epoch] = since ? since.split(".") : [0, scope, state.epoch];
  if (Number(epoch) !== state.epoch) return createErrorResponse(410, "server_restored");
  if (cursorScope !== scope) return createErrorResponse(410, "scope_changed");

  const changes = [...state.records.values(), ...state.deletedRecords.values()]
    .filter((record) => record.incidentId === id && record.revision > Number(sinceRevision))
    .sort((first, second) => first.revision - second.revision);
  const page = changes.slice(0, since ? PAGE_SIZE : FIRST_PAGE_SIZE);
  const isVisible = (record) => state.records.has(record.id) && canViewRecord(user, record);

  const body = {
    incident: serializeIncident(state, user, incident),
    records: page.filter(isVisible),
    removedIds: page.filter((record) => !isVisible(record)).map((record) => record.id),
    cursor: `${page.at(-1)?.revision ?? sinceRevision}.${scope}.${state.epoch}.${incident.revision}`,
    hasMore: changes.length > page.length,
  };
  // Like the real server without Redis, this one holds no request.
  return wait && body.cursor === since ? { status: 204 } : { status: 200, body };
}
