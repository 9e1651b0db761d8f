import { createStore } from "zustand/vanilla";

import { ApiError, NetworkError, SessionEndedError } from "~/network/errors";
import { PhotoMissingError } from "~/storage/photoFiles";

/** Collects the outcomes of the sync steps, which have no caller to reject to. */
export function createSyncStatus({ signal, onSessionEnded }) {
  const store = createStore(() => ({
    isOffline: false,
    hasDirectoryFailed: false,
    /** Whether a download of the inbox has ended, with any outcome. */
    hasRequestedInbox: false,
    /** The incident whose last download failed. */
    failedIncidentId: null,
    /** The last exception since `syncNow` that neither the network nor the API caused, such as a full disk. */
    localError: null,
  }));

  return {
    ...store,

    /** @param {Error} [error] Omitted if the step succeeded. */
    reportOutcome(error) {
      // A missing photo is reported on its outbox item, and says nothing about the connection.
      if (signal.aborted || error instanceof PhotoMissingError) return;
      if (error instanceof SessionEndedError) onSessionEnded();
      else if (error instanceof NetworkError) store.setState({ isOffline: true });
      else if (!error || error instanceof ApiError) store.setState({ isOffline: false });
      else store.setState({ localError: error });
    },
  };
}
