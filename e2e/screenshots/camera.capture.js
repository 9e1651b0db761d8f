import { setCameraPermission, showBarcode } from "../support/camera.js";
import { takePhoto } from "../support/photos.js";
import { getButton, getRadio, getRecordRow, getVisibleText, setAirplaneMode } from "../support/screens.js";
import { captureState } from "./captureState.js";
import { LONG_RECORD_FIELDS, RESPONDER, test } from "./fieldFixtures.js";

const { lastName, tagNumber } = LONG_RECORD_FIELDS;

test.beforeEach(({ api, incident }) => api.createRecord({ incidentId: incident.id, ...LONG_RECORD_FIELDS }));

test("scanner", async ({ api, incident, openDevice }) => {
  await api.createRecord({ incidentId: incident.id, duplicateTagNumber: tagNumber, triage: "minor" });
  const page = await openDevice(RESPONDER);
  await getRecordRow(page, lastName).waitFor();
  await setCameraPermission(page, "denied");
  await getButton(page, "Scan").click();
  await captureState(page, "scanner-denied");
  await getButton(page, "Enter manually").click();
  await getButton(page, "Continue").click();
  await captureState(page, "scanner-manual-entry");
  await page.getByRole("textbox", { name: "Tag number" }).fill(tagNumber);
  await getButton(page, "Continue").click();
  await captureState(page, "scanner-duplicates");
  await page.getByRole("dialog").getByRole("button", { name: lastName }).click();

  await setCameraPermission(page, "granted");
  await getButton(page, "Scan").click();
  await captureState(page, "scanner-licence");
  await getButton(page, "Specimen").click();
  await captureState(page, "scanner-licence-review");
  await getButton(page, "Cancel").click();
  await getRadio(page, "Tag").click();
  await showBarcode(page, "TX-2027-000104999");
  await getButton(page, "Try another tag").waitFor();
  await captureState(page, "scanner-replace-tag");
});

test("rapid triage", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await getButton(page, "Scan").click();
  await captureState(page, "scanner-tag");
  await getRadio(page, "Rapid triage").click();
  await captureState(page, "rapid-triage-idle");

  await getButton(page, "No tag").click();
  await getButton(page, "Minor").click();
  await showBarcode(page, tagNumber);
  await getButton(page, "Minor").click({ trial: true });
  await captureState(page, "rapid-triage-known-tag");

  await getButton(page, "Guide me").click();
  await getButton(page, "Adult (START)").click();
  await captureState(page, "rapid-triage-guide");
  await getButton(page, "Yes, walking").click();
  await captureState(page, "rapid-triage-suggestion");
});

test("photos", async ({ api, incident, openDevice }) => {
  const page = await openDevice(RESPONDER);
  await getRecordRow(page, tagNumber).click();
  await takePhoto(page, "ECG");
  await setAirplaneMode(page, true);
  await takePhoto(page, "Second 12-lead ECG, taken after extrication and before the tourniquet was applied");
  const thumbnail = page.getByRole("button", { name: "Photo 2 of 2" });
  await thumbnail.scrollIntoViewIfNeeded();
  await captureState(page, "record-photos");
  await thumbnail.click();
  await captureState(page, "photo-viewer");
  await getButton(page, "Back").click();
  await setAirplaneMode(page, false);

  await getButton(page, "Photo").click();
  await captureState(page, "photo-capture");
  await getButton(page, "Take photo").click();
  await getButton(page, "Retake").waitFor();
  await captureState(page, "photo-review");
  await getButton(page, "Retake").click();
  await api.sendRequest("POST", `/incidents/${incident.id}/close`, {});
  await getVisibleText(page, "You cannot add a photo now.").waitFor();
  await captureState(page, "photo-capture-closed");
});
