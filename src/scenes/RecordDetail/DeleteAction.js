import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ConfirmSheet from "~/components/ConfirmSheet";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import { formatRecordTitle } from "~/i18n/formatRecord";

export default function DeleteAction({ record }) {
  const { t } = useTranslation("recordDetail", { keyPrefix: "delete" });
  const navigation = useNavigation();
  const deleteRecord = useRecordsStore((state) => state.deleteRecord);
  const { runSave, isSaving, saveError } = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    setIsConfirming(false);
    if (await runSave(() => deleteRecord(record.id))) navigation.goBack();
  }

  return (
    <>
      <SaveErrorNotice error={saveError} />
      <Button
        variant="danger"
        isCompact
        icon="trash-can-outline"
        label={t("action")}
        isLoading={isSaving}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t("title")}
        message={t("message", { record: formatRecordTitle(record) })}
        confirmLabel={t("confirm")}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
