import {
  getAbnormalAnswerNames,
  getMissingAnswerNames,
  STROKE_SIGNS,
  TRAUMA_VITALS,
} from "~/domain/assessments";

import i18n from ".";
import { formatClockTime } from "./formatTime";
import { joinParts } from "./joinParts";

const t = i18n.getFixedT(null, "assessment");

const MEASUREMENT_FORMATTERS = { stemi: formatEcg, stroke: formatStrokeScore, trauma: formatTraumaVitals };

export function formatAssessmentType(type) {
  return t(`type.${type}`);
}

/** Returns up to three lines: the abnormal findings, the measurements and the unanswered questions. */
export function formatAssessmentSummary(assessment, currentTime) {
  const findings = getAbnormalAnswerNames(assessment).map((name) => t(`finding.${name}`));
  const missingQuestions = getMissingAnswerNames(assessment).map((name) => t(`question.${name}`));
  return [
    joinParts(...findings),
    MEASUREMENT_FORMATTERS[assessment.type](assessment, currentTime),
    missingQuestions.length > 0 && t("summary.missing", { questions: missingQuestions.join(", ") }),
  ].filter(Boolean);
}

function formatEcg({ answers: { stElevation, ecgTime } }, currentTime) {
  // Without an ECG, "No ST elevation" would read as a negative result.
  if (!ecgTime) return null;
  return joinParts(
    stElevation === false && t("summary.noStElevation"),
    t("summary.ecgTime", { time: formatClockTime(ecgTime, currentTime) }),
  );
}

function formatStrokeScore(assessment, currentTime) {
  const { onsetTime } = assessment;
  const score = getAbnormalAnswerNames(assessment).length;
  const isComplete = getMissingAnswerNames(assessment).length === 0;
  const scoreKey = isComplete ? "summary.score" : "summary.partialScore";
  return joinParts(
    (isComplete || score > 0) && t(scoreKey, { score, maxScore: STROKE_SIGNS.length }),
    onsetTime && t("summary.onsetTime", { time: formatClockTime(onsetTime, currentTime) }),
  );
}

function formatTraumaVitals({ answers }) {
  const names = TRAUMA_VITALS.filter((name) => name in answers);
  return joinParts(...names.map((name) => `${t(`question.${name}`)} ${answers[name]}`));
}
