import { showBarcode } from "../../support/camera.js";
import { getRecordRow } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { captureSheet, pressButtons, reportArrival, waitForText } from "./actions.js";
import { test } from "./fixtures.js";

async function captureScan(page, { tagNumber, expectedText, name }) {
  await showBarcode(page, tagNumber);
  await waitForText(page, expectedText);
  await captureState(page, name);
  await showBarcode(page, "");
}

/** Captures the sheet that a scan of `tagNumber` opens, and closes it. */
async function capturePrompt(page, options) {
  await captureScan(page, options);
  await pressButtons(page.getByRole("dialog"), "Close");
}

test("a crew's scan of an unknown tag", async ({ page, api, incident, openApp }) => {
  await openApp("transport");
  await pressButtons(page, "Scan");
  await capturePrompt(page, {
    tagNumber: "T-2098",
    expectedText: "Ask a field responder",
    name: "scanner-not-found",
  });

  await api.sendRequest("POST", `/incidents/${incident.id}/close`, {});
  await pressButtons(page, "Back");
  await waitForText(page, "No records to show");
  await captureState(page, "record-list-empty-closed");

  await pressButtons(page, "Scan");
  await capturePrompt(page, {
    tagNumber: "T-2099",
    expectedText: "so none can be added",
    name: "scanner-closed",
  });
});

test("a receiver's scan of an unknown or ambiguous tag", async ({
  page,
  api,
  createPatient,
  sendPatient,
  openApp,
}) => {
  const { id: incidentId } = await api.createIncident({ name: "Riverside warehouse fire" });
  await openApp("receiver");
  await sendPatient(await createPatient("T-2001"));
  await sendPatient(await createPatient("T-2001", { incidentId, firstName: "Lupita", triage: "minor" }));
  await waitForText(page, "2 incoming");
  await pressButtons(page, "Scan");
  await capturePrompt(page, {
    tagNumber: "T-2099",
    expectedText: "Nobody with this tag",
    name: "scanner-unannounced",
  });
  await capturePrompt(page, {
    tagNumber: "T-2001",
    expectedText: "more than one incident",
    name: "scanner-ambiguous",
  });
});

test("arrival reports of known tags", async ({
  page,
  receiverApi,
  incident,
  createPatient,
  sendPatient,
  openApp,
}) => {
  await sendPatient(await createPatient("T-2001"));
  await sendPatient(await createPatient("T-2002"), { status: "arrived" });
  await reportArrival(receiverApi, incident, "T-2003");
  const record = await createPatient("T-2004");
  await sendPatient(record, { status: "arrived" });
  await receiverApi.createStatusEvent(record.id, { from: "arrived", to: "received" });
  await receiverApi.createStatusEvent(record.id, { from: "received", to: "discharged", disposition: "Home" });
  await openApp("receiver");
  await pressButtons(page, "Walk-in");

  for (const [state, tagNumber, expectedText] of [
    ["incoming", "T-2001", "listed under Incoming"],
    ["present", "T-2002", "listed under Arrived"],
    ["reported", "T-2003", "is already reported"],
    ["discharged", "T-2004", "was discharged here"],
  ]) {
    await capturePrompt(page, { tagNumber, expectedText, name: `arrival-report-${state}` });
  }
});

test("a group's refused scans", async ({ page, createPatient, openApp }) => {
  await createPatient("T-2001");
  await createPatient("T-2002");
  await createPatient(null, { duplicateTagNumber: "T-2002" });
  await openApp("supervisor");
  await pressButtons(page, "Group");
  await page.getByRole("checkbox", { name: "Select all (3)" }).click();
  await pressButtons(page, "Scan tags");

  for (const [state, tagNumber, expectedText] of [
    ["selected", "T-2001", "is already selected"],
    ["ambiguous", "T-2002", "is on several records"],
    ["not-found", "T-2099", "not found"],
  ]) {
    await captureScan(page, { tagNumber, expectedText, name: `group-scan-${state}` });
  }
});

test("the owner of a pet", async ({ page, api, incident, createPatient, openApp }) => {
  const owner = await createPatient("T-2001");
  await createPatient(null, { duplicateTagNumber: "T-2001" });
  const fields = { incidentId: incident.id, kind: "pet" };
  await api.createRecord({ ...fields, tagNumber: "P-1", firstName: "Biscuit", ownerId: owner.id });
  await api.createRecord({ ...fields, tagNumber: "P-2", firstName: "Pepper" });
  await openApp("supervisor");
  await getRecordRow(page, "Biscuit").click();
  await pressButtons(page, "Unlink");
  await captureSheet(page, "record-unlink-owner");

  await pressButtons(page, "Change");
  for (const [state, tagNumber, expectedText] of [
    ["own-tag", "P-1", "own tag"],
    ["not-person", "P-2", "is not a person’s tag"],
    ["ambiguous-tag", "T-2001", "is on several records"],
  ]) {
    await captureScan(page, { tagNumber, expectedText, name: `owner-scanner-${state}` });
  }
});
