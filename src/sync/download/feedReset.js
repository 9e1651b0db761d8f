import { saveFeed } from "../local/incidents";
import { restoreIncident } from "../restore/restoreIncident";
import { restoreMissingRecords } from "../restore/restoreRecords";

// A reset marks the incident's records stale and downloads the feed from its start. The records that
// are still stale after the last page are those that the server did not send. The marks and the reason
// are stored, so a reset resumes after a restart.

const SCOPE_CHANGED = "scope_changed";
// An unreadable cursor has no known cause, so it gets the handling that deletes nothing.
const DATA_LOSS_REASONS = ["server_restored", "invalid_cursor"];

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
