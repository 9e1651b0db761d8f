import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ConfirmSheet from "~/components/ConfirmSheet";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
import useAuthStore from "~/hooks/useAuthStore";
import useSyncStore from "~/hooks/useSyncStore";

/** Asks for confirmation even with an empty outbox, because signing in again needs a connection. */
export default function SignOutButton() {
  const { t } = useTranslation("signOut");
  const signOut = useAuthStore((state) => state.signOut);
  const unsentCount = useSyncStore((state) => state.items.length);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentItems = unsentCount > 0;

  return (
    <>
      <Button icon="logout" label={t("signOut")} variant="outlined" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t("title")}
        confirmLabel={t(hasUnsentItems ? "signOutAnyway" : "signOut")}
        cancelLabel={t("cancel")}
        isDestructive={hasUnsentItems}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      >
        {hasUnsentItems && (
          <Notice
            tone="warning"
            title={t("unsentTitle", { count: unsentCount })}
            message={t("unsentMessage", { count: unsentCount })}
          />
        )}
        <Text>{t("message")}</Text>
      </ConfirmSheet>
    </>
  );
}
