import { getHandler, isFileUpload, isItemVoid } from "../handlers";
import { getOwnerId, hasUploadFailed, isItemRefused } from "../outbox/items";

export function getQueueKey(item) {
  return `${getOwnerId(item)}/${getHandler(item).queue}`;
}

/**
 * Returns the queued items that wait for no earlier item, by priority and then in outbox order.
 * An item inherits the priority of those that wait for it.
 */
export function selectReadyItems(items) {
  const providersByKey = new Map();
  const uploadingIncidentIds = new Set();
  const readyEntries = [];

  for (const item of items) {
    if (isItemVoid(item)) continue;
    const { getPriority, getProvidedKeys, getRequiredKeys, isIncidentBarrier } = getHandler(item);
    const entry = { item, priority: getPriority(item) };
    const queueKey = getQueueKey(item);

    const requiredKeys = [queueKey, item.incidentId, item.recordId, ...(getRequiredKeys?.(item) ?? [])];
    const blockers = requiredKeys.map((key) => providersByKey.get(key)).filter(Boolean);
    for (const blocker of blockers) blocker.priority = Math.min(blocker.priority, entry.priority);
    const isBlocked = blockers.length > 0 || (isIncidentBarrier && uploadingIncidentIds.has(item.incidentId));
    if (!isBlocked && item.state === "queued") readyEntries.push(entry);

    // A stalled item uploads only after a user's action, so a barrier that waited for it might never upload.
    entry.isStalled = isItemRefused(item) || blockers.some(({ isStalled }) => isStalled);
    if (!entry.isStalled) uploadingIncidentIds.add(item.incidentId);

    if (isFileUpload(item) && hasUploadFailed(item)) continue;
    for (const key of [queueKey, ...(getProvidedKeys?.(item) ?? [])]) {
      if (!providersByKey.has(key)) providersByKey.set(key, entry);
    }
  }

  return readyEntries
    .sort((first, second) => first.priority - second.priority || first.item.sequence - second.item.sequence)
    .map(({ item }) => item);
}
