import { getSchedulingRules } from "./getSchedulingRules";

/**
 * Returns the queued items that wait for no earlier item, by priority and then in outbox order.
 * An item inherits the priority of those that wait for it.
 */
export function selectReadyItems(items) {
  const providersByKey = new Map();
  const uploadingIncidentIds = new Set();
  const readyEntries = [];

  for (const item of items) {
    const rules = getSchedulingRules(item);
    if (rules === null) continue;
    // A stalled item uploads only after a user's action, so a barrier that waited for it might never upload.
    const entry = { item, priority: rules.priority, isStalled: rules.isRefused };
    let isBlocked = rules.isIncidentBarrier && uploadingIncidentIds.has(item.incidentId);

    for (const key of rules.requiredKeys) {
      const blocker = providersByKey.get(key);
      if (blocker === undefined) continue;
      blocker.priority = Math.min(blocker.priority, entry.priority);
      entry.isStalled ||= blocker.isStalled;
      isBlocked = true;
    }
    if (!isBlocked && item.state === "queued") readyEntries.push(entry);
    if (!entry.isStalled) uploadingIncidentIds.add(item.incidentId);

    for (const key of rules.providedKeys) {
      if (!providersByKey.has(key)) providersByKey.set(key, entry);
    }
  }

  return readyEntries
    .sort((first, second) => first.priority - second.priority || first.item.sequence - second.item.sequence)
    .map(({ item }) => item);
}
