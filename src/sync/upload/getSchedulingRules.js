import { memoizeByIdentity } from "~/domain/memoizeByIdentity";

import { getHandler, isFileUpload, isItemVoid } from "../handlers";
import { getOwnerId, hasUploadFailed, isItemRefused } from "../outbox/items";

/**
 * Returns what decides when `item` uploads, or null if it is void. Decrypts `item`.
 * The result is cached, because each selection visits the whole outbox and a changed item is a new object.
 */
export const getSchedulingRules = memoizeByIdentity((item) => {
  if (isItemVoid(item)) return null;
  const { queue, getPriority, getProvidedKeys, getRequiredKeys, isIncidentBarrier } = getHandler(item);
  const queueKey = `${getOwnerId(item)}/${queue}`;
  const isFailedFileUpload = isFileUpload(item) && hasUploadFailed(item);
  return {
    queueKey,
    priority: getPriority(item),
    requiredKeys: [queueKey, item.incidentId, item.recordId, ...(getRequiredKeys?.(item) ?? [])],
    providedKeys: isFailedFileUpload ? [] : [queueKey, ...(getProvidedKeys?.(item) ?? [])],
    isIncidentBarrier,
    isRefused: isItemRefused(item),
  };
});
