import { getDischargedDuplicates } from "~/domain/duplicates";
import { normalizeTagNumber } from "~/domain/tags";
import { generateId } from "~/storage/generateId";
import { queueRecordDeletion } from "~/sync/handlers/recordDeletion";
import { queueConflictResolution, queueRecordCreation, queueRecordEdit } from "~/sync/outbox/recordWrites";

import { DuplicateTagError } from "../errors";

export function createEditActions({ localStore, viewCache, random, getRecentLocation }) {
  /** A discharged duplicate is linked to its survivor by tag, so it follows the survivor's `tagNumber`. */
  async function queueDuplicateRetags(transaction, survivorId, tagNumber) {
    // The cache changes on commit, so it still has the survivor's previous tag.
    const { recordsById } = viewCache.getState();
    const survivor = recordsById.get(survivorId);
    if (!tagNumber || !survivor?.tagNumber || tagNumber === survivor.tagNumber) return;
    for (const duplicate of getDischargedDuplicates(recordsById, survivor)) {
      await queueRecordEdit(transaction, duplicate, { duplicateTagNumber: tagNumber });
    }
  }

  return {
    /** Resolves with the open incident's record that has the tag, or with null. */
    async findRecordByTag(text) {
      const { incidentId } = viewCache.getState();
      const view = await localStore.findViewByTag({ incidentId, tagNumber: normalizeTagNumber(text) });
      if (view !== null) viewCache.addView(view);
      return view;
    },

    /** Creates a record in the open incident and resolves with its id. */
    async createRecord(enteredFields) {
      const record = { id: generateId(random), incidentId: viewCache.getState().incidentId };
      const location = getRecentLocation();
      const fields = { ...normalizeFields(enteredFields), ...(location && { location }) };
      await localStore.runTransaction(async (transaction) => {
        await assertTagAvailable(transaction, record, fields.tagNumber);
        await queueRecordCreation(transaction, { ...record, fields });
      });
      return record.id;
    },

    /** `displayedRecord` is the view that was displayed when editing began. */
    async updateRecord(displayedRecord, changedFields) {
      if (Object.keys(changedFields).length === 0) return;
      const fields = normalizeFields(changedFields);
      await localStore.runTransaction(async (transaction) => {
        await assertTagAvailable(transaction, displayedRecord, fields.tagNumber);
        await queueRecordEdit(transaction, displayedRecord, fields);
        await queueDuplicateRetags(transaction, displayedRecord.id, fields.tagNumber);
      });
    },

    deleteRecord: (recordId) =>
      localStore.runTransaction(async (transaction) =>
        queueRecordDeletion(transaction, await transaction.getView(recordId)),
      ),

    async resolveConflict(recordId, chosenFields) {
      // The choice refers to the displayed server copy. If a newer one exists, the conflict appears again.
      const conflict = viewCache.getState().recordsById.get(recordId)?.conflict;
      if (!conflict) throw new Error(`Record ${recordId} has no conflict.`);
      await localStore.runTransaction(async (transaction) => {
        await queueConflictResolution(transaction, conflict, chosenFields);
        await queueDuplicateRetags(transaction, recordId, chosenFields.tagNumber);
      });
    },
  };
}

function normalizeFields(fields) {
  return "tagNumber" in fields ? { ...fields, tagNumber: normalizeTagNumber(fields.tagNumber) } : fields;
}

async function assertTagAvailable(transaction, { id, incidentId }, tagNumber) {
  const taggedRecord = await transaction.findViewByTag({ incidentId, tagNumber });
  if (taggedRecord && taggedRecord.id !== id) throw new DuplicateTagError({ recordId: taggedRecord.id });
}
