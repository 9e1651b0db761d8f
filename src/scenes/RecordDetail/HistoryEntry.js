import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import Text from "~/components/Text";
import TriageBadge from "~/containers/TriageBadge";
import { formatClockTime } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";
import { useThemedStyles } from "~/theme";

import VitalReadings from "./VitalReadings";

/** `change` is an element of the result of getClinicalChanges. */
export default function HistoryEntry({ change, currentTime }) {
  const { t } = useTranslation("clinicalHistory");
  const styles = useThemedStyles(getStyles);
  const { at, byName, triage, previousTriage, hasTriageChanged, vitals, haveVitalsChanged, trends } = change;

  return (
    <Card role="listitem" style={styles.card}>
      <Text variant="secondary" weight="semibold" color="muted">
        {joinParts(formatClockTime(at, currentTime), byName)}
      </Text>
      {hasTriageChanged && (
        <View style={styles.triage}>
          <TriageBadge triage={triage} />
          {previousTriage !== "none" && (
            <Text variant="secondary" color="muted">
              {t("previousTriage", { triage: t(`domain:triage.${previousTriage}`) })}
            </Text>
          )}
        </View>
      )}
      {haveVitalsChanged &&
        (vitals ? <VitalReadings vitals={vitals} trends={trends} /> : <Text>{t("vitalsCleared")}</Text>)}
    </Card>
  );
}

const getStyles = ({ spacing }) => ({
  card: { paddingHorizontal: spacing.md },
  triage: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
