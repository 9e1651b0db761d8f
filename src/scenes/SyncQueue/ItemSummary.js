import { useTranslation } from "react-i18next";

import IconTile from "~/components/IconTile";
import SummaryRow from "~/components/SummaryRow";
import TriageChip from "~/containers/TriageChip";
import { DEFAULT_RECORD_FIELDS } from "~/domain/recordFields";
import useCurrentTime from "~/hooks/useCurrentTime";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useRecordsStore from "~/hooks/useRecordsStore";
import { formatRecordTitle } from "~/i18n/formatRecord";
import { formatElapsedTime } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";
import { isItemCorrupt } from "~/sync/outbox/items";

import useItemDetail from "./useItemDetail";

const INCIDENT_ICONS = {
  incident: "map-marker-plus-outline",
  incidentClosure: "lock-outline",
  incidentReopening: "lock-open-variant-outline",
  capacity: "bed-outline",
  arrivalReport: "walk",
  arrivalResolution: "walk",
};

export default function ItemSummary({ item }) {
  const { entity, op, incidentId, recordId, createdAt } = item;
  const { t } = useTranslation("syncQueue");
  const currentTime = useCurrentTime();
  const incidentName = useDirectoryStore(
    (state) => state.incidents.find(({ id }) => id === incidentId)?.name,
  );
  const isIncidentOpen = useRecordsStore((state) => state.incidentId === incidentId);
  const subject = useRecordsStore((state) =>
    isItemCorrupt(item) ? (state.recordsById.get(recordId) ?? DEFAULT_RECORD_FIELDS) : item.subject,
  );
  const detail = useItemDetail(item);
  const isIncident = entity in INCIDENT_ICONS;

  return (
    <SummaryRow
      leading={
        isIncident ? (
          <IconTile icon={INCIDENT_ICONS[entity]} />
        ) : (
          <TriageChip triage={subject.triage} kind={subject.kind} />
        )
      }
      title={isIncident ? (subject.name ?? incidentName ?? t("common:unknown")) : formatRecordTitle(subject)}
      lines={[
        joinParts(t(`change.${entity}`, { context: op }), formatElapsedTime(createdAt, currentTime)),
        detail,
        !isIncident && !isIncidentOpen && incidentName,
      ]}
    />
  );
}
