import { useTranslation } from "react-i18next";

import Icon from "~/components/Icon";
import Notice from "~/components/Notice";
import SummaryRow from "~/components/SummaryRow";
import Touchable from "~/components/Touchable";
import TriageChip from "~/containers/TriageChip";
import { canConfirmArrival } from "~/domain/arrivalReports";
import { PRE_ARRIVAL_STATUSES } from "~/domain/enums";
import useOpenRecord from "~/hooks/useOpenRecord";
import useStatusText from "~/hooks/useStatusText";
import { formatRecordName } from "~/i18n/formatRecord";
import { joinSpokenParts } from "~/i18n/joinParts";
import { useThemedStyles } from "~/theme";

import ConfirmAction from "./ConfirmAction";

/** A record under the tag of `report`, with its confirmation or the reason why it has none. */
export default function MatchingRecord({ report, record, facilityName }) {
  const { t } = useTranslation("arrivals");
  const styles = useThemedStyles(getStyles);
  const openRecord = useOpenRecord();
  const title = formatRecordName(record);
  const lines = [useStatusText(record), record.chiefComplaint];
  const label = joinSpokenParts(t(`domain:triage.${record.triage}`), title, ...lines);
  const canConfirm = canConfirmArrival(record, report);

  return (
    <>
      <Touchable style={styles.record} label={label} onPress={() => openRecord(record)}>
        <SummaryRow
          leading={<TriageChip triage={record.triage} kind={record.kind} />}
          title={title}
          lines={lines}
          trailing={<Icon name="chevron-right" color="muted" />}
        />
      </Touchable>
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

const getStyles = ({ colors, spacing }) => ({
  record: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
