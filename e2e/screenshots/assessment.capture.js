import { fillEditor, getButton, getRadio, getRecordRow, getVisibleText } from "../support/screens.js";
import { captureState } from "./captureState.js";
import { LONG_RECORD_FIELDS, RESPONDER, test } from "./fieldFixtures.js";
import { FULL_HEIGHT, LONG_LIST } from "./handover/actions.js";

// A browser reports no font scale, so a narrower window stacks the inputs as enlarged text does.
const STACKED_INPUTS_SIZE = { width: 280, height: 640 };

async function openAssessment({ api, incident, openDevice }) {
  const { tagNumber } = await api.createRecord({ incidentId: incident.id, ...LONG_RECORD_FIELDS });
  const page = await openDevice(RESPONDER);
  await getRecordRow(page, tagNumber).click();
  await getButton(page, "Assess").click();
  return page;
}

async function captureResult(page, title, name) {
  await page.getByTestId("assessment-result").getByText(title).waitFor();
  await captureState(page, `assessment-${name}`, FULL_HEIGHT);
}

async function checkAll(page, name) {
  for (const radio of await getRadio(page, name).filter({ visible: true }).all()) await radio.click();
}

test("assessments", async ({ api, incident, openDevice }) => {
  const page = await openAssessment({ api, incident, openDevice });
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

test("negative results and stroke onsets", async ({ api, incident, openDevice }) => {
  const page = await openAssessment({ api, incident, openDevice });
  await getRadio(page, "No").click();
  await getRadio(page, "Now").click();
  await captureResult(page, "STEMI negative", "stemi-negative");
  await getRadio(page, "Trauma").click();
  await checkAll(page, "No");
  await captureResult(page, "Trauma negative", "trauma-negative");
  await getRadio(page, "Stroke").click();
  await checkAll(page, "Normal");
  await captureResult(page, "Stroke negative", "stroke-negative");

  await getRadio(page, "Abnormal").first().click();
  await getRadio(page, "Unknown").click();
  await captureResult(page, "onset unknown", "stroke-onset-unknown");

  await page.getByRole("button", { name: "Last known well" }).click();
  await fillEditor(page, { "Time, 24-hour": "2359" });
  await getButton(page, "Set time").click();
  await getVisibleText(page, "That time is in the future").waitFor();
  await captureState(page, "assessment-exact-time-future");
  await page.getByRole("radiogroup", { name: "Day" }).getByRole("radio").last().click();
  await getButton(page, "Set time").click();
  await captureResult(page, "onset over 24 hours ago", "stroke-onset-over-24-hours");

  await getButton(page, "Save").click();
  await getVisibleText(page, "Stroke assessment").waitFor();
  await captureState(page, "record-assessments", LONG_LIST);
});
