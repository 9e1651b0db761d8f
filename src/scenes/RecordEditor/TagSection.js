import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";

import FormRow from "./FormRow";
import FormTextField from "./FormTextField";

export default function TagSection() {
  const { t } = useTranslation("recordEditor");
  const navigation = useNavigation();
  const error = useFormState({ name: "tagNumber" }).errors.tagNumber;
  return (
    <>
      <FormRow inputNames={["tagNumber"]}>
        <FormTextField name="tagNumber" autoCapitalize="characters" />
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
