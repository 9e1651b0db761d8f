export const NETWORK_ERROR_CODE = "network";
export const CORRUPT_ITEM_ERROR_CODE = "item_corrupt";

// The same request can succeed later after one of these errors.
const TRANSIENT_ERROR_CODES = [NETWORK_ERROR_CODE, "server_error", "throttled"];

/** An item's owner is the record that it changes, or the incident if it changes no record. */
export function getOwnerId(item) {
  return item.recordId ?? item.incidentId;
}

/** Returns the items of `ownerId` in upload order. */
export function getOwnerItems({ itemsByOwnerId }, ownerId) {
  return itemsByOwnerId.get(ownerId) ?? [];
}

export function groupItemsByOwnerId(items) {
  const itemsByOwnerId = new Map(items.map((item) => [getOwnerId(item), []]));
  items.forEach((item) => itemsByOwnerId.get(getOwnerId(item)).push(item));
  return itemsByOwnerId;
}

/** Decrypts `item`. A corrupt item has an empty `subject`, and no handler can use its `payload`. */
export function isItemCorrupt(item) {
  return item.payload.isCorrupt === true;
}

/** A corrupt item has no type, so that no other write builds on it or replaces it. */
export function hasItemType(item, { entity, op }) {
  return item.entity === entity && item.op === op && !isItemCorrupt(item);
}

/** Tells whether the server rejected the last upload of `item` because of the item itself. */
export function isItemRefused({ lastError }) {
  return lastError !== null && !TRANSIENT_ERROR_CODES.includes(lastError);
}

/** Tells whether the last upload of `item` failed for a reason other than connectivity. */
export function hasUploadFailed({ lastError }) {
  return lastError !== null && lastError !== NETWORK_ERROR_CODE;
}

/** Returns the item properties that identify `record`. */
export function getRecordReference({ id, incidentId, tagNumber, firstName, lastName, triage, kind }) {
  return { incidentId, recordId: id, subject: { tagNumber, firstName, lastName, triage, kind } };
}

export function requeueItem(transaction, item) {
  return transaction.updateItemStatus(item, { state: "queued", lastError: null });
}
