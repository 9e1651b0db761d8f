import { discardItem } from "~/sync/outbox/itemActions";

import { createDerivedStore } from "./createDerivedStore";

/** The outbox of every incident, in upload order, and the state of the connection. */
export function createSyncStore({ localStore, coordinator }) {
  function deriveState() {
    const { items, values } = localStore.getState();
    const { isOffline, localError } = coordinator.status.getState();
    const { lastSyncedAt, clockOffsetMs } = values;
    return { items, isOffline, localError, lastSyncedAt, clockOffsetMs };
  }

  return createDerivedStore({
    sources: [localStore, coordinator.status],
    deriveState,
    actions: {
      syncNow: coordinator.syncNow,
      retryItem: coordinator.retryItem,
      discardItem: (itemId) => localStore.runTransaction((transaction) => discardItem(transaction, itemId)),
    },
  });
}
