import { isFeedResetError, resetFeed } from "./feedReset";
import { storeDownload } from "./storeDownload";
import { storeFeedPage } from "./storeFeedPage";

/** Reads the feed of `incidentId` from its stored cursor to its end, or until `signal` aborts. */
export async function downloadRecords({ api, localStore, incidentId, signal, onFeedReset }) {
  try {
    await downloadPages({ api, localStore, incidentId, signal });
  } catch (error) {
    if (!isFeedResetError(error) || signal.aborted) throw error;
    await localStore.runTransaction((transaction) => resetFeed(transaction, incidentId, error.code));
    await Promise.all([onFeedReset(), downloadPages({ api, localStore, incidentId, signal })]);
  }
}

async function downloadPages({ api, localStore, incidentId, signal }) {
  // Never rejects, because a prefetched page can fail before it is awaited.
  function requestPage(cursor) {
    const { invalidationCount } = localStore.getState();
    return api.getRecordFeed({ incidentId, cursor }).then(
      (page) => ({ page, invalidationCount }),
      (error) => ({ error }),
    );
  }

  const getStoredCursor = () => localStore.getState().values.feeds[incidentId]?.cursor;

  let request = requestPage(getStoredCursor());
  while (request !== null && !signal.aborted) {
    const { page, invalidationCount, error } = await request;
    if (error) throw error;
    const nextRequest = page.hasMore ? requestPage(page.cursor) : null;

    const encryptedRecords = await localStore.encryptRecords(page.records);
    const isStored = await storeDownload({ localStore, signal, invalidationCount }, (transaction) =>
      storeFeedPage(transaction, page, encryptedRecords),
    );
    request = isStored ? nextRequest : requestPage(getStoredCursor());
  }
}
