import { getClockOffsetMs } from "./getClockOffsetMs";

test.each([
  ["a correct clock and a slow response", 101_000, 0],
  ["a correct clock and a cached Date header", 98_500, 0],
  ["a device clock that is behind", 170_000, 60_000],
  ["a device clock that is ahead", 50_000, -60_000],
])("computes the offset for %s", (_description, serverTime, expected) => {
  expect(getClockOffsetMs({ serverTime, sentAt: 100_000, receivedAt: 110_000 })).toBe(expected);
});
