import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import ScrollPage from "~/components/ScrollPage";
import { PLACEHOLDER_ICONS } from "~/containers/PhotoThumbnail";

/** `loadState` is offline, missing or failed. */
export default function UnavailablePhoto({ loadState, onRetry }) {
  const { t } = useTranslation("photos");
  return (
    <ScrollPage>
      <EmptyState
        icon={PLACEHOLDER_ICONS[loadState]}
        tone={loadState === "offline" ? "warning" : "error"}
        title={t(`viewer.${loadState}.title`)}
        message={t(`viewer.${loadState}.message`)}
      >
        {loadState !== "missing" && (
          <Button variant="tonal" icon="refresh" label={t("common:retry")} onPress={onRetry} />
        )}
      </EmptyState>
    </ScrollPage>
  );
}
