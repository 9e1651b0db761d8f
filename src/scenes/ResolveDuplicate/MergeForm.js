import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import FieldChoiceForm from "~/containers/FieldChoiceForm";
import { getBelongings } from "~/domain/belongings";
import { buildMergeConflict } from "~/domain/duplicates";
import useRecordsStore from "~/hooks/useRecordsStore";
import { getDisplayTag } from "~/i18n/formatRecord";

/** `plan` is the result of planMerge. */
export default function MergeForm({ plan }) {
  const { t } = useTranslation("resolveDuplicate");
  const navigation = useNavigation();
  const mergeDuplicate = useRecordsStore((state) => state.mergeDuplicate);
  const recordsById = useRecordsStore((state) => state.recordsById);
  const { survivor, duplicate } = plan;
  const labels = { local: t("recordA"), server: t("recordB"), undecided: t("merge.undecided") };

  async function saveFields(chosenFields) {
    await mergeDuplicate({ ...plan, belongings: getBelongings(recordsById, duplicate.id) }, chosenFields);
    navigation.popTo("RecordDetail", { recordId: survivor.id });
  }

  return (
    <FieldChoiceForm
      record={survivor}
      conflict={buildMergeConflict(plan)}
      labels={labels}
      onSave={saveFields}
    >
      <Notice
        icon="call-merge"
        title={t("merge.title", { survivor: labels.server, tag: getDisplayTag(survivor) })}
        message={t("merge.message", {
          duplicate: labels.local,
          status: t(`domain:status.${survivor.status}`),
        })}
      />
    </FieldChoiceForm>
  );
}
