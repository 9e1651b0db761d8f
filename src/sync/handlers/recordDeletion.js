import { getRecordReference, hasItemType, isItemRefused } from "../outbox/items";
import { PRIORITY } from "../outbox/priorities";
import { getReleasedTagKeys } from "../outbox/tagDependencies";
import { isCreation } from "../outbox/upserts";

const RECORD_DELETION = { entity: "record", op: "delete" };

export async function queueRecordDeletion(transaction, record) {
  const items = transaction.getOwnerItems(record.id);
  const refusedItems = items.filter((item) => item.state !== "conflict" && isItemRefused(item));
  // The server has nothing to delete if it refused the creation.
  if (refusedItems.some(isCreation)) return transaction.removeItems(items);

  await transaction.removeItems(refusedItems.filter((item) => hasItemType(item, RECORD_DELETION)));
  await transaction.addItem({ ...RECORD_DELETION, ...getRecordReference(record), payload: {} });
}

/** @type {import(".").Handler} */
export const recordDeletionHandler = {
  ...RECORD_DELETION,
  queue: "events",
  isVoidWhenFailed: true,
  getPriority: () => PRIORITY.normal,
  getProvidedKeys: (item) => getReleasedTagKeys(item, item.subject.tagNumber),
  applyToView: () => null,
  sendItem: (api, { id, recordId }) => api.deleteRecord({ recordId, idempotencyKey: id }),

  async storeResponse(transaction, { recordId }) {
    // Only a record without status events is deleted. One that has any was restored before this response arrived.
    const serverRecord = await transaction.getServerRecord(recordId);
    if (serverRecord?.statusEvents.length > 0) return;

    await transaction.removeItems(transaction.getOwnerItems(recordId));
    await transaction.removeRecords([recordId]);
    transaction.invalidateDownloads();
  },
};
