import { hasReading, splitReading } from "~/domain/clinicalHistory";
import { pickEditableFields } from "~/domain/recordFields";
import { getInvalidVitals } from "~/domain/vitals";

import { hasItemType } from "./items";

/**
 * @typedef {object} UpsertPayload
 * @property {object} fields The fields that the write sets.
 * @property {object | null} base The editable fields when editing began; null for a creation.
 * @property {number} version The server version that the write replaces; 0 for a creation.
 * @property {string} updatedAt
 * @property {object} [location] The record's location. The server stores one only when it creates a record,
 *   which an edit does after a restore.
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

function mergeUpsertFields(upserts) {
  return Object.assign({}, ...upserts.map(({ payload }) => payload.fields));
}

/**
 * Returns `upserts` at the version of the first, which takes over the fields of the others. A later
 * reading remains a write of its own, because the server logs one observation, with one time, per write.
 */
export function compactUpserts([first, ...laterUpserts]) {
  const { base, version, location } = first.payload;
  let { fields, updatedAt } = first.payload;
  const readingUpserts = [];

  for (const upsert of laterUpserts) {
    const { reading, otherFields } = splitReading(upsert.payload.fields);
    const isVitalsCorrection = "vitals" in reading && getInvalidVitals(fields.vitals).length > 0;
    if (isVitalsCorrection) {
      otherFields.vitals = reading.vitals;
      delete reading.vitals;
    }
    if (hasReading(reading)) {
      readingUpserts.push({ ...upsert, payload: { ...upsert.payload, fields: reading, version } });
    }
    fields = { ...fields, ...otherFields };
    if (!hasReading(fields) && readingUpserts.length === 0) updatedAt = upsert.payload.updatedAt;
  }

  const { subject } = laterUpserts.at(-1) ?? first;
  const payload = { base, version, location, fields, updatedAt };
  return [{ ...first, subject, payload }, ...readingUpserts];
}

/** Replaces every upsert of the record with `upserts`, under new ids. */
export async function replaceUpserts(transaction, ...upserts) {
  await transaction.removeItems(getUpserts(transaction, upserts[0].recordId));
  for (const upsert of upserts) await transaction.addItem(upsert);
}

/**
 * Gives the record's first upsert, which the server did not accept, the corrections that wait behind it.
 * Resolves with false if they change nothing. The upsert then keeps its id, as its write may have been applied.
 */
export async function correctFirstUpsert(transaction, recordId) {
  const upserts = getUpserts(transaction, recordId);
  const compactedUpserts = compactUpserts(upserts);
  const [fields, correctedFields] = [upserts, compactedUpserts].map(([first]) => first.payload.fields);
  const isCorrected = JSON.stringify(correctedFields) !== JSON.stringify(fields);
  if (isCorrected) await replaceUpserts(transaction, ...compactedUpserts);
  return isCorrected;
}

/** Returns the triage and vitals that each of `upserts` sets, as `fields`, with its `updatedAt`. */
export function getReadings(upserts) {
  return upserts
    .map(({ payload: { fields, updatedAt } }) => ({ fields: splitReading(fields).reading, updatedAt }))
    .filter(({ fields }) => hasReading(fields));
}

/**
 * Returns the three copies that the user chooses from, and the unsent readings. Returns null if none of
 * `items` is in conflict, or until a corrupt `serverRecord` has been downloaded again.
 */
export function getConflict(items, serverRecord) {
  const conflictItem = items.find((item) => item.state === "conflict" && isUpsert(item));
  if (!conflictItem || !serverRecord) return null;

  const upserts = items.filter(isUpsert);
  const base = pickEditableFields(conflictItem.payload.base ?? {});
  const local = pickEditableFields({ ...base, ...mergeUpsertFields(upserts) });
  return { base, local, server: serverRecord, readings: getReadings(upserts) };
}
