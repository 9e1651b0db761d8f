// The Date header is truncated to the second, and the server caches it for another second.
const DATE_HEADER_MAX_LAG_MS = 2_000;

/**
 * Returns the server's clock minus the device's: 0 if `serverTime` is consistent with a request
 * that ran from `sentAt` to `receivedAt`, so that latency never adjusts a correct clock.
 */
export function getClockOffsetMs({ serverTime, sentAt, receivedAt }) {
  const isConsistent = serverTime >= sentAt - DATE_HEADER_MAX_LAG_MS && serverTime <= receivedAt;
  return isConsistent ? 0 : serverTime - receivedAt;
}
