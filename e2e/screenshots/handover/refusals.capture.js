import { showBarcode } from "../../support/camera.js";
import { getInboxCard, getRecordRow } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { refuseWrites } from "../responses.js";
import { FULL_HEIGHT, pressButtons, reportArrival, waitForText } from "./actions.js";
import { test } from "./fixtures.js";
import { FACILITY_NAME } from "./organisation.js";

/** The refusal makes the notification pending again, and that alert precedes the refusal's. */
async function confirmNotification(page, tagNumber) {
  await pressButtons(getInboxCard(page, tagNumber), "Confirm");
  await waitForText(page, "Incoming patient");
  await pressButtons(page, "Acknowledge alert");
}

test("a refused status change", async ({ page, createPatient, sendPatient, openApp }) => {
  await sendPatient(await createPatient("T-2001"));
  await openApp("transport");
  await refuseWrites(page, "/records/*/status-events", { status: 403, code: "permission_denied" });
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
  await refuseWrites(page, "/notifications", { status: 403, code: "permission_denied" });
  await getRecordRow(page, "T-2001").click();
  await pressButtons(page, "Notify");
  await page.getByRole("radio", { name: FACILITY_NAME }).click();
  await pressButtons(page, `Send to ${FACILITY_NAME}`);
  await waitForText(page, "Facility not notified");
  await captureState(page, "alert-refused-notification");
});

test("refused replies", async ({ page, createPatient, sendPatient, openApp }) => {
  await openApp("receiver");
  for (const tagNumber of ["T-2001", "T-2002", "T-2003"]) await sendPatient(await createPatient(tagNumber));
  await refuseWrites(page, "/notifications/*/reply", { status: 409, code: "stale_status" });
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
  await refuseWrites(page, "/incidents/*/arrival-reports", { status: 404, code: "not_found" });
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
  await refuseWrites(page, "/arrival-reports/*/resolution", { status: 404, code: "not_found" });
  await reportArrival(receiverApi, incident, "T-2001");
  await pressButtons(page, "View alert", "Dismiss", "Dismiss report");
  // The refusal reopens the report, whose alert precedes the refusal's.
  await waitForText(page, "1 of 2");
  await pressButtons(page, "Acknowledge alert");
  await waitForText(page, "Walk-in review refused");
  await captureState(page, "alert-refused-arrival-resolution");
});
