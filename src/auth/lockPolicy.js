export const LOCK_TIMEOUT_MS = 300_000;
// Allows for the small corrections that network time makes.
const CLOCK_TOLERANCE_MS = 2_000;

/**
 * Calls `onLock` when the app returns from the background after `LOCK_TIMEOUT_MS`, or with its clock
 * set back. "inactive" is not the background: iOS reports it during the biometric prompt itself.
 */
export function subscribeToLockTimeout(appState, onLock) {
  let backgroundClocks = null;

  return appState.subscribe((state) => {
    if (state === "background") backgroundClocks ??= readClocks();
    if (state !== "active" || backgroundClocks === null) return;

    if (isLockDue(backgroundClocks, readClocks())) onLock();
    backgroundClocks = null;
  });
}

// The wall clock can be changed, and the monotonic clock stops while the phone sleeps.
function readClocks() {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

function isLockDue(start, end) {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const isClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return wallElapsedMs >= LOCK_TIMEOUT_MS || isClockSetBack;
}
