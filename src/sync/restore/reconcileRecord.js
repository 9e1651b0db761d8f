import { canCreateRecord, getEditableFields } from "~/domain/permissions";
import { getChangedFields } from "~/domain/recordFields";

import { getRecordReference, requeueItem } from "../outbox/items";
import { hasLostFields, queueRestoration } from "../outbox/restoration";
import { compactUpserts, getUpserts, replaceUpserts } from "../outbox/upserts";
import { removeHistory } from "./findLostWrites";
import { saveLostChanges } from "./lostChanges";
import { applyWrite, buildWritePayload, canRepeatWrite, hasWrite } from "./lostWrites";

// The refusals of a write that reached the server before the lost writes that it depends on.
const PREMATURE_WRITE_CODES = ["not_found", "permission_denied", "stale_status"];

/**
 * Queues those of `changes` that the user can write to `serverRecord` now, and stores all that it lacks.
 * `serverRecord` is null if the server does not show the record.
 *
 * @param {import("./lostChanges").LostChanges} changes
 */
export async function reconcileRecord(transaction, changes, serverRecord) {
  const baseRecord = serverRecord ?? removeHistory(changes.record);
  const hasNoLostFields = !changes.record || (await restoreFields(transaction, changes.record, serverRecord));
  const writes = await restoreWrites(transaction, changes.writes, baseRecord);
  await saveLostChanges(transaction, baseRecord, { record: hasNoLostFields ? null : changes.record, writes });
  if (changes.writes.length > 0) await requeuePrematureWrites(transaction, baseRecord.id);
}

/** Resolves with false if the user's roles cannot write the fields that the server lacks. */
async function restoreFields(transaction, lostRecord, serverRecord) {
  if (serverRecord && !hasLostFields(transaction, { lostRecord, serverRecord })) {
    await rebasePendingEdits(transaction, serverRecord);
    return true;
  }
  const { user } = transaction.getValues();
  const isEditable = (field) => getEditableFields(user, serverRecord).includes(field);
  const isPermitted = serverRecord
    ? Object.keys(getChangedFields(serverRecord, lostRecord)).every(isEditable)
    : canCreateRecord(user);
  if (isPermitted) await queueRestoration(transaction, { lostRecord, serverRecord });
  return isPermitted;
}

/** Another phone can restore the fields that the pending edits were based on, under another version. */
async function rebasePendingEdits(transaction, serverRecord) {
  const edits = getUpserts(transaction, serverRecord.id);
  if (edits.length === 0) return;
  const { payload } = edits[0];
  const hasSameBase = payload.base && Object.keys(getChangedFields(serverRecord, payload.base)).length === 0;
  if (!hasSameBase || payload.version === serverRecord.version) return;
  const rebaseEdit = (edit) => ({ ...edit, payload: { ...edit.payload, version: serverRecord.version } });
  await replaceUpserts(transaction, ...compactUpserts(edits).map(rebaseEdit));
}

/** Resolves with the writes that `serverRecord` still lacks. */
async function restoreWrites(transaction, writes, serverRecord) {
  const { user } = transaction.getValues();
  const missingWrites = [];
  // The server's copy once the writes that are queued so far have been uploaded.
  let expectedRecord = serverRecord;

  for (const write of writes) {
    const { entity, sequence } = write;
    if (hasWrite(serverRecord, write) && hasWrite(expectedRecord, write)) {
      const items = transaction.getOwnerItems(serverRecord.id);
      await transaction.removeItems(items.filter((item) => item.sequence === sequence));
      continue;
    }
    const isDue = !write.isQueued && canRepeatWrite(user, expectedRecord, write);
    if (isDue) {
      const payload = buildWritePayload(user, write);
      await transaction.addItem({
        entity,
        op: "upsert",
        ...getRecordReference(serverRecord),
        sequence,
        payload,
      });
    }
    const isQueued = write.isQueued || isDue;
    if (isQueued) expectedRecord = applyWrite(expectedRecord, write);
    missingWrites.push({ ...write, isQueued });
  }
  return missingWrites;
}

async function requeuePrematureWrites(transaction, recordId) {
  for (const item of transaction.getOwnerItems(recordId)) {
    if (PREMATURE_WRITE_CODES.includes(item.lastError)) await requeueItem(transaction, item);
  }
}
