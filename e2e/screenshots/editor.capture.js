import { openApiSession } from "../../dev/launcher/apiSession.mjs";
import { showBarcode } from "../support/camera.js";
import { SERVER_URL } from "../support/environment.js";
import { fillEditor, getButton, getRadio, getRecordRow, getVisibleText } from "../support/screens.js";
import { captureState, PHONE_SIZES } from "./captureState.js";
import { LONG_RECORD_FIELDS, RESPONDER, test } from "./fieldFixtures.js";
import { FULL_HEIGHT } from "./handover/actions.js";

const { tagNumber } = LONG_RECORD_FIELDS;

test("record editor", async ({ api, incident, openDevice }) => {
  await api.createRecord({ incidentId: incident.id, ...LONG_RECORD_FIELDS });
  const page = await openDevice(RESPONDER);
  await getRecordRow(page, tagNumber).waitFor();
  await getButton(page, "New record").click();
  await captureState(page, "editor-new");

  await fillEditor(page, { "Tag number": tagNumber, Triage: "Immediate" });
  await getButton(page, "Save").click();
  await captureState(page, "editor-duplicate-tag");
  await fillEditor(page, { "Date of birth": "02/30/1981", Systolic: "120", Diastolic: "150" });
  // Only the small phone has to scroll to the first error.
  await page.setViewportSize(PHONE_SIZES[0]);
  await getButton(page, "Save").click();
  await captureState(page, "editor-invalid");
  await getButton(page, "Back").click();
  await captureState(page, "editor-discard");
  await getButton(page, "Discard").click();

  await getButton(page, "New record").click();
  await getRadio(page, "Pet").click();
  await captureState(page, "editor-pet");
  await getButton(page, "Scan owner’s tag").click();
  await showBarcode(page, "T-9999");
  await getVisibleText(page, "No record has tag").waitFor();
  await captureState(page, "owner-scanner-unknown-tag");
  await showBarcode(page, tagNumber);
  await getButton(page, "Unlink owner").waitFor();
  await captureState(page, "editor-pet-with-owner");

  await api.sendRequest("POST", `/incidents/${incident.id}/close`, {});
  await getButton(page, "Save").waitFor({ state: "hidden" });
  await captureState(page, "editor-closed");
});

test("a transport crew's list, record and editor", async ({ api, incident, openDevice }) => {
  const { profile } = await openApiSession({ serverUrl: SERVER_URL, username: "transport" });
  const page = await openDevice("transport");
  await getVisibleText(page, "Nobody assigned to your unit").waitFor();
  await captureState(page, "record-list-empty-transport");

  const record = await api.createRecord({ incidentId: incident.id, ...LONG_RECORD_FIELDS });
  await api.sendRequest("POST", `/records/${record.id}/assignment`, { unitId: profile.unitId });
  await getRecordRow(page, tagNumber).click();
  await captureState(page, "record-transport");
  await getButton(page, "Edit").click();
  await captureState(page, "editor-transport");
});

test("field errors of the editor", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await getButton(page, "New record").click();
  await fillEditor(page, {
    "Estimated age": "400",
    "Heart rate": "999",
    Systolic: "0",
    Diastolic: "60",
  });
  await getButton(page, "Save").click();
  await getVisibleText(page, "must be in whole years").waitFor();
  await captureState(page, "editor-field-errors", FULL_HEIGHT);

  for (const [name, values, expectedText] of [
    ["future-birth-date", { "Date of birth": "01/01/2099" }, "cannot be in the future"],
    ["too-old-birth-date", { "Date of birth": "01/01/1850" }, "years ago"],
    ["ambiguous-birth-date", { "Date of birth": "1111981" }, "more than one date"],
    ["max-length", { "First name": "Maria Guadalupe ".repeat(13) }, "can have at most"],
  ]) {
    await fillEditor(page, values);
    await getButton(page, "Save").click();
    await getVisibleText(page, expectedText).waitFor();
    await captureState(page, `editor-${name}`, FULL_HEIGHT);
  }
});
