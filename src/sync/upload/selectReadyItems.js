import { getHandler, isFileUpload, isItemVoid } from "../handlers";
import { getOwnerId, hasUploadFailed } from "../outbox/items";

export function getQueueKey(item) {
  return `${getOwnerId(item)}/${getHandler(item).queue}`;
}

/**
 * Returns the queued items that wait for no earlier item, by priority and then in outbox order.
 * An item inherits the priority of those that wait for it.
 */
export function selectReadyItems(items) {
  const providersByKey = new Map();
  const readyEntries = [];

  for (const item of items) {
    if (isItemVoid(item)) continue;
    const { getPriority, getProvidedKeys, getRequiredKeys } = getHandler(item);
    const entry = { item, priority: getPriority(item) };
    const queueKey = getQueueKey(item);

    const requiredKeys = [queueKey, item.incidentId, item.recordId, ...(getRequiredKeys?.(item) ?? [])];
    const blockers = requiredKeys.map((key) => providersByKey.get(key)).filter(Boolean);
    for (const blocker of blockers) blocker.priority = Math.min(blocker.priority, entry.priority);
    if (blockers.length === 0 && item.state === "queued") readyEntries.push(entry);

    if (isFileUpload(item) && hasUploadFailed(item)) continue;
    for (const key of [queueKey, ...(getProvidedKeys?.(item) ?? [])]) {
      if (!providersByKey.has(key)) providersByKey.set(key, entry);
    }
  }

  return readyEntries
    .sort((first, second) => first.priority - second.priority || first.item.sequence - second.item.sequence)
    .map(({ item }) => item);
}
