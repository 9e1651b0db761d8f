import { createApiClient } from "~/network/createApiClient";

import { createSyncStatus } from "./createSyncStatus";
import { createDownloader, getFollowedIncidentId } from "./download/createDownloader";
import { createHandoverDownloader } from "./download/createHandoverDownloader";
import { runPollLoop } from "./download/runPollLoop";
import { saveClockOffset } from "./local/clock";
import { retryItem } from "./outbox/itemActions";
import { eraseExpiredIncidents } from "./retention/incidentRetention";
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
  const { refreshDirectory } = downloader;
  const handovers = createHandoverDownloader({
    api,
    localStore,
    status,
    signal,
    onFeedReset: refreshDirectory,
    waitForFeedRefresh: downloader.waitForFeedRefresh,
  });
  const pushGateway = adapters.createPushGateway({ createApi, signal, onOutcome: status.reportOutcome });
  let isStarted = false;

  /** A request that is held on a lost connection fails only at its timeout. */
  function restartLongPolls() {
    if (!isStarted) return;
    downloader.followFeed();
    pushGateway.register();
  }

  function retryUploads() {
    uploader.resetBackoff();
    uploader.startRequests();
  }

  async function syncNow() {
    status.setState({ localError: null });
    retryUploads();
    restartLongPolls();
    await Promise.all([downloader.refreshFeed(), refreshDirectory().then(handovers.refreshInbox)]);
    // A download can queue items, after a server restore or when an incident was reopened.
    await uploader.uploadDueItems();
  }

  function handleCommit(state, previousState) {
    if (state.items !== previousState.items) uploader.startRequests();
    if (getFollowedIncidentId(state) !== getFollowedIncidentId(previousState)) {
      downloader.refreshFeed();
      downloader.followFeed();
    }
  }

  function handleStatus({ isOffline }, previousStatus) {
    if (isOffline && !previousStatus.isOffline) restartLongPolls();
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
      status.subscribe(handleStatus),
      pushGateway.onMessage(({ incidentIds }) => handovers.downloadIncidents(incidentIds)),
      adapters.connectivity.subscribe(handleConnectivity),
      adapters.appState.subscribe(handleAppState),
    ];
    signal.addEventListener("abort", () => unsubscribers.forEach((unsubscribe) => unsubscribe()));
    isStarted = true;
    runPollLoop(() => eraseExpiredIncidents(localStore).catch(status.reportOutcome), {
      signal,
      isImmediate: true,
    });
    runPollLoop(downloader.retryDirectory, { signal });
    runPollLoop(handovers.downloadOutdated, { signal });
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
    refreshDirectory,
    refreshNotifications: handovers.refreshNotifications,

    async retryItem(itemId) {
      await localStore.runTransaction((transaction) => retryItem(transaction, itemId));
      uploader.resetItemBackoff(itemId);
      uploader.startRequests();
    },
  };
}
