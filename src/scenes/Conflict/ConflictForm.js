import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import FieldChoiceForm from "~/containers/FieldChoiceForm";
import { getConflictChoices } from "~/domain/conflicts";
import useCurrentTime from "~/hooks/useCurrentTime";
import useRecordsStore from "~/hooks/useRecordsStore";
import { formatClockTime } from "~/i18n/formatTime";

import DiscardedReadingsNotice from "./DiscardedReadingsNotice";

export default function ConflictForm({ record }) {
  const { t } = useTranslation("conflict");
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const resolveConflict = useRecordsStore((state) => state.resolveConflict);
  const { conflict } = record;
  const labels = { local: t("side.local"), server: t("side.server"), undecided: t("bothChanged") };

  async function saveFields(chosenFields) {
    await resolveConflict(record.id, chosenFields);
    navigation.goBack();
  }

  return (
    <FieldChoiceForm
      record={record}
      conflict={conflict}
      labels={labels}
      onSave={saveFields}
      renderChoiceNotice={(choice) => (
        <DiscardedReadingsNotice readings={conflict.readings} choice={choice} />
      )}
    >
      <Notice
        tone="warning"
        icon="source-branch"
        title={t("notice.title", { name: conflict.server.updatedByName })}
        message={t(getConflictChoices(conflict).length > 0 ? "notice.message" : "notice.identical", {
          time: formatClockTime(conflict.server.updatedAt, currentTime),
        })}
      />
    </FieldChoiceForm>
  );
}
