import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import MessageScreen from "~/components/MessageScreen";
import Notice from "~/components/Notice";
import SignOutButton from "~/containers/SignOutButton";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useSyncStore from "~/hooks/useSyncStore";
import useUser from "~/hooks/useUser";

export default function NoAccess() {
  const { t } = useTranslation("noAccess");
  const { displayName, organisationName } = useUser();
  const refreshDirectory = useDirectoryStore((state) => state.refreshDirectory);
  const isOffline = useSyncStore((state) => state.isOffline);
  const [checkState, setCheckState] = useState("idle");

  async function checkAccess() {
    setCheckState("pending");
    await refreshDirectory();
    setCheckState("completed");
  }

  return (
    <MessageScreen
      icon="account-lock-outline"
      title={t("title")}
      message={t("message", { displayName, organisationName })}
      footer={
        <>
          {checkState === "completed" && (
            <Notice tone={isOffline ? "warning" : "info"} message={t(isOffline ? "offline" : "unchanged")} />
          )}
          <Button
            icon="refresh"
            label={t("checkAgain")}
            isLoading={checkState === "pending"}
            onPress={checkAccess}
          />
          <SignOutButton />
        </>
      }
    />
  );
}
