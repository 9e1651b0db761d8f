import { createFakeAppState } from "../../dev/fakes/createFakeAppState";
import { subscribeToLockTimeout } from "./lockPolicy";

const MINUTE_MS = 60_000;

let appState;
let onLock;

beforeEach(() => {
  jest.useFakeTimers();
  appState = createFakeAppState();
  onLock = jest.fn();
  subscribeToLockTimeout(appState, onLock);
});

function holdState(state, durationMs) {
  appState.setState(state);
  jest.advanceTimersByTime(durationMs);
}

test.each([
  ["just under 5 minutes", 5 * MINUTE_MS - 1, 0, 0],
  ["5 minutes", 5 * MINUTE_MS, 0, 1],
  ["5 minutes of device sleep", 0, 5 * MINUTE_MS, 1],
  ["a clock set back by an hour", MINUTE_MS, -60 * MINUTE_MS, 1],
  ["a clock set back into the timeout", 60 * MINUTE_MS, -59 * MINUTE_MS, 1],
  ["a network time correction", MINUTE_MS, -500, 0],
])("resuming after %s", (_description, durationMs, clockChangeMs, expectedLockCount) => {
  holdState("background", durationMs);
  jest.setSystemTime(Date.now() + clockChangeMs);

  appState.setState("active");

  expect(onLock).toHaveBeenCalledTimes(expectedLockCount);
});

test("does not lock again after the inactive state of a biometric prompt", () => {
  holdState("background", 5 * MINUTE_MS);
  appState.setState("active");

  holdState("inactive", 10 * MINUTE_MS);
  appState.setState("active");

  expect(onLock).toHaveBeenCalledTimes(1);
});

test("does not restart the timeout on an inactive state", () => {
  holdState("background", 3 * MINUTE_MS);
  appState.setState("inactive");
  holdState("background", 3 * MINUTE_MS);

  appState.setState("active");

  expect(onLock).toHaveBeenCalledTimes(1);
});
