import { useNavigation } from "@react-navigation/native";
import { useContext } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";

import { FieldAccessContext } from "./FieldAccessContext";
import FormRow from "./FormRow";
import FormTextField from "./FormTextField";
import useOpenScanner from "./useOpenScanner";

export default function TagSection() {
  const { t } = useTranslation("recordEditor");
  const navigation = useNavigation();
  const error = useFormState({ name: "tagNumber" }).errors.tagNumber;
  const isEditable = useContext(FieldAccessContext).editableFields.includes("tagNumber");
  const openScanner = useOpenScanner();
  const scanAction = { icon: "barcode-scan", label: t("scanTag"), onPress: () => openScanner("tag") };
  return (
    <>
      <FormRow inputNames={["tagNumber"]}>
        <FormTextField
          name="tagNumber"
          autoCapitalize="characters"
          action={isEditable ? scanAction : undefined}
        />
      </FormRow>
      {error?.type === "duplicateTag" && (
        <Button
          label={t("openExistingRecord")}
          icon="tag-arrow-right-outline"
          variant="tonal"
          isCompact
          // Pushing keeps this form and its values in the stack.
          onPress={() => navigation.push("RecordDetail", { recordId: error.params.recordId })}
        />
      )}
    </>
  );
}
