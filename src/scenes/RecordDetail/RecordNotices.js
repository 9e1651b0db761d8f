import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import ArrivalNotice from "~/containers/ArrivalNotice";
import DuplicateNotice from "~/containers/DuplicateNotice";
import useSyncStore from "~/hooks/useSyncStore";
import { formatErrorCode } from "~/i18n/formatErrorCode";
import { isItemRefused } from "~/sync/outbox/items";

export default function RecordNotices({ record }) {
  const { t } = useTranslation("recordDetail");
  const navigation = useNavigation();
  const refusedItem = useSyncStore((state) =>
    state.items.find(
      (item) => item.recordId === record.id && item.state !== "conflict" && isItemRefused(item),
    ),
  );

  return (
    <>
      {record.conflict && (
        <Notice
          tone="warning"
          icon="source-branch"
          title={t("conflict:notice.title", { name: record.conflict.server.updatedByName })}
          message={t("conflict.message")}
        >
          <Button
            isCompact
            label={t("conflict:title")}
            onPress={() => navigation.navigate("Conflict", { recordId: record.id })}
          />
        </Notice>
      )}
      {refusedItem && (
        <Notice
          tone="error"
          title={t("refused.title")}
          message={formatErrorCode(refusedItem.lastError, refusedItem.entity)}
        >
          <Button isCompact label={t("refused.action")} onPress={() => navigation.navigate("SyncQueue")} />
        </Notice>
      )}
      <ArrivalNotice record={record} />
      <DuplicateNotice record={record} />
    </>
  );
}
