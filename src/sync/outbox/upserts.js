import { pickEditableFields } from "~/domain/recordFields";

import { hasItemType } from "./items";

/**
 * @typedef {object} UpsertPayload
 * @property {object} fields The fields that the write sets.
 * @property {object | null} base The editable fields when editing began; null for a creation.
 * @property {number} version The server version that the write replaces; 0 for a creation.
 * @property {string} updatedAt
 * @property {boolean} [isRestoration] The write only repeats what a restored server lost.
 */

export const RECORD_UPSERT = { entity: "record", op: "upsert" };

function isUpsert(item) {
  return hasItemType(item, RECORD_UPSERT);
}

export function isCreation(item) {
  return isUpsert(item) && item.payload.base === null;
}

export function getUpserts(transaction, recordId) {
  return transaction.getOwnerItems(recordId).filter(isUpsert);
}

export function mergeUpsertFields(upserts) {
  return Object.assign({}, ...upserts.map(({ payload }) => payload.fields));
}

/** Returns one upsert with the effect of `upserts`, at the position and version of the first. */
export function mergeUpserts(upserts) {
  const [first, last] = [upserts[0], upserts.at(-1)];
  const { base, version } = first.payload;
  const payload = { base, version, fields: mergeUpsertFields(upserts), updatedAt: last.payload.updatedAt };
  return { ...first, subject: last.subject, payload };
}

/** Replaces every upsert of the record with `upsert`, under a new id. */
export async function replaceUpserts(transaction, upsert) {
  await transaction.removeItems(getUpserts(transaction, upsert.recordId));
  await transaction.addItem(upsert);
}

/** Returns the three copies that the user chooses from, or null if none of `items` is in conflict. */
export function getConflict(items, serverRecord) {
  const conflictItem = items.find((item) => item.state === "conflict");
  if (!conflictItem) return null;

  const base = pickEditableFields(conflictItem.payload.base ?? {});
  const local = pickEditableFields({ ...base, ...mergeUpsertFields(items.filter(isUpsert)) });
  return { base, local, server: serverRecord };
}
