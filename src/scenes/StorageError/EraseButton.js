import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ConfirmSheet from "~/components/ConfirmSheet";

export default function EraseButton({ unsentCount, onErase }) {
  const { t } = useTranslation("storageError", { keyPrefix: "erase" });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={t("label")} variant="danger" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t("title")}
        message={t("message", { count: unsentCount })}
        confirmLabel={t("confirm")}
        onConfirm={onErase}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
