import { getRecordRow, setAirplaneMode } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { FULL_HEIGHT, pressButtons, stateCapacity, waitForText } from "./actions.js";
import { test } from "./fixtures.js";
import { FACILITY_NAME } from "./organisation.js";

test("a notification and its replies", async ({ page, receiverApi, incident, createPatient, openApp }) => {
  const record = await createPatient("T-2001");
  await stateCapacity(receiverApi, incident);
  await openApp("supervisor");
  await getRecordRow(page, "T-2001").click();
  await pressButtons(page, "Notify");
  await captureState(page, "notify");

  const etaField = page.getByRole("textbox", { name: "ETA, minutes" });
  await page.getByRole("radio", { name: "Westmoreland" }).click();
  await etaField.fill("9999");
  await captureState(page, "notify-warnings", FULL_HEIGHT);

  await etaField.fill("12");
  await page.getByRole("radio", { name: FACILITY_NAME }).click();
  await setAirplaneMode(page, true);
  await pressButtons(page, `Send to ${FACILITY_NAME}`);
  await waitForText(page, "Not sent yet");
  await captureState(page, "reply-not-sent");

  await setAirplaneMode(page, false);
  await waitForText(page, "Waiting for a reply");
  await captureState(page, "reply-pending");

  const [notification] = await receiverApi.sendRequest("GET", `/notifications?recordId=${record.id}`);
  await receiverApi.replyToNotification(notification.id, { status: "confirmed" });
  await waitForText(page, "accepted this transport");
  await captureState(page, "reply-confirmed");

  const reply = "CT is down until the engineer arrives, and there is no neurosurgeon tonight";
  await receiverApi.replyToNotification(notification.id, { status: "diverted", reply });
  await page.getByTestId("alert-banner").waitFor();
  await captureState(page, "alert-diverted");
  await pressButtons(page, "Acknowledge alert");
  await captureState(page, "reply-diverted");
});

test("a cancelled notification", async ({
  page,
  api,
  otherFacilityId,
  createPatient,
  sendPatient,
  openApp,
}) => {
  const record = await createPatient("T-2001");
  await sendPatient(record, { status: "in_transport" });
  await openApp("supervisor");
  await getRecordRow(page, "T-2001").click();
  await page.getByRole("button", { name: "Pending" }).click();

  await api.createStatusEvent(record.id, {
    from: "in_transport",
    to: "arrived",
    facilityId: otherFacilityId,
  });
  await waitForText(page, "Cancelled");
  await captureState(page, "reply-cancelled");
});

test("a patient who is no longer coming", async ({
  page,
  api,
  otherFacilityId,
  createPatient,
  sendPatient,
  openApp,
}) => {
  const record = await createPatient("T-2001");
  await sendPatient(record);
  await openApp("receiver");
  await waitForText(page, "T-2001");

  await api.sendNotification({ recordId: record.id, facilityId: otherFacilityId });
  await waitForText(page, "No longer coming");
  await captureState(page, "alert-cancelled");
});

test("an unanswered notification", async ({ page, createPatient, sendPatient, openApp }) => {
  await sendPatient(await createPatient("T-2001"));
  await page.clock.install();
  await openApp("transport");
  await getRecordRow(page, "T-2001").click();
  await page.getByRole("button", { name: "Pending" }).click();
  // Online, the app would correct the advanced clock from the server's.
  await setAirplaneMode(page, true);
  await waitForText(page, "Offline");
  await page.clock.fastForward("11:00");
  await waitForText(page, "No response");
  await captureState(page, "reply-no-response");

  await pressButtons(page, "Resend");
  await waitForText(page, "Earlier notifications");
  await captureState(page, "reply-resent", FULL_HEIGHT);
});

test("a discarded notification", async ({ page, createPatient, openApp }) => {
  await createPatient("T-2001");
  await openApp("supervisor");
  await getRecordRow(page, "T-2001").click();
  await pressButtons(page, "Notify");
  await page.getByRole("radio", { name: FACILITY_NAME }).click();
  await setAirplaneMode(page, true);
  await pressButtons(page, `Send to ${FACILITY_NAME}`, "View", "Discard", "Discard change", "Back");
  await waitForText(page, "No facility notified");
  await captureState(page, "reply-empty");
});
