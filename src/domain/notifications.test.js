import { buildNotification } from "../../dev/testing/builders";
import {
  getDueTime,
  getLatestNotification,
  getOpenNotification,
  getReplyState,
  needsDestination,
} from "./notifications";

const toTimestamp = (time) => `2027-01-09T${time}Z`;
const sentAt = toTimestamp("10:00:00");

test.each([
  ["notSent", { deliveredAt: null }, "10:30:00"],
  ["pending", {}, "10:09:59"],
  ["noResponse", {}, "10:10:00"],
  ["pending", { deliveredAt: toTimestamp("10:25:00") }, "10:30:00"],
  ["confirmed", { status: "confirmed" }, "10:30:00"],
  ["diverted", { status: "diverted" }, "10:30:00"],
  ["cancelled", { status: "cancelled", deliveredAt: null }, "10:30:00"],
])("the reply state is %s for %j at %s", (expected, fields, time) => {
  expect(getReplyState(buildNotification({ sentAt, ...fields }), Date.parse(toTimestamp(time)))).toBe(
    expected,
  );
});

test("the due time counts from sentAt, however late the delivery", () => {
  const notification = buildNotification({ sentAt, etaMinutes: 12, deliveredAt: toTimestamp("10:08:00") });

  expect(getDueTime(notification)).toBe(Date.parse(toTimestamp("10:12:00")));
});

test("a superseded notification is never the latest", () => {
  const diverted = buildNotification({ status: "diverted" });
  const notifications = [
    diverted,
    buildNotification({ status: "cancelled", cancellationReason: "superseded" }),
  ];

  expect(getLatestNotification({ notifications })).toBe(diverted);
});

test.each([
  ["pending", true],
  ["confirmed", true],
  ["diverted", false],
  ["cancelled", false],
])("a %s notification is open: %s", (status, isOpen) => {
  const notification = buildNotification({ status });

  expect(getOpenNotification({ notifications: [notification] })).toBe(isOpen ? notification : null);
});

test.each([
  ["registered", null, false],
  ["awaiting_transport", null, true],
  ["in_transport", null, true],
  ["in_transport", "facility-a", false],
  ["discharged", null, false],
])("needsDestination in status %s with destination %s is %s", (status, destinationFacilityId, expected) => {
  expect(needsDestination({ status, destinationFacilityId })).toBe(expected);
});
