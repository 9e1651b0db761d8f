import { saveFeed, saveIncident } from "../local/incidents";
import { continueRestorations, restoreOutdatedRecords } from "../restore/restoreRecords";
import { finishFeedReset, isDataLossPossible } from "./feedReset";

/** Stores `page` together with its cursor. `encryptedRecords` corresponds to `page.records`. */
export async function storeFeedPage(transaction, page, encryptedRecords) {
  const { incident, records, removedIds, cursor, hasMore, restoredAt } = page;
  const resetReason = transaction.getValues().feeds[incident.id]?.resetReason ?? null;

  if (restoredAt) await transaction.saveValues({ restoredAt });
  if (isDataLossPossible(resetReason)) await restoreOutdatedRecords(transaction, records);
  await continueRestorations(transaction, records);
  await transaction.saveFeedRecords(encryptedRecords);
  await transaction.removeRecords(removedIds);
  if (resetReason !== null && !hasMore) await finishFeedReset(transaction, incident.id, resetReason);

  await saveIncident(transaction, incident);
  await saveFeed(transaction, incident.id, { cursor, resetReason: hasMore ? resetReason : null });
}
