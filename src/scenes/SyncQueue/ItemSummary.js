import { useTranslation } from "react-i18next";

import IconTile from "~/components/IconTile";
import SummaryRow from "~/components/SummaryRow";
import Text from "~/components/Text";
import TriageChip from "~/containers/TriageChip";
import useCurrentTime from "~/hooks/useCurrentTime";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import { formatRecordTitle } from "~/i18n/formatRecord";
import { formatElapsedTime } from "~/i18n/formatTime";

export default function ItemSummary({ item: { entity, op, subject, incidentId, createdAt } }) {
  const { t } = useTranslation("syncQueue");
  const currentTime = useCurrentTime();
  const incidentName = useDirectoryStore(
    (state) => state.incidents.find(({ id }) => id === incidentId)?.name,
  );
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
      lines={[t(`change.${entity}`, { context: op }), !isIncident && incidentName]}
      trailing={
        <Text variant="caption" color="muted">
          {formatElapsedTime(createdAt, currentTime)}
        </Text>
      }
    />
  );
}
