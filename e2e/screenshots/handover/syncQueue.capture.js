import { showBarcode } from "../../support/camera.js";
import { takePhoto } from "../../support/photos.js";
import { editRecord, getRecordRow, setAirplaneMode } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { captureSheet, FULL_HEIGHT, pressButtons, reportArrival, waitForText } from "./actions.js";
import { test } from "./fixtures.js";
import { FACILITY_NAME } from "./organisation.js";

test("a conflict that is discarded while its screen is open", async ({
  page,
  api,
  receiverApi,
  incident,
  createPatient,
  openApp,
}) => {
  const record = await createPatient("T-2001");
  await openApp("supervisor");
  await getRecordRow(page, "T-2001").click();
  await setAirplaneMode(page, true);
  await editRecord(page, { Triage: "Delayed" });
  await api.sendRequest("PUT", `/records/${record.id}`, { ...record, triage: "minor" });
  await setAirplaneMode(page, false);
  await pressButtons(page, "Choose what to keep");

  // Unlike the drawer, an alert leads to the sync queue without closing the conflict screen.
  await reportArrival(receiverApi, incident, "T-2099");
  await pressButtons(page, "View alert", "Acknowledge alert", "View", "Discard", "Discard change");
  await waitForText(page, "Everything is sent");
  await pressButtons(page, "Back");
  await page.getByRole("heading", { name: "Walk-ins" }).waitFor();
  await pressButtons(page, "Back");
  await waitForText(page, "Nothing left to choose");
  await captureState(page, "conflict-resolved");
});

/** Captures the discard prompt of the item whose change is `changeText`. */
async function captureDiscardPrompt(page, changeText, name) {
  await pressButtons(page.getByTestId("outbox-item").filter({ hasText: changeText }), "Discard");
  await captureSheet(page, `sync-queue-discard-${name}`);
}

test("a supervisor's unsent changes", async ({ page, receiverApi, incident, createPatient, openApp }) => {
  await createPatient("T-2001");
  await createPatient("T-2002");
  await openApp("supervisor");
  await reportArrival(receiverApi, incident, "T-2099");
  await pressButtons(page, "View alert");
  await setAirplaneMode(page, true);
  await pressButtons(page, "Dismiss", "Dismiss report", "Back");
  await getRecordRow(page, "T-2002").click();
  await pressButtons(page, "Delete record", "Delete");
  await getRecordRow(page, "T-2001").click();
  await takePhoto(page, "ECG");
  await pressButtons(page, "Notify");
  await page.getByRole("radio", { name: FACILITY_NAME }).click();
  await pressButtons(page, `Send to ${FACILITY_NAME}`, "Menu", "Incidents", "New incident");
  await page.getByRole("textbox", { name: "Name" }).fill("Riverside warehouse fire");
  await pressButtons(page, "Start incident");
  await waitForText(page, "No records yet");
  await pressButtons(page, "View");
  await captureState(page, "sync-queue-supervisor", FULL_HEIGHT);

  await captureDiscardPrompt(page, "New incident", "incident");
  await captureDiscardPrompt(page, "Photo", "photo");
  await captureDiscardPrompt(page, "Facility notification", "notification");
  await captureDiscardPrompt(page, "Walk-in decision", "arrival-resolution");
});

test("a receiver's unsent changes", async ({ page, createPatient, sendPatient, openApp }) => {
  await sendPatient(await createPatient("T-2001"));
  await openApp("receiver");
  await pressButtons(page, "Acknowledge alert");
  await setAirplaneMode(page, true);
  await pressButtons(page, "Confirm", "Capacity", "Save capacity", "Walk-in");
  await showBarcode(page, "T-2099");
  await waitForText(page, "Patient is here");
  await showBarcode(page, "");
  await pressButtons(page, "Patient is here");
  await page.getByRole("radio", { name: "Reported (1)" }).click();
  await captureState(page, "arrival-report-not-sent");

  await pressButtons(page, "View");
  await captureState(page, "sync-queue-receiver", FULL_HEIGHT);
  await captureDiscardPrompt(page, "Facility reply", "reply");
  await captureDiscardPrompt(page, "Capacity", "capacity");
  await captureDiscardPrompt(page, "Walk-in report", "arrival-report");
});
