import { useNavigation } from "@react-navigation/native";
import { useFormContext } from "react-hook-form";
import { Keyboard } from "react-native";

import { normalizeTagNumber } from "~/domain/tags";
import useAdapters from "~/hooks/useAdapters";
import useCurrentTime from "~/hooks/useCurrentTime";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import { DuplicateTagError } from "~/stores/errors";

import { getEditedFields, toRecordFields } from "./formValues";

/** Validates the form, saves it and leaves the screen. Without `recordToUpdate`, it creates a record. */
export default function useSubmitRecord({ recordToUpdate, onSaved }) {
  const navigation = useNavigation();
  const { handleSubmit, setError } = useFormContext();
  const { haptics } = useAdapters();
  const currentTime = useCurrentTime();
  const createRecord = useRecordsStore((state) => state.createRecord);
  const updateRecord = useRecordsStore((state) => state.updateRecord);
  const { runSave, isSaving, saveError } = useSaveAction();

  function writeRecord(values) {
    return recordToUpdate
      ? updateRecord(recordToUpdate, getEditedFields(recordToUpdate, values, currentTime))
      : createRecord(toRecordFields(values, currentTime));
  }

  async function saveAndLeave(values) {
    try {
      await writeRecord(values);
    } catch (error) {
      if (error instanceof DuplicateTagError) {
        const params = { recordId: error.recordId, tagNumber: normalizeTagNumber(values.tagNumber) };
        setError("tagNumber", { type: "duplicateTag", params });
      }
      throw error;
    }
    Keyboard.dismiss();
    onSaved();
    navigation.goBack();
  }

  async function submitRecord() {
    // A second tap during the closing transition would create a second record.
    if (!navigation.isFocused()) return;
    await handleSubmit(
      (values) => runSave(() => saveAndLeave(values)),
      () => haptics.signalError(),
    )();
  }

  return { submitRecord, isSaving, saveError: saveError instanceof DuplicateTagError ? null : saveError };
}
