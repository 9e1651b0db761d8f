import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import IconTile from "~/components/IconTile";
import SummaryRow from "~/components/SummaryRow";
import useCurrentTime from "~/hooks/useCurrentTime";
import useRecordsStore from "~/hooks/useRecordsStore";
import { formatClockTime } from "~/i18n/formatTime";
import { joinParts, joinSpokenParts } from "~/i18n/joinParts";
import { INCIDENT_TYPE_ICONS } from "~/theme";

export default function IncidentCard({ incident, onPress }) {
  const { t } = useTranslation("incidentPicker");
  const currentTime = useCurrentTime();
  const isOpen = useRecordsStore((state) => state.incidentId === incident.id);
  const typeText = t(`domain:incidentType.${incident.type}`);
  const isClosed = incident.status === "closed";
  const timeText = isClosed
    ? t("closed", { time: formatClockTime(incident.closedAt, currentTime) })
    : t("started", { time: formatClockTime(incident.startedAt, currentTime) });
  const label = joinSpokenParts(
    incident.name,
    typeText,
    timeText,
    incident.locationText,
    isOpen && t("current"),
  );

  return (
    <Card label={label} isSelected={isOpen} onPress={onPress}>
      <SummaryRow
        leading={
          isClosed ? (
            <IconTile icon="lock-outline" tone="neutral" />
          ) : (
            <IconTile icon={INCIDENT_TYPE_ICONS[incident.type]} />
          )
        }
        title={incident.name}
        lines={[joinParts(typeText, timeText), incident.locationText]}
        trailing={
          isOpen ? <Icon name="check-circle" color="primary" /> : <Icon name="chevron-right" color="muted" />
        }
      />
    </Card>
  );
}
