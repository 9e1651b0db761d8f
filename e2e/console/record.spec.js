import { expectImageDecoded, takePhoto } from "../support/photos.js";
import { getButton, getRecordRow } from "../support/screens.js";
import { expect, expectNoAxeViolations, test } from "./support.js";

test("the record page shows a phone's photo, and keeps it open while the history grows", async ({
  api,
  incident,
  openConsole,
  openDevice,
}) => {
  const record = await api.createRecord({ incidentId: incident.id, tagNumber: "T-1001", vitals: { hr: 96 } });
  const [facility] = await api.listFacilities();
  const phone = await openDevice("responder");
  const page = await openConsole("supervisor");
  await page.getByRole("link", { name: incident.name }).click();
  await page.getByRole("link", { name: "T-1001" }).click();

  await getRecordRow(phone, "T-1001").click();
  await takePhoto(phone, "Left forearm");

  const thumbnail = getButton(page, "Enlarge photo 1");
  await expectImageDecoded(thumbnail, 1);
  await thumbnail.click();
  await expectImageDecoded(page.locator(":popover-open"), 1);

  await api.sendNotification({ recordId: record.id, facilityId: facility.id });

  await expect(page.getByText(`Notified ${facility.name}`)).toBeVisible();
  await getButton(page, "Close").click();
  await expectNoAxeViolations(page);
});
