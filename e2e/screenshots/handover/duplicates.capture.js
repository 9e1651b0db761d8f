import { getRecordRow } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { captureSheet, pressButtons, waitForText } from "./actions.js";
import { test } from "./fixtures.js";

test("resolving a duplicate", async ({ page, api, createPatient, openApp }) => {
  const record = await createPatient("T-2001");
  await createPatient(null, { duplicateTagNumber: "T-2001", firstName: "Lupita", triage: "delayed" });
  await openApp("supervisor");
  await getRecordRow(page, "Lupita").click();
  await pressButtons(page, "Resolve duplicate");
  await captureState(page, "duplicate-comparison");

  await pressButtons(page, "Different patient");
  await captureSheet(page, "duplicate-retag");

  await pressButtons(page, "Same patient");
  await captureState(page, "duplicate-merge");

  await api.sendRequest("PUT", `/records/${record.id}`, { ...record, tagNumber: "T-2002" });
  await waitForText(page, "Tag T-2001 is free");
  await captureState(page, "duplicate-released-tag");

  await pressButtons(page, "Keep tag T-2001");
  await waitForText(page, "No duplicate left");
  await captureState(page, "duplicate-resolved");
});

test("a record that was closed as a duplicate", async ({ page, createPatient, openApp }) => {
  await createPatient("T-2001");
  await createPatient(null, { duplicateTagNumber: "T-2001" });
  await openApp("supervisor");
  await getRecordRow(page, "T-2001").first().click();
  await pressButtons(page, "Resolve duplicate", "Same patient", "Keep selected");
  await waitForText(page, "A duplicate with this tag was closed");
  await captureState(page, "record-with-closed-duplicate");

  await pressButtons(page, "Open duplicate");
  await waitForText(page, "Closed as a duplicate");
  await captureState(page, "record-closed-as-duplicate");

  await pressButtons(page, "Menu");
  await page.getByRole("button", { name: "Current incident" }).click();
  await pressButtons(page, "1 closed duplicate");
  await captureState(page, "record-list-closed-duplicates");
});

test("duplicates that cannot be merged", async ({
  page,
  api,
  incident,
  createPatient,
  sendPatient,
  openApp,
}) => {
  await sendPatient(await createPatient("T-2001"));
  await sendPatient(await createPatient(null, { duplicateTagNumber: "T-2001", firstName: "Lupita" }));
  await openApp("supervisor");
  await getRecordRow(page, "Lupita").click();
  await pressButtons(page, "Resolve duplicate");
  await waitForText(page, "they can’t be merged");
  await captureState(page, "duplicate-unmergeable");

  await api.sendRequest("POST", `/incidents/${incident.id}/close`, {});
  await waitForText(page, "You can finish this if a supervisor reopens it.");
  await captureState(page, "duplicate-closed-incident");
});
