import { useTranslation } from "react-i18next";

import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import NotificationFields from "~/containers/NotificationFields";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import SendAction from "~/containers/SendAction";
import useNotificationForm from "~/hooks/useNotificationForm";
import useOpenIncident from "~/hooks/useOpenIncident";
import useSaveAction from "~/hooks/useSaveAction";
import { COMPACT_FONT_SCALE } from "~/theme";

import CapabilityNotice from "./CapabilityNotice";
import RecordsNotice from "./RecordsNotice";
import SkippedNotices from "./SkippedNotices";

const isReplaced = (currentId, chosenId) => currentId !== null && chosenId !== null && currentId !== chosenId;

export default function NotifySheet({ candidates, onSubmit, onClose }) {
  const { t } = useTranslation("groupTransport");
  const incident = useOpenIncident();
  const form = useNotificationForm(candidates, { isGroup: true });
  const { runSave, isSaving, saveError } = useSaveAction();
  const { records, skipped } = form.plan;
  const redirectedRecords = records.filter(
    ({ destinationFacilityId, unitId }) =>
      isReplaced(destinationFacilityId, form.facilityField.value) || isReplaced(unitId, form.unitField.value),
  );
  const redirectText = t("redirect", { count: redirectedRecords.length });

  function sendNotifications() {
    const request = form.validateForm();
    if (request) runSave(() => onSubmit(request.recordIds, request.fields));
  }

  return (
    <Sheet
      isVisible
      title={t("sheetTitle.notify", { count: records.length })}
      onClose={onClose}
      footer={
        <>
          <SaveErrorNotice error={saveError} />
          {redirectedRecords.length > 0 && (
            <Text variant="label" color="warning" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {redirectText}
            </Text>
          )}
          <SendAction form={form} isSending={isSaving} onSend={sendNotifications} />
        </>
      }
    >
      <NotificationFields form={form} incident={incident} />
      <CapabilityNotice facilityId={form.facilityField.value} records={records} />
      <RecordsNotice title={redirectText} records={redirectedRecords} />
      <SkippedNotices skipped={skipped} />
      {records.some(({ assessments }) => assessments.length > 0) && (
        <Text variant="secondary" color="muted">
          {t("assessmentsAttached")}
        </Text>
      )}
    </Sheet>
  );
}
