import { expect, test } from "./support/fixtures.js";
import { getButton, getRadio, getRecordRow, getVisibleText, setAirplaneMode } from "./support/screens.js";

test("a stroke assessment saved offline reaches a second device", async ({ api, incident, openDevice }) => {
  await api.createRecord({ incidentId: incident.id, tagNumber: "T-1012" });
  const responder = await openDevice("responder");
  const supervisor = await openDevice("supervisor");
  await getRecordRow(supervisor, "T-1012").click();
  await getRecordRow(responder, "T-1012").click();
  await setAirplaneMode(responder, true);

  await getButton(responder, "Assess").click();
  await getRadio(responder, "Stroke").click();
  await getRadio(responder.getByRole("radiogroup", { name: "Facial droop" }), "Abnormal").click();
  await getRadio(responder, "2 h ago").click();
  await expect(responder.getByTestId("assessment-result")).toContainText("Stroke positive");
  await getButton(responder, "Save").click();
  await expect(responder.getByTestId("assessment-card")).toContainText("Positive");
  await expect(getVisibleText(responder, "Offline · 1 change waiting")).toBeVisible();
  await setAirplaneMode(responder, false);

  await expect(supervisor.getByTestId("assessment-card")).toContainText(/Stroke.*Positive.*Facial droop/);
  expect(await api.listRecords(incident.id)).toMatchObject([
    { assessments: [{ type: "stroke", answers: { facialDroop: 1 }, positive: true }] },
  ]);
});
