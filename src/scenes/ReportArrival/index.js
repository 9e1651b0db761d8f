import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EmptyState from "~/components/EmptyState";
import ScrollPage from "~/components/ScrollPage";
import SegmentedControl from "~/components/SegmentedControl";
import SelectField from "~/components/SelectField";
import ArrivalReportRow from "~/containers/ArrivalReportRow";
import Screen from "~/containers/Screen";
import SyncBanner from "~/containers/SyncBanner";
import TagScanner from "~/containers/TagScanner";
import { sortByNewestReport } from "~/domain/arrivalReports";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import useDirectoryPolling from "~/hooks/useDirectoryPolling";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useRecordsStore from "~/hooks/useRecordsStore";
import useUser from "~/hooks/useUser";
import { useThemedStyles } from "~/theme";

import ReportSheet from "./ReportSheet";

const SECTIONS = ["scan", "reports"];

/** The optional route parameter `tagNumber` is treated as the first scan. */
export default function ReportArrival({ route: { params } }) {
  const { t } = useTranslation("arrivals", { keyPrefix: "report" });
  const styles = useThemedStyles(getStyles);
  const { facilityId } = useUser();
  const facilityName = useDirectoryNames().getFacilityName(facilityId);
  const incidents = useDirectoryStore((state) => state.incidents).filter(({ status }) => status === "active");
  const [incidentId, setIncidentId] = useState(useRecordsStore((state) => state.incidentId));
  const [tagNumber, setTagNumber] = useState(params?.tagNumber ?? null);
  const [section, setSection] = useState("scan");
  // The feed covers only the open incident, and the reports of another one can be displayed.
  useDirectoryPolling();

  const incident = incidents.find(({ id }) => id === incidentId) ?? incidents[0];
  if (!incident) {
    return (
      <Screen title={t("title")} subtitle={facilityName}>
        <ScrollPage>
          <EmptyState icon="walk" title={t("noIncident.title")} message={t("noIncident.message")} />
        </ScrollPage>
      </Screen>
    );
  }

  const reports = sortByNewestReport(
    incident.arrivalReports.filter((report) => report.facilityId === facilityId),
  );
  return (
    <Screen title={t("title")} subtitle={facilityName}>
      <SyncBanner isIncidentScoped={false} />
      <View style={styles.controls}>
        <SelectField
          label={t("incident")}
          options={incidents.map(({ id, name }) => ({ value: id, label: name }))}
          value={incident.id}
          onChange={setIncidentId}
        />
        <SegmentedControl
          label={t("section.label")}
          options={SECTIONS.map((value) => ({
            value,
            label: t(`section.${value}`, { total: reports.length }),
          }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === "scan" ? (
        <TagScanner
          isPaused={tagNumber !== null}
          onTag={setTagNumber}
          overlay={reports.length > 0 && <ArrivalReportRow report={reports[0]} />}
        />
      ) : (
        <ScrollPage>
          {reports.length === 0 && (
            <EmptyState icon="walk" title={t("empty.title")} message={t("empty.message")} />
          )}
          {reports.map((report) => (
            <ArrivalReportRow key={report.id} report={report} />
          ))}
        </ScrollPage>
      )}
      {tagNumber !== null && (
        <ReportSheet
          incident={incident}
          facilityName={facilityName}
          reports={reports}
          tagNumber={tagNumber}
          onClose={() => setTagNumber(null)}
        />
      )}
    </Screen>
  );
}

const getStyles = ({ colors, spacing }) => ({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
});
