import { getRecordRow } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { replaceResponses } from "../responses.js";
import { captureSheet, FULL_HEIGHT, pressButtons, voidStatus, waitForText } from "./actions.js";
import { test } from "./fixtures.js";

async function openStatus(page) {
  await getRecordRow(page, "Maria").click();
  await pressButtons(page, "Status");
}

test("the status of a registered patient", async ({ page, createPatient, openApp }) => {
  await createPatient("T-2001");
  await openApp("supervisor");
  await openStatus(page);
  await captureState(page, "status-registered");

  await pressButtons(page, "Choose destination");
  await captureSheet(page, "status-destination");

  await pressButtons(page, "Treat and release", "Release");
  await captureState(page, "status-release-error");

  await page.getByRole("dialog").getByRole("radio").first().click();
  await pressButtons(page, "Release");
  await waitForText(page, "Not transported");
  await captureState(page, "status-released");
});

test("the status of an arrived patient", async ({ page, createPatient, sendPatient, openApp }) => {
  await sendPatient(await createPatient("T-2001"), { status: "arrived" });
  await openApp("supervisor");
  await openStatus(page);
  await captureState(page, "status-read-only");
});

test("the status of a transport", async ({ page, accounts, api, createPatient, sendPatient, openApp }) => {
  const record = await createPatient("T-2001");
  const pet = { kind: "pet", firstName: "Sir Reginald Fluffington", ownerId: record.id };
  await sendPatient(record);
  await sendPatient(await api.createRecord({ incidentId: record.incidentId, ...pet }));
  await openApp("supervisor");
  await openStatus(page);
  await pressButtons(page, "Mark picked up");
  await captureState(page, "status-belongings");

  await pressButtons(page, "Mark 2 picked up", "Arrived at another facility");
  await captureSheet(page, "status-other-arrival");
  await captureState(page, "status-in-transport");

  await voidStatus(page, accounts.supervisor, record);
  await waitForText(page, "Corrected by");
  await captureState(page, "status-corrected", FULL_HEIGHT);
});

test("an arrival without another facility", async ({ page, createPatient, sendPatient, openApp }) => {
  await sendPatient(await createPatient("T-2001"), { status: "in_transport" });
  await openApp("supervisor");
  await openStatus(page);
  await replaceResponses(page, { "/facilities": { json: [] } });
  await waitForText(page, "Unlisted facility");
  await captureState(page, "status-unknown-facility");

  await pressButtons(page, "Arrived at another facility");
  await waitForText(page, "No other facility");
  await captureSheet(page, "status-other-arrival-empty");

  await pressButtons(page, "Back");
  await page.getByRole("button", { name: "Pending" }).click();
  await waitForText(page, "Unknown facility");
  await captureState(page, "reply-unknown-facility");
});
