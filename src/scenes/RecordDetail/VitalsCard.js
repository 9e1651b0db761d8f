import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import SectionHeader from "~/components/SectionHeader";
import Text from "~/components/Text";
import { getVitalTrends, hasClinicalHistory } from "~/domain/clinicalHistory";
import { getVisibleFields } from "~/domain/recordFields";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatClockTime } from "~/i18n/formatTime";

import HistoryButton from "./HistoryButton";
import VitalReadings from "./VitalReadings";

export default function VitalsCard({ record }) {
  const { t } = useTranslation("recordDetail");
  const currentTime = useCurrentTime();
  const { vitals, vitalsUpdatedAt, observations } = record;
  const historyButton = hasClinicalHistory(observations) && (
    <HistoryButton observations={observations} currentTime={currentTime} />
  );
  // A pet has no vitals, but its triage has a history.
  if (!getVisibleFields(record).includes("vitals")) return historyButton;

  return (
    <Card>
      <SectionHeader title={t("domain:field.vitals")}>
        {vitals && vitalsUpdatedAt && (
          <Text variant="caption" color="muted">
            {formatClockTime(vitalsUpdatedAt, currentTime)}
          </Text>
        )}
      </SectionHeader>
      {vitals ? (
        <VitalReadings vitals={vitals} trends={getVitalTrends(observations)} />
      ) : (
        <Text color="muted">{t("notRecorded")}</Text>
      )}
      {historyButton}
    </Card>
  );
}
