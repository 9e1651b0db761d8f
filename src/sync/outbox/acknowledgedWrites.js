import { mergeNotification } from "~/domain/handover";

import { isCreation } from "./upserts";

/** The response to a notification or a reply lacks the record, so its effect is applied to the stored copy. */
export async function saveAcknowledgedNotification(transaction, { recordId }, notification) {
  const isAmended = await transaction.amendRecord(recordId, (record) =>
    mergeNotification(record, notification),
  );
  // A feed page from before the write can have a higher revision than the stored copy.
  if (isAmended) transaction.invalidateDownloads();
}

/** Saves the record in an upsert's response, which can predate a write that another queue has since completed. */
export async function saveRecordResponse(transaction, upsert, record) {
  // No write precedes a creation. A stored copy can then hold only what a restored server has lost.
  if (isCreation(upsert)) return transaction.saveResponseRecord(record);

  const storedRecord = await transaction.getServerRecord(record.id);
  const notifications = storedRecord?.notifications ?? [];
  await transaction.saveResponseRecord(notifications.reduce(mergeNotification, record));
}
