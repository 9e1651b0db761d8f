import { isIncidentCreation } from "../handlers/incidentCreation";
import { saveFeed } from "../local/incidents";
import { restoreIncident } from "../restore/restoreIncident";
import { restoreMissingRecords } from "../restore/restoreRecords";

// A reset marks the incident's records stale and downloads the feed from its start. The records that
// are still stale after the last page are those that the server did not send. The marks and the reason
// are stored, so a reset resumes after a restart.

const SCOPE_CHANGED = "scope_changed";
const INVALID_CURSOR = "invalid_cursor";
// An unreadable cursor has no known cause, so it gets the handling that deletes nothing.
const DATA_LOSS_REASONS = ["server_restored", INVALID_CURSOR];

export function isDataLossPossible(resetReason) {
  return DATA_LOSS_REASONS.includes(resetReason);
}

export function isFeedResetError({ code }) {
  return code === SCOPE_CHANGED || isDataLossPossible(code);
}

export async function resetFeed(transaction, incidentId, reason) {
  const unfinishedReason = transaction.getValues().feeds[incidentId]?.resetReason;
  const resetReason = isDataLossPossible(unfinishedReason) ? unfinishedReason : reason;
  await transaction.markIncidentStale(incidentId);
  await saveFeed(transaction, incidentId, { cursor: null, resetReason });
}

/** The feed sends an unchanged record again only from its start. */
export async function resetFeedWithCorruptRecords(transaction, incidentId) {
  await transaction.deleteCorruptRecords(incidentId);
  await resetFeed(transaction, incidentId, INVALID_CURSOR);
}

/** Replaces lost cursors. A first download would detect neither a server restore nor an expired incident. */
export async function resetAllFeeds(transaction) {
  const { incidents } = transaction.getValues();
  const unlistedFeed = { cursor: null, resetReason: null, retentionStartedAt: transaction.getTimestamp() };

  // An unsent incident cannot be downloaded, so without a feed it would stay in the loading state.
  for (const { incidentId } of transaction.getItems().filter(isIncidentCreation)) {
    await saveFeed(transaction, incidentId, { cursor: null, resetReason: null });
  }
  for (const incidentId of await transaction.getRecordIncidentIds()) {
    // A reset would mistake an unlisted incident for one that the server lost.
    const isListed = incidents?.some(({ id }) => id === incidentId);
    if (isListed) await resetFeed(transaction, incidentId, INVALID_CURSOR);
    else await saveFeed(transaction, incidentId, unlistedFeed);
  }
}

export async function finishFeedReset(transaction, incidentId, resetReason) {
  const staleIds = await transaction.getStaleRecordIds(incidentId);
  if (isDataLossPossible(resetReason)) await restoreMissingRecords(transaction, staleIds);
  else await transaction.removeRecords(staleIds);
}

/** Handles a feed that was not found. During a reset, that means that the restored server lacks the incident. */
export async function handleMissingFeed(transaction, incidentId) {
  const resetReason = transaction.getValues().feeds[incidentId]?.resetReason;
  if (!isDataLossPossible(resetReason)) return;
  await restoreIncident(transaction, incidentId);
  await finishFeedReset(transaction, incidentId, resetReason);
  await saveFeed(transaction, incidentId, { cursor: null, resetReason: null });
}
