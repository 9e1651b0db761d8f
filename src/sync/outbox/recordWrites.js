import { DEFAULT_RECORD_FIELDS, getChangedFields, pickEditableFields } from "~/domain/recordFields";

import { getRecordReference, isItemRefused } from "./items";
import { getUpserts, mergeUpserts, RECORD_UPSERT, replaceUpserts } from "./upserts";
import { getChainedVersion } from "./versionChain";

/** @param {import("./upserts").UpsertPayload} payload */
export function buildUpsert(record, payload) {
  return { ...RECORD_UPSERT, ...getRecordReference({ ...record, ...payload.fields }), payload };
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

  const upserts = getUpserts(transaction, displayedRecord.id);
  if (upserts.some(needsCorrection)) await replaceUpserts(transaction, mergeUpserts([...upserts, edit]));
  else await transaction.addItem(edit);
}

/** Replaces the record's edits with one that turns the displayed `conflict.server` into `chosenFields`. */
export async function queueConflictResolution(transaction, { server }, chosenFields) {
  await transaction.removeItems(getUpserts(transaction, server.id));

  const fields = getChangedFields(server, chosenFields);
  if (Object.keys(fields).length === 0) return;
  await transaction.addItem(
    buildUpsert(server, {
      fields,
      base: pickEditableFields(server),
      version: server.version,
      updatedAt: transaction.getTimestamp(),
    }),
  );
}

// A value can also cause a persistent 500, and an edit queued behind that item would never upload.
function needsCorrection(item) {
  return item.state !== "conflict" && (isItemRefused(item) || item.lastError === "server_error");
}
