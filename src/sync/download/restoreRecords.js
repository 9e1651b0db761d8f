import { CIPHER_BATCH_SIZE, splitIntoBatches, yieldToEventLoop } from "~/db/batches";
import { STALE_REVISION } from "~/db/recordRepository";

import { queueRestoration } from "../outbox/restoration";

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

  await visitStoredRecords(transaction, outdatedIds, (lostRecord) =>
    queueRestoration(transaction, { lostRecord, serverRecord: serverRecordsById.get(lostRecord.id) }),
  );
}

/** Queues the creation of each of `recordIds`, which the restored server lacks. */
export function restoreMissingRecords(transaction, recordIds) {
  return visitStoredRecords(transaction, recordIds, async (lostRecord) => {
    // The server restarts this record's counters, and its response must replace the stored copy.
    await transaction.overwriteRecord({ ...lostRecord, version: 0, revision: 0 });
    await queueRestoration(transaction, { lostRecord, serverRecord: null });
  });
}

async function visitStoredRecords(transaction, recordIds, visitRecord) {
  for (const batch of splitIntoBatches(recordIds, CIPHER_BATCH_SIZE)) {
    const recordsById = await transaction.getServerRecordsById(batch);
    for (const record of recordsById.values()) await visitRecord(record);
    await yieldToEventLoop();
  }
}
