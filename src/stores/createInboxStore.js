import { shallow } from "zustand/vanilla/shallow";

import { getFormerNotifications } from "~/domain/formerNotifications";

import { createDerivedStore } from "./createDerivedStore";

/** The records whose destination is the user's facility, and those no longer coming, across incidents. */
export function createInboxStore({ localStore, handoverCache, coordinator }) {
  let lastInputs = [];
  let lists = null;

  function deriveState() {
    const { user, incidents, facilityNotifications } = localStore.getState().values;
    const inputs = [user, incidents, facilityNotifications, handoverCache.getState().records];
    // Most commits change no input, and new arrays would render every subscriber again.
    if (!shallow(inputs, lastInputs)) lists = buildLists();
    lastInputs = inputs;
    return { ...lists, loadState: getLoadState() };
  }

  function buildLists() {
    const { user, incidents, facilityNotifications, clockOffsetMs } = localStore.getState().values;
    const facilityId = user?.facilityId;
    if (!facilityId) return { records: [], formerNotifications: [] };

    const listedIds = new Set(incidents?.map(({ id }) => id));
    const records = handoverCache.getState().records.filter(({ incidentId }) => listedIds.has(incidentId));
    return {
      records: records.filter((record) => record.destinationFacilityId === facilityId),
      formerNotifications: getFormerNotifications({
        facilityId,
        notifications: facilityNotifications ?? [],
        records,
        currentTime: Date.now() + clockOffsetMs,
      }),
    };
  }

  /** `records` can hold rows in each state. */
  function getLoadState() {
    const { user, facilityNotifications } = localStore.getState().values;
    if (handoverCache.getState().isLoading) return "loading";
    if (!user.facilityId || facilityNotifications !== null) return "ready";
    return coordinator.status.getState().hasRequestedInbox ? "notDownloaded" : "loading";
  }

  return createDerivedStore({
    sources: [handoverCache, localStore, coordinator.status],
    deriveState,
    actions: { refreshNotifications: coordinator.refreshNotifications },
  });
}
