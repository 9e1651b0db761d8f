import { removeArrivalConfirmations } from "../handlers/statusEvent";
import { CORRUPT_ITEM_ERROR_CODE, isItemCorrupt } from "../outbox/items";

const CORRUPT_STATUS = { state: "failed", lastError: CORRUPT_ITEM_ERROR_CODE };

/** Fails each corrupt item, so that the sync queue shows it. Its ciphertext stays until the user discards it. */
export async function failCorruptItems(localStore) {
  if (!localStore.getState().items.some(isItemCorrupt)) return;

  await localStore.runTransaction(async (transaction) => {
    for (const item of transaction.getItems().filter(isItemCorrupt)) {
      await transaction.updateItemStatus(item, CORRUPT_STATUS);
      await removeArrivalConfirmations(transaction, item);
    }
  });
}
