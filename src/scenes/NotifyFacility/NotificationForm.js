import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import Row from "~/components/Row";
import ScrollPage from "~/components/ScrollPage";
import SectionHeader from "~/components/SectionHeader";
import EtaField from "~/containers/EtaField";
import FacilityPicker from "~/containers/FacilityPicker";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import Screen from "~/containers/Screen";
import UnitField from "~/containers/UnitField";
import { DEFAULT_ETA_MINUTES, parseEta } from "~/domain/eta";
import useAdapters from "~/hooks/useAdapters";
import useDirectoryPolling from "~/hooks/useDirectoryPolling";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import useUser from "~/hooks/useUser";
import { formatRecordTitle } from "~/i18n/formatRecord";

import AttachmentsField from "./AttachmentsField";
import SendAction from "./SendAction";

export default function NotificationForm({ record, incident }) {
  const { t } = useTranslation("notifyFacility");
  const navigation = useNavigation();
  const user = useUser();
  const { haptics } = useAdapters();
  const notifyFacility = useRecordsStore((state) => state.notifyFacility);
  const { runSave, isSaving, saveError } = useSaveAction();
  const etaInputRef = useRef(null);
  const [facilityId, setFacilityId] = useState(record.destinationFacilityId);
  const [etaText, setEtaText] = useState(String(DEFAULT_ETA_MINUTES));
  const [unitId, setUnitId] = useState(record.unitId ?? user.unitId);
  const [excludedAssessmentIds, setExcludedAssessmentIds] = useState([]);
  useDirectoryPolling();

  async function sendNotification() {
    // A second tap during the closing transition would notify the facility twice.
    if (!navigation.isFocused()) return;
    const etaMinutes = parseEta(etaText);
    if (etaMinutes === null) {
      haptics.signalError();
      etaInputRef.current.focus();
      return;
    }
    const assessmentIds = record.assessments
      .map(({ id }) => id)
      .filter((id) => !excludedAssessmentIds.includes(id));
    await runSave(async () => {
      await notifyFacility(record.id, { facilityId, etaMinutes, unitId, assessmentIds });
      navigation.replace("FacilityReply", { recordId: record.id });
    });
  }

  const footer = (
    <>
      <SaveErrorNotice error={saveError} />
      <SendAction record={record} facilityId={facilityId} isSending={isSaving} onSend={sendNotification} />
    </>
  );

  return (
    <Screen title={t("title")} subtitle={formatRecordTitle(record)} footer={footer}>
      <ScrollPage>
        <SectionHeader title={t("destination")} />
        <FacilityPicker record={record} incident={incident} value={facilityId} onChange={setFacilityId} />
        <Row minColumnWidth={140}>
          <EtaField ref={etaInputRef} value={etaText} onChange={setEtaText} />
          {/* A notification can replace the assigned unit, but cannot clear it. */}
          <UnitField
            isRequired={record.unitId !== null}
            incident={incident}
            value={unitId}
            onChange={setUnitId}
          />
        </Row>
        <AttachmentsField
          assessments={record.assessments}
          excludedIds={excludedAssessmentIds}
          onChange={setExcludedAssessmentIds}
        />
      </ScrollPage>
    </Screen>
  );
}
