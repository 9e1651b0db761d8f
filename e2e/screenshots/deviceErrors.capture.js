import {
  fillEditor,
  getButton,
  getRadio,
  getRecordRow,
  getVisibleText,
  openIncident,
} from "../support/screens.js";
import { signIn } from "../support/signIn.js";
import { captureState } from "./captureState.js";
import { LONG_RECORD_FIELDS, RESPONDER, test } from "./fieldFixtures.js";

const CLOCK_OFFSET_MS = 25 * 60_000;

const { tagNumber } = LONG_RECORD_FIELDS;

/** Fails every later SQLite statement, which the preview runs in a web worker. */
function failDatabase(page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error("database or disk is full");
    };
  });
}

test.beforeEach(({ api, incident }) => api.createRecord({ incidentId: incident.id, ...LONG_RECORD_FIELDS }));

test("failed local writes", async ({ api, incident, openDevice }) => {
  const page = await openDevice(RESPONDER);
  await getRecordRow(page, tagNumber).waitFor();
  await failDatabase(page);
  await api.createRecord({ incidentId: incident.id, tagNumber: "T-1" });
  await getVisibleText(page, "Sync failed on this phone").waitFor();
  await captureState(page, "record-list-storage-error");

  await getButton(page, "New record").click();
  await fillEditor(page, { "Tag number": "T-2", Triage: "Delayed" });
  await getButton(page, "Save").click();
  await getVisibleText(page, "Not saved").waitFor();
  await captureState(page, "editor-not-saved");
});

test("a failed rapid triage", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await getButton(page, "Scan").click();
  await getRadio(page, "Rapid triage").click();
  await getButton(page, "No tag").click();
  await failDatabase(page);
  await getButton(page, "Minor").click();
  await getVisibleText(page, "Not saved").waitFor();
  await captureState(page, "rapid-triage-not-saved");
});

test("a wrong device clock", async ({ incident, page }) => {
  await page.clock.setSystemTime(Date.now() + CLOCK_OFFSET_MS);
  await page.goto("/");
  await signIn(page, RESPONDER);
  await openIncident(page, incident.name);
  await getRecordRow(page, tagNumber).waitFor();
  await getVisibleText(page, "Phone clock is").waitFor();
  await captureState(page, "record-list-wrong-clock");
});
