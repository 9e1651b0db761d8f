import { randomUUID } from "node:crypto";

import { setCameraPermission, showBarcode } from "../../support/camera.js";
import { captureState } from "../captureState.js";
import { FULL_HEIGHT, pressButtons, waitForText } from "./actions.js";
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
  for (const tagNumber of ["T-2001", "T-2099"]) {
    const report = { id: randomUUID(), tagNumber, reportedAt: new Date() };
    await receiverApi.sendRequest("POST", `/incidents/${incident.id}/arrival-reports`, report);
  }
  await pressButtons(page, "View alert 1 of 2");
  await waitForText(page, "No matching record yet");
  await captureState(page, "arrival-review", FULL_HEIGHT);

  await pressButtons(page.getByTestId("arrival-report").filter({ hasText: "T-2099" }), "Dismiss");
  await captureState(page, "arrival-review-dismiss");

  await pressButtons(page, "Dismiss report", "Confirm arrival");
  await waitForText(page, "No walk-ins to review");
  await captureState(page, "arrival-review-empty");
});
