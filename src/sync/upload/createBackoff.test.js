import { createBackoff } from "./createBackoff";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function measureNextDelayMs(backoff, itemId) {
  const startTime = Date.now();
  backoff.delayItems([itemId]);
  jest.runAllTimers();
  return Date.now() - startTime;
}

test("doubles the delay from 5 s up to 5 min", () => {
  const backoff = createBackoff(jest.fn());

  const delaysMs = Array.from({ length: 8 }, () => measureNextDelayMs(backoff, "a"));

  expect(delaysMs).toEqual([5_000, 10_000, 20_000, 40_000, 80_000, 160_000, 300_000, 300_000]);
});

test("delays each item by its own failure count", () => {
  const backoff = createBackoff(jest.fn());
  measureNextDelayMs(backoff, "a");

  backoff.delayItems(["a", "b"]);
  jest.advanceTimersByTime(5_000);

  expect(["a", "b"].filter(backoff.isItemDelayed)).toEqual(["a"]);
});

test("reports the expiry of equal delays once", () => {
  const onExpiry = jest.fn();

  createBackoff(onExpiry).delayItems(["a", "b", "c"]);
  jest.runAllTimers();

  expect(onExpiry).toHaveBeenCalledTimes(1);
});

test("starts again at 5 s after a reset", () => {
  const backoff = createBackoff(jest.fn());
  backoff.delayItems(["a"]);

  backoff.resetAllItems();

  expect(backoff.isItemDelayed("a")).toBe(false);
  expect(measureNextDelayMs(backoff, "a")).toBe(5_000);
});
