import { MAX_BATCH_SIZE } from "~/domain/limits";

import { getHandler } from "../handlers";

// Equal batches that start together share the link and arrive together. A smaller first one delivers the
// most urgent records sooner, and the server stores it while the others are still in transit.
const FIRST_BATCH_SIZE = MAX_BATCH_SIZE / 2;

/**
 * Returns the items of each request, ordered by their first item. A batch has one type and one incident.
 * `isIdle` means that no upload is in flight.
 */
export function groupIntoRequests(items, { unbatchedIds, isIdle }) {
  const { firstBatchSize, laterBatchSize } = getBatchSizes(items.length, isIdle);
  const requests = [];
  const openBatchesByKey = new Map();

  for (const item of items) {
    const isBatchable = getHandler(item).sendBatch !== undefined && !unbatchedIds.has(item.id);
    const batchKey = isBatchable ? `${item.incidentId}/${item.entity}/${item.op}` : item.id;
    const openBatch = openBatchesByKey.get(batchKey);
    const maxSize = openBatch === requests[0] ? firstBatchSize : laterBatchSize;
    if (openBatch && openBatch.length < maxSize) {
      openBatch.push(item);
    } else {
      const batch = [item];
      openBatchesByKey.set(batchKey, batch);
      requests.push(batch);
    }
  }
  return requests;
}

function getBatchSizes(itemCount, isIdle) {
  if (!isIdle || itemCount <= MAX_BATCH_SIZE) {
    return { firstBatchSize: MAX_BATCH_SIZE, laterBatchSize: MAX_BATCH_SIZE };
  }
  // An even split needs no more requests, and its second response starts sooner.
  const laterItemCount = itemCount - FIRST_BATCH_SIZE;
  const laterBatchCount = Math.ceil(laterItemCount / MAX_BATCH_SIZE);
  return { firstBatchSize: FIRST_BATCH_SIZE, laterBatchSize: Math.ceil(laterItemCount / laterBatchCount) };
}
