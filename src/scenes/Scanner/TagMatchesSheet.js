import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Sheet from "~/components/Sheet";
import SummaryRow from "~/components/SummaryRow";
import Text from "~/components/Text";
import TriageChip from "~/containers/TriageChip";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import { formatRecordName } from "~/i18n/formatRecord";
import { joinParts } from "~/i18n/joinParts";

/** Shows the "ambiguous" `prompt` of useTagLookup, for a tag that several incidents or duplicates share. */
export default function TagMatchesSheet({ prompt: { tagNumber, records, onSelect }, onClose }) {
  const { t } = useTranslation("scanner", { keyPrefix: "tagPrompt.ambiguous" });
  const incidents = useDirectoryStore((state) => state.incidents);
  const isOneIncident = records.every(({ incidentId }) => incidentId === records[0].incidentId);

  function selectRecord(record) {
    onClose();
    onSelect(record);
  }

  function renderRecord(record) {
    const name = formatRecordName(record);
    const origin = isOneIncident
      ? t("createdBy", { name: record.createdByName })
      : incidents.find(({ id }) => id === record.incidentId)?.name;
    const lines = [origin, record.chiefComplaint].filter(Boolean);
    return (
      <Card key={record.id} label={joinParts(tagNumber, name, ...lines)} onPress={() => selectRecord(record)}>
        <SummaryRow
          leading={<TriageChip triage={record.triage} kind={record.kind} />}
          title={name}
          trailing={<Icon name="chevron-right" color="muted" />}
        />
        <Text variant="secondary" color="muted">
          {lines.join("\n")}
        </Text>
      </Card>
    );
  }

  return (
    <Sheet isVisible title={t("title", { tagNumber })} onClose={onClose}>
      <Text>{t(isOneIncident ? "duplicateMessage" : "message")}</Text>
      {records.map(renderRecord)}
    </Sheet>
  );
}
