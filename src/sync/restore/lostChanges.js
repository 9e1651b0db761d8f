import { pickEditableFields } from "~/domain/recordFields";

import { getRecordReference, hasItemType } from "../outbox/items";
import { PRIORITY } from "../outbox/priorities";
import { isNewer, RESTORATION_SEQUENCE } from "../outbox/restoration";
import { applyWrite } from "./lostWrites";

/**
 * @typedef {object} LostChanges What a restored server still lacks of one record.
 * @property {object | null} record The stored copy, until its editable fields are queued or on the server.
 * @property {(import("./lostWrites").LostWrite & {sequence: number, isQueued?: boolean})[]} writes
 */

const LOST_CHANGES = { entity: "lostChanges", op: "upsert" };

export function isLostChanges(item) {
  return hasItemType(item, LOST_CHANGES);
}

/** @returns {LostChanges | undefined} */
export function getLostChanges(transaction, recordId) {
  return transaction.getOwnerItems(recordId).find(isLostChanges)?.payload;
}

/** Replaces the lost changes of `record`. Empty `changes` leave no outbox item. */
export async function saveLostChanges(transaction, record, changes) {
  const getItems = () => transaction.getOwnerItems(record.id).filter(isLostChanges);
  await transaction.removeItems(getItems());
  if (changes.record === null && changes.writes.length === 0) return;

  await transaction.addItem({
    ...LOST_CHANGES,
    ...getRecordReference(record),
    sequence: RESTORATION_SEQUENCE.lostChanges,
    payload: changes,
  });
  await transaction.updateItemStatus(getItems()[0], { state: "waiting", lastError: "awaiting_restoration" });
}

export function applyLostChanges(view, { record, writes }) {
  const fields = record && { ...pickEditableFields(record), updatedAt: record.updatedAt };
  return writes.reduce(applyWrite, { ...view, ...fields });
}

/**
 * The item is never uploaded. It keeps the changes in the local view, in the sync queue and across a
 * sign-out, until the feed shows that some phone has restored them or the user discards it.
 *
 * @type {Omit<import("../handlers").Handler, "sendItem" | "storeResponse">}
 */
export const lostChangesHandler = {
  ...LOST_CHANGES,
  queue: "lostChanges",
  getPriority: () => PRIORITY.low,

  applyToView(view, { payload: { record, writes } }) {
    if (view === null) return null;
    // Lost fields must not hide a later edit, such as a new triage category.
    const isSuperseded = record !== null && isNewer(view, record);
    return applyLostChanges(view, { record: isSuperseded ? null : record, writes });
  },
};
