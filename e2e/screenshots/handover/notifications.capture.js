import { getRadio, getRecordRow, setAirplaneMode } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { FULL_HEIGHT, LONG_LIST, pressButtons, stateCapacity, voidStatus, waitForText } from "./actions.js";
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

  await pressButtons(page, "Choose another facility");
  await page.getByRole("radio", { name: FACILITY_NAME }).click();
  await waitForText(page, "Already diverted by");
  await captureState(page, "notify-already-diverted", FULL_HEIGHT);
});

test("stroke signs without an onset", async ({ page, api, incident, openApp }) => {
  await api.createRecord({ incidentId: incident.id, tagNumber: "T-2001", triage: "delayed" });
  await openApp("supervisor");
  await getRecordRow(page, "T-2001").click();
  await pressButtons(page, "Assess");
  await getRadio(page, "Stroke").click();
  await getRadio(page, "Abnormal").first().click();
  await pressButtons(page, "Save and notify");
  await page.getByRole("radio", { name: "Eastgate" }).click();
  await waitForText(page, "Signs of stroke are present");
  await captureState(page, "notify-signs-present", FULL_HEIGHT);
});

test("the reasons of cancelled notifications", async ({
  page,
  accounts,
  otherFacilityId,
  createPatient,
  sendPatient,
  openApp,
}) => {
  const record = await createPatient("T-2001");
  await sendPatient(record);
  await voidStatus(page, accounts.supervisor, record);
  await sendPatient(record, { facilityId: otherFacilityId });
  await sendPatient(record);
  await sendPatient(record);
  await sendPatient(record, { facilityId: otherFacilityId, sentAt: new Date(Date.now() - 60_000) });
  await openApp("supervisor");
  await getRecordRow(page, "T-2001").click();
  await page.getByRole("button", { name: "Pending" }).click();
  await waitForText(page, "Earlier notifications");
  await captureState(page, "reply-cancellation-reasons", LONG_LIST);
});

test("the reasons of patients who are no longer coming", async ({
  page,
  accounts,
  api,
  otherFacilityId,
  createPatient,
  sendPatient,
  openApp,
}) => {
  const [corrected, redirected, arrived] = await Promise.all(
    ["T-2001", "T-2002", "T-2003"].map((tagNumber) => createPatient(tagNumber)),
  );
  await sendPatient(corrected);
  await voidStatus(page, accounts.supervisor, corrected);
  await sendPatient(redirected);
  await sendPatient(redirected, { facilityId: otherFacilityId });
  await sendPatient(arrived, { status: "in_transport" });
  await api.createStatusEvent(arrived.id, {
    from: "in_transport",
    to: "arrived",
    facilityId: otherFacilityId,
  });
  await openApp("receiver");
  await waitForText(page, "Arrived at another facility");
  await captureState(page, "inbox-cancellation-reasons", FULL_HEIGHT);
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
