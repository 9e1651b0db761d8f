import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import useSyncStore from "~/hooks/useSyncStore";

/** Runs one upload and download round, and shows progress until it ends. */
export default function SyncNowButton(props) {
  const { t } = useTranslation("syncQueue");
  const syncNow = useSyncStore((state) => state.syncNow);
  const [isSyncing, setIsSyncing] = useState(false);

  async function handlePress() {
    setIsSyncing(true);
    await syncNow();
    setIsSyncing(false);
  }

  return (
    <Button icon="refresh" label={t("retryNow")} isLoading={isSyncing} onPress={handlePress} {...props} />
  );
}
