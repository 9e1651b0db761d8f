import { createUniqueTag } from "./support/createUniqueTag.js";
import { expect, test } from "./support/fixtures.js";
import {
  getButton,
  getInboxCard,
  getRadio,
  getRecordRow,
  getVisibleText,
  setAirplaneMode,
} from "./support/screens.js";

/** Creates a patient and resolves with its tag. */
async function createPatient(api, incident) {
  const tagNumber = createUniqueTag();
  await api.createRecord({ incidentId: incident.id, kind: "patient", tagNumber });
  return tagNumber;
}

async function sendNotification(page, facilityName) {
  await page.getByRole("radio", { name: facilityName }).click();
  await getButton(page, `Send to ${facilityName}`).click();
}

test("acceptance check 6: a positive stroke assessment warns about a facility without stroke capability", async ({
  api,
  incident,
  openDevice,
}) => {
  const tagNumber = await createPatient(api, incident);
  const responder = await openDevice("responder");
  const supervisor = await openDevice("supervisor");
  await getRecordRow(responder, tagNumber).click();
  await getButton(responder, "Assess").click();
  await getRadio(responder, "Stroke").click();

  await getRadio(responder.getByRole("radiogroup", { name: "Facial droop" }), "Abnormal").click();
  await getRadio(responder, "2 h ago").click();
  await expect(responder.getByTestId("assessment-result")).toContainText("Stroke positive");
  await getButton(responder, "Save and notify").click();
  await responder.getByRole("radio", { name: "Northside Community" }).click();
  await expect(responder.getByTestId("facility-warning")).toContainText("No stroke capability");
  await getButton(responder, "Send to Northside Community").click();

  await expect(responder.getByTestId("reply-headline")).toContainText("Waiting for a reply");
  await expect(getRecordRow(supervisor, tagNumber)).toContainText("Northside Community");
  const [record] = await api.listRecords(incident.id);
  expect(record.assessments).toMatchObject([{ type: "stroke", positive: true }]);
  expect(record.notifications).toMatchObject([{ assessmentIds: [record.assessments[0].id] }]);
});

test("acceptance check 7: a diversion shows its reason to the responder and returns the record to awaiting transport", async ({
  api,
  incident,
  openDevice,
}) => {
  const tagNumber = await createPatient(api, incident);
  const responder = await openDevice("responder");
  const receiver = await openDevice("receiver");
  await getRecordRow(responder, tagNumber).click();
  await getButton(responder, "Notify").click();
  await sendNotification(responder, "Mercy General");

  await getButton(getInboxCard(receiver, tagNumber), "Divert").click();
  await getRadio(receiver, "CT down").click();
  await getButton(receiver, "Divert patient").click();

  await expect(responder.getByTestId("reply-headline")).toContainText(/Diverted.*Mercy General: “CT down”/);
  await expect(getVisibleText(responder, "awaiting transport with no destination")).toBeVisible();
  await expect(getButton(responder, "Choose another facility")).toBeVisible();
  expect(await api.listRecords(incident.id)).toMatchObject([
    { status: "awaiting_transport", destinationFacilityId: null },
  ]);
});

test("a notification from airplane mode is marked as not sent, then delivered and confirmed", async ({
  api,
  incident,
  openDevice,
}) => {
  const tagNumber = await createPatient(api, incident);
  const responder = await openDevice("responder");
  const receiver = await openDevice("receiver");
  await getRecordRow(responder, tagNumber).click();
  await setAirplaneMode(responder, true);

  await getButton(responder, "Notify").click();
  await sendNotification(responder, "Mercy General");
  await expect(responder.getByTestId("reply-headline")).toContainText("Not sent yet. Use the radio.");
  await setAirplaneMode(responder, false);
  await getButton(getInboxCard(receiver, tagNumber), "Confirm").click();

  await expect(responder.getByTestId("reply-headline")).toContainText("Confirmed");
});
