import { getRecordRow } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { buildErrorResponse, FEED_PATH, holdRequests, replaceResponses } from "../responses.js";
import { FULL_HEIGHT, pressButtons, waitForText } from "./actions.js";
import { test } from "./fixtures.js";

test("a receiver without a facility", async ({ page, receiverApi, openApp }) => {
  await openApp("receiver");
  await pressButtons(page, "Capacity");
  await replaceResponses(page, { "/me": { json: { ...receiverApi.profile, facilityId: null } } });
  await waitForText(page, "You cannot state a capacity");
  await captureState(page, "capacity-forbidden");

  await pressButtons(page, "Back");
  await waitForText(page, "No facility assigned");
  await captureState(page, "inbox-no-facility");
});

test("a receiver without an active incident", async ({
  page,
  api,
  incident,
  createPatient,
  sendPatient,
  openApp,
}) => {
  await sendPatient(await createPatient("T-2001"));
  await openApp("receiver");
  await api.sendRequest("POST", `/incidents/${incident.id}/close`, {});
  await waitForText(page, "From closed incidents");
  await captureState(page, "inbox-closed-incident");

  await pressButtons(page, "Capacity");
  await captureState(page, "capacity-no-incident");

  await pressButtons(page, "Back", "Walk-in");
  await captureState(page, "arrival-report-no-incident");
});

test("a notification that cannot be sent", async ({ page, api, createPatient, sendPatient, openApp }) => {
  const record = await createPatient("T-2001");
  await openApp("supervisor");
  await getRecordRow(page, "T-2001").click();
  await pressButtons(page, "Notify");
  await replaceResponses(page, { "/facilities": { json: [] } });
  await waitForText(page, "No facilities for this incident");
  await captureState(page, "notify-no-facilities");

  await replaceResponses(page, { "/me": { json: { ...api.profile, roles: ["transport"] } } });
  await waitForText(page, "You cannot notify for this record");
  await captureState(page, "notify-forbidden");

  await sendPatient(record, { status: "arrived" });
  await waitForText(page, "Too late to notify");
  await captureState(page, "notify-arrived");
});

test("an incident that the server no longer lists", async ({ page, openApp }) => {
  await openApp("transport");
  await replaceResponses(page, {
    "/incidents": { json: [] },
    [FEED_PATH]: buildErrorResponse("not_found"),
  });
  await waitForText(page, "Incident no longer available");
  await captureState(page, "incident-unavailable");
});

test("a record that a restored server lacks", async ({
  page,
  api,
  incident,
  createPatient,
  sendPatient,
  openApp,
}) => {
  const emptyFeedPage = await api.sendRequest("GET", `/incidents/${incident.id}/records`);
  await sendPatient(await createPatient("T-2001"));
  // A transport crew cannot create the record again, so its copy stays in the sync queue.
  await openApp("transport");
  await getRecordRow(page, "T-2001").waitFor();
  await replaceResponses(page, {
    [FEED_PATH]: { json: emptyFeedPage },
    [`${FEED_PATH}since=*`]: buildErrorResponse("server_restored"),
  });
  await holdRequests(page, `${FEED_PATH}since=${emptyFeedPage.cursor}*`);
  await pressButtons(page, "View");
  await waitForText(page, "Changes the server lost");
  await captureState(page, "sync-queue-lost-changes");

  await pressButtons(page, "Discard");
  await captureState(page, "sync-queue-discard-lost-changes");
});

test("an editor that loses its role and its incident", async ({ page, api, openApp }) => {
  await openApp("supervisor");
  await pressButtons(page, "New record");
  await replaceResponses(page, { "/me": { json: { ...api.profile, roles: ["transport"] } } });
  await waitForText(page, "View only");
  await captureState(page, "editor-read-only");

  await replaceResponses(page, {
    "/incidents": { json: [] },
    [FEED_PATH]: buildErrorResponse("not_found"),
  });
  await waitForText(page, "This incident is no longer available");
  await captureState(page, "editor-incident-unavailable");
});

test("an editor whose record is reassigned", async ({ page, api, createPatient, sendPatient, openApp }) => {
  const record = await createPatient("T-2001");
  await sendPatient(record);
  await openApp("transport");
  await getRecordRow(page, "T-2001").click();
  await pressButtons(page, "Edit");
  await api.sendRequest("POST", `/records/${record.id}/assignment`, { unitId: null });
  await waitForText(page, "This record is no longer available");
  await captureState(page, "editor-record-unavailable");
});

test("a pet whose owner is not on the phone", async ({
  page,
  api,
  incident,
  createPatient,
  sendPatient,
  openApp,
}) => {
  const { id: ownerId } = await createPatient("T-2001");
  await sendPatient(
    await api.createRecord({ incidentId: incident.id, kind: "pet", firstName: "Biscuit", ownerId }),
  );
  await openApp("transport");
  await getRecordRow(page, "Biscuit").click();
  await waitForText(page, "Owner not on this phone");
  await captureState(page, "record-owner-unavailable", FULL_HEIGHT);
});
