import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Notice from "~/components/Notice";
import SummaryRow from "~/components/SummaryRow";
import TriageChip from "~/containers/TriageChip";
import { canConfirmArrival } from "~/domain/arrivalReports";
import { PRE_ARRIVAL_STATUSES } from "~/domain/enums";
import useOpenRecord from "~/hooks/useOpenRecord";
import useStatusText from "~/hooks/useStatusText";
import { formatRecordName } from "~/i18n/formatRecord";

import ConfirmAction from "./ConfirmAction";

/** A record under the tag of `report`, with its confirmation or the reason why it has none. */
export default function MatchingRecord({ report, record, facilityName }) {
  const { t } = useTranslation("arrivals");
  const openRecord = useOpenRecord();
  const title = formatRecordName(record);
  const lines = [useStatusText(record), record.chiefComplaint];
  const spokenParts = [t(`domain:triage.${record.triage}`), title, ...lines];
  const canConfirm = canConfirmArrival(record, report);

  return (
    <>
      <Card label={spokenParts.filter(Boolean).join(", ")} onPress={() => openRecord(record)}>
        <SummaryRow
          leading={<TriageChip triage={record.triage} kind={record.kind} />}
          title={title}
          lines={lines}
          trailing={<Icon name="chevron-right" color="muted" />}
        />
      </Card>
      {!PRE_ARRIVAL_STATUSES.includes(record.status) && (
        <Notice
          tone={canConfirm ? "info" : "warning"}
          message={t(canConfirm ? "review.alreadyThere" : "review.alreadyElsewhere", {
            facility: facilityName,
          })}
        />
      )}
      {canConfirm && <ConfirmAction report={report} record={record} />}
    </>
  );
}
