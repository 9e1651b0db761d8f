import { showBarcode } from "../../support/camera.js";
import { getInboxCard, getRecordRow } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { corruptOutboxWrites } from "../deviceStorage.js";
import { holdRequests, refuseWrites } from "../responses.js";
import { FULL_HEIGHT, notifyFacility, pressButtons, reportArrival, waitForText } from "./actions.js";
import { test } from "./fixtures.js";

/** The refusal makes the notification pending again, and that alert precedes the refusal's. */
async function confirmNotification(page, tagNumber) {
  await pressButtons(getInboxCard(page, tagNumber), "Confirm");
  await waitForText(page, "Incoming patient");
  await pressButtons(page, "Acknowledge alert");
}

test("a refused status change", async ({ page, createPatient, sendPatient, openApp }) => {
  await sendPatient(await createPatient("T-2001"));
  await openApp("transport");
  await refuseWrites(page, "/records/*/status-events", "permission_denied");
  await getRecordRow(page, "T-2001").click();
  await pressButtons(page, "Picked up");
  await waitForText(page, "Status change refused");
  await captureState(page, "alert-refused-status");

  await pressButtons(page, "Acknowledge alert");
  await captureState(page, "record-refused-status");
});

test("a refused notification", async ({ page, createPatient, openApp }) => {
  await createPatient("T-2001");
  await openApp("supervisor");
  await refuseWrites(page, "/notifications", "permission_denied");
  await getRecordRow(page, "T-2001").click();
  await notifyFacility(page);
  await waitForText(page, "Facility not notified");
  await captureState(page, "alert-refused-notification");
});

test("a corrupt notification", async ({ page, createPatient, openApp }) => {
  await createPatient("T-2001");
  await openApp("supervisor");
  await getRecordRow(page, "T-2001").click();
  await holdRequests(page, "/notifications");
  await corruptOutboxWrites(page);
  await notifyFacility(page);
  await waitForText(page, "Not sent yet");
  await page.reload();
  await waitForText(page, "This notification is damaged");
  await captureState(page, "alert-corrupt-notification");
});

test("refused replies", async ({ page, createPatient, sendPatient, openApp }) => {
  await openApp("receiver");
  for (const tagNumber of ["T-2001", "T-2002", "T-2003"]) await sendPatient(await createPatient(tagNumber));
  await refuseWrites(page, "/notifications/*/reply", "stale_status");
  await pressButtons(page, "Acknowledge all 3 incoming");
  await confirmNotification(page, "T-2001");
  await waitForText(page, "Your reply was refused");
  await captureState(page, "alert-refused-reply");

  for (const tagNumber of ["T-2002", "T-2003"]) await confirmNotification(page, tagNumber);
  await waitForText(page, "Acknowledge all 3 refusals");
  await captureState(page, "alert-refused-bulk");

  await pressButtons(page, "View alert 1 of 3", "Acknowledge all 3 refusals");
  await captureState(page, "sync-queue-refused-replies", FULL_HEIGHT);
});

test("a refused arrival report", async ({ page, openApp }) => {
  await openApp("receiver");
  await refuseWrites(page, "/incidents/*/arrival-reports", "not_found");
  await pressButtons(page, "Walk-in");
  await showBarcode(page, "T-2001");
  await waitForText(page, "Patient is here");
  await showBarcode(page, "");
  await pressButtons(page, "Patient is here");
  await waitForText(page, "Walk-in not reported");
  await captureState(page, "alert-refused-arrival-report");
});

test("a refused arrival resolution", async ({ page, receiverApi, incident, openApp }) => {
  await openApp("supervisor");
  await refuseWrites(page, "/arrival-reports/*/resolution", "not_found");
  await reportArrival(receiverApi, incident, "T-2001");
  await pressButtons(page, "View alert", "Dismiss", "Dismiss report");
  // The refusal reopens the report, whose alert precedes the refusal's.
  await waitForText(page, "1 of 2");
  await pressButtons(page, "Acknowledge alert");
  await waitForText(page, "Walk-in review refused");
  await captureState(page, "alert-refused-arrival-resolution");
});
