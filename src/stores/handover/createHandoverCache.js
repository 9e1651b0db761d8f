import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { getUserAudienceIds, hasAudienceMember } from "~/domain/audience";
import { loadHandoverViews } from "~/sync/local/loadViews";

/** The record views, across incidents, whose handover concerns the user, their unit or their facility. */
export function createHandoverCache({ localStore, onError }) {
  const { getState, setState, subscribe } = createStore(() => ({ records: [], isLoading: true }));
  const viewsById = new Map();
  let audienceIds = [];
  let loadController = null;

  /** Returns whether the cache changed. */
  function applyView([recordId, view]) {
    const isVisible = view !== null && !localStore.getState().removedRecordIds.includes(recordId);
    if (!isVisible || !hasAudienceMember(view, audienceIds)) return viewsById.delete(recordId);
    viewsById.set(recordId, view);
    return true;
  }

  async function loadViews() {
    loadController?.abort();
    loadController = new AbortController();
    const { signal } = loadController;
    viewsById.clear();
    setState({ records: [], isLoading: true });

    const onBatch = (views) => views.forEach((view) => applyView([view.id, view]));
    await loadHandoverViews({ localStore, audienceIds, signal, onBatch }).catch(onError);
    if (!signal.aborted) setState({ records: [...viewsById.values()], isLoading: false });
  }

  function handleCommit({ values: { user }, changedViews }) {
    if (user === null) return;
    if (!shallow(audienceIds, getUserAudienceIds(user))) {
      audienceIds = getUserAudienceIds(user);
      loadViews();
    } else if ([...changedViews].map(applyView).includes(true)) {
      setState({ records: [...viewsById.values()] });
    }
  }

  localStore.subscribe(handleCommit);
  handleCommit(localStore.getState());

  return { getState, subscribe };
}
