import { createStore } from "zustand/vanilla";

import { groupItemsByOwnerId } from "../outbox/items";
import { createTransaction } from "./createTransaction";
import { findViewByTag, getRecordIds, getViewsById } from "./viewQueries";

const DEFAULT_VALUES = {
  user: null,
  /** Null until the directory has been downloaded. */
  incidents: null,
  facilities: [],
  units: [],
  /** `{cursor, resetReason, retentionStartedAt}` by incident id, once the first page is stored. */
  feeds: {},
  openIncidentId: null,
  clockOffsetMs: 0,
  firstSyncedAt: null,
  lastSyncedAt: null,
  /** When the server was last restored from a backup. */
  restoredAt: null,
  /** The notifications to the user's facility, newest first. Null until they have been downloaded. */
  facilityNotifications: null,
  /** The raised alerts that are still true, newest first, each with `isAcknowledged`. */
  raisedAlerts: [],
};

/**
 * The device's copy of the user's data, through which every write passes. Its state mirrors the
 * committed values and outbox; `changedViews` holds the record views that the last commit changed,
 * with null for a record that left the local view. `removedRecordIds` are the records that the user
 * can no longer see on the server, which remain only for their outbox items.
 */
export async function createLocalStore({ database, random }) {
  const valueEntries = Object.entries(await database.runQuery(({ values }) => values.getValues()));
  const storedValues = Object.fromEntries(valueEntries.filter(([, value]) => value !== undefined));
  const items = await database.runQuery(({ outbox }) => outbox.getItems());
  const removedRecordIds = await database.runQuery(({ records }) => records.getRemovedIds());
  const { getState, setState, subscribe } = createStore(() => ({
    values: { ...DEFAULT_VALUES, ...storedValues },
    items,
    itemsByOwnerId: groupItemsByOwnerId(items),
    changedViews: new Map(),
    removedRecordIds,
    invalidationCount: 0,
  }));
  const ownVersionRanges = new Map();

  return {
    getState,
    subscribe,
    encryptRecords: database.encryptRecords,
    hasCorruptRecords: database.hasCorruptRecords,
    /** The values that were loaded with their default, because their row is corrupt. */
    corruptValueNames: valueEntries.map(([name]) => name).filter((name) => !(name in storedValues)),

    /** Runs `task(transaction)` atomically. The state changes only after SQLite has committed. */
    runTransaction: (task) =>
      database.runTransaction(async (repositories) => {
        const { transaction, buildNextState } = createTransaction({
          state: getState(),
          repositories,
          encryptRecords: database.encryptRecords,
          ownVersionRanges,
          random,
        });
        await task(transaction);
        return buildNextState();
      }, setState),

    getRecordIds: (incidentId) =>
      database.runQuery(({ records }) => getRecordIds(getState(), records, incidentId)),
    findIdsByAudience: (audienceIds) =>
      database.runQuery(({ records }) => records.findIdsByAudience(audienceIds)),
    getViewsById: (recordIds) =>
      database.runQuery(({ records }) => getViewsById(getState(), records, recordIds)),
    findViewByTag: (tag) => database.runQuery(({ records }) => findViewByTag(getState(), records, tag)),
  };
}
