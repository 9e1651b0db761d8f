import { buildNotification, buildRecord, buildStatusEvent } from "../../dev/testing/builders";
import {
  applyNotification,
  applyReply,
  applyStatusEvent,
  isReplyStale,
  isStatusEventStale,
  mergeNotification,
} from "./handover";

const notification = buildNotification({
  facilityId: "facility-a",
  unitId: "unit-a",
  sentAt: "2027-01-09T10:00:00Z",
});
const departure = buildStatusEvent({
  from: "awaiting_transport",
  to: "in_transport",
  facilityId: "facility-a",
});
const arrival = buildStatusEvent({ from: "in_transport", to: "arrived", facilityId: "facility-a" });
const discharge = buildStatusEvent({ from: "registered", to: "discharged", disposition: "treated_released" });
const confirmation = { status: "confirmed", reply: null };
const diversion = { status: "diverted", reply: "CT down" };

const notifiedRecord = applyNotification(buildRecord(), notification);
const departedRecord = applyStatusEvent(notifiedRecord, departure);
const arrivedRecord = applyStatusEvent(departedRecord, arrival);
const dischargedRecord = applyStatusEvent(buildRecord(), discharge);
const divertedRecord = applyReply(departedRecord, notification.id, diversion);

const buildLaterNotification = (facilityId) =>
  buildNotification({ facilityId, sentAt: "2027-01-09T10:05:00Z" });

describe("a notification", () => {
  test("sets the destination and unit, and logs the move to awaiting_transport", () => {
    expect(notifiedRecord).toMatchObject({
      status: "awaiting_transport",
      destinationFacilityId: "facility-a",
      unitId: "unit-a",
      statusEvents: [
        { from: "registered", to: "awaiting_transport", at: notification.sentAt, unitId: "unit-a" },
      ],
    });
  });

  test.each([
    ["facility-a", "resent"],
    ["facility-b", "redirected"],
  ])("to %s cancels the open one as %s, and keeps the status and unit", (facilityId, cancellationReason) => {
    expect(applyNotification(departedRecord, buildLaterNotification(facilityId))).toMatchObject({
      status: "in_transport",
      destinationFacilityId: facilityId,
      unitId: "unit-a",
      notifications: [{ status: "cancelled", cancellationReason }, { status: "pending" }],
    });
  });

  test("that is older than the latest is stored as cancelled", () => {
    const olderNotification = buildNotification({ facilityId: "facility-b", sentAt: "2027-01-09T09:55:00Z" });

    expect(applyNotification(notifiedRecord, olderNotification)).toMatchObject({
      destinationFacilityId: "facility-a",
      notifications: [{ status: "pending" }, { status: "cancelled", cancellationReason: "superseded" }],
    });
  });

  test("changes nothing after arrival", () => {
    expect(applyNotification(arrivedRecord, buildLaterNotification("facility-b"))).toBe(arrivedRecord);
  });

  test.each(["pending", "confirmed"])("that is replayed as %s does not undo its diversion", (status) => {
    expect(mergeNotification(divertedRecord, { ...notification, status })).toBe(divertedRecord);
  });
});

describe("a reply", () => {
  test.each([
    ["pending", departedRecord],
    ["confirmed", applyReply(departedRecord, notification.id, confirmation)],
  ])("that diverts a %s notification clears the destination and keeps the unit", (_status, record) => {
    expect(applyReply(record, notification.id, diversion)).toMatchObject({
      status: "awaiting_transport",
      destinationFacilityId: null,
      unitId: "unit-a",
      notifications: [diversion],
    });
  });

  test.each([
    ["diverts after arrival", arrivedRecord, diversion],
    ["confirms after a diversion", divertedRecord, confirmation],
    [
      "diverts a cancelled notification",
      applyNotification(notifiedRecord, buildLaterNotification("facility-b")),
      diversion,
    ],
  ])("that %s is stale", (_name, record, reply) => {
    expect(isReplyStale(record, notification.id, reply)).toBe(true);
    expect(applyReply(record, notification.id, reply)).toBe(record);
  });
});

describe("a status event", () => {
  test.each([
    ["repeats a logged transition", arrivedRecord, { ...arrival, id: "other" }, false],
    ["was logged before a diversion", divertedRecord, departure, false],
    [
      "repeats a transition with another facility",
      arrivedRecord,
      { ...arrival, id: "other", facilityId: "facility-b" },
      true,
    ],
    ["repeats a discharge", dischargedRecord, { ...discharge, id: "other" }, false],
    [
      "repeats a discharge with another disposition",
      dischargedRecord,
      { ...discharge, id: "other", disposition: "deceased" },
      true,
    ],
    ["starts from another status", notifiedRecord, arrival, true],
  ])("that %s changes nothing", (_name, record, event, isStale) => {
    expect(applyStatusEvent(record, event)).toBe(record);
    expect(isStatusEventStale(record, event)).toBe(isStale);
  });

  test("repeats a departure that a diversion has undone", () => {
    expect(applyStatusEvent(divertedRecord, { ...departure, id: "other" }).status).toBe("in_transport");
  });

  test.each([
    ["before", applyReply(notifiedRecord, notification.id, diversion)],
    ["after", divertedRecord],
  ])("overrides an unseen diversion that came %s the departure", (_order, record) => {
    expect([departure, arrival].reduce(applyStatusEvent, record)).toMatchObject({
      status: "arrived",
      destinationFacilityId: "facility-a",
    });
  });

  test("that arrives at another facility cancels the open notification", () => {
    expect(applyStatusEvent(departedRecord, { ...arrival, facilityId: "facility-b" })).toMatchObject({
      destinationFacilityId: "facility-b",
      notifications: [{ status: "cancelled", cancellationReason: "arrived_elsewhere" }],
    });
  });
});
