import { getButton, getRadio, getRecordRow, getVisibleText } from "../support/screens.js";
import { captureState } from "./captureState.js";
import { LONG_RECORD_FIELDS, RESPONDER, test } from "./fieldFixtures.js";

// A browser reports no font scale, so a narrower window stacks the inputs as enlarged text does.
const STACKED_INPUTS_SIZE = { width: 280, height: 640 };

test("assessments", async ({ api, incident, openDevice }) => {
  const { tagNumber } = await api.createRecord({ incidentId: incident.id, ...LONG_RECORD_FIELDS });
  const page = await openDevice(RESPONDER);
  await getRecordRow(page, tagNumber).click();
  await getButton(page, "Assess").click();
  await getButton(page, "Save").click();
  await captureState(page, "assessment-unanswered");
  await getRadio(page, "Yes").click();
  await captureState(page, "assessment-stemi");

  await getRadio(page, "Trauma").click();
  await captureState(page, "assessment-trauma");
  await page.getByRole("textbox", { name: "Respiratory rate" }).fill("99");
  await captureState(page, "assessment-invalid");
  await page.getByRole("textbox", { name: "Glasgow Coma Scale" }).fill("99");
  await captureState(page, "assessment-invalid-stacked", { sizes: [STACKED_INPUTS_SIZE] });

  await getRadio(page, "Stroke").click();
  await getRadio(page, "Abnormal").first().click();
  await getRadio(page, "2 h ago").click();
  await captureState(page, "assessment-stroke");
  await page.getByRole("button", { name: "Last known well" }).click();
  await captureState(page, "assessment-exact-time");
  await page.getByRole("textbox", { name: "Time, 24-hour" }).fill("2599");
  await getButton(page, "Set time").click();
  await captureState(page, "assessment-exact-time-invalid");
  await getButton(page, "Close").click();

  await api.sendRequest("POST", `/incidents/${incident.id}/close`, {});
  await getVisibleText(page, "This incident is closed").waitFor();
  await captureState(page, "assessment-closed");
});
