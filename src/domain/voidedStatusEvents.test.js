import { buildNotification, buildRecord, buildStatusEvent } from "../../dev/testing/builders";
import { applyNotification, applyStatusEvent } from "./handover";
import { getSectionEntryTime } from "./inbox";

const voidedAt = "2026-03-14T21:30:00Z";
const event = buildStatusEvent({ facilityId: "facility-a", at: "2026-03-14T21:20:00Z" });
const record = buildRecord({ statusEvents: [{ ...event, voidedAt }] });

test("a voided transition can be made again", () => {
  expect(applyStatusEvent(record, { ...event, id: "event-b" }).status).toBe("awaiting_transport");
});

test("the echo of a voided event does not restore it", () => {
  expect(applyStatusEvent(record, event)).toBe(record);
});

test("a voided choice of destination supersedes no notification", () => {
  const notification = buildNotification({ facilityId: "facility-b", sentAt: "2026-03-14T21:10:00Z" });

  expect(applyNotification(record, notification).destinationFacilityId).toBe("facility-b");
});

test("a voided event does not order the inbox", () => {
  const statusEvents = [event, buildStatusEvent({ at: "2026-03-14T21:25:00Z", voidedAt })];

  expect(getSectionEntryTime(buildRecord({ status: "awaiting_transport", statusEvents }))).toBe(
    Date.parse(event.at),
  );
});
