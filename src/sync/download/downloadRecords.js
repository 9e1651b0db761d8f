import { saveSyncTime } from "../local/clock";
import { handleMissingFeed, isFeedResetError, resetFeed, resetFeedWithCorruptRecords } from "./feedReset";
import { storeDownload } from "./storeDownload";
import { storeFeedPage } from "./storeFeedPage";

/**
 * Reads the feed of `incidentId` from its stored cursor to its end, or until `signal` aborts.
 * With `wait`, the server holds the first request until the feed has a change.
 */
export async function downloadRecords({ api, localStore, incidentId, signal, wait, onFeedReset }) {
  let resetCallbackResult;
  try {
    const onReset = () => (resetCallbackResult = onFeedReset?.());
    await downloadPages({ api, localStore, incidentId, signal, wait, onReset });
    // This reset follows the download, so that it mistakes no recent removal for a record that the server lost.
    if (localStore.hasCorruptRecords(incidentId) && !signal.aborted) {
      await localStore.runTransaction((transaction) => resetFeedWithCorruptRecords(transaction, incidentId));
      await downloadPages({ api, localStore, incidentId, signal, onReset });
    }
  } catch (error) {
    if (error.code === "not_found" && !signal.aborted) {
      await localStore.runTransaction((transaction) => handleMissingFeed(transaction, incidentId));
    }
    throw error;
  }
  await resetCallbackResult;
}

async function downloadPages({ api, localStore, incidentId, signal, wait, onReset }) {
  // Never rejects, because a prefetched page can fail before it is awaited.
  function requestPage(cursor, options) {
    const { invalidationCount } = localStore.getState();
    return api.getRecordFeed({ incidentId, cursor, ...options }).then(
      (page) => ({ page, cursor, invalidationCount }),
      (error) => ({ error, cursor }),
    );
  }

  const getStoredCursor = () => localStore.getState().values.feeds[incidentId]?.cursor ?? null;

  let isReset = false;
  let request = requestPage(getStoredCursor(), { wait: wait && getStoredCursor() !== null });
  while (request !== null && !signal.aborted) {
    const { page, cursor, invalidationCount, error } = await request;
    if (error) {
      if (!isFeedResetError(error) || isReset || signal.aborted) throw error;
      await localStore.runTransaction(async (transaction) => {
        // A concurrent download of this feed can have reset it already.
        if (getStoredCursor() === cursor) await resetFeed(transaction, incidentId, error.code);
      });
      isReset = true;
      onReset();
      request = requestPage(getStoredCursor());
      continue;
    }
    if (page === null) return localStore.runTransaction(saveSyncTime);
    const nextRequest = page.hasMore ? requestPage(page.cursor) : null;

    const encryptedRecords = await localStore.encryptRecords(page.records);
    // A push can start a second download of this feed, and pages must be stored in order.
    const isInOrder = () => getStoredCursor() === cursor;
    const isStored = await storeDownload(
      { localStore, signal, invalidationCount, isInOrder },
      (transaction) => storeFeedPage(transaction, page, encryptedRecords),
    );
    request = isStored ? nextRequest : requestPage(getStoredCursor());
  }
}
