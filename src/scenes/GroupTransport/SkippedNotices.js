import { useTranslation } from "react-i18next";

import { groupItems } from "./groupItems";
import RecordsNotice from "./RecordsNotice";

/** One notice for each reason in `skipped`, which comes from planGroupAction. */
export default function SkippedNotices({ skipped }) {
  const { t } = useTranslation("groupTransport");
  return groupItems(skipped, ({ reason }) => reason).map(([reason, entries]) => (
    <RecordsNotice
      key={reason}
      title={t("skipped", { count: entries.length, reason: t(`skipReason.${reason}`) })}
      records={entries.map(({ record }) => record)}
    />
  ));
}
