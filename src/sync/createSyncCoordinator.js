import { createApiClient } from "~/network/createApiClient";

import { createSyncStatus } from "./createSyncStatus";
import { createDownloader, getFollowedIncidentId } from "./download/createDownloader";
import { saveClockOffset } from "./local/clock";
import { retryItem } from "./outbox/itemActions";
import { createUploader } from "./upload/createUploader";

/** Decides when uploads and downloads run. `apiOptions` are those of `createApiClient`. */
export function createSyncCoordinator({ adapters, localStore, photoFiles, apiOptions }) {
  const controller = new AbortController();
  const { signal } = controller;
  const stop = () => controller.abort();

  const status = createSyncStatus({ signal, onSessionEnded: stop });
  const onClockOffset = (offsetMs) => saveClockOffset(localStore, offsetMs).catch(status.reportOutcome);
  const createApi = (requestSignal) =>
    createApiClient({ ...apiOptions, signal: requestSignal, onClockOffset });
  const api = createApi(signal);
  const uploader = createUploader({ api, localStore, photoFiles, status, signal });
  const downloader = createDownloader({ createApi, localStore, status, signal, onReconnect: retryUploads });

  function retryUploads() {
    uploader.resetBackoff();
    uploader.startRequests();
  }

  async function syncNow() {
    status.setState({ localError: null });
    retryUploads();
    await Promise.all([downloader.refreshFeed(), downloader.refreshDirectory()]);
    // A download can queue items, after a server restore or when an incident was reopened.
    await uploader.uploadDueItems();
  }

  function handleCommit(state, previousState) {
    if (state.items !== previousState.items) uploader.startRequests();
    if (getFollowedIncidentId(state) !== getFollowedIncidentId(previousState)) downloader.refreshFeed();
  }

  // Connectivity is only a hint: polls and timed retries continue, and their outcome overrides it.
  function handleConnectivity(isConnected) {
    if (!isConnected) status.setState({ isOffline: true });
    else if (status.getState().isOffline) syncNow();
  }

  function handleAppState(appState) {
    if (appState === "active") syncNow();
  }

  function start() {
    const unsubscribers = [
      localStore.subscribe(handleCommit),
      adapters.connectivity.subscribe(handleConnectivity),
      adapters.appState.subscribe(handleAppState),
    ];
    signal.addEventListener("abort", () => unsubscribers.forEach((unsubscribe) => unsubscribe()));
    downloader.enablePolling();
    syncNow();
  }

  return {
    api,
    signal,
    status,
    start,
    stop,
    /** Resets every backoff and resolves after one round, also without `start`. Never rejects. */
    syncNow,
    refreshDirectory: downloader.refreshDirectory,

    async retryItem(itemId) {
      await localStore.runTransaction((transaction) => retryItem(transaction, itemId));
      uploader.resetItemBackoff(itemId);
      uploader.startRequests();
    },
  };
}
