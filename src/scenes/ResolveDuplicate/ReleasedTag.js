import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import RecordMessageScreen from "~/containers/RecordMessageScreen";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import { getDischargedDuplicates } from "~/domain/duplicates";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";

/** Lets `record` claim its `duplicateTagNumber`, which no counted record holds any more. */
export default function ReleasedTag({ record }) {
  const { t } = useTranslation("resolveDuplicate");
  const navigation = useNavigation();
  const claimTag = useRecordsStore((state) => state.claimTag);
  const duplicate = useRecordsStore((state) =>
    getDischargedDuplicates(state.recordsById, record).find(({ tagNumber }) => tagNumber),
  );
  const { runSave, isSaving, saveError } = useSaveAction();
  const tag = record.duplicateTagNumber;

  async function saveTag() {
    if (await runSave(() => claimTag({ survivor: record, duplicate }))) navigation.goBack();
  }

  return (
    <RecordMessageScreen
      record={record}
      screenTitle={t("title")}
      icon="tag-check-outline"
      title={t("released.title", { tag })}
      message={t("released.message")}
      footer={
        <>
          <SaveErrorNotice error={saveError} />
          <Button label={t("released.action", { tag })} isLoading={isSaving} onPress={saveTag} />
        </>
      }
    />
  );
}
