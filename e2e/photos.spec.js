import { expect, test } from "./support/fixtures.js";
import { expectImageDecoded, takePhoto } from "./support/photos.js";
import { getButton, getRecordRow, getVisibleText, setAirplaneMode } from "./support/screens.js";

test("another device loads the full photo when its signal returns, and keeps it offline", async ({
  api,
  incident,
  openDevice,
}) => {
  await api.createRecord({ incidentId: incident.id, tagNumber: "T-1001" });
  const responder = await openDevice("responder");
  const supervisor = await openDevice("supervisor");
  await getRecordRow(responder, "T-1001").click();
  await takePhoto(responder, "ECG");
  await getRecordRow(supervisor, "T-1001").click();
  const thumbnail = getButton(supervisor, "Photo 1 of 1, ECG");
  const fullImage = supervisor.getByRole("img", { name: "ECG" });
  await thumbnail.waitFor();

  await setAirplaneMode(supervisor, true);
  await thumbnail.click();
  await expect(getVisibleText(supervisor, "Photo not downloaded")).toBeVisible();
  await setAirplaneMode(supervisor, false);
  await expect(fullImage).toBeVisible();
  await getButton(supervisor, "Back").click();
  await setAirplaneMode(supervisor, true);
  await thumbnail.click();

  await expectImageDecoded(fullImage, 1500);
});
