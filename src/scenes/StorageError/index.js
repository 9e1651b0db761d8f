import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import MessageScreen from "~/components/MessageScreen";
import useAuthStore from "~/hooks/useAuthStore";

import EraseButton from "./EraseButton";

export default function StorageError() {
  const { t } = useTranslation("storageError");
  const { storageError, unsentCount, restoreSession, eraseUnreadableData } = useAuthStore();
  const isKeyLost = storageError === "keyLost";

  return (
    <MessageScreen
      icon={isKeyLost ? "key-alert-outline" : "database-alert-outline"}
      tone="error"
      title={t(`${storageError}.title`)}
      message={t(`${storageError}.message`, { count: unsentCount })}
      footer={
        <>
          <Button icon="refresh" label={t("common:retry")} onPress={restoreSession} />
          {isKeyLost && <EraseButton unsentCount={unsentCount} onErase={eraseUnreadableData} />}
        </>
      }
    />
  );
}
