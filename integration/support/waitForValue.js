import { setTimeout as delay } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";

const TIMEOUT_MS = 150_000;
const POLL_INTERVAL_MS = 100;

/** Resolves once `getValue()` equals `expectedValue`. After TIMEOUT_MS, fails with their difference. */
export async function waitForValue(getValue, expectedValue) {
  const deadline = Date.now() + TIMEOUT_MS;
  // Retrying `expect` would format a diff on each poll, on the event loop that the phones share.
  while (!isDeepStrictEqual(await getValue(), expectedValue) && Date.now() < deadline)
    await delay(POLL_INTERVAL_MS);
  expect(await getValue()).toEqual(expectedValue);
}
