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
