import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import BrandScreen from "~/containers/BrandScreen";
import useAdapters from "~/hooks/useAdapters";
import useLockStore from "~/hooks/useLockStore";

/** Appears while the user is verified, which is the only time that a new passcode can be trusted. */
export default function PasscodeWarning() {
  const { t } = useTranslation("lock", { keyPrefix: "warning" });
  const { deviceAuthentication } = useAdapters();
  const dismissWarning = useLockStore((state) => state.dismissPasscodeWarning);

  return (
    <BrandScreen title={t("title")} subtitle={t("subtitle")}>
      <Notice tone="warning" title={t("noticeTitle")} message={t("message")} />
      <Button
        icon="cog-outline"
        label={t("openSettings")}
        onPress={() => deviceAuthentication.openSettings()}
      />
      <Button variant="outlined" label={t("dismiss")} onPress={dismissWarning} />
    </BrandScreen>
  );
}
