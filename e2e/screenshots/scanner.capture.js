import { setCameraFailure, setCameraPermission, showBarcode } from "../support/camera.js";
import { getButton, getRadio, getRecordRow, getVisibleText } from "../support/screens.js";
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

  await getButton(page, "Choose another category").click();
  await getButton(page, "No tag").click();
  await captureState(page, "rapid-triage-skipped");
});

test("camera permissions and failure", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  for (const permission of ["undetermined", "blocked"]) {
    await setCameraPermission(page, permission);
    await getButton(page, "Scan").click();
    await captureState(page, `scanner-${permission}`);
    await getButton(page, "Back").click();
  }

  await setCameraPermission(page, "granted");
  await setCameraFailure(page, true);
  await getButton(page, "Scan").click();
  await getVisibleText(page, "The camera did not start").waitFor();
  await captureState(page, "scanner-camera-failed");
  await getRadio(page, "Rapid triage").click();
  await captureState(page, "rapid-triage-camera-failed");
});

test("refused barcodes", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await getRecordRow(page, lastName).waitFor();
  await getButton(page, "New record").click();
  await getButton(page, "Scan tag").click();
  await showBarcode(page, "https://tags.example/1");
  await getVisibleText(page, "Not a triage tag").waitFor();
  await captureState(page, "scanner-invalid-tag");

  await showBarcode(page, tagNumber);
  await getButton(page, "Open existing record").waitFor();
  await captureState(page, "scanner-used-tag");
  await showBarcode(page, "");
  await getButton(page, "Try another tag").click();

  await getRadio(page, "Licence").click();
  await getButton(page, "Damaged").click();
  await getVisibleText(page, "Licence not readable").waitFor();
  await captureState(page, "editor-licence-unreadable");
});
