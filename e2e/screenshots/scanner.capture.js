import { setCameraFailure, setCameraPermission, showBarcode } from "../support/camera.js";
import { fillEditor, getButton, getRadio, getRecordRow, getVisibleText } from "../support/screens.js";
import { captureState } from "./captureState.js";
import { LONG_RECORD_FIELDS, RESPONDER, test } from "./fieldFixtures.js";
import { pressButtons } from "./handover/actions.js";

const MINIMAL_LICENCE_BARCODE =
  "@\n\u001e\rANSI 636015100001DL00310120DLDAQZ99900042\nDCSEXAMPLE\nDACJORDAN\nDBB04231979\r";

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
  await fillEditor(page, { "Tag number": tagNumber.repeat(4) });
  await getVisibleText(page, "has at most").waitFor();
  await captureState(page, "scanner-manual-entry-too-long");
  await fillEditor(page, { "Tag number": tagNumber });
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
  await captureState(page, "rapid-triage-guide-choice");
  await getButton(page, "Adult (START)").click();
  await captureState(page, "rapid-triage-guide");
  await getButton(page, "Yes, walking").click();
  await captureState(page, "rapid-triage-suggestion");

  await getButton(page, "Choose another category").click();
  await getButton(page, "No tag").click();
  await captureState(page, "rapid-triage-skipped");
});

// Each row has the buttons to press and the name of the step that they lead to.
const GUIDE_PATHS = {
  START: [
    [["Adult (START)", "No, cannot walk"], "breathing"],
    [["No, not breathing"], "open-airway"],
    [["Previous question", "Yes, breathing"], "respiratory-rate"],
    [["No, 30 or fewer"], "perfusion"],
    [["Yes, both"], "commands"],
    [["Yes, obeys"], "suggestion"],
  ],
  JumpSTART: [
    [["Child (JumpSTART)"], "walking"],
    [["No, cannot walk", "Yes, breathing"], "respiratory-rate"],
    [["No, 15 to 45"], "pulse"],
    [["Yes, pulse felt"], "response"],
    [
      [...Array(3).fill("Previous question"), "No, not breathing", "No, still not breathing"],
      "apnoeic-pulse",
    ],
    [["Yes, pulse felt"], "rescue-breaths"],
    [["No, still not breathing"], "suggestion"],
  ],
};

for (const [guideName, steps] of Object.entries(GUIDE_PATHS)) {
  test(`the ${guideName} guide without a tag`, async ({ openDevice }) => {
    const page = await openDevice(RESPONDER);
    await getButton(page, "Scan").click();
    await getRadio(page, "Rapid triage").click();
    await getButton(page, "Guide me").click();
    for (const [buttonNames, stepName] of steps) {
      await pressButtons(page, ...buttonNames);
      await captureState(page, `rapid-triage-${guideName.toLowerCase()}-${stepName}`);
    }
  });
}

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
  for (const [name, barcode, expectedText] of [
    ["url", "https://tags.example/1", "That is a web link"],
    ["too-long", tagNumber.repeat(4), "has at most"],
    ["control-character", "T-1\u001dLOT-7", "more than a tag number"],
  ]) {
    await showBarcode(page, barcode);
    await getVisibleText(page, expectedText).waitFor();
    await captureState(page, `scanner-invalid-tag-${name}`);
  }

  await showBarcode(page, tagNumber);
  await getButton(page, "Open existing record").waitFor();
  await captureState(page, "scanner-used-tag");
  await showBarcode(page, "");
  await getButton(page, "Try another tag").click();

  await getRadio(page, "Licence").click();
  await showBarcode(page, MINIMAL_LICENCE_BARCODE);
  await getVisibleText(page, "Not on the licence").first().waitFor();
  await captureState(page, "scanner-licence-absent-fields");
  await showBarcode(page, "");
  await getButton(page, "Cancel").click();
  await getButton(page, "Damaged").click();
  await getVisibleText(page, "Licence not readable").waitFor();
  await captureState(page, "editor-licence-unreadable");
});
