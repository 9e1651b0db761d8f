import { getTab } from "../../support/screens.js";
import { captureState } from "../captureState.js";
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
