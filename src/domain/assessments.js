// A missing answer is an absent key of `answers`. It never counts as a negative finding.

/** @typedef {"positive"|"negative"|"incomplete"|"onsetUnknown"|"onsetOver24Hours"} AssessmentResult */

const STROKE_WINDOW_MS = 24 * 60 * 60 * 1000;

export const STROKE_SIGNS = ["facialDroop", "armDrift", "speech"];
export const TRAUMA_VITALS = ["gcs", "sbp", "rr"];
export const TRAUMA_INJURIES = ["penetratingInjury", "amputation"];

export const ANSWER_NAMES_BY_TYPE = {
  stemi: ["stElevation", "ecgTime"],
  stroke: STROKE_SIGNS,
  trauma: [...TRAUMA_VITALS, ...TRAUMA_INJURIES],
};

export const ASSESSMENT_TYPES = Object.keys(ANSWER_NAMES_BY_TYPE);

const ABNORMALITY_PREDICATES = {
  stElevation: Boolean,
  facialDroop: Boolean,
  armDrift: Boolean,
  speech: Boolean,
  gcs: (gcs) => gcs <= 13,
  sbp: (sbp) => sbp < 90,
  rr: (rr) => rr < 10 || rr > 29,
  penetratingInjury: Boolean,
  amputation: Boolean,
};

/** @returns {AssessmentResult} */
export function getAssessmentResult(assessment) {
  if (getAbnormalAnswerNames(assessment).length === 0) {
    return getMissingAnswerNames(assessment).length === 0 ? "negative" : "incomplete";
  }
  return assessment.type === "stroke" ? getOnsetResult(assessment) : "positive";
}

export function isAssessmentPositive(assessment) {
  return getAssessmentResult(assessment) === "positive";
}

/** For a stroke assessment, the number of returned names is the score. */
export function getAbnormalAnswerNames({ type, answers }) {
  return ANSWER_NAMES_BY_TYPE[type].filter(
    (name) => name in answers && ABNORMALITY_PREDICATES[name]?.(answers[name]),
  );
}

export function getMissingAnswerNames({ type, answers }) {
  return ANSWER_NAMES_BY_TYPE[type].filter((name) => !(name in answers));
}

// The window ends at `createdAt`, so a late upload cannot change the result.
function getOnsetResult({ onsetTime, createdAt }) {
  if (!onsetTime) return "onsetUnknown";
  return Date.parse(createdAt) - Date.parse(onsetTime) <= STROKE_WINDOW_MS ? "positive" : "onsetOver24Hours";
}
