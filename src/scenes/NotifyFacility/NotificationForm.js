import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ScrollPage from "~/components/ScrollPage";
import NotificationFields from "~/containers/NotificationFields";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import Screen from "~/containers/Screen";
import SendAction from "~/containers/SendAction";
import useNotificationForm from "~/hooks/useNotificationForm";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import { formatRecordTitle } from "~/i18n/formatRecord";

import AttachmentsField from "./AttachmentsField";

export default function NotificationForm({ record, incident }) {
  const { t } = useTranslation("notifyFacility");
  const navigation = useNavigation();
  const runGroupAction = useRecordsStore((state) => state.runGroupAction);
  const { runSave, isSaving, saveError } = useSaveAction();
  const form = useNotificationForm([record]);
  const [excludedAssessmentIds, setExcludedAssessmentIds] = useState([]);

  async function sendNotification() {
    // A second tap during the closing transition would notify the facility twice.
    if (!navigation.isFocused()) return;
    const request = form.validateForm();
    if (!request) return;
    await runSave(async () => {
      await runGroupAction("notify", request.recordIds, { ...request.fields, excludedAssessmentIds });
      navigation.replace("FacilityReply", { recordId: record.id });
    });
  }

  const footer = (
    <>
      <SaveErrorNotice error={saveError} />
      <SendAction form={form} isSending={isSaving} onSend={sendNotification} />
    </>
  );

  return (
    <Screen title={t("title")} subtitle={formatRecordTitle(record)} footer={footer}>
      <ScrollPage>
        <NotificationFields form={form} incident={incident} />
        <AttachmentsField
          assessments={record.assessments}
          excludedIds={excludedAssessmentIds}
          onChange={setExcludedAssessmentIds}
        />
      </ScrollPage>
    </Screen>
  );
}
