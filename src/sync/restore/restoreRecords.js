import { CIPHER_BATCH_SIZE, splitIntoBatches, yieldToEventLoop } from "~/db/batches";
import { STALE_REVISION } from "~/db/recordRepository";

import { RESTORATION_SEQUENCE } from "../outbox/restoration";
import { findLostWrites, removeHistory } from "./findLostWrites";
import { applyLostChanges, getLostChanges } from "./lostChanges";
import { reconcileRecord } from "./reconcileRecord";

/** Restores what each of `serverRecords`, from a restored server, lacks of the stored copy it replaces. */
export async function restoreOutdatedRecords(transaction, serverRecords) {
  const serverRecordsById = new Map(serverRecords.map((record) => [record.id, record]));
  const metadataById = await transaction.getRecordMetadataById([...serverRecordsById.keys()]);
  const staleIds = [...metadataById.values()]
    .filter(({ revision }) => revision === STALE_REVISION)
    .map(({ id }) => id);

  await visitStoredRecords(transaction, staleIds, (storedRecord) =>
    restoreRecord(transaction, storedRecord, serverRecordsById.get(storedRecord.id)),
  );
}

/** Restores each of `recordIds`, which the restored server does not show. */
export function restoreMissingRecords(transaction, recordIds) {
  return visitStoredRecords(transaction, recordIds, async (storedRecord) => {
    // The server restarts this record's counters, and its response must replace the stored copy.
    await transaction.overwriteRecord({ ...storedRecord, version: 0, revision: 0 });
    await restoreRecord(transaction, storedRecord, null);
  });
}

/** A new server copy can contain lost changes, or make the next of them writable. */
export async function continueRestorations(transaction, serverRecords) {
  for (const serverRecord of serverRecords) {
    const changes = getLostChanges(transaction, serverRecord.id);
    if (changes) await reconcileRecord(transaction, changes, serverRecord);
  }
}

/** Restores everything except the editable fields. */
export function restoreHistory(transaction, lostRecord, serverRecord) {
  const writes = addSequences(findLostWrites(lostRecord, serverRecord));
  return reconcileRecord(transaction, { record: null, writes }, serverRecord);
}

async function restoreRecord(transaction, storedRecord, serverRecord) {
  // A second restore can interrupt a restoration, whose writes are then planned again.
  const unfinishedChanges = getLostChanges(transaction, storedRecord.id);
  const record = unfinishedChanges ? applyLostChanges(storedRecord, unfinishedChanges) : storedRecord;
  const isPlanned = (item) => unfinishedChanges?.writes.some(({ sequence }) => sequence === item.sequence);
  await transaction.removeItems(transaction.getOwnerItems(record.id).filter(isPlanned));

  const writes = addSequences(findLostWrites(record, serverRecord ?? removeHistory(record)));
  await reconcileRecord(transaction, { record, writes }, serverRecord);
}

function addSequences(writes) {
  const { record: start, lostChanges: end } = RESTORATION_SEQUENCE;
  const step = (end - start) / (writes.length + 1);
  return writes.map((write, index) => ({ ...write, sequence: start + step * (index + 1) }));
}

async function visitStoredRecords(transaction, recordIds, visitRecord) {
  for (const batch of splitIntoBatches(recordIds, CIPHER_BATCH_SIZE)) {
    const recordsById = await transaction.getServerRecordsById(batch);
    for (const record of recordsById.values()) await visitRecord(record);
    await yieldToEventLoop();
  }
}
