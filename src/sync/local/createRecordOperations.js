import { findLostHistory } from "../restore/findLostWrites";
import { findViewByTag, getViewsById } from "./viewQueries";

export function createRecordOperations({ draft, changes, repository, encryptRecords }) {
  async function saveRecords(encryptedRecords) {
    await repository.saveRecords(encryptedRecords);
    for (const { record } of encryptedRecords) {
      changes.recordIds.add(record.id);
      changes.savedRecordsById.set(record.id, record);
    }
  }

  /** Each record leaves the device once it has no outbox item. */
  async function removeRecords(recordIds) {
    await repository.markRecordsRemoved(recordIds);
    for (const recordId of recordIds) {
      changes.recordIds.add(recordId);
      changes.savedRecordsById.delete(recordId);
    }
  }

  /** Saves `record` whatever the revision of the stored copy. */
  async function overwriteRecord(record) {
    await saveRecords(await encryptRecords([record]));
  }

  async function getServerRecord(recordId) {
    return (await repository.getRecordsById([recordId])).get(recordId);
  }

  async function getMetadata(recordId) {
    return (await repository.getMetadataById([recordId])).get(recordId);
  }

  /** Detects a restored server's response that precedes the feed reset, which needs the stored copy. */
  async function lacksStoredHistory(record) {
    const storedRecord = await getServerRecord(record.id);
    return storedRecord !== undefined && findLostHistory(storedRecord, record).length > 0;
  }

  /** The feed reports a removal only once, so a write's response must not reverse it. */
  async function overwriteFromResponse(record, metadata) {
    await overwriteRecord(record);
    if (metadata?.isRemoved) await removeRecords([record.id]);
  }

  /**
   * Applies an acknowledged write to the stored copy, at that copy's revision, until the feed delivers the
   * record. Resolves with false if there is no copy, or if `applyWrite(record)` returns it unchanged.
   */
  async function amendRecord(recordId, applyWrite) {
    const record = await getServerRecord(recordId);
    const amendedRecord = record && applyWrite(record);
    if (amendedRecord === record) return false;

    const metadata = await getMetadata(recordId);
    await overwriteFromResponse({ ...amendedRecord, revision: metadata.revision }, metadata);
    return true;
  }

  return {
    removeRecords,
    overwriteRecord,
    amendRecord,
    getServerRecord,
    getServerRecordsById: repository.getRecordsById,
    getRecordMetadataById: repository.getMetadataById,
    getStaleRecordIds: repository.getStaleIds,
    getRecordIncidentIds: repository.getIncidentIds,
    markIncidentStale: repository.markIncidentStale,
    deleteCorruptRecords: repository.deleteCorruptRecords,

    /** Rejects if the record is not in the local view. */
    async getView(recordId) {
      const view = (await getViewsById(draft, repository, [recordId])).get(recordId);
      if (view === null) throw new Error(`Record ${recordId} is not on this device.`);
      return view;
    },

    findViewByTag: (tag) => findViewByTag(draft, repository, tag),

    /** Saves the records of a feed page, except those whose stored copy is as recent. */
    async saveFeedRecords(encryptedRecords) {
      const metadataById = await repository.getMetadataById(encryptedRecords.map(({ record }) => record.id));
      await saveRecords(
        encryptedRecords.filter(({ record }) => {
          const stored = metadataById.get(record.id);
          return !stored || stored.isRemoved || record.revision > stored.revision;
        }),
      );
    },

    /** Saves the record of a write's response, which may be a replay of an old result. */
    async saveResponseRecord(record) {
      const stored = await getMetadata(record.id);
      // A lower version at a higher revision comes from a restored server, which needs the stored copy.
      if (stored && (record.revision <= stored.revision || record.version < stored.version)) return;
      // The losses of a copy at version 0 are already in the outbox.
      if (stored?.version > 0 && (await lacksStoredHistory(record))) return;
      await overwriteFromResponse(record, stored);
    },

    /** Adds an acknowledged `child` to the stored copy's `listName`. */
    saveResponseChild: (recordId, listName, child) =>
      amendRecord(recordId, (record) => {
        const hasChild = record[listName].some(({ id }) => id === child.id);
        return hasChild ? record : { ...record, [listName]: [...record[listName], child] };
      }),
  };
}
