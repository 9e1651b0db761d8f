import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { hasTagNumber } from "~/domain/arrivalReports";
import { isDischargedDuplicate } from "~/domain/status";
import useArrivalReportText from "~/hooks/useArrivalReportText";
import useReviewableArrivalReports from "~/hooks/useReviewableArrivalReports";

/** Shows a supervisor each open arrival report of the tag of `record`. */
export default function ArrivalNotice({ record }) {
  const reports = useReviewableArrivalReports();
  if (isDischargedDuplicate(record)) return null;
  return reports
    .filter(({ tagNumber }) => hasTagNumber(record, tagNumber))
    .map((report) => <ReportNotice key={report.id} report={report} />);
}

function ReportNotice({ report }) {
  const { t } = useTranslation("arrivals", { keyPrefix: "review" });
  const navigation = useNavigation();
  const { facility, authorship } = useArrivalReportText(report);
  return (
    <Notice tone="warning" icon="walk" title={t("noticeTitle", { facility })} message={authorship}>
      <Button
        isCompact
        label={t("noticeAction")}
        onPress={() => navigation.navigate("ArrivalReports", undefined, { pop: true })}
      />
    </Notice>
  );
}
