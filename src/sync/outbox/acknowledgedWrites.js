// A notification or a reply is answered without its record. Its effect is therefore applied to the
// stored server copy, at that copy's revision, until the feed delivers the record itself.
import { mergeNotification } from "~/domain/handover";

import { isCreation } from "./upserts";

export async function saveAcknowledgedNotification(transaction, { recordId }, notification) {
  const record = await getServerRecord(transaction, recordId);
  const mergedRecord = record && mergeNotification(record, notification);
  if (mergedRecord === record) return;

  const { revision, isRemoved } = (await transaction.getRecordMetadataById([recordId])).get(recordId);
  await transaction.overwriteRecord({ ...mergedRecord, revision });
  if (isRemoved) await transaction.removeRecords([recordId]);
  // A feed page from before the write can have a higher revision than the stored copy.
  transaction.invalidateDownloads();
}

/** Saves the record in an upsert's response, which can predate a write that another queue has since completed. */
export async function saveRecordResponse(transaction, upsert, record) {
  // No write precedes a creation. A stored copy can then hold only what a restored server has lost.
  if (isCreation(upsert)) return transaction.saveResponseRecord(record);

  const storedRecord = await getServerRecord(transaction, record.id);
  const notifications = storedRecord?.notifications ?? [];
  await transaction.saveResponseRecord(notifications.reduce(mergeNotification, record));
}

export async function getServerRecord(transaction, recordId) {
  return (await transaction.getServerRecordsById([recordId])).get(recordId);
}
