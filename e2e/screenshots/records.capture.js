import { SERVER_URL } from "../support/environment.js";
import {
  createRecord,
  editRecord,
  getButton,
  getRecordRow,
  getVisibleText,
  openIncident,
  setAirplaneMode,
} from "../support/screens.js";
import { signIn } from "../support/signIn.js";
import { captureState } from "./captureState.js";
import { LONG_RECORD_FIELDS, RESPONDER, test } from "./fieldFixtures.js";
import { FEED_PATH, holdRequests } from "./responses.js";

const { tagNumber } = LONG_RECORD_FIELDS;

test("record list and detail", async ({ api, incident, openDevice }) => {
  const page = await openDevice(RESPONDER);
  await getVisibleText(page, "No records yet").waitFor();
  await captureState(page, "record-list-empty");

  const owner = await api.createRecord({ incidentId: incident.id, ...LONG_RECORD_FIELDS });
  const petFields = { kind: "pet", firstName: "Sir Reginald Fluffington III", ownerId: owner.id };
  await api.createRecord({ incidentId: incident.id, ...petFields });
  await getRecordRow(page, petFields.firstName).waitFor();
  await setAirplaneMode(page, true);
  await createRecord(page, { "Tag number": "T-1", Triage: "Delayed" });
  await captureState(page, "record-list-offline");
  await getButton(page, "Filters").click();
  await captureState(page, "record-list-filters");
  await getButton(page, "Close").click();
  await page.getByPlaceholder("Search tag or name").fill("Zzz");
  await captureState(page, "record-list-no-match");
  await getButton(page, "Show all records").click();

  await getRecordRow(page, "T-1").click();
  await captureState(page, "record-unidentified");
  await getButton(page, "Assign unit").click();
  await captureState(page, "record-assign-unit");
  await getButton(page, "Close").click();
  await getButton(page, "Delete record").click();
  await captureState(page, "record-delete");
  await getButton(page, "Delete").click();

  await getRecordRow(page, petFields.firstName).click();
  await captureState(page, "record-pet");
  await page.getByRole("button", { name: owner.lastName }).click();
  await captureState(page, "record-long-names");
  await getVisibleText(page, owner.notes).scrollIntoViewIfNeeded();
  await captureState(page, "record-long-names-end");
});

test("a conflict of equal edits", async ({ api, incident, openDevice }) => {
  const fields = { incidentId: incident.id, ...LONG_RECORD_FIELDS };
  const record = await api.createRecord(fields);
  const page = await openDevice(RESPONDER);
  await getRecordRow(page, tagNumber).click();
  await setAirplaneMode(page, true);
  await editRecord(page, { Triage: "Delayed" });
  await api.sendRequest("PUT", `/records/${record.id}`, { ...fields, version: 1, triage: "delayed" });
  await setAirplaneMode(page, false);
  await getButton(page, "Choose what to keep").click();
  await getVisibleText(page, "has the same values as yours").waitFor();
  await captureState(page, "conflict-equal-values");
});

test("conflict, sync queue and closed incident", async ({ api, incident, openDevice }) => {
  const fields = { incidentId: incident.id, ...LONG_RECORD_FIELDS };
  const record = await api.createRecord(fields);
  const page = await openDevice(RESPONDER);
  await getButton(page, "Menu").click();
  await page.getByRole("button", { name: "Sync queue" }).click();
  await captureState(page, "sync-queue-empty");
  await getButton(page, "Back").click();

  await getRecordRow(page, tagNumber).click();
  await setAirplaneMode(page, true);
  await editRecord(page, { Triage: "Expectant", "Last name": "Featherstonehaugh", "Heart rate": "140" });
  await getButton(page, "View").click();
  await captureState(page, "sync-queue-offline");
  await getButton(page, "Discard").click();
  await captureState(page, "sync-queue-discard");
  await getButton(page, "Keep it").click();

  await api.sendRequest("PUT", `/records/${record.id}`, { ...fields, version: 1, triage: "delayed" });
  await setAirplaneMode(page, false);
  await getButton(page, "Choose what to keep").waitFor();
  await captureState(page, "sync-queue-conflict");
  await getButton(page, "Back").click();
  await captureState(page, "record-conflict");
  await getButton(page, "Choose what to keep").click();
  await captureState(page, "conflict");
  await page.getByRole("radio", { name: "Triage, Theirs" }).click();
  await getVisibleText(page, "Your unsent reading will be discarded").waitFor();
  await captureState(page, "conflict-discarded-readings");

  await api.sendRequest("POST", `/incidents/${incident.id}/close`, {});
  await getVisibleText(page, "This incident is closed").waitFor();
  await captureState(page, "conflict-closed");
  await getButton(page, "Back").click();
  await captureState(page, "record-closed");
});

test("records that are not downloaded, refused or deleted", async ({ api, incident, page }) => {
  const record = await api.createRecord({ incidentId: incident.id, ...LONG_RECORD_FIELDS });
  const failRequests = await holdRequests(page, FEED_PATH);
  await page.goto("/");
  await signIn(page, RESPONDER);
  await openIncident(page, incident.name);
  await page.getByRole("progressbar", { name: "Loading records" }).waitFor();
  await captureState(page, "record-list-loading");

  failRequests();
  await getVisibleText(page, "Records not downloaded yet").waitFor();
  await captureState(page, "record-list-not-downloaded");
  await createRecord(page, { "Tag number": "T-1", Triage: "Delayed" });
  await getVisibleText(page, "List incomplete").waitFor();
  await captureState(page, "record-list-incomplete");

  await page.unroute(SERVER_URL + FEED_PATH);
  await getRecordRow(page, tagNumber).click();
  await getButton(page, "Edit").click();
  await page.request.delete(`${SERVER_URL}/records/${record.id}`, {
    headers: { Authorization: `Bearer ${api.accessToken}` },
  });
  await getButton(page, "Save as new record").waitFor();
  await captureState(page, "editor-record-deleted");

  await setAirplaneMode(page, true);
  await getButton(page, "Save as new record").click();
  await getButton(page, "Back to records").waitFor();
  await captureState(page, "record-missing");
  await getButton(page, "Back to records").click();
  await api.sendRequest("POST", `/incidents/${incident.id}/close`, {});
  await setAirplaneMode(page, false);
  await getVisibleText(page, "1 change needs attention").waitFor();
  await captureState(page, "record-list-closed");
  await getButton(page, "View").click();
  await captureState(page, "sync-queue-refused");
});

test("cleared vitals", async ({ api, incident, openDevice }) => {
  await api.createRecord({ incidentId: incident.id, ...LONG_RECORD_FIELDS, vitals: { hr: 132 } });
  const page = await openDevice(RESPONDER);
  await getRecordRow(page, tagNumber).click();
  await editRecord(page, { "Heart rate": "" });
  await getButton(page, "Show history").click();
  await captureState(page, "record-history-vitals-cleared");
});
