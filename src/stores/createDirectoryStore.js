import { generateId } from "~/storage/generateId";
import { queueCapacity } from "~/sync/handlers/capacity";
import { queueIncidentCreation } from "~/sync/handlers/incidentCreation";
import { queueIncidentClosure, queueIncidentReopening } from "~/sync/handlers/incidentStatus";
import { buildIncidentViews } from "~/sync/local/views";

import { createDerivedStore } from "./createDerivedStore";

/** The user's profile and the incidents, facilities and units that they can choose from. */
export function createDirectoryStore({ localStore, coordinator, random }) {
  let incidents = [];

  function deriveState() {
    const state = localStore.getState();
    const { user, facilities, units } = state.values;
    const incidentViews = user === null ? [] : buildIncidentViews(state);
    // Most commits change no incident, and a new array would render every subscriber again.
    if (JSON.stringify(incidentViews) !== JSON.stringify(incidents)) incidents = incidentViews;
    return { user, incidents, facilities, units, loadState: getLoadState(state) };
  }

  function getLoadState({ values }) {
    if (values.incidents !== null || incidents.length > 0) return "ready";
    return coordinator.status.getState().hasDirectoryFailed ? "error" : "loading";
  }

  async function createIncident(fields) {
    const id = generateId(random);
    await localStore.runTransaction((transaction) => queueIncidentCreation(transaction, { ...fields, id }));
    return id;
  }

  function queueIncidentItem(queueItem, incidentId, payload) {
    const incident = incidents.find(({ id }) => id === incidentId);
    return localStore.runTransaction((transaction) => queueItem(transaction, incident, payload));
  }

  return createDerivedStore({
    sources: [localStore, coordinator.status],
    deriveState,
    actions: {
      createIncident,
      closeIncident: (incidentId) => queueIncidentItem(queueIncidentClosure, incidentId),
      reopenIncident: (incidentId) => queueIncidentItem(queueIncidentReopening, incidentId),
      stateCapacity: (incidentId, limits) => queueIncidentItem(queueCapacity, incidentId, limits),
      refreshDirectory: coordinator.refreshDirectory,
    },
  });
}
