import { CIPHER_BATCH_SIZE, splitIntoBatches, yieldToEventLoop } from "~/db/batches";

/**
 * Passes every record view of `incidentId` to `onBatch`, yielding between batches: first the records
 * with outbox items, then the others from the most recently changed.
 */
export async function loadIncidentViews({ localStore, incidentId, signal, onBatch }) {
  const recordIds = await localStore.getRecordIds(incidentId);

  for (const [index, batch] of splitIntoBatches(recordIds, CIPHER_BATCH_SIZE).entries()) {
    if (index > 0) await yieldToEventLoop();
    const viewsById = await localStore.getViewsById(batch);
    if (signal.aborted) return;
    onBatch([...viewsById.values()].filter(Boolean));
  }
}
