import { NetworkError } from "~/network/errors";

import { isIncidentCreation } from "../handlers/incidentCreation";
import { getOwnerItems } from "../outbox/items";
import { createRestartableTask } from "./createRestartableTask";
import { downloadDirectory } from "./downloadDirectory";
import { downloadRecords } from "./downloadRecords";

const POLL_INTERVAL_MS = 2_000;
const POLL_JITTER_MS = 500;

/** Refreshes the directory and follows the open incident's feed, until `signal` aborts. Never rejects. */
export function createDownloader({ createApi, localStore, status, signal, onReconnect }) {
  const refreshDirectory = createRestartableTask(runDirectoryDownload, signal);
  const refreshFeed = createRestartableTask(runFeedRound, signal);
  let isPolling = false;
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

  async function runFeedRound(runSignal) {
    // The interval runs during the request, so a request that the server held is repeated at once.
    const interval = isPolling ? waitForPollInterval(runSignal) : null;
    const incidentId = getFollowedIncidentId(localStore.getState());
    if (incidentId !== null) await runFeedDownload(incidentId, runSignal);

    interval?.then(() => {
      if (runSignal.aborted) return;
      if (isDirectoryOutdated && !(incidentId !== null && isFeedUnreachable)) refreshDirectory();
      refreshFeed();
    });
  }

  async function runFeedDownload(incidentId, runSignal) {
    try {
      await downloadRecords({
        api: createApi(runSignal),
        localStore,
        incidentId,
        signal: runSignal,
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

    /** From now on, each round of `refreshFeed` schedules the next. */
    enablePolling() {
      isPolling = true;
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

/** Stays pending if `signal` aborts. The jitter spreads out phones that reconnect together. */
function waitForPollInterval(signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, POLL_INTERVAL_MS + (Math.random() - 0.5) * POLL_JITTER_MS);
    signal.addEventListener("abort", () => clearTimeout(timer));
  });
}
