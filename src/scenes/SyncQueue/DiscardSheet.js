import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import ConfirmSheet from "~/components/ConfirmSheet";
import { isItemCorrupt } from "~/sync/outbox/items";

import ItemSummary from "./ItemSummary";

export default function DiscardSheet({ item, onConfirm, onCancel }) {
  const { t } = useTranslation("syncQueue", { keyPrefix: "discard" });
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t("title")}
      message={t("message", { context: isItemCorrupt(item) ? undefined : item.entity })}
      confirmLabel={t("confirm")}
      cancelLabel={t("cancel")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <Card>
        <ItemSummary item={item} />
      </Card>
    </ConfirmSheet>
  );
}
