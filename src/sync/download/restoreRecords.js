import { CIPHER_BATCH_SIZE, splitIntoBatches, yieldToEventLoop } from "~/db/batches";
import { STALE_REVISION } from "~/db/recordRepository";
import { getChangedFields, pickEditableFields } from "~/domain/recordFields";

import { buildUpsert } from "../outbox/recordWrites";
import { getUpserts, mergeUpserts, replaceUpserts } from "../outbox/upserts";
import { resetVersionChain } from "../outbox/versionChain";

// Other items start at sequence 1, so a restoration precedes everything queued for its record.
const RESTORATION_SEQUENCE = 0;

/** Queues the stored copy of each of `serverRecords` that the restored server holds at a lower version. */
export async function restoreOutdatedRecords(transaction, serverRecords) {
  const serverRecordsById = new Map(serverRecords.map((record) => [record.id, record]));
  const metadataById = await transaction.getRecordMetadataById([...serverRecordsById.keys()]);
  const outdatedIds = [...metadataById.values()]
    .filter(
      ({ id, revision, version }) =>
        revision === STALE_REVISION && version > serverRecordsById.get(id).version,
    )
    .map(({ id }) => id);

  await visitStoredRecords(transaction, outdatedIds, (storedRecord) => {
    const serverRecord = serverRecordsById.get(storedRecord.id);
    return queueRestoration(transaction, storedRecord, {
      fields: getChangedFields(serverRecord, storedRecord),
      base: pickEditableFields(serverRecord),
      version: serverRecord.version,
    });
  });
}

/** Queues the creation of each of `recordIds`, which the restored server lacks. */
export function restoreMissingRecords(transaction, recordIds) {
  return visitStoredRecords(transaction, recordIds, async (storedRecord) => {
    // The server restarts this record's counters, and its response must replace the stored copy.
    await transaction.overwriteRecord({ ...storedRecord, version: 0, revision: 0 });
    const fields = { ...pickEditableFields(storedRecord), location: storedRecord.location };
    await queueRestoration(transaction, storedRecord, { fields, base: null, version: 0 });
  });
}

async function visitStoredRecords(transaction, recordIds, visitRecord) {
  for (const batch of splitIntoBatches(recordIds, CIPHER_BATCH_SIZE)) {
    const recordsById = await transaction.getServerRecordsById(batch);
    for (const record of recordsById.values()) await visitRecord(record);
    await yieldToEventLoop();
  }
}

/** Pending edits carry versions that the server has lost, so they become part of the restoration. */
function queueRestoration(transaction, storedRecord, payload) {
  const restoration = {
    ...buildUpsert(storedRecord, { ...payload, updatedAt: storedRecord.updatedAt, isRestoration: true }),
    sequence: RESTORATION_SEQUENCE,
  };
  const edits = getUpserts(transaction, storedRecord.id);
  resetVersionChain(transaction, storedRecord.id);
  return replaceUpserts(transaction, edits.length > 0 ? mergeUpserts([restoration, ...edits]) : restoration);
}
