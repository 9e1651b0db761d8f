import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import ScrollPage from "~/components/ScrollPage";
import Text from "~/components/Text";
import LocalErrorBanner from "~/containers/LocalErrorBanner";
import Screen from "~/containers/Screen";
import SyncNowButton from "~/containers/SyncNowButton";
import useCurrentTime from "~/hooks/useCurrentTime";
import useSyncStore from "~/hooks/useSyncStore";
import { formatClockTime } from "~/i18n/formatTime";

import ItemList from "./ItemList";

export default function SyncQueue() {
  const { t } = useTranslation("syncQueue");
  const items = useSyncStore((state) => state.items);
  const hasItems = items.length > 0;

  return (
    <Screen
      title={t("title")}
      subtitle={hasItems && t("itemCount", { count: items.length })}
      footer={items.some((item) => item.state === "queued") && <SyncNowButton />}
    >
      <LocalErrorBanner />
      {hasItems ? <ItemList items={items} /> : <EmptyQueue />}
    </Screen>
  );
}

function EmptyQueue() {
  const { t } = useTranslation("syncQueue");
  const currentTime = useCurrentTime();
  const lastSyncedAt = useSyncStore((state) => state.lastSyncedAt);

  return (
    <ScrollPage>
      <EmptyState icon="cloud-check-outline" title={t("empty.title")} message={t("empty.message")}>
        {lastSyncedAt ? (
          <Text variant="secondary" color="muted">
            {t("lastSynced", { time: formatClockTime(lastSyncedAt, currentTime) })}
          </Text>
        ) : null}
      </EmptyState>
    </ScrollPage>
  );
}
