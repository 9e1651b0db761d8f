import { showBarcode } from "../../support/camera.js";
import { SERVER_URL } from "../../support/environment.js";
import { expect } from "../../support/fixtures.js";
import { takePhoto } from "../../support/photos.js";
import {
  editRecord,
  getButton,
  getRadio,
  getRecordRow,
  getTab,
  openIncident,
  setAirplaneMode,
} from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { refuseWrites } from "../responses.js";
import {
  buildHeightOptions,
  captureSheet,
  FULL_HEIGHT,
  LONG_LIST,
  notifyFacility,
  pressButtons,
  reportArrival,
  waitForText,
} from "./actions.js";
import { test } from "./fixtures.js";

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

/** Retries the item that shows `errorText`, and waits until that text is gone. */
async function retryItem(page, errorText) {
  const item = page.getByTestId("outbox-item").filter({ hasText: errorText });
  // The list ignores a press while it saves the previous retry.
  await expect(async () => {
    await getButton(item, "Retry").evaluateAll((buttons) => buttons[0]?.click());
    expect(await item.count()).toBe(0);
  }).toPass();
}

async function captureErrors(page, name, expectedTexts, options = LONG_LIST) {
  // The list renders only the rows near the viewport.
  await page.setViewportSize(options.sizes[0]);
  for (const text of expectedTexts) await waitForText(page.getByTestId("outbox-item"), text);
  await captureState(page, `sync-queue-${name}`, options);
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
  await notifyFacility(page);
  await pressButtons(page, "Menu", "Incidents", "New incident");
  await page.getByRole("textbox", { name: "Name" }).fill("Riverside warehouse fire");
  await pressButtons(page, "Start incident");
  await waitForText(page, "No records yet");
  await pressButtons(page, "View");
  await captureState(page, "sync-queue-supervisor", FULL_HEIGHT);

  await captureDiscardPrompt(page, "New incident", "incident");
  await captureDiscardPrompt(page, "Photo", "photo");
  await captureDiscardPrompt(page, "Facility notification", "notification");
  await captureDiscardPrompt(page, "Walk-in decision", "arrival-resolution");

  await refuseWrites(page, "/incidents", "validation_error");
  await refuseWrites(page, "/records/*", "permission_denied");
  await refuseWrites(page, "/photos", "payload_too_large");
  await refuseWrites(page, "/notifications", "validation_error");
  await refuseWrites(page, "/arrival-reports/*/resolution", "not_found");
  await setAirplaneMode(page, false);
  await captureErrors(page, "supervisor-errors", [
    "photo is too large",
    "have this walk-in report",
    "notify again",
  ]);

  await refuseWrites(page, "/notifications", "stale_status");
  await retryItem(page, "notify again");
  await captureErrors(page, "late-notification", ["has already arrived"]);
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

  await refuseWrites(page, "/**", "validation_error");
  await setAirplaneMode(page, false);
  const validationTexts = ["reply again", "these figures", "accept this tag"];
  await captureErrors(page, "receiver-validation-errors", validationTexts);

  await refuseWrites(page, "/**", "not_found");
  for (const errorText of validationTexts) await retryItem(page, errorText);
  await captureErrors(page, "receiver-not-found", [
    "have this notification",
    "incident. Use the radio",
    "Tell the supervisor by radio",
  ]);
});

test("unsent changes of a record and its incident", async ({
  page,
  api,
  createPatient,
  sendPatient,
  openApp,
}) => {
  const otherIncident = await api.createIncident({ name: "Riverside warehouse fire" });
  await api.sendRequest("POST", `/incidents/${otherIncident.id}/close`, {});
  await sendPatient(await createPatient("T-2001"));
  await openApp("supervisor");
  await getRecordRow(page, "T-2001").click();
  await setAirplaneMode(page, true);
  await editRecord(page, { Triage: "Delayed" });
  await pressButtons(page, "Assess");
  await getRadio(page, "STEMI").click();
  await getRadio(page, "No").click();
  await pressButtons(page, "Save", "Status", "Mark picked up", "Back", "Change unit");
  await getRadio(page, "No unit").click();
  await pressButtons(page, "Back");
  await getTab(page, "Summary").click();
  await pressButtons(page, "Close incident", "Close for everyone", "Menu", "Incidents");
  await waitForText(page, "Recently closed");
  await captureState(page, "incident-picker-closed", FULL_HEIGHT);

  await openIncident(page, otherIncident.name);
  await getTab(page, "Summary").click();
  await pressButtons(page, "Reopen incident", "Reopen for everyone", "View");
  await getButton(page, "Switch to this incident").waitFor();
  await captureState(page, "sync-queue-other-incident", LONG_LIST);
  await captureDiscardPrompt(page, "Assessment", "default");
});

const ERROR_TEXTS_BY_CODE = {
  validation_error: "unit or disposition",
  stale_status: "changed the status first",
  invalid_transition: "does not follow",
  record_deleted: "Someone deleted",
  not_found: "does not have this record",
  duplicate_tag: "already has this tag",
  payload_too_large: "Shorten its text",
  parse_error: "arrive intact",
  server_error: "had a problem",
  unsupported_media_type: "Tell your administrator",
};

test("the error texts of the sync queue", async ({ page, createPatient, sendPatient, openApp }) => {
  const path = "/records/*/status-events";
  const options = buildHeightOptions(3000);
  const codesByUrl = new Map();
  for (const [index, code] of Object.keys(ERROR_TEXTS_BY_CODE).entries()) {
    const record = await createPatient(`T-${2001 + index}`);
    await sendPatient(record);
    codesByUrl.set(SERVER_URL + path.replace("*", record.id), code);
  }
  await openApp("transport");
  await refuseWrites(page, path, (request) => codesByUrl.get(request.url()));
  await pressButtons(page, "Group");
  await page.getByRole("checkbox", { name: `Select all (${codesByUrl.size})` }).click();
  await pressButtons(
    page,
    "Depart",
    `Mark ${codesByUrl.size} picked up`,
    "Acknowledge all 3 refusals",
    "View",
  );
  await captureErrors(page, "errors", Object.values(ERROR_TEXTS_BY_CODE), options);

  await refuseWrites(page, path, "throttled");
  await pressButtons(page, "Retry now");
  await captureErrors(page, "throttled", ["server is busy"], options);
});
