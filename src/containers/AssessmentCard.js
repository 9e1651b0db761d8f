import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import Text from "~/components/Text";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatAssessmentSummary, formatAssessmentType } from "~/i18n/formatAssessment";
import { formatClockTime } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";
import { useThemedStyles } from "~/theme";

import AssessmentBadge from "./AssessmentBadge";

export default function AssessmentCard({ assessment }) {
  const { t } = useTranslation("assessment");
  const styles = useThemedStyles(getStyles);
  const currentTime = useCurrentTime();

  return (
    <Card accessible testID="assessment-card">
      <View style={styles.header}>
        <Text variant="label" color="muted">
          {t("cardTitle", { type: formatAssessmentType(assessment.type) })}
        </Text>
        <AssessmentBadge assessment={assessment} />
      </View>
      <View>
        {formatAssessmentSummary(assessment, currentTime).map((line) => (
          <Text key={line} variant="secondary">
            {line}
          </Text>
        ))}
      </View>
      <Text variant="caption" color="muted">
        {joinParts(formatClockTime(assessment.createdAt, currentTime), assessment.createdByName)}
      </Text>
    </Card>
  );
}

const getStyles = ({ spacing }) => ({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
