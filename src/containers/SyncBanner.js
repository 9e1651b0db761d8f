import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import useDelayedFlag from "~/hooks/useDelayedFlag";
import useOpenIncident from "~/hooks/useOpenIncident";
import useSyncStore from "~/hooks/useSyncStore";
import { formatDuration } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";
import { isItemRefused } from "~/sync/outbox/items";

import LocalErrorBanner from "./LocalErrorBanner";

// An online save uploads within this delay, so it never shows the banner and shifts the content below.
const WAITING_DELAY_MS = 5_000;

const MAX_CLOCK_OFFSET_MS = 5 * 60_000;

/**
 * Shows one banner each for the upload state, a storage error, a closed incident and a wrong device clock.
 * `isIncidentScoped` is false above content that spans incidents.
 */
export default function SyncBanner({ isIncidentScoped = true }) {
  const { t } = useTranslation("syncQueue", { keyPrefix: "banner" });
  const isClosed = useOpenIncident()?.status === "closed" && isIncidentScoped;
  const clockErrorText = useSyncStore(({ clockOffsetMs }) =>
    Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS ? formatDuration(Math.abs(clockOffsetMs)) : null,
  );

  return (
    <>
      <UploadBanner />
      <LocalErrorBanner />
      {isClosed && <Banner tone="neutral" icon="lock-outline" title={t("closed")} message={t("readOnly")} />}
      {clockErrorText && (
        <Banner
          tone="info"
          icon="clock-alert-outline"
          title={t("clockOffset", { duration: clockErrorText })}
          message={t("clockAdvice")}
        />
      )}
    </>
  );
}

function UploadBanner() {
  const { t } = useTranslation("syncQueue", { keyPrefix: "banner" });
  const navigation = useNavigation();
  const isOffline = useSyncStore((state) => state.isOffline);
  const items = useSyncStore((state) => state.items);
  const refusedCount = items.filter(isItemRefused).length;
  const waitingCount = items.length - refusedCount;
  const isUploadSlow = useDelayedFlag(waitingCount > 0, WAITING_DELAY_MS);

  const [title, ...details] = [
    isOffline && t("offline"),
    refusedCount > 0 && t("refused", { count: refusedCount }),
    waitingCount > 0 && (isOffline || isUploadSlow) && t("waiting", { count: waitingCount }),
    isOffline && items.length === 0 && t("keepWorking"),
  ].filter(Boolean);
  if (!title) return null;

  const waitingIcon = isOffline ? "cloud-off-outline" : "cloud-upload-outline";
  return (
    <Banner
      tone={refusedCount > 0 ? "error" : "warning"}
      icon={refusedCount > 0 ? "alert-circle" : waitingIcon}
      title={title}
      message={joinParts(...details)}
      action={items.length > 0 && { label: t("view"), onPress: () => navigation.navigate("SyncQueue") }}
    />
  );
}
