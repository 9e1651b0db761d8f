import { formatClockTime, formatDurationWithMinutes, formatElapsedTime } from "./formatTime";

const CURRENT_TIME = "2027-01-09T21:14:00";

test.each([
  ["2027-01-09T08:05:00", "08:05"],
  ["2027-01-08T23:59:00", "Fri 23:59"],
  ["2027-01-02T22:00:00", "Jan 2, 22:00"],
])("formatClockTime shows %s as %s", (time, expected) => {
  expect(formatClockTime(time, CURRENT_TIME)).toBe(expected);
});

test.each([
  ["2027-01-09T21:20:00", "now"],
  ["2027-01-09T21:13:01", "now"],
  ["2027-01-09T20:14:01", "59 min"],
  ["2027-01-09T20:14:00", "1 h"],
  ["2027-01-07T20:00:00", "2 d"],
])("formatElapsedTime shows %s as %s", (time, expected) => {
  expect(formatElapsedTime(time, CURRENT_TIME)).toBe(expected);
});

test.each([
  [0, "1 min"],
  [43, "43 min"],
  [60, "1 h"],
  [66, "1 h 6 min"],
  [1_446, "1 d"],
])("formatDurationWithMinutes shows %d minutes as %s", (minutes, expected) => {
  expect(formatDurationWithMinutes(minutes * 60_000)).toBe(expected);
});
