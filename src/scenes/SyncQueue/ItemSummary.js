import { useTranslation } from "react-i18next";

import IconTile from "~/components/IconTile";
import SummaryRow from "~/components/SummaryRow";
import TriageChip from "~/containers/TriageChip";
import useCurrentTime from "~/hooks/useCurrentTime";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useRecordsStore from "~/hooks/useRecordsStore";
import { formatRecordTitle } from "~/i18n/formatRecord";
import { formatElapsedTime } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";

export default function ItemSummary({ item: { entity, op, subject, payload, incidentId, createdAt } }) {
  const { t } = useTranslation("syncQueue");
  const currentTime = useCurrentTime();
  const incidentName = useDirectoryStore(
    (state) => state.incidents.find(({ id }) => id === incidentId)?.name,
  );
  const isIncidentOpen = useRecordsStore((state) => state.incidentId === incidentId);
  const isIncident = entity === "incident";

  return (
    <SummaryRow
      leading={
        isIncident ? (
          <IconTile icon="map-marker-plus-outline" />
        ) : (
          <TriageChip triage={subject.triage} kind={subject.kind} />
        )
      }
      title={isIncident ? subject.name : formatRecordTitle(subject)}
      lines={[
        joinParts(t(`change.${entity}`, { context: op }), formatElapsedTime(createdAt, currentTime)),
        entity === "assessment" && t(`assessment:type.${payload.type}`),
        entity === "photo" && payload.caption,
        !isIncident && !isIncidentOpen && incidentName,
      ]}
    />
  );
}
