import { useNavigation } from "@react-navigation/native";
import { useFormContext, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import FieldError from "~/components/FieldError";
import Text from "~/components/Text";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import useAdapters from "~/hooks/useAdapters";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import { formatAssessmentType } from "~/i18n/formatAssessment";
import { useThemedStyles } from "~/theme";

/** Saves each of `drafts` as an assessment and leaves the screen, for NotifyFacility if the user chooses so. */
export default function SaveAction({ recordId, displayedType, drafts, isNotifiable, onInvalid, onSaved }) {
  const { t } = useTranslation("assessment");
  const styles = useThemedStyles(getStyles);
  const navigation = useNavigation();
  const { handleSubmit } = useFormContext();
  const { isSubmitted } = useFormState();
  const { haptics } = useAdapters();
  const createAssessments = useRecordsStore((state) => state.createAssessments);
  const { runSave, isSaving, saveError } = useSaveAction();
  const hiddenTypes = drafts.map(({ type }) => type).filter((type) => type !== displayedType);

  async function saveDrafts(leaveScreen) {
    // A second tap during the closing transition would save the assessments twice.
    if (!navigation.isFocused()) return;
    if (drafts.length === 0) {
      haptics.signalError();
      return;
    }
    await runSave(async () => {
      await createAssessments(recordId, drafts);
      onSaved();
      leaveScreen();
    });
  }

  function handleInvalidForm() {
    haptics.signalError();
    onInvalid();
  }

  const saveAndClose = handleSubmit(() => saveDrafts(() => navigation.goBack()), handleInvalidForm);
  const saveAndNotify = handleSubmit(
    () => saveDrafts(() => navigation.replace("NotifyFacility", { recordId })),
    handleInvalidForm,
  );

  return (
    <>
      <SaveErrorNotice error={saveError} />
      {isSubmitted && drafts.length === 0 && <FieldError message={t("noAnswers")} />}
      {hiddenTypes.length > 0 && (
        <Text variant="secondary" color="muted" align="center">
          {t("alsoSaved", { types: hiddenTypes.map(formatAssessmentType).join(", ") })}
        </Text>
      )}
      {isNotifiable ? (
        <View style={styles.actions}>
          <Button
            label={t("common:save")}
            variant="tonal"
            disabled={isSaving}
            style={styles.secondary}
            onPress={saveAndClose}
          />
          <Button
            label={t("saveAndNotify")}
            icon="send"
            isLoading={isSaving}
            style={styles.primary}
            onPress={saveAndNotify}
          />
        </View>
      ) : (
        <Button label={t("common:save")} icon="check" isLoading={isSaving} onPress={saveAndClose} />
      )}
    </>
  );
}

const getStyles = ({ spacing }) => ({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 4 },
});
