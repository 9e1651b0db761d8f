import { useState } from "react";
import { useTranslation } from "react-i18next";

import Badge from "~/components/Badge";
import ChipGroup from "~/components/ChipGroup";
import Icon from "~/components/Icon";
import Sheet from "~/components/Sheet";
import Touchable from "~/components/Touchable";
import { RESULT_TONES } from "~/containers/AssessmentBadge";
import AssessmentCard from "~/containers/AssessmentCard";
import { getAssessmentResult } from "~/domain/assessments";
import { formatAssessmentType } from "~/i18n/formatAssessment";
import { formatRecordTitle } from "~/i18n/formatRecord";
import { joinParts } from "~/i18n/joinParts";
import { useThemedStyles } from "~/theme";

/** One badge per assessment. A tap opens the findings of all of them. */
export default function AssessmentBadges({ record, assessments }) {
  const { t } = useTranslation("facilityInbox");
  const styles = useThemedStyles(getStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (assessments.length === 0) return null;

  const badges = assessments.map((assessment) => {
    const result = getAssessmentResult(assessment);
    const label = t("assessmentResult", {
      type: formatAssessmentType(assessment.type),
      result: t(`assessment:result.${result}`).toLowerCase(),
    });
    return { id: assessment.id, label, tone: RESULT_TONES[result] };
  });

  return (
    <>
      <Touchable
        label={t("showFindings", { results: badges.map(({ label }) => label).join(", ") })}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      >
        <ChipGroup style={styles.shrinkable}>
          {badges.map(({ id, label, tone }) => (
            <Badge key={id} label={label} tone={tone} style={styles.shrinkable} />
          ))}
        </ChipGroup>
        <Icon name="chevron-right" size={20} color="primary" />
      </Touchable>
      <Sheet
        isVisible={isSheetOpen}
        title={joinParts(t("findings"), formatRecordTitle(record))}
        onClose={() => setIsSheetOpen(false)}
      >
        {assessments.map((assessment) => (
          <AssessmentCard key={assessment.id} assessment={assessment} />
        ))}
      </Sheet>
    </>
  );
}

const getStyles = ({ spacing, targetSizes }) => ({
  // The touch target extends into the card's row gaps.
  button: {
    maxWidth: "100%",
    minHeight: targetSizes.control,
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});
