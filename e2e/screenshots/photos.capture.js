import { randomUUID } from "node:crypto";

import { setCameraFailure, setCameraPermission } from "../support/camera.js";
import { SERVER_URL } from "../support/environment.js";
import { takePhoto } from "../support/photos.js";
import { getButton, getRecordRow, getVisibleText, setAirplaneMode } from "../support/screens.js";
import { captureState } from "./captureState.js";
import { LONG_RECORD_FIELDS, RESPONDER, test } from "./fieldFixtures.js";
import { buildErrorResponse } from "./responses.js";

const { tagNumber } = LONG_RECORD_FIELDS;

test.beforeEach(({ api, incident }) => api.createRecord({ incidentId: incident.id, ...LONG_RECORD_FIELDS }));

test("taking and viewing photos", async ({ api, incident, openDevice }) => {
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

test("photo capture without a camera", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await getRecordRow(page, tagNumber).click();
  await setCameraPermission(page, "denied");
  await getButton(page, "Photo").click();
  await captureState(page, "photo-capture-denied");

  await setCameraFailure(page, true);
  await getButton(page, "Allow camera").click();
  await getVisibleText(page, "The camera did not start").waitFor();
  await captureState(page, "photo-capture-camera-failed");

  await setCameraFailure(page, false);
  await getButton(page, "Retry").click();
  await page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () => Promise.reject(new Error("JPEG encoding failed."));
  });
  await getButton(page, "Take photo").click();
  await getVisibleText(page, "Photo not taken").waitFor();
  await captureState(page, "photo-not-taken");
});

test("a photo from another phone", async ({ openDevice }) => {
  const otherPage = await openDevice(RESPONDER);
  await getRecordRow(otherPage, tagNumber).click();
  await takePhoto(otherPage, "ECG");

  const page = await openDevice(RESPONDER);
  const pendingRoute = new Promise((resolve) =>
    page.route(`${SERVER_URL}/photos/*/file`, resolve, { times: 1 }),
  );
  await getRecordRow(page, tagNumber).click();
  const thumbnail = getButton(page, "Photo 1 of 1, ECG");
  // React Native for Web cancels a press that a scroll event interrupts.
  await thumbnail.scrollIntoViewIfNeeded();
  await thumbnail.click();
  await getVisibleText(page, "Loading photo").waitFor();
  await captureState(page, "photo-viewer-loading");

  await (await pendingRoute).continue({ url: `${SERVER_URL}/photos/${randomUUID()}/file` });
  await getVisibleText(page, "Photo could not be loaded").waitFor();
  await captureState(page, "photo-viewer-failed");

  await setAirplaneMode(page, true);
  await getButton(page, "Retry").click();
  await getVisibleText(page, "Photo not downloaded").waitFor();
  await captureState(page, "photo-viewer-not-downloaded");
});

test("a refused photo upload", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await page.route(`${SERVER_URL}/photos`, (route) => route.fulfill(buildErrorResponse("invalid_image")));
  await getRecordRow(page, tagNumber).click();
  await takePhoto(page, "ECG");
  const thumbnail = getButton(page, "Photo 1 of 1, ECG, Not sent");
  await thumbnail.scrollIntoViewIfNeeded();
  await captureState(page, "record-photo-refused");
  await thumbnail.click();
  await captureState(page, "photo-viewer-refused");
  await getButton(page, "Open sync queue").click();
  await captureState(page, "sync-queue-photo-refused");
});
