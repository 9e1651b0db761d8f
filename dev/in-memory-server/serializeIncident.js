import { replaceLoads } from "~/domain/capacity";
import { summarizeIncident } from "~/domain/incidentSummary";
import { hasRole } from "~/domain/permissions";

/** Returns the stored `incident` as `user` receives it. */
export function serializeIncident(state, user, incident) {
  const records = [...state.records.values()].filter((record) => record.incidentId === incident.id);
  return {
    ...incident,
    // As on the real server, a write to a record also advances its incident's revision.
    revision: incident.revision + state.revision,
    capacities: replaceLoads(incident.capacities, summarizeIncident(records)),
    arrivalReports: incident.arrivalReports.filter((report) => canViewArrivalReport(user, report)),
  };
}

function canViewArrivalReport(user, { facilityId }) {
  return hasRole(user, "supervisor") || (hasRole(user, "receiver") && user.facilityId === facilityId);
}
