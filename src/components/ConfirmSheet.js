import { useTranslation } from "react-i18next";

import Button from "./Button";
import Sheet from "./Sheet";
import Text from "./Text";

export default function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={confirmLabel} variant={isDestructive ? "danger" : "primary"} onPress={onConfirm} />
          <Button label={cancelLabel ?? t("cancel")} variant="outlined" onPress={onCancel} />
        </>
      }
    >
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
}
