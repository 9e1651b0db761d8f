import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import LoadingState from "~/components/LoadingState";
import ScrollPage from "~/components/ScrollPage";
import NotDownloadedState from "~/containers/NotDownloadedState";
import { isOnlyReceiver } from "~/domain/incidentTabs";
import useUser from "~/hooks/useUser";

export default function NoCandidates({ loadState }) {
  const { t } = useTranslation("groupTransport");
  const context = isOnlyReceiver(useUser()) ? "receiver" : undefined;
  if (loadState === "loading") return <LoadingState label={t("recordList:loading")} />;

  return (
    <ScrollPage>
      {loadState === "ready" ? (
        <EmptyState
          icon="bus"
          title={t("empty.title", { context })}
          message={t("empty.message", { context })}
        />
      ) : (
        <NotDownloadedState
          title={t("recordList:notDownloaded.title")}
          message={t("recordList:notDownloaded.message")}
        />
      )}
    </ScrollPage>
  );
}
