import { getTab } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { holdStatements } from "../deviceStorage.js";
import { FEED_PATH, holdRequests } from "../responses.js";
import { pressButtons, waitForText } from "./actions.js";
import { test } from "./fixtures.js";

test("an inbox before its first download", async ({ page, createPatient, sendPatient, openApp }) => {
  const failRequests = await holdRequests(page, "/notifications*");
  await openApp("receiver");
  await waitForText(page, "Loading patients");
  await captureState(page, "inbox-loading");

  failRequests();
  await waitForText(page, "Inbox not downloaded yet");
  await captureState(page, "inbox-not-downloaded");

  await sendPatient(await createPatient("T-2001"));
  await waitForText(page, "List incomplete");
  await captureState(page, "inbox-incomplete");
});

test("a summary before its first download", async ({ page, openApp }) => {
  const failRequests = await holdRequests(page, FEED_PATH);
  await openApp("supervisor");
  await getTab(page, "Summary").click();
  await captureState(page, "summary-loading");

  failRequests();
  await waitForText(page, "Counts incomplete");
  await captureState(page, "summary-incomplete");
});

test("a group before its first download", async ({ page, openApp }) => {
  const failRequests = await holdRequests(page, FEED_PATH);
  await openApp("supervisor");
  await pressButtons(page, "Group");
  await captureState(page, "group-loading");

  failRequests();
  await waitForText(page, "Records not downloaded yet");
  await captureState(page, "group-not-downloaded");
});

test("a record of an incident that is opening", async ({
  page,
  api,
  receiverApi,
  createPatient,
  sendPatient,
  openApp,
}) => {
  const { id: incidentId } = await api.createIncident({ name: "Riverside warehouse fire" });
  const notification = await sendPatient(await createPatient("T-2001", { incidentId }));
  await openApp("transport");
  await receiverApi.replyToNotification(notification.id, { status: "diverted", reply: "CT down" });
  await waitForText(page, "Diverted by");
  await holdStatements(page, /SELECT id FROM records WHERE incident_id/);
  await pressButtons(page, "View alert");
  await waitForText(page, "Loading record");
  await captureState(page, "record-loading");
});
