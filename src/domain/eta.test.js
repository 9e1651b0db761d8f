import { decrementEta, getResendEta, incrementEta, parseEta } from "./eta";

test.each([
  ["0", 0],
  [" 012 ", 12],
  ["1440", 1440],
  ["1441", null],
  ["", null],
  ["-5", null],
  ["7.5", null],
])("parses the ETA %j as %j", (text, expected) => {
  expect(parseEta(text)).toBe(expected);
});

test.each([
  [10, 5, 15],
  [12, 10, 15],
  [0, 0, 5],
  [1440, 1435, 1440],
])("steps %i minutes down to %i and up to %i", (minutes, expectedLower, expectedHigher) => {
  expect([decrementEta(minutes), incrementEta(minutes)]).toEqual([expectedLower, expectedHigher]);
});

test.each([
  ["awaiting_transport", 30, 30],
  ["in_transport", 30, 18],
  ["in_transport", 5, 0],
])("12 minutes later, a record in status %s resends an ETA of %i as %i", (status, etaMinutes, expected) => {
  const notification = { sentAt: "2026-03-01T21:00:00Z", etaMinutes };

  expect(getResendEta({ status }, notification, Date.parse("2026-03-01T21:12:00Z"))).toBe(expected);
});
