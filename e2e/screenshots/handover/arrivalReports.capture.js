import { randomUUID } from "node:crypto";

import { setCameraPermission, showBarcode } from "../../support/camera.js";
import { captureState } from "../captureState.js";
import { FULL_HEIGHT, pressButtons, waitForText } from "./actions.js";
import { test } from "./fixtures.js";

function reportArrival(receiverApi, incident, tagNumber) {
  const report = { id: randomUUID(), tagNumber, reportedAt: new Date() };
  return receiverApi.sendRequest("POST", `/incidents/${incident.id}/arrival-reports`, report);
}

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
