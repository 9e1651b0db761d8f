import { createStore } from "zustand/vanilla";

import { loadIncidentViews } from "~/sync/local/loadViews";

/** Decrypts the open incident's records once, then applies the views that each commit changes. */
export function createViewCache({ localStore, onError }) {
  const { getState, setState, subscribe } = createStore(() => ({}));
  // The state holds copies of this Map, so that subscribers can compare by identity.
  const viewsById = new Map();
  let loadController = null;

  const publishViews = (state) => setState({ ...state, recordsById: new Map(viewsById) });

  async function loadIncident(incidentId) {
    loadController?.abort();
    loadController = new AbortController();
    const { signal } = loadController;
    viewsById.clear();
    publishViews({ incidentId, isLoading: incidentId !== null });
    if (incidentId === null) return;

    await loadIncidentViews({ localStore, incidentId, signal, onBatch: addLoadedViews }).catch(onError);
    if (!signal.aborted) publishViews({ isLoading: false });
  }

  function addLoadedViews(views) {
    views.filter(({ id }) => !viewsById.has(id)).forEach((view) => viewsById.set(view.id, view));
    // Publishing whenever the count has doubled shows the first rows at once and copies O(n) in total.
    if (viewsById.size >= 2 * getState().recordsById.size) publishViews();
  }

  function applyChangedViews(changedViews) {
    const { incidentId } = getState();
    const relevantChanges = [...changedViews].filter(([id, view]) =>
      view === null ? viewsById.has(id) : view.incidentId === incidentId,
    );
    for (const [id, view] of relevantChanges) {
      if (view === null) viewsById.delete(id);
      else viewsById.set(id, view);
    }
    if (relevantChanges.length > 0) publishViews();
  }

  localStore.subscribe(({ values, changedViews }) => {
    if (values.openIncidentId === getState().incidentId) applyChangedViews(changedViews);
    else loadIncident(values.openIncidentId);
  });
  loadIncident(localStore.getState().values.openIncidentId);

  return {
    getState,
    subscribe,

    /** Publishes `view` ahead of its batch, so that it can be opened while the incident loads. */
    addView(view) {
      if (!getState().recordsById.has(view.id)) applyChangedViews(new Map([[view.id, view]]));
    },
  };
}
