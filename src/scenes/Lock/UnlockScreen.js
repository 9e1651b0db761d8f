import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
import BrandScreen from "~/containers/BrandScreen";
import SignOutButton from "~/containers/SignOutButton";
import useLockStore from "~/hooks/useLockStore";
import useSyncStore from "~/hooks/useSyncStore";
import useUser from "~/hooks/useUser";

export default function UnlockScreen() {
  const { t } = useTranslation("lock");
  const { displayName } = useUser();
  const unsentCount = useSyncStore((state) => state.items.length);
  const { passcodeTrust, isUnlocking, unlockError, unlockWithDevice, unlockWithAccount } = useLockStore();
  const method = passcodeTrust === "trusted" ? "device" : "account";
  const promptMessage = t("prompt");

  // Only on mount: the system prompt changes the app state, so a prompt on each resume would loop.
  useEffect(() => {
    unlockWithDevice(promptMessage);
  }, [unlockWithDevice, promptMessage]);

  return (
    <BrandScreen title={t("title")} subtitle={t("subtitle", { displayName })}>
      {unlockError && (
        <Notice
          tone="error"
          title={t("errorTitle")}
          message={t(`${method}.${unlockError}`, { displayName })}
        />
      )}
      {!unlockError && method === "account" && (
        <Notice tone="warning" title={t(`${passcodeTrust}.title`)} message={t(`${passcodeTrust}.message`)} />
      )}
      <Button
        icon={method === "device" ? "lock-open-variant-outline" : "domain"}
        label={t(`${method}.unlock`)}
        isLoading={isUnlocking}
        onPress={method === "device" ? () => unlockWithDevice(promptMessage) : unlockWithAccount}
      />
      <SignOutButton />
      <Text variant="secondary" color="muted" align="center">
        {t("unsent", { count: unsentCount })}
      </Text>
    </BrandScreen>
  );
}
