import { showBarcode } from "../support/camera.js";
import { SERVER_URL } from "../support/environment.js";
import { takePhoto } from "../support/photos.js";
import {
  editRecord,
  fillEditor,
  getButton,
  getRadio,
  getRecordRow,
  getVisibleText,
  openIncident,
  setAirplaneMode,
} from "../support/screens.js";
import { signIn } from "../support/signIn.js";
import { captureState } from "./captureState.js";
import { corruptOutboxWrites, deletePhotoFiles, failDatabase } from "./deviceStorage.js";
import { LONG_RECORD_FIELDS, RESPONDER, test } from "./fieldFixtures.js";

const CLOCK_OFFSET_MS = 25 * 60_000;

const { tagNumber } = LONG_RECORD_FIELDS;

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

test("a failed tag lookup", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await getButton(page, "Scan").click();
  await failDatabase(page);
  await showBarcode(page, tagNumber);
  await getVisibleText(page, "Could not look up").waitFor();
  await captureState(page, "scanner-lookup-failed");
});

test("a corrupt outbox item", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await getRecordRow(page, tagNumber).click();
  await page.route(`${SERVER_URL}/records/*`, (route) => route.abort());
  await corruptOutboxWrites(page);
  await editRecord(page, { Triage: "Delayed" });
  await page.reload();
  await getRecordRow(page, tagNumber).click();
  await getButton(page, "Review change").waitFor();
  await captureState(page, "record-corrupt-item");
  await getButton(page, "Review change").click();
  await captureState(page, "sync-queue-corrupt-item");
});

test("a photo whose file is missing", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await getRecordRow(page, tagNumber).click();
  await setAirplaneMode(page, true);
  await takePhoto(page, "ECG");
  await deletePhotoFiles(page);
  await setAirplaneMode(page, false);
  await getButton(page, "Back").click();
  await getRecordRow(page, tagNumber).click();
  const thumbnail = getButton(page, "Photo 1 of 1, ECG, Not sent");
  await thumbnail.scrollIntoViewIfNeeded();
  await captureState(page, "record-photo-missing");
  await thumbnail.click();
  await getVisibleText(page, "Photo not available").waitFor();
  await captureState(page, "photo-viewer-missing");
  await getButton(page, "Open sync queue").click();
  await captureState(page, "sync-queue-photo-missing");
});

test("a launch that waits for the database", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await page.addInitScript(() => (Worker.prototype.postMessage = () => {}));
  await page.reload();
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await captureState(page, "app-loading");
});

test("a rendering error", async ({ incident, page }) => {
  await page.goto("/");
  await signIn(page, RESPONDER);
  await openIncident(page, incident.name);
  await page.evaluate(() => {
    const { createElement } = document;
    document.createElement = (name, options) => {
      if (name === "textarea") throw new Error(`Cannot create a ${name} element.`);
      return createElement.call(document, name, options);
    };
  });
  await getButton(page, "New record").click();
  await getVisibleText(page, "Something went wrong").waitFor();
  await captureState(page, "app-error");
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
