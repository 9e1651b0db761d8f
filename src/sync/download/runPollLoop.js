const POLL_INTERVAL_MS = 2_000;
const POLL_JITTER_MS = 500;

/**
 * Repeats `poll` until `signal` aborts, starting after one interval unless `isImmediate`. The interval
 * runs during each call, so a request that the server held is repeated at once.
 */
export async function runPollLoop(poll, { signal, isImmediate = false }) {
  if (!isImmediate) await waitForPollInterval(signal);
  while (!signal.aborted) await Promise.all([waitForPollInterval(signal), poll()]);
}

/** Resolves early if `signal` aborts. The jitter spreads out phones that reconnect together. */
function waitForPollInterval(signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(endInterval, POLL_INTERVAL_MS + (Math.random() - 0.5) * POLL_JITTER_MS);
    signal.addEventListener("abort", endInterval);

    function endInterval() {
      clearTimeout(timer);
      signal.removeEventListener("abort", endInterval);
      resolve();
    }
  });
}
