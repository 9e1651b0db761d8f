// These tables come from secondary sources. No clinician has reviewed them.

const FIRST_QUESTION = "canWalk";

/** By guide and question, what each answer leads to: the next question, or a triage category. */
export const TRIAGE_GUIDES = {
  start: {
    canWalk: { yes: "minor", no: "isBreathing" },
    isBreathing: { yes: "isAdultRateAbnormal", no: "breathesWithOpenAirway" },
    breathesWithOpenAirway: { yes: "immediate", no: "deceased" },
    isAdultRateAbnormal: { yes: "immediate", no: "hasPerfusion" },
    hasPerfusion: { yes: "obeysCommands", no: "immediate" },
    obeysCommands: { yes: "delayed", no: "immediate" },
  },
  jumpStart: {
    canWalk: { yes: "minor", no: "isBreathing" },
    isBreathing: { yes: "isChildRateAbnormal", no: "breathesWithOpenAirway" },
    breathesWithOpenAirway: { yes: "immediate", no: "hasPulseWithoutBreathing" },
    hasPulseWithoutBreathing: { yes: "breathesAfterRescueBreaths", no: "deceased" },
    breathesAfterRescueBreaths: { yes: "immediate", no: "deceased" },
    isChildRateAbnormal: { yes: "immediate", no: "hasPulse" },
    hasPulse: { yes: "respondsAppropriately", no: "immediate" },
    respondsAppropriately: { yes: "delayed", no: "immediate" },
  },
};

/**
 * Returns the next question after `answers`, or the suggested category once they decide it.
 *
 * @param {keyof typeof TRIAGE_GUIDES} guideName
 * @param {("yes" | "no")[]} answers In the order asked.
 * @returns {{question: string} | {triage: string}}
 */
export function getGuideStep(guideName, answers) {
  const guide = TRIAGE_GUIDES[guideName];
  const step = answers.reduce((question, answer) => guide[question][answer], FIRST_QUESTION);
  return step in guide ? { question: step } : { triage: step };
}
