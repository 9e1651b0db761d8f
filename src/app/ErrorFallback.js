import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import MessageScreen from "~/components/MessageScreen";

export default function ErrorFallback({ resetError }) {
  const { t } = useTranslation("app");
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tone="error"
      title={t("error.title")}
      message={t("error.message")}
      footer={<Button icon="refresh" label={t("error.reload")} onPress={resetError} />}
    />
  );
}
