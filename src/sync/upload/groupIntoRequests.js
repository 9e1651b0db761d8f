import { MAX_BATCH_SIZE } from "~/domain/limits";

import { getHandler } from "../handlers";

/** Returns the items of each request, ordered by their first item. A batch has one type and one incident. */
export function groupIntoRequests(items, unbatchedIds) {
  const requests = [];
  const openBatchesByKey = new Map();

  for (const item of items) {
    const isBatchable = getHandler(item).sendBatch !== undefined && !unbatchedIds.has(item.id);
    const batchKey = isBatchable ? `${item.incidentId}/${item.entity}/${item.op}` : item.id;
    const openBatch = openBatchesByKey.get(batchKey);
    if (openBatch && openBatch.length < MAX_BATCH_SIZE) {
      openBatch.push(item);
    } else {
      const batch = [item];
      openBatchesByKey.set(batchKey, batch);
      requests.push(batch);
    }
  }
  return requests;
}
