import { DEFAULT_RECORD_FIELDS, getChangedFields, pickEditableFields } from "~/domain/recordFields";

import { getRecordReference, isItemRefused, requeueItem } from "./items";
import { correctFirstUpsert, getReadings, getUpserts, RECORD_UPSERT } from "./upserts";
import { getChainedVersion } from "./versionChain";

/** @param {import("./upserts").UpsertPayload} payload */
export function buildUpsert(record, payload) {
  return {
    ...RECORD_UPSERT,
    ...getRecordReference({ ...record, ...payload.fields }),
    payload: record.location ? { ...payload, location: record.location } : payload,
  };
}

export function queueRecordCreation(transaction, { id, incidentId, fields }) {
  const payload = { fields, base: null, version: 0, updatedAt: transaction.getTimestamp() };
  return transaction.addItem(buildUpsert({ ...DEFAULT_RECORD_FIELDS, id, incidentId }, payload));
}

/** `displayedRecord` is the view that was displayed when editing began. */
export async function queueRecordEdit(transaction, displayedRecord, changedFields) {
  const currentRecord = await transaction.getView(displayedRecord.id);
  // A record that gets a tag of its own stops being a possible duplicate.
  const isRetaggedDuplicate = currentRecord.duplicateTagNumber && changedFields.tagNumber;
  const edit = buildUpsert(currentRecord, {
    fields: isRetaggedDuplicate ? { ...changedFields, duplicateTagNumber: null } : changedFields,
    base: pickEditableFields(displayedRecord),
    version: getChainedVersion(transaction, displayedRecord),
    updatedAt: transaction.getTimestamp(),
  });

  await transaction.addItem(edit);

  const [firstUpsert] = getUpserts(transaction, displayedRecord.id);
  if (!needsCorrection(firstUpsert)) return;
  const isCorrected = await correctFirstUpsert(transaction, displayedRecord.id);
  if (!isCorrected) await requeueItem(transaction, firstUpsert);
}

/** Replaces the record's edits with those that turn the displayed `conflict.server` into `chosenFields`. */
export async function queueConflictResolution(transaction, { local, server }, chosenFields) {
  const upserts = getUpserts(transaction, server.id);
  await transaction.removeItems(upserts);

  const resolvedFields = pickEditableFields({ ...server, ...chosenFields });
  const writes = [
    ...getKeptReadings(upserts, Object.keys(getChangedFields(local, resolvedFields))),
    { fields: resolvedFields, updatedAt: transaction.getTimestamp() },
  ];
  let base = pickEditableFields(server);
  for (const write of writes) {
    const fields = getChangedFields(base, write.fields);
    if (Object.keys(fields).length === 0) continue;
    const payload = { ...write, fields, base, version: server.version };
    await transaction.addItem(buildUpsert({ ...server, ...base }, payload));
    base = { ...base, ...fields };
  }
}

/**
 * Returns each reading of `upserts` with its time. It omits `rejectedFields`, because an upload of a value
 * that the user rejected would make it the record's current one.
 */
function getKeptReadings(upserts, rejectedFields) {
  return getReadings(upserts).map(({ fields, updatedAt }) => ({
    fields: Object.fromEntries(Object.entries(fields).filter(([field]) => !rejectedFields.includes(field))),
    updatedAt,
  }));
}

// A value can also cause a persistent 500, and an edit queued behind that item would never upload.
function needsCorrection(item) {
  return item.state !== "conflict" && (isItemRefused(item) || item.lastError === "server_error");
}
