import { buildNotification, buildRecord } from "../../dev/testing/builders";
import { getFormerNotifications } from "./formerNotifications";

test("lists a diverted possible duplicate under its scanned tag", () => {
  const notification = buildNotification({ facilityId: "facility-a", status: "diverted" });
  const record = buildRecord({ tagNumber: null, duplicateTagNumber: "T-1", notifications: [notification] });

  const formerNotifications = getFormerNotifications({
    facilityId: "facility-a",
    notifications: [],
    records: [record],
    currentTime: Date.parse(notification.sentAt),
  });

  expect(formerNotifications).toMatchObject([{ tagNumber: "T-1" }]);
});
