import { getHandler } from "../handlers";
import { isItemCorrupt, requeueItem } from "./items";

// An upload can acknowledge or replace an item while it is displayed, so `itemId` may be unknown.

export async function retryItem(transaction, itemId) {
  const item = transaction.getItems().find(({ id }) => id === itemId);
  if (item?.state === "failed" && !isItemCorrupt(item)) await requeueItem(transaction, item);
}

/** Removes the item, and the items that cannot be uploaded without it. */
export async function discardItem(transaction, itemId) {
  const items = transaction.getItems();
  const item = items.find(({ id }) => id === itemId);
  if (!item) return;

  // The prompt for a corrupt item does not warn that its intact dependants would be discarded.
  const isDependant = isItemCorrupt(item) ? null : getHandler(item).isDependant;
  await transaction.removeItems(items.filter((other) => other === item || isDependant?.(item, other)));
}
