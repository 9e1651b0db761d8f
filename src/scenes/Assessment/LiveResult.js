import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import { RESULT_TONES } from "~/containers/AssessmentBadge";
import { getAssessmentResult } from "~/domain/assessments";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatAssessmentSummary, formatAssessmentType } from "~/i18n/formatAssessment";

const TYPE_ICONS = { stemi: "heart-pulse", stroke: "brain", trauma: "bandage" };

/** Shows the result and the summary that `draft` would have if it were saved now. */
export default function LiveResult({ draft }) {
  const { t } = useTranslation("assessment");
  const currentTime = useCurrentTime();
  const assessment = { ...draft, createdAt: new Date(currentTime).toISOString() };
  const result = getAssessmentResult(assessment);

  return (
    <Notice
      testID="assessment-result"
      tone={RESULT_TONES[result]}
      icon={TYPE_ICONS[draft.type]}
      title={t([`resultTitle.${result}`, `result.${result}`], { type: formatAssessmentType(draft.type) })}
      message={formatAssessmentSummary(assessment, currentTime).join("\n")}
    />
  );
}
