import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EmptyState from "~/components/EmptyState";
import ScrollPage from "~/components/ScrollPage";
import SectionHeader from "~/components/SectionHeader";
import ArrivalReportRow from "~/containers/ArrivalReportRow";
import Screen from "~/containers/Screen";
import SyncBanner from "~/containers/SyncBanner";
import { getArrivalReports, sortByNewestReport } from "~/domain/arrivalReports";
import useIsLayoutStable from "~/hooks/useIsLayoutStable";
import useOpenIncident from "~/hooks/useOpenIncident";
import useReviewableArrivalReports from "~/hooks/useReviewableArrivalReports";

import ReportCard from "./ReportCard";

export default function ArrivalReports() {
  const { t } = useTranslation("arrivals", { keyPrefix: "review" });
  const incident = useOpenIncident();
  // Oldest first, so that a new report moves no button.
  const openReports = sortByNewestReport(useReviewableArrivalReports()).reverse();
  const earlierReports = getArrivalReports(incident).filter((report) => !openReports.includes(report));
  const { isLayoutStable, scrollViewProps } = useIsLayoutStable(openReports);

  return (
    <Screen title={t("title")} subtitle={incident?.name}>
      <SyncBanner />
      <ScrollPage {...scrollViewProps}>
        {openReports.length === 0 && (
          <EmptyState icon="walk" title={t("empty.title")} message={t("empty.message")} />
        )}
        {openReports.map((report) => (
          <View key={report.id} testID="arrival-report" pointerEvents={isLayoutStable ? "auto" : "none"}>
            <ReportCard report={report} />
          </View>
        ))}
        {earlierReports.length > 0 && <SectionHeader title={t("earlierTitle")} />}
        {sortByNewestReport(earlierReports).map((report) => (
          <ArrivalReportRow key={report.id} report={report} showsFacility />
        ))}
      </ScrollPage>
    </Screen>
  );
}
