import { saveFeed, saveIncident } from "../local/incidents";
import { finishFeedReset, isDataLossPossible } from "./feedReset";
import { restoreOutdatedRecords } from "./restoreRecords";

/** Stores `page` together with its cursor. `encryptedRecords` corresponds to `page.records`. */
export async function storeFeedPage(transaction, page, encryptedRecords) {
  const { incident, records, removedIds, cursor, hasMore } = page;
  const resetReason = transaction.getValues().feeds[incident.id]?.resetReason ?? null;

  if (isDataLossPossible(resetReason)) await restoreOutdatedRecords(transaction, records);
  await transaction.saveFeedRecords(encryptedRecords);
  await transaction.removeRecords(removedIds);
  if (resetReason !== null && !hasMore) await finishFeedReset(transaction, incident.id, resetReason);

  await saveIncident(transaction, incident);
  await saveFeed(transaction, incident.id, { cursor, resetReason: hasMore ? resetReason : null });
}
