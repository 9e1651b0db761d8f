import { useEffect, useRef, useState } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import ScrollPage from "~/components/ScrollPage";
import RestrictionNotice from "~/containers/RestrictionNotice";
import Screen from "~/containers/Screen";
import { formatDateOfBirth } from "~/domain/dateOfBirth";
import useCurrentTime from "~/hooks/useCurrentTime";
import useDiscardPrompt from "~/hooks/useDiscardPrompt";
import useOpenIncident from "~/hooks/useOpenIncident";
import useUser from "~/hooks/useUser";

import DetailsSection from "./DetailsSection";
import { FieldAccessContext } from "./FieldAccessContext";
import { getVisibleFormFields, toFormValues } from "./formValues";
import { getEditorAccess } from "./getEditorAccess";
import IdentitySection from "./IdentitySection";
import KindSection from "./KindSection";
import OwnerSection from "./OwnerSection";
import { recordResolver } from "./recordResolver";
import SaveButton from "./SaveButton";
import { ScrollViewContext } from "./ScrollViewContext";
import TagSection from "./TagSection";
import TriageSection from "./TriageSection";
import useScannedFields from "./useScannedFields";
import VitalsSection from "./VitalsSection";

/** `baseRecord` is the record when editing began and `record` its current view. A new record has neither. */
export default function RecordForm({ baseRecord, record, initialFields, scan }) {
  const { t } = useTranslation("recordEditor");
  const user = useUser();
  const incident = useOpenIncident();
  const currentTime = useCurrentTime();
  const isNewRecord = !baseRecord;
  const { editableFields, restriction } = getEditorAccess({ user, incident, record, isNewRecord });
  const isPartiallyEditable = restriction === "vitalsAndNotesOnly";

  const form = useForm({
    defaultValues: toFormValues(baseRecord ?? initialFields),
    resolver: recordResolver,
    context: { currentTime, savedDobText: formatDateOfBirth(baseRecord?.dob) },
    mode: "onTouched",
    // The built-in focus follows mount order, which differs from screen order after a change of kind.
    shouldFocusError: false,
  });
  useScannedFields(form, scan?.fields);
  const { discardDialog, skipDiscardPrompt } = useDiscardPrompt(form.formState.isDirty);

  const scrollViewRef = useRef(null);
  useEffect(() => {
    // The notice is the first child of the ScrollPage.
    if (scan?.isLicenceUnreadable) scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [scan]);

  // Recomputed only when the kind changes, so that an input does not disappear while it is being cleared.
  const computeKindFields = () => getVisibleFormFields(form.getValues(), currentTime);
  const [kindFields, setKindFields] = useState(computeKindFields);
  const hasDob = useWatch({ control: form.control, name: "dob" }).trim() !== "";
  const visibleFields = hasDob ? kindFields.filter((field) => field !== "estimatedAge") : kindFields;

  // These come first for a transport crew, which can edit nothing in the other sections.
  const clinicalSections = (
    <>
      {visibleFields.includes("vitals") && <VitalsSection />}
      <DetailsSection />
    </>
  );

  return (
    <FormProvider {...form}>
      <FieldAccessContext value={{ visibleFields, editableFields }}>
        <Screen
          title={t(isNewRecord ? "title.new" : "title.edit")}
          subtitle={incident?.name}
          footer={
            <>
              {/* These restrictions can begin during an edit, so they must show at any scroll position. */}
              {restriction && !isPartiallyEditable && (
                <RestrictionNotice restriction={restriction} tone="warning" />
              )}
              {editableFields.length > 0 && (
                <SaveButton
                  baseRecord={baseRecord}
                  isDeleted={restriction === "recordDeleted"}
                  onSaved={skipDiscardPrompt}
                />
              )}
            </>
          }
        >
          <ScrollPage ref={scrollViewRef}>
            {isPartiallyEditable && <RestrictionNotice restriction={restriction} tone="info" />}
            {scan?.isLicenceUnreadable && (
              <Notice
                tone="warning"
                title={t("scanner:licence.unreadableTitle")}
                message={t("scanner:licence.unreadableMessage")}
              />
            )}
            <ScrollViewContext value={scrollViewRef}>
              {isPartiallyEditable && clinicalSections}
              <KindSection onKindChange={() => setKindFields(computeKindFields())} />
              {visibleFields.includes("triage") && <TriageSection />}
              <TagSection />
              <IdentitySection />
              {visibleFields.includes("ownerId") && <OwnerSection />}
              {!isPartiallyEditable && clinicalSections}
            </ScrollViewContext>
          </ScrollPage>
          {discardDialog}
        </Screen>
      </FieldAccessContext>
    </FormProvider>
  );
}
