import { getGuideStep } from "./triageGuides";

const STABLE_PATIENT = {
  canWalk: "no",
  isBreathing: "yes",
  isAdultRateAbnormal: "no",
  isChildRateAbnormal: "no",
  hasPerfusion: "yes",
  hasPulse: "yes",
  obeysCommands: "yes",
  respondsAppropriately: "yes",
};
const APNEA = { isBreathing: "no", breathesWithOpenAirway: "no" };
const APNEA_WITH_PULSE = { ...APNEA, hasPulseWithoutBreathing: "yes" };

function runGuide(guideName, findings, answers = []) {
  const { question, triage } = getGuideStep(guideName, answers);
  return question ? runGuide(guideName, findings, [...answers, findings[question]]) : triage;
}

test.each([
  ["start", { canWalk: "yes", obeysCommands: "no" }, "minor"],
  ["start", { ...APNEA, breathesWithOpenAirway: "yes" }, "immediate"],
  ["start", APNEA_WITH_PULSE, "deceased"],
  ["start", { isAdultRateAbnormal: "yes" }, "immediate"],
  ["start", { hasPerfusion: "no" }, "immediate"],
  ["start", { obeysCommands: "no" }, "immediate"],
  ["start", {}, "delayed"],
  ["jumpStart", { canWalk: "yes", hasPulse: "no" }, "minor"],
  ["jumpStart", { ...APNEA, breathesWithOpenAirway: "yes" }, "immediate"],
  ["jumpStart", { ...APNEA, hasPulseWithoutBreathing: "no" }, "deceased"],
  ["jumpStart", { ...APNEA_WITH_PULSE, breathesAfterRescueBreaths: "yes" }, "immediate"],
  ["jumpStart", { ...APNEA_WITH_PULSE, breathesAfterRescueBreaths: "no" }, "deceased"],
  ["jumpStart", { isChildRateAbnormal: "yes" }, "immediate"],
  ["jumpStart", { hasPulse: "no" }, "immediate"],
  ["jumpStart", { respondsAppropriately: "no" }, "immediate"],
  ["jumpStart", {}, "delayed"],
])("%s with findings %j suggests %s", (guideName, findings, expected) => {
  expect(runGuide(guideName, { ...STABLE_PATIENT, ...findings })).toBe(expected);
});
