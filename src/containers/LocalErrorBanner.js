import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import useSyncStore from "~/hooks/useSyncStore";

/** Reports that a sync step could not read or write the device's database. `syncNow` clears the error. */
export default function LocalErrorBanner() {
  const { t } = useTranslation("syncQueue");
  const localError = useSyncStore((state) => state.localError);
  const syncNow = useSyncStore((state) => state.syncNow);
  if (!localError) return null;

  return (
    <Banner
      tone="error"
      icon="database-alert"
      title={t("banner.storageError")}
      message={t("banner.storageAdvice")}
      action={{ label: t("common:retry"), onPress: () => syncNow() }}
    />
  );
}
