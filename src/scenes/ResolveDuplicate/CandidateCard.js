import { useTranslation } from "react-i18next";

import Badge from "~/components/Badge";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import SectionHeader from "~/components/SectionHeader";
import SummaryRow from "~/components/SummaryRow";
import Text from "~/components/Text";
import TriageChip from "~/containers/TriageChip";
import { formatDateOfBirth } from "~/domain/dateOfBirth";
import { formatAttachmentCounts } from "~/i18n/formatAttachmentCounts";
import { formatEstimatedAge, formatRecordName } from "~/i18n/formatRecord";
import { formatClockTime } from "~/i18n/formatTime";
import { joinParts, joinSpokenParts } from "~/i18n/joinParts";

/** The details that distinguish `record` from another one with the same tag. */
export default function CandidateCard({ label, record, currentTime, onPress }) {
  const { t } = useTranslation("resolveDuplicate");
  const name = formatRecordName(record);
  const statusText = t(`domain:status.${record.status}`);
  const identityText = joinParts(
    t(`domain:kind.${record.kind}`),
    record.sex !== "unknown" && t(`domain:sex.${record.sex}`),
    formatDateOfBirth(record.dob) || formatEstimatedAge(record.estimatedAge),
  );
  const originText = joinParts(
    formatAttachmentCounts(record),
    t("created", { name: record.createdByName, time: formatClockTime(record.createdAt, currentTime) }),
  );
  const detailLines = [record.chiefComplaint, originText].filter(Boolean);
  const spokenLabel = joinSpokenParts(
    label,
    t(`domain:triage.${record.triage}`),
    name,
    statusText,
    identityText,
    ...detailLines,
  );

  return (
    <Card label={spokenLabel} onPress={onPress}>
      <SectionHeader title={label}>
        <Badge label={statusText} />
      </SectionHeader>
      <SummaryRow
        leading={<TriageChip triage={record.triage} kind={record.kind} />}
        title={name}
        lines={[identityText]}
        trailing={<Icon name="chevron-right" color="muted" />}
      />
      {detailLines.map((line) => (
        <Text key={line} variant="secondary" color="muted">
          {line}
        </Text>
      ))}
    </Card>
  );
}
