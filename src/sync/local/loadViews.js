import { CIPHER_BATCH_SIZE, splitIntoBatches, yieldToEventLoop } from "~/db/batches";

/** Loads first the records of `incidentId` with outbox items, then the others from the most recently changed. */
export async function loadIncidentViews({ incidentId, ...options }) {
  await loadViews(await options.localStore.getRecordIds(incidentId), options);
}

/** Loads the records whose stored copy concerns one of `audienceIds`, and those with outbox items. */
export async function loadHandoverViews({ audienceIds, ...options }) {
  const { localStore } = options;
  const storedIds = await localStore.findIdsByAudience(audienceIds);
  const pendingIds = localStore.getState().items.flatMap((item) => item.recordId ?? []);
  await loadViews([...new Set([...storedIds, ...pendingIds])], options);
}

/** Passes the views of `recordIds` to `onBatch`, yielding between batches. */
async function loadViews(recordIds, { localStore, signal, onBatch }) {
  for (const [index, batch] of splitIntoBatches(recordIds, CIPHER_BATCH_SIZE).entries()) {
    if (index > 0) await yieldToEventLoop();
    const viewsById = await localStore.getViewsById(batch);
    if (signal.aborted) return;
    onBatch([...viewsById.values()].filter(Boolean));
  }
}
