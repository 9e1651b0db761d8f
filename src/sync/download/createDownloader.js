import { NetworkError } from "~/network/errors";

import { isIncidentCreation } from "../handlers/incidentCreation";
import { getOwnerItems } from "../outbox/items";
import { createRestartableTask } from "./createRestartableTask";
import { downloadDirectory } from "./downloadDirectory";
import { downloadRecords } from "./downloadRecords";
import { runPollLoop } from "./runPollLoop";

/** Refreshes the directory and follows the open incident's feed, until `signal` aborts. Never rejects. */
export function createDownloader({ createApi, localStore, status, signal, onReconnect }) {
  const refreshDirectory = createRestartableTask(runDirectoryDownload, signal);
  const restartFeedRefresh = createRestartableTask(runFeedDownload, signal);
  const followFeed = createRestartableTask(
    (runSignal) => runPollLoop(() => pollFeed(runSignal), { signal: runSignal }),
    signal,
  );
  let feedRefresh = Promise.resolve();
  let isFeedUnreachable = false;
  let isDirectoryOutdated = false;

  async function runDirectoryDownload(runSignal) {
    isDirectoryOutdated = false;
    try {
      await downloadDirectory({ api: createApi(runSignal), localStore, signal: runSignal });
      status.reportOutcome();
    } catch (error) {
      if (runSignal.aborted) return;
      isDirectoryOutdated = true;
      status.setState({ hasDirectoryFailed: true });
      status.reportOutcome(error);
    }
  }

  function refreshFeed() {
    feedRefresh = restartFeedRefresh();
    return feedRefresh;
  }

  /** Another download of the open feed during a refresh would fetch the same pages over the same link. */
  const waitForFeedRefresh = () => feedRefresh;

  async function pollFeed(runSignal) {
    await waitForFeedRefresh();
    const { isOffline, failedIncidentId } = status.getState();
    // A held request would delay the report that the server is reachable again.
    return runFeedDownload(runSignal, { wait: !isOffline && failedIncidentId === null });
  }

  async function runFeedDownload(runSignal, { wait = false } = {}) {
    const incidentId = getFollowedIncidentId(localStore.getState());
    if (incidentId === null) return;
    try {
      await downloadRecords({
        api: createApi(runSignal),
        localStore,
        incidentId,
        signal: runSignal,
        wait,
        onFeedReset: refreshDirectory,
      });
      if (runSignal.aborted) return;
      status.setState({ failedIncidentId: null });
      status.reportOutcome();
      if (isFeedUnreachable) onReconnect();
      isFeedUnreachable = false;
    } catch (error) {
      if (runSignal.aborted) return;
      isFeedUnreachable = error instanceof NetworkError;
      // The directory still lists an incident that the user can no longer see.
      if (error.code === "not_found" && isIncidentListed(localStore.getState(), incidentId)) {
        isDirectoryOutdated = true;
      }
      status.setState({ failedIncidentId: incidentId });
      status.reportOutcome(error);
    }
  }

  return {
    refreshDirectory,
    refreshFeed,
    waitForFeedRefresh,
    /** Long-polls the open incident's feed. Another call abandons the held request. */
    followFeed,

    async retryDirectory() {
      const isUnreachable = isFeedUnreachable && getFollowedIncidentId(localStore.getState()) !== null;
      if (isDirectoryOutdated && !isUnreachable) await refreshDirectory();
    },
  };
}

/** Returns null if no incident is open, or if the server does not have the open one yet. */
export function getFollowedIncidentId(state) {
  const { openIncidentId } = state.values;
  return getOwnerItems(state, openIncidentId).some(isIncidentCreation) ? null : openIncidentId;
}

function isIncidentListed({ values }, incidentId) {
  return values.incidents?.some(({ id }) => id === incidentId);
}
