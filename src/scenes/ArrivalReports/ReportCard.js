import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import Button from "~/components/Button";
import Card from "~/components/Card";
import ConfirmSheet from "~/components/ConfirmSheet";
import Notice from "~/components/Notice";
import SummaryRow from "~/components/SummaryRow";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import { findMatchingRecords } from "~/domain/arrivalReports";
import useArrivalReportText from "~/hooks/useArrivalReportText";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";

import MatchingRecord from "./MatchingRecord";

/** An open arrival report with the records under its tag. */
export default function ReportCard({ report }) {
  const { t } = useTranslation("arrivals", { keyPrefix: "review" });
  const { facility, authorship } = useArrivalReportText(report);
  const records = useRecordsStore(useShallow((state) => findMatchingRecords(state.recordsById, report)));
  const dismissArrival = useRecordsStore((state) => state.dismissArrival);
  const { runSave, saveError } = useSaveAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const textValues = { tagNumber: report.tagNumber, facility };

  return (
    <Card>
      <SummaryRow title={t("heading", textValues)} lines={[authorship]} />
      {records.length === 0 && (
        <Notice
          tone="warning"
          icon="cloud-question"
          title={t("unmatched.title")}
          message={t("unmatched.message")}
        />
      )}
      {records.length > 1 && (
        <Notice
          tone="warning"
          title={t("ambiguous.title", { count: records.length })}
          message={t("ambiguous.message")}
        />
      )}
      {records.map((record) => (
        <MatchingRecord key={record.id} report={report} record={record} facilityName={facility} />
      ))}
      <Button isCompact variant="outlined" label={t("dismiss")} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isVisible={isSheetOpen}
        title={t("dismissSheet.title", textValues)}
        message={t("dismissSheet.message", textValues)}
        confirmLabel={t("dismissSheet.confirm")}
        onConfirm={() => runSave(() => dismissArrival(report.id))}
        onCancel={() => setIsSheetOpen(false)}
      >
        <SaveErrorNotice error={saveError} />
      </ConfirmSheet>
    </Card>
  );
}
