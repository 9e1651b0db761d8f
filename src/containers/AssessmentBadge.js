import { useTranslation } from "react-i18next";

import Badge from "~/components/Badge";
import { getAssessmentResult } from "~/domain/assessments";

export const RESULT_TONES = {
  positive: "error",
  negative: "success",
  incomplete: "neutral",
  onsetUnknown: "warning",
  onsetOver24Hours: "warning",
};

export default function AssessmentBadge({ assessment }) {
  const { t } = useTranslation("assessment");
  const result = getAssessmentResult(assessment);
  return <Badge label={t(`result.${result}`)} tone={RESULT_TONES[result]} />;
}
