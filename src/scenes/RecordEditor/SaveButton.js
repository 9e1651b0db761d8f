import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import SaveErrorNotice from "~/containers/SaveErrorNotice";

import useSubmitRecord from "./useSubmitRecord";

export default function SaveButton({ baseRecord, isDeleted, onSaved }) {
  const { t } = useTranslation("recordEditor");
  const { submitRecord, isSaving, saveError } = useSubmitRecord({
    recordToUpdate: isDeleted ? undefined : baseRecord,
    onSaved,
  });
  return (
    <>
      <SaveErrorNotice error={saveError} />
      <Button
        label={t(isDeleted ? "saveAsNew" : "common:save")}
        icon="check"
        isLoading={isSaving}
        onPress={submitRecord}
      />
    </>
  );
}
