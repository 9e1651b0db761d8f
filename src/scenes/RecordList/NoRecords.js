import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import LoadingState from "~/components/LoadingState";
import NotDownloadedState from "~/containers/NotDownloadedState";
import { canCreateRecord } from "~/domain/permissions";
import useRecordsStore from "~/hooks/useRecordsStore";
import useUser from "~/hooks/useUser";

const VARIANT_ICONS = {
  closed: "lock-outline",
  field: "tag-plus-outline",
  transport: "ambulance",
};

/** Explains why this phone has no record of `incident`. */
export default function NoRecords({ incident }) {
  const { t } = useTranslation("recordList");
  const loadState = useRecordsStore((state) => state.loadState);
  const variant = getVariant(useUser(), incident);

  if (loadState === "loading") return <LoadingState label={t("loading")} />;

  if (loadState === "notDownloaded") {
    return (
      <NotDownloadedState
        title={t("notDownloaded.title")}
        message={t("notDownloaded.message", { context: variant })}
      />
    );
  }

  return (
    <EmptyState
      icon={VARIANT_ICONS[variant]}
      title={t(`empty.${variant}.title`)}
      message={t(`empty.${variant}.message`)}
    />
  );
}

function getVariant(user, incident) {
  if (incident.status === "closed") return "closed";
  return canCreateRecord(user) ? "field" : "transport";
}
