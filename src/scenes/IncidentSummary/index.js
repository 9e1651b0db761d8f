import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import LoadingState from "~/components/LoadingState";
import ScrollPage from "~/components/ScrollPage";
import ArrivalReportsLink from "~/containers/ArrivalReportsLink";
import { replaceLoads } from "~/domain/capacity";
import { canCloseIncident } from "~/domain/permissions";
import useOpenIncident from "~/hooks/useOpenIncident";
import usePullToRefresh from "~/hooks/usePullToRefresh";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSyncStore from "~/hooks/useSyncStore";
import useUser from "~/hooks/useUser";

import ClosureFooter from "./ClosureFooter";
import SummaryCounts from "./SummaryCounts";
import useIncidentSummary from "./useIncidentSummary";

/** The body of the Summary tab. */
export default function IncidentSummary() {
  const { t } = useTranslation("incidentSummary");
  const user = useUser();
  const incident = useOpenIncident();
  const summary = useIncidentSummary();
  const loadState = useRecordsStore((state) => state.loadState);
  const refreshControl = usePullToRefresh(useSyncStore((state) => state.syncNow));
  if (!incident) return null;

  const capacities = loadState === "ready" ? replaceLoads(incident.capacities, summary) : incident.capacities;
  return (
    <>
      {loadState === "notDownloaded" && (
        <Banner
          tone="neutral"
          icon="cloud-download-outline"
          title={t("incomplete.title")}
          message={t("incomplete.message")}
        />
      )}
      <ScrollPage refreshControl={refreshControl}>
        <ArrivalReportsLink />
        {loadState === "loading" ? (
          <LoadingState label={t("recordList:loading")} />
        ) : (
          <SummaryCounts summary={summary} capacities={capacities} />
        )}
      </ScrollPage>
      {canCloseIncident(user, incident) && (
        <ClosureFooter key={incident.status} incident={incident} summary={summary} />
      )}
    </>
  );
}
