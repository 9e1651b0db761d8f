import { setCameraPermission, showBarcode } from "../../support/camera.js";
import { setAirplaneMode } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { refuseWrites } from "../responses.js";
import { captureSheet, pressButtons, waitForText } from "./actions.js";
import { test } from "./fixtures.js";

const selectAll = (page) => page.getByRole("checkbox", { name: "Select all (3)" }).click();

test("a group's departure", async ({ page, createPatient, sendPatient, openApp }) => {
  await sendPatient(await createPatient("T-2001"));
  await sendPatient(await createPatient("T-2002", { triage: "delayed" }));
  await createPatient("T-2003", { triage: "minor" });
  await openApp("supervisor");
  await setCameraPermission(page, "granted");
  await pressButtons(page, "Group", "Scan tags");
  await showBarcode(page, "T-2001");
  await waitForText(page, "T-2001 added");
  await captureState(page, "group-scan");

  await pressButtons(page, "Show list");
  await captureState(page, "group-list");

  await selectAll(page);
  await pressButtons(page, "Notify");
  await page.getByRole("radio", { name: "Westmoreland" }).click();
  await captureSheet(page, "group-notify");

  await pressButtons(page, "Depart");
  await captureState(page, "group-depart");

  await setAirplaneMode(page, true);
  await pressButtons(page, "Mark 2 picked up");
  await waitForText(page, "2 not sent yet");
  await captureState(page, "group-result-offline");
});

test("a crew without records", async ({ page, openApp }) => {
  await openApp("transport");
  await pressButtons(page, "Group");
  await waitForText(page, "Nobody to move");
  await captureState(page, "group-empty");
});

test("a group's reception", async ({ page, createPatient, sendPatient, openApp }) => {
  await openApp("receiver");
  await pressButtons(page, "Group");
  await waitForText(page, "Nobody to confirm or receive");
  await captureState(page, "group-receiver-empty");

  await sendPatient(await createPatient("T-2001"), { status: "arrived" });
  await sendPatient(await createPatient("T-2002", { triage: "delayed" }), { status: "arrived" });
  await sendPatient(await createPatient("T-2003", { triage: "minor" }));
  await selectAll(page);
  await captureState(page, "group-receiver-list");

  await pressButtons(page, "Confirm");
  await captureSheet(page, "group-receiver-confirm");

  await pressButtons(page, "Receive", "Receive 2");
  await waitForText(page, "All sent.");
  await captureState(page, "group-receiver-result");
});

test("a group's refused departure", async ({ page, createPatient, sendPatient, openApp }) => {
  for (const tagNumber of ["T-2001", "T-2002", "T-2003"]) await sendPatient(await createPatient(tagNumber));
  await openApp("transport");
  await refuseWrites(page, "/records/*/status-events", { status: 403, code: "permission_denied" });
  await pressButtons(page, "Group");
  await selectAll(page);
  await pressButtons(page, "Depart", "Mark 3 picked up", "Acknowledge all 3 refusals");
  await waitForText(page, "3 not accepted");
  await captureState(page, "group-result-refused");
});
