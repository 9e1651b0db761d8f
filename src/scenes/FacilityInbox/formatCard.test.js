import { buildNotification, buildRecord } from "../../../dev/testing/builders";
import { formatCardTitle, formatCountdown } from "./formatCard";

const SENT_AT = "2026-06-15T12:00:00Z";

test.each([
  [{ tagNumber: "T-1", sex: "f", dob: "1959-01-01" }, "T-1 · F 67"],
  [{ tagNumber: "T-1", sex: "m", dob: "2026-01-01" }, "T-1 · M 5 months"],
  [{ tagNumber: "T-1", dob: "1959-01-01" }, "T-1 · 67 years"],
  [{ firstName: "Ana" }, "Ana"],
  [{}, "Unknown"],
])("formats the title of %j as %s", (fields, expectedTitle) => {
  expect(formatCardTitle(buildRecord(fields), Date.parse(SENT_AT))).toBe(expectedTitle);
});

test.each([
  [-10, "Due in 10 min"],
  [120, "Due in 8 min"],
  [600, "Due now"],
  [659, "Due now"],
  [660, "1 min overdue"],
  [8_000, "2 h overdue"],
])("formats a 10-minute ETA after %i s as %s", (elapsedSeconds, expectedText) => {
  const notification = buildNotification({ sentAt: SENT_AT, etaMinutes: 10 });
  const currentTime = Date.parse(SENT_AT) + elapsedSeconds * 1_000;

  expect(formatCountdown(notification, currentTime).spokenText).toBe(expectedText);
});
