import { formatAssessmentSummary } from "./formatAssessment";

const CURRENT_TIME = Date.parse("2027-01-09T21:14");
const TIME = new Date("2027-01-09T19:10").toISOString();

test.each([
  ["stemi", { stElevation: true, ecgTime: TIME }, null, ["ST elevation", "ECG 19:10"]],
  ["stemi", { stElevation: false, ecgTime: TIME }, null, ["No ST elevation · ECG 19:10"]],
  ["stemi", { stElevation: false }, null, ["Not answered: ECG time"]],
  [
    "stroke",
    { facialDroop: 1, armDrift: 0, speech: 1 },
    TIME,
    ["Facial droop · Abnormal speech", "Score 2 of 3 · Last known well 19:10"],
  ],
  [
    "stroke",
    { armDrift: 1 },
    null,
    ["Arm drift", "Score at least 1 of 3", "Not answered: Facial droop, Speech"],
  ],
  ["stroke", { facialDroop: 0, armDrift: 0 }, null, ["Not answered: Speech"]],
  [
    "trauma",
    { gcs: 15, sbp: 0, penetratingInjury: false, amputation: false },
    null,
    ["Low blood pressure", "GCS 15 · Systolic 0", "Not answered: RR"],
  ],
])("summarizes %s with %j", (type, answers, onsetTime, expectedLines) => {
  expect(formatAssessmentSummary({ type, answers, onsetTime }, CURRENT_TIME)).toEqual(expectedLines);
});
