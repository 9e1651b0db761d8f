import { getChangedFields } from "~/domain/recordFields";
import { DUPLICATE_DISPOSITION } from "~/domain/status";
import { queueStatusEvent } from "~/sync/handlers/statusEvent";
import { queueRecordEdit } from "~/sync/outbox/recordWrites";

/** Each record argument is the view that was displayed, so a concurrent edit becomes a conflict. */
export function createDuplicateActions({ localStore }) {
  return {
    /** Atomically gives `survivor` the tag, `chosenFields` and `belongings`, and discharges `duplicate`. */
    mergeDuplicate: ({ survivor, duplicate, belongings = [] }, chosenFields) =>
      localStore.runTransaction(async (transaction) => {
        await queueSurvivorEdit(transaction, { survivor, duplicate }, chosenFields);
        for (const belonging of belongings) {
          await queueRecordEdit(transaction, belonging, { ownerId: survivor.id });
        }
        await queueDischarge(transaction, duplicate.id);
      }),

    /** Gives `survivor` its `duplicateTagNumber`. The optional `duplicate` was discharged with that tag. */
    claimTag: ({ survivor, duplicate }) =>
      localStore.runTransaction((transaction) => queueSurvivorEdit(transaction, { survivor, duplicate }, {})),
  };
}

async function queueSurvivorEdit(transaction, { survivor, duplicate }, fields) {
  const tagNumber = survivor.tagNumber ?? survivor.duplicateTagNumber;
  // The release is queued first, so that the survivor's edit waits for it.
  if (duplicate?.tagNumber) {
    await queueRecordEdit(transaction, duplicate, { tagNumber: null, duplicateTagNumber: tagNumber });
  }
  const changes = getChangedFields(survivor, { ...fields, tagNumber, duplicateTagNumber: null });
  if (Object.keys(changes).length > 0) await queueRecordEdit(transaction, survivor, changes);
}

async function queueDischarge(transaction, recordId) {
  const record = await transaction.getView(recordId);
  if (record.status !== "registered") {
    throw new Error(`Record ${recordId} has status ${record.status}, not registered.`);
  }
  await queueStatusEvent(transaction, record, { to: "discharged", disposition: DUPLICATE_DISPOSITION });
}
