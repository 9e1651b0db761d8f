import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import LoadingState from "~/components/LoadingState";
import ScrollPage from "~/components/ScrollPage";
import { isOnlyReceiver } from "~/domain/incidentTabs";
import useUser from "~/hooks/useUser";

export default function NoCandidates({ loadState }) {
  const { t } = useTranslation("groupTransport");
  const context = isOnlyReceiver(useUser()) ? "receiver" : undefined;
  if (loadState === "loading") return <LoadingState label={t("recordList:loading")} />;

  const isDownloaded = loadState === "ready";
  const textKey = isDownloaded ? "empty" : "recordList:notDownloaded";
  return (
    <ScrollPage>
      <EmptyState
        icon={isDownloaded ? "bus" : "cloud-off-outline"}
        title={t(`${textKey}.title`, { context })}
        message={t(`${textKey}.message`, { context })}
      />
    </ScrollPage>
  );
}
