import { mapInBatches } from "~/db/batches";

import { createOutboxOperations } from "./createOutboxOperations";
import { createRecordOperations } from "./createRecordOperations";
import { getViewsById } from "./viewQueries";
import { buildRecordView } from "./views";

/** @typedef {ReturnType<typeof createTransaction>["transaction"]} Transaction */

/** Building the views of a whole feed page at once would block the thread for about 50 ms. */
const VIEW_BATCH_SIZE = 125;

/** Each operation writes to SQLite and to a draft of `state`, which a rollback discards. */
export function createTransaction({ state, repositories, encryptRecords, ownVersionRanges, random }) {
  const draft = { ...state };
  const changes = { recordIds: new Set(), savedRecordsById: new Map() };

  /** Returns the device's time, corrected to the server's clock. */
  const getTimestamp = () => new Date(Date.now() + draft.values.clockOffsetMs).toISOString();

  const transaction = {
    ...createOutboxOperations({ draft, changes, repository: repositories.outbox, getTimestamp, random }),
    ...createRecordOperations({ draft, changes, repository: repositories.records, encryptRecords }),
    getTimestamp,
    ownVersionRanges,

    getValues: () => draft.values,

    /** An unchanged value is not written and keeps its identity. */
    async saveValues(values) {
      for (const [name, value] of Object.entries(values)) {
        if (JSON.stringify(value) === JSON.stringify(draft.values[name])) continue;
        await repositories.values.saveValue(name, value);
        draft.values = { ...draft.values, [name]: value };
      }
    },

    /** Makes the downloads in flight repeat, after a change that no revision protects from them. */
    invalidateDownloads() {
      draft.invalidationCount += 1;
    },
  };

  async function buildChangedViews() {
    if (changes.recordIds.size === 0) return new Map();
    await repositories.records.deleteRemovedRecords();
    draft.removedRecordIds = await repositories.records.getRemovedIds();
    // The records that this transaction saved need no decryption.
    const unsavedIds = [...changes.recordIds].filter((id) => !changes.savedRecordsById.has(id));
    const viewsById = await getViewsById(draft, repositories.records, unsavedIds);
    const buildEntry = ([id, record]) => [id, buildRecordView(draft, id, record)];
    const savedEntries = await mapInBatches([...changes.savedRecordsById], buildEntry, VIEW_BATCH_SIZE);
    return new Map([...viewsById, ...savedEntries]);
  }

  async function buildNextState() {
    return { ...draft, items: transaction.getItems(), changedViews: await buildChangedViews() };
  }

  return { transaction, buildNextState };
}
