import { setCameraPermission, showBarcode } from "../../support/camera.js";
import { getRecordRow } from "../../support/screens.js";
import { captureState, PHONE_SIZES } from "../captureState.js";
import { FULL_HEIGHT, pressButtons, reportArrival, waitForText } from "./actions.js";
import { test } from "./fixtures.js";

test("reporting an arrival", async ({ page, openApp }) => {
  await openApp("receiver");
  await setCameraPermission(page, "denied");
  await pressButtons(page, "Walk-in");
  await captureState(page, "arrival-report-permission");

  await page.getByRole("radio", { name: "Reported (0)" }).click();
  await captureState(page, "arrival-report-empty");

  await setCameraPermission(page, "granted");
  await page.getByRole("radio", { name: "Scan" }).click();
  await showBarcode(page, "T-2001");
  await waitForText(page, "Patient is here");
  await captureState(page, "arrival-report-sheet");

  await showBarcode(page, "");
  await pressButtons(page, "Patient is here");
  await waitForText(page, "Waiting for a supervisor");
  await captureState(page, "arrival-report-scan");

  await page.getByRole("radio", { name: "Reported (1)" }).click();
  await captureState(page, "arrival-report-list");
});

test("reviewing arrival reports", async ({
  page,
  receiverApi,
  incident,
  createPatient,
  sendPatient,
  openApp,
}) => {
  await sendPatient(await createPatient("T-2001"));
  await openApp("supervisor");
  for (const tagNumber of ["T-2001", "T-2099"]) await reportArrival(receiverApi, incident, tagNumber);
  await pressButtons(page, "View alert 1 of 2");
  await waitForText(page, "No matching record yet");
  await captureState(page, "arrival-review", FULL_HEIGHT);

  await pressButtons(page.getByTestId("arrival-report").filter({ hasText: "T-2099" }), "Dismiss");
  await captureState(page, "arrival-review-dismiss");

  await pressButtons(page, "Dismiss report", "Confirm arrival");
  await waitForText(page, "No walk-ins to review");
  await captureState(page, "arrival-review-empty");
});

test("a report of a duplicated tag", async ({ page, receiverApi, incident, createPatient, openApp }) => {
  await createPatient("T-2001");
  await createPatient(null, { duplicateTagNumber: "T-2001", firstName: "Lupita", triage: "delayed" });
  await openApp("supervisor");
  await reportArrival(receiverApi, incident, "T-2001");
  await pressButtons(page, "View alert");
  await waitForText(page, "2 records have this tag");
  await captureState(page, "arrival-review-ambiguous", FULL_HEIGHT);
});

test("reports of patients who have arrived", async ({
  page,
  receiverApi,
  incident,
  otherFacilityId,
  createPatient,
  sendPatient,
  openApp,
}) => {
  await sendPatient(await createPatient("T-2001"), { status: "arrived" });
  await sendPatient(await createPatient("T-2002"), { status: "arrived", facilityId: otherFacilityId });
  await sendPatient(await createPatient("T-2003"), { facilityId: otherFacilityId });
  await openApp("supervisor");
  for (const tagNumber of ["T-2001", "T-2002", "T-2003"])
    await reportArrival(receiverApi, incident, tagNumber);
  await pressButtons(page, "Acknowledge all 3 walk-ins");
  await getRecordRow(page, "T-2003").click();
  await captureState(page, "record-reported-arrival");

  await pressButtons(page, "Review walk-in");
  await captureState(page, "arrival-review-arrived", FULL_HEIGHT);
  await page.setViewportSize(PHONE_SIZES[0]);
  await page.getByText("will be unassigned").scrollIntoViewIfNeeded();
  await captureState(page, "arrival-review-other-destination");
});
