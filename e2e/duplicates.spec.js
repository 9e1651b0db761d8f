import { expect, test } from "./support/fixtures.js";
import { expectImageDecoded, takePhoto } from "./support/photos.js";
import {
  createRecord,
  getButton,
  getRadio,
  getRecordRow,
  getVisibleText,
  setAirplaneMode,
} from "./support/screens.js";

test("two offline phones use one tag, and merging keeps one record and both photos", async ({
  api,
  incident,
  openDevice,
}) => {
  const firstDevice = await openDevice("responder");
  const secondDevice = await openDevice("responder2");
  for (const [device, values, caption] of [
    [firstDevice, { "First name": "Tom", Triage: "Delayed" }, "Leg"],
    [secondDevice, { "Last name": "Okafor", Triage: "Immediate" }, "ECG"],
  ]) {
    await setAirplaneMode(device, true);
    await createRecord(device, { "Tag number": "T-1003", ...values });
    await getRecordRow(device, "T-1003").click();
    await takePhoto(device, caption);
  }
  await setAirplaneMode(firstDevice, false);
  await expect.poll(() => api.listRecords(incident.id)).toHaveLength(1);
  await setAirplaneMode(secondDevice, false);
  await expect(getButton(secondDevice, "Resolve duplicate")).toBeVisible();

  await getButton(firstDevice, "Resolve duplicate").click();
  await getButton(firstDevice, "Same patient").click();
  await getRadio(firstDevice, "Triage, Record A: Immediate").click();
  await getButton(firstDevice, "Keep selected").click();

  await expect(getButton(secondDevice, "Open main record")).toBeVisible();
  await expectImageDecoded(getButton(firstDevice, "Photo 1 of 1, Leg"), 200);
  await getButton(firstDevice, "Open duplicate").click();
  await expectImageDecoded(getButton(firstDevice, "Photo 1 of 1, ECG"), 200);
  await getButton(secondDevice, "Back").click();
  await expect(getRecordRow(secondDevice, "T-1003")).toHaveText([/IMM.*Tom Okafor/]);
});

test("a different patient gets a typed tag, and both records stay", async ({ api, incident, openDevice }) => {
  await api.createRecord({ incidentId: incident.id, tagNumber: "T-1003", firstName: "Tom" });
  await api.createRecord({ incidentId: incident.id, duplicateTagNumber: "T-1003", firstName: "Mei" });
  const responder = await openDevice("responder");
  await expect(getRecordRow(responder, "Possible duplicate")).toHaveCount(2);

  await getRecordRow(responder, "Mei").click();
  await getButton(responder, "Resolve duplicate").click();
  await getButton(responder, "Different patient").click();
  await responder.getByRole("dialog").getByRole("button", { name: "Mei" }).click();
  await getButton(responder, "Enter manually").click();
  await responder.getByRole("textbox", { name: "Tag number" }).fill("t-1004");
  await getButton(responder, "Continue").click();

  await expect(getVisibleText(responder, "No duplicate left")).toBeVisible();
  await expect
    .poll(() => api.listRecords(incident.id))
    .toMatchObject([
      { firstName: "Tom", tagNumber: "T-1003" },
      { firstName: "Mei", tagNumber: "T-1004", duplicateTagNumber: null },
    ]);
});
