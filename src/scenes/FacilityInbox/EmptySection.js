import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import LoadingState from "~/components/LoadingState";
import NotDownloadedState from "~/containers/NotDownloadedState";

const SECTION_ICONS = { incoming: "ambulance", arrived: "hospital-building", received: "bed-outline" };

export default function EmptySection({ section, inbox: { loadState, isOwnFacility } }) {
  const { t } = useTranslation("facilityInbox");
  if (loadState === "loading") return <LoadingState label={t("loading")} />;

  return loadState === "ready" ? (
    <EmptyState
      icon={SECTION_ICONS[section]}
      title={t(`empty.${section}.title`)}
      message={t(`empty.${section}.message`, { context: isOwnFacility ? "own" : undefined })}
    />
  ) : (
    <NotDownloadedState title={t("notDownloaded.title")} message={t("notDownloaded.message")} />
  );
}
