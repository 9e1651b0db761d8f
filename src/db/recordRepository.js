import { getRecordAudienceIds } from "~/domain/audience";

import { mapInBatches, splitIntoBatches } from "./batches";

/** The revision of a row that the server has not confirmed since the feed was reset. */
export const STALE_REVISION = -1;

const ROWS_PER_STATEMENT = 100;
// Takes one JSON array, so that the id count is not bound by SQLite's parameter limit.
const ID_LIST = "(SELECT value FROM json_each(?))";

/** Returns the argument of `saveRecords`. It runs outside a transaction, so a large page delays no save. */
export function encryptRecords(cipher, records) {
  return mapInBatches(records, (record) => ({
    record,
    tagDigest: record.tagNumber === null ? null : hashTag(cipher, record),
    audienceDigests: hashAudience(cipher, getRecordAudienceIds(record)),
    ciphertext: cipher.encryptJson(record),
  }));
}

/** The server copies of records, across incidents. Pending changes are stored only in the outbox. */
export function createRecordRepository({ connection, cipher }) {
  const corruptIdsByIncidentId = new Map();

  // One aggregated row crosses the native boundary much faster than thousands of rows.
  async function selectIds(condition, parameters) {
    const { ids } = await connection.getFirstAsync(
      `SELECT json_group_array(id) AS ids FROM (SELECT id FROM records WHERE ${condition})`,
      parameters,
    );
    return JSON.parse(ids);
  }

  function selectByIds(columns, recordIds) {
    return connection.getAllAsync(`SELECT id, ${columns} FROM records WHERE id IN ${ID_LIST}`, [
      JSON.stringify(recordIds),
    ]);
  }

  /** Omits corrupt rows, and remembers them for `deleteCorruptRecords`. */
  async function getRecordsById(recordIds) {
    const recordsById = new Map();
    for (const { id, ciphertext } of await selectByIds("ciphertext", recordIds)) {
      const record = cipher.decryptJson(ciphertext);
      if (record) recordsById.set(id, record);
      else await addCorruptId(id);
    }
    return recordsById;
  }

  async function addCorruptId(recordId) {
    const [{ incidentId }] = await selectByIds("incident_id AS incidentId", [recordId]);
    corruptIdsByIncidentId.set(incidentId, new Set(corruptIdsByIncidentId.get(incidentId)).add(recordId));
  }

  return {
    getRecordsById,
    hasCorruptRecords: (incidentId) => corruptIdsByIncidentId.has(incidentId),

    /** Spares a row that was replaced after it had been found corrupt. */
    async deleteCorruptRecords(incidentId) {
      const recordIds = [...(corruptIdsByIncidentId.get(incidentId) ?? [])];
      const recordsById = await getRecordsById(recordIds);
      await connection.runAsync(`DELETE FROM records WHERE id IN ${ID_LIST}`, [
        JSON.stringify(recordIds.filter((id) => !recordsById.has(id))),
      ]);
      corruptIdsByIncidentId.delete(incidentId);
    },

    async getMetadataById(recordIds) {
      const rows = await selectByIds("revision, version, is_removed AS isRemoved", recordIds);
      return new Map(rows.map((row) => [row.id, { ...row, isRemoved: row.isRemoved === 1 }]));
    },

    /** Ordered from the most recently saved, because REPLACE gives a row a new rowid. */
    getIncidentRecordIds: (incidentId) => selectIds("incident_id = ? ORDER BY rowid DESC", [incidentId]),

    findIdsByTag: ({ incidentId, tagNumber }) =>
      selectIds("tag_digest = ?", [hashTag(cipher, { incidentId, tagNumber })]),

    findIdsByAudience: (audienceIds) =>
      selectIds(`EXISTS (SELECT 1 FROM json_each(audience_digests) WHERE value IN ${ID_LIST})`, [
        hashAudience(cipher, audienceIds),
      ]),

    async getIncidentIds() {
      const rows = await connection.getAllAsync("SELECT DISTINCT incident_id AS incidentId FROM records");
      return rows.map(({ incidentId }) => incidentId);
    },

    getRemovedIds: () => selectIds("is_removed = 1", []),

    getStaleIds: (incidentId) =>
      selectIds("incident_id = ? AND revision = ? AND is_removed = 0", [incidentId, STALE_REVISION]),

    async saveRecords(encryptedRecords) {
      for (const batch of splitIntoBatches(encryptedRecords, ROWS_PER_STATEMENT)) {
        await connection.runAsync(
          `REPLACE INTO records (id, incident_id, revision, version, tag_digest, audience_digests, ciphertext)
           VALUES ${batch.map(() => "(?, ?, ?, ?, ?, ?, ?)").join(", ")}`,
          batch.flatMap(({ record, tagDigest, audienceDigests, ciphertext }) => [
            record.id,
            record.incidentId,
            record.revision,
            record.version,
            tagDigest,
            audienceDigests,
            ciphertext,
          ]),
        );
      }
    },

    markIncidentStale: (incidentId) =>
      connection.runAsync("UPDATE records SET revision = ? WHERE incident_id = ?", [
        STALE_REVISION,
        incidentId,
      ]),

    markRecordsRemoved: (recordIds) =>
      connection.runAsync(`UPDATE records SET is_removed = 1 WHERE id IN ${ID_LIST}`, [
        JSON.stringify(recordIds),
      ]),

    markAllRecordsRemoved: () => connection.runAsync("UPDATE records SET is_removed = 1"),

    /**
     * A removed record is retained while it has outbox items, so that its author can still read them.
     * A refused handover is complete without the record, and must not keep a reassigned patient listed.
     */
    deleteRemovedRecords: () =>
      connection.runAsync(
        `DELETE FROM records
         WHERE is_removed = 1 AND NOT EXISTS (
           SELECT 1 FROM outbox
           WHERE record_id = records.id
             AND NOT (state = 'failed' AND entity IN ('statusEvent', 'notification', 'reply', 'assignment'))
         )`,
      ),
  };
}

function hashAudience(cipher, audienceIds) {
  return JSON.stringify(audienceIds.map((id) => cipher.hashText(id)));
}

function hashTag(cipher, { incidentId, tagNumber }) {
  return cipher.hashText(`${incidentId}/${tagNumber}`);
}
