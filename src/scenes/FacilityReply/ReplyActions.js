import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import { getResendEta } from "~/domain/eta";
import { isNotificationOpen } from "~/domain/notifications";
import useCurrentTime from "~/hooks/useCurrentTime";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";

/** The actions of a user who may notify. `notification` is the latest one of `record`, if it has any. */
export default function ReplyActions({ record, notification, replyState }) {
  const { t } = useTranslation("facilityReply");
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const notifyFacility = useRecordsStore((state) => state.notifyFacility);
  const { runSave, isSaving, saveError } = useSaveAction();
  const isOpen = notification !== null && isNotificationOpen(notification);

  function resendNotification() {
    return notifyFacility(record.id, {
      facilityId: notification.facilityId,
      etaMinutes: getResendEta(record, notification, currentTime),
      unitId: record.unitId,
      assessmentIds: notification.assessmentIds,
    });
  }

  return (
    <>
      <SaveErrorNotice error={saveError} />
      <Button
        label={t(notification ? "chooseAnother" : "notifyFacility:title")}
        icon="hospital-building"
        variant={isOpen ? "tonal" : "primary"}
        onPress={() => navigation.replace("NotifyFacility", { recordId: record.id })}
      />
      {replyState === "noResponse" ? (
        <Button
          label={t("resend")}
          icon="send"
          isLoading={isSaving}
          onPress={() => runSave(resendNotification)}
        />
      ) : (
        isOpen && <Button label={t("common:done")} icon="check" onPress={() => navigation.goBack()} />
      )}
    </>
  );
}
