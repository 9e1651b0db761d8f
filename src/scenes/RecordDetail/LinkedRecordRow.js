import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Icon from "~/components/Icon";
import SummaryRow from "~/components/SummaryRow";
import Touchable from "~/components/Touchable";
import TriageChip from "~/containers/TriageChip";
import useStatusText from "~/hooks/useStatusText";
import { formatRecordTitle } from "~/i18n/formatRecord";
import { joinParts } from "~/i18n/joinParts";

export default function LinkedRecordRow({ record }) {
  const { t } = useTranslation("domain");
  const navigation = useNavigation();
  const title = formatRecordTitle(record);
  const detail = joinParts(t(`kind.${record.kind}`), useStatusText(record));

  return (
    <Touchable
      label={`${title}, ${detail}`}
      onPress={() => navigation.push("RecordDetail", { recordId: record.id })}
    >
      <SummaryRow
        leading={<TriageChip triage={record.triage} kind={record.kind} />}
        title={title}
        lines={[detail]}
        trailing={<Icon name="chevron-right" color="muted" />}
      />
    </Touchable>
  );
}
