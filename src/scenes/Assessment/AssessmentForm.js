import { useRef, useState } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ScrollPage from "~/components/ScrollPage";
import RestrictionNotice from "~/containers/RestrictionNotice";
import Screen from "~/containers/Screen";
import useDiscardPrompt from "~/hooks/useDiscardPrompt";
import { formatRecordTitle } from "~/i18n/formatRecord";

import { assessmentResolver } from "./assessmentResolver";
import { buildDefaultValues, getDraftsToSave, getEditedTypes, getInputNames, toDraft } from "./formValues";
import LiveResult from "./LiveResult";
import SaveAction from "./SaveAction";
import StemiChecklist from "./StemiChecklist";
import StrokeChecklist from "./StrokeChecklist";
import TraumaChecklist from "./TraumaChecklist";
import TypeField from "./TypeField";

export default function AssessmentForm({ record, initialType, isNotifiable, restriction }) {
  const { t } = useTranslation("assessment");
  // A later download changes neither the prefilled vitals nor their time.
  const [defaultValues] = useState(() => buildDefaultValues(record, initialType));
  const [vitalsTime] = useState(record.vitals && record.vitalsUpdatedAt);
  // An error that appeared on blur would move the next question during the tap on it.
  const form = useForm({ defaultValues, resolver: assessmentResolver, mode: "onChange" });
  const values = useWatch({ control: form.control });
  const { type } = values;
  const editedTypes = getEditedTypes(values, defaultValues);
  const { discardDialog, skipDiscardPrompt } = useDiscardPrompt(editedTypes.length > 0);
  const scrollViewRef = useRef(null);

  function clearAnswers() {
    getInputNames(type).forEach((name) => form.resetField(name));
  }

  /** Only the vitals can be invalid, and they are at the top of the trauma checklist. */
  function showVitalErrors() {
    form.setValue("type", "trauma");
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }

  const footer = restriction ? (
    <RestrictionNotice restriction={restriction} tone="warning" />
  ) : (
    <SaveAction
      recordId={record.id}
      displayedType={type}
      drafts={getDraftsToSave(values, defaultValues)}
      isNotifiable={isNotifiable}
      onInvalid={showVitalErrors}
      onSaved={skipDiscardPrompt}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen title={t("title")} subtitle={formatRecordTitle(record)} footer={footer}>
        <ScrollPage ref={scrollViewRef}>
          <TypeField />
          {type === "stemi" && <StemiChecklist />}
          {type === "stroke" && <StrokeChecklist />}
          {type === "trauma" && <TraumaChecklist vitalsTime={vitalsTime} />}
          <LiveResult draft={toDraft(values, type)} />
          {editedTypes.includes(type) && (
            <Button variant="text" isCompact label={t("clear")} onPress={clearAnswers} />
          )}
        </ScrollPage>
        {discardDialog}
      </Screen>
    </FormProvider>
  );
}
