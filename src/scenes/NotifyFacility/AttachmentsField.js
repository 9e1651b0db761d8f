import { useTranslation } from "react-i18next";

import ChoiceCard from "~/components/ChoiceCard";
import SectionHeader from "~/components/SectionHeader";
import AssessmentBadge from "~/containers/AssessmentBadge";
import { getAssessmentResult } from "~/domain/assessments";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatAssessmentType } from "~/i18n/formatAssessment";
import { formatClockTime } from "~/i18n/formatTime";

// Beside the title, the badges of these results would wrap to one word a line.
const LONG_RESULTS = ["onsetUnknown", "onsetOver24Hours"];

/** Tracks the excluded ids, so an assessment that downloads while the form is open is attached too. */
export default function AttachmentsField({ assessments, excludedIds, onChange }) {
  const { t } = useTranslation("notifyFacility");
  const currentTime = useCurrentTime();
  if (assessments.length === 0) return null;

  function toggleAssessment(id) {
    onChange(
      excludedIds.includes(id) ? excludedIds.filter((otherId) => otherId !== id) : [...excludedIds, id],
    );
  }

  return (
    <>
      <SectionHeader title={t("attach")} />
      {assessments.map((assessment) => {
        const result = getAssessmentResult(assessment);
        const title = t("attachment", {
          type: formatAssessmentType(assessment.type),
          time: formatClockTime(assessment.createdAt, currentTime),
        });
        return (
          <ChoiceCard
            key={assessment.id}
            role="checkbox"
            title={title}
            label={[title, t(`assessment:result.${result}`)].join(", ")}
            trailing={<AssessmentBadge assessment={assessment} />}
            stacksBelowWidth={LONG_RESULTS.includes(result) ? Infinity : undefined}
            isSelected={!excludedIds.includes(assessment.id)}
            onPress={() => toggleAssessment(assessment.id)}
          />
        );
      })}
    </>
  );
}
