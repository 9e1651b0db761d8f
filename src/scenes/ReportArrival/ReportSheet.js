import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import { hasTagNumber } from "~/domain/arrivalReports";
import { isIncoming } from "~/domain/inbox";
import useInboxStore from "~/hooks/useInboxStore";
import useOpenRecord from "~/hooks/useOpenRecord";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";

/** Offers to report `tagNumber`, or says what the facility has under it. `reports` are the facility's own. */
export default function ReportSheet({ incident, facilityName, reports, tagNumber, onClose }) {
  const { t } = useTranslation("arrivals");
  const reportArrival = useRecordsStore((state) => state.reportArrival);
  const record = useInboxStore(({ records }) =>
    records.find((candidate) => candidate.incidentId === incident.id && hasTagNumber(candidate, tagNumber)),
  );
  const openRecord = useOpenRecord();
  const { runSave, saveError } = useSaveAction();

  const isReported = reports.some((report) => report.tagNumber === tagNumber && report.status === "open");
  const tagState = getTagState(record, isReported);
  const canReport = tagState === "new" || tagState === "incoming";
  const textValues = {
    tagNumber,
    incident: incident.name,
    facility: facilityName,
    status: record && t(`domain:status.${record.status}`),
  };

  async function submitReport() {
    if (await runSave(() => reportArrival(incident.id, tagNumber))) onClose();
  }

  function showRecord() {
    onClose();
    return openRecord(record);
  }

  return (
    <Sheet
      isVisible
      title={t(`report.${tagState}.title`, textValues)}
      onClose={onClose}
      footer={
        <>
          {canReport && <Button icon="map-marker-check" label={t("report.submit")} onPress={submitReport} />}
          {record && <Button variant="tonal" label={t("report.openRecord")} onPress={showRecord} />}
          <Button variant="outlined" label={t("report.anotherTag")} onPress={onClose} />
        </>
      }
    >
      <Text>{t(`report.${tagState}.message`, textValues)}</Text>
      <SaveErrorNotice error={saveError} />
    </Sheet>
  );
}

function getTagState(record, isReported) {
  if (record && !isIncoming(record)) return record.status === "discharged" ? "discharged" : "present";
  if (isReported) return "reported";
  return record ? "incoming" : "new";
}
