import { CIPHER_BATCH_SIZE, mapInBatches, yieldToEventLoop } from "~/db/batches";

import { isFileUpload } from "../handlers";
import { getOwnerId, getOwnerItems } from "../outbox/items";
import { createBackoff } from "./createBackoff";
import { failCorruptItems } from "./failCorruptItems";
import { getSchedulingRules } from "./getSchedulingRules";
import { groupIntoRequests } from "./groupIntoRequests";
import { selectReadyItems } from "./selectReadyItems";
import { BatchFailedError, sendItems } from "./sendItems";
import { storeUploadResults } from "./storeUploadResults";

// Android allows five concurrent requests per host, and the long polls hold two of them.
const MAX_CONCURRENT_REQUESTS = 3;

/** Schedules the requests that empty the outbox, until `signal` aborts. */
export function createUploader({ api, localStore, photoFiles, status, signal }) {
  const itemsByRequest = new Map();
  // Keyed by queue, so that the replacement of an item in flight waits for that item's response.
  const busyQueueKeys = new Set();
  const unbatchedIds = new Set();
  const backoff = createBackoff(startRequests);
  let resetCount = 0;
  let isOutboxDecrypted = false;
  let outboxDecryption = null;

  signal.addEventListener("abort", backoff.resetAllItems);

  /** Selecting items reads every payload, which would decrypt a stored backlog without yielding. */
  async function decryptOutbox() {
    await mapInBatches(localStore.getState().items, getSchedulingRules);
    // This precedes the uploads, because it removes items that must not be sent.
    await failCorruptItems(localStore).catch(status.reportOutcome);
    isOutboxDecrypted = true;
    startRequests();
  }

  function startRequests() {
    if (!isOutboxDecrypted) {
      outboxDecryption ??= decryptOutbox()
        .catch(status.reportOutcome)
        .finally(() => (outboxDecryption = null));
      return;
    }
    const freeSlotCount = MAX_CONCURRENT_REQUESTS - itemsByRequest.size;
    if (signal.aborted || freeSlotCount === 0) return;

    const dueItems = selectReadyItems(localStore.getState().items).filter(
      (item) => !backoff.isItemDelayed(item.id) && !busyQueueKeys.has(getSchedulingRules(item).queueKey),
    );
    const isIdle = itemsByRequest.size === 0;
    const requests = groupIntoRequests(limitFileUploads(dueItems), { unbatchedIds, isIdle });
    requests.slice(0, freeSlotCount).forEach(startRequest);
  }

  function limitFileUploads(items) {
    const isFileInFlight = [...itemsByRequest.values()].some(([item]) => isFileUpload(item));
    const nextFileItem = isFileInFlight ? null : items.find(isFileUpload);
    return items.filter((item) => item === nextFileItem || !isFileUpload(item));
  }

  function startRequest(items) {
    const queueKeys = items.map((item) => getSchedulingRules(item).queueKey);
    queueKeys.forEach((key) => busyQueueKeys.add(key));
    const request = uploadItems(items).finally(() => {
      queueKeys.forEach((key) => busyQueueKeys.delete(key));
      itemsByRequest.delete(request);
      startRequests();
    });
    itemsByRequest.set(request, items);
  }

  async function uploadItems(items) {
    const initialResetCount = resetCount;
    try {
      const results = await sendItems(api, items, photoFiles);
      if (signal.aborted) return;
      await localStore.runTransaction((transaction) => storeUploadResults(transaction, results));
      status.reportOutcome(results[0].error);
      // In a backlog, committing one batch and selecting the next each take much of a frame.
      if (items.length > CIPHER_BATCH_SIZE) await yieldToEventLoop();
    } catch (error) {
      if (error instanceof BatchFailedError) return items.forEach(({ id }) => unbatchedIds.add(id));
      status.reportOutcome(error);
    }
    // A request that began before a reset says nothing about the connection since.
    if (signal.aborted || resetCount !== initialResetCount) return;
    const remainingIds = new Set(items.filter(isStillQueued).map(({ id }) => id));
    items.filter(({ id }) => !remainingIds.has(id)).forEach(({ id }) => backoff.resetItem(id));
    backoff.delayItems([...remainingIds]);
  }

  function isStillQueued(item) {
    const ownerItems = getOwnerItems(localStore.getState(), getOwnerId(item));
    return ownerItems.some(({ id, state }) => id === item.id && state === "queued");
  }

  return {
    /** Resolves once every remaining item is blocked, delayed, failed or in conflict. Never rejects. */
    async uploadDueItems() {
      startRequests();
      await outboxDecryption;
      while (itemsByRequest.size > 0) await Promise.all(itemsByRequest.keys());
    },

    startRequests,
    resetItemBackoff: backoff.resetItem,

    resetBackoff() {
      resetCount += 1;
      backoff.resetAllItems();
      unbatchedIds.clear();
    },
  };
}
