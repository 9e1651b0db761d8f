import { createRestartableTask } from "../download/createRestartableTask";
import { isFeedResetError } from "../download/feedReset";
import { runPollLoop } from "../download/runPollLoop";

/**
 * @typedef {{incidentIds: string[]}} PushMessage The incidents in which a handover that concerns the
 *   user changed. It holds no patient data.
 *
 * @typedef {object} PushGateway
 * @property {() => void} register Starts delivery. Called again whenever the connection may have changed.
 * @property {(listener: (message: PushMessage) => void) => () => void} onMessage Returns the unsubscriber.
 */

/**
 * Long-polls `/changes` until `signal` aborts. The first message names every incident that concerns
 * the user. `onOutcome` receives each request's error, or no argument after a success.
 *
 * @returns {PushGateway}
 */
export function createLongPollGateway({ createApi, signal, onOutcome }) {
  const listeners = new Set();
  let cursor = null;
  // False after a failure, because a held request would delay the report that the server is reachable.
  let wait = false;

  async function pollChanges(runSignal) {
    try {
      const changes = await createApi(runSignal).getChanges({ cursor, wait });
      wait = true;
      if (changes !== null) deliverChanges(changes);
      onOutcome();
    } catch (error) {
      if (runSignal.aborted) return;
      wait = false;
      if (isFeedResetError(error)) cursor = null;
      onOutcome(error);
    }
  }

  function deliverChanges({ cursor: nextCursor, incidentIds }) {
    cursor = nextCursor;
    if (incidentIds.length > 0) listeners.forEach((listener) => listener({ incidentIds }));
  }

  const restartPolling = createRestartableTask(
    (runSignal) => runPollLoop(() => pollChanges(runSignal), { signal: runSignal, isImmediate: true }),
    signal,
  );

  return {
    register() {
      restartPolling();
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
