import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";

import { formatRecordList } from "./formatRecordList";
import { groupItems } from "./groupItems";

/** One notice for each reason in `skipped`, which comes from planGroupAction. */
export default function SkippedNotices({ skipped }) {
  const { t } = useTranslation("groupTransport");
  return groupItems(skipped, ({ reason }) => reason).map(([reason, entries]) => (
    <Notice
      key={reason}
      tone="warning"
      title={t("skipped", { count: entries.length, reason: t(`skipReason.${reason}`) })}
      message={formatRecordList(entries.map(({ record }) => record))}
    />
  ));
}
