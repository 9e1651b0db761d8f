/**
 * @typedef {object} OutboxItem
 * @property {string} id Also the write's idempotency key.
 * @property {number} sequence Position in the outbox. A replacement inherits it.
 * @property {string} entity With `op`, selects the item's handler.
 * @property {"upsert" | "delete"} op
 * @property {string} incidentId
 * @property {string | null} recordId Null for a write to the incident itself.
 * @property {"queued" | "failed" | "conflict" | "waiting"} state Only a queued item is uploaded.
 * @property {number} attempts Count of unsuccessful uploads.
 * @property {string | null} lastError An API error code, or "network".
 * @property {string} createdAt
 * @property {object} subject Identifies the record or incident to the user. Encrypted.
 * @property {object} payload Defined by the handler, or `{isCorrupt: true}`. Encrypted.
 */

const CORRUPT_PLAINTEXT = { subject: {}, payload: { isCorrupt: true } };

export function createOutboxRepository({ connection, cipher }) {
  function buildItem({ columnsJson, ciphertext }) {
    let plaintext = null;
    const getPlaintext = () => (plaintext ??= cipher.decryptJson(ciphertext) ?? CORRUPT_PLAINTEXT);
    return Object.defineProperties(JSON.parse(columnsJson), {
      subject: { enumerable: true, get: () => getPlaintext().subject },
      payload: { enumerable: true, get: () => getPlaintext().payload },
    });
  }

  return {
    /**
     * Each item is decrypted when its `subject` or `payload` is first read, because decrypting 2,000 items
     * would delay the launch by a second.
     *
     * @returns {Promise<OutboxItem[]>}
     */
    async getItems() {
      // Each column of each row crosses the native boundary separately, so one JSON value is faster than ten.
      const rows = await connection.getAllAsync(
        `SELECT json_object('id', id, 'sequence', sequence, 'entity', entity, 'op', op,
           'incidentId', incident_id, 'recordId', record_id, 'state', state, 'attempts', attempts,
           'lastError', last_error, 'createdAt', created_at) AS columnsJson, ciphertext
         FROM outbox ORDER BY sequence`,
      );
      return rows.map(buildItem);
    },

    saveItem: (item) =>
      connection.runAsync(
        `REPLACE INTO outbox (id, sequence, entity, op, incident_id, record_id, state, attempts,
           last_error, created_at, ciphertext)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          item.id,
          item.sequence,
          item.entity,
          item.op,
          item.incidentId,
          item.recordId,
          item.state,
          item.attempts,
          item.lastError,
          item.createdAt,
          cipher.encryptJson({ subject: item.subject, payload: item.payload }),
        ],
      ),

    /** Unlike `saveItem`, this encrypts nothing, so a failed upload of a backlog stays cheap. */
    saveItemStatus: ({ id, state, attempts, lastError }) =>
      connection.runAsync("UPDATE outbox SET state = ?, attempts = ?, last_error = ? WHERE id = ?", [
        state,
        attempts,
        lastError,
        id,
      ]),

    deleteItem: (itemId) => connection.runAsync("DELETE FROM outbox WHERE id = ?", [itemId]),
  };
}

/** Needs no data key. */
export async function countOutboxItems(connection) {
  const { itemCount } = await connection.getFirstAsync("SELECT COUNT(*) AS itemCount FROM outbox");
  return itemCount;
}
