import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import ScrollPage from "~/components/ScrollPage";
import useSyncStore from "~/hooks/useSyncStore";

import DestinationCards from "./DestinationCards";
import SkippedNotices from "./SkippedNotices";

/** `result` is that of runGroupAction, with its `action`. `currentRecords` are the live views of its records. */
export default function ActionResult({ result: { action, records, skipped, itemIds }, currentRecords }) {
  const { t } = useTranslation("groupTransport", { keyPrefix: "result" });
  const unsentItems = useSyncStore((state) => state.items).filter(({ id }) => itemIds.includes(id));

  function getUploadStatus() {
    const refusedCount = unsentItems.filter(({ state }) => state === "failed").length;
    if (refusedCount > 0) {
      return { tone: "error", title: t("refused", { count: refusedCount }), message: t("refusedHint") };
    }
    const title = t(action, { count: records.length });
    if (unsentItems.length === 0) return { tone: "success", title, message: t("sent") };
    return { icon: "cloud-upload-outline", title, message: t("notSent", { count: unsentItems.length }) };
  }

  return (
    <ScrollPage>
      {records.length > 0 ? <Notice {...getUploadStatus()} /> : <Notice title={t("none")} />}
      <SkippedNotices skipped={skipped} />
      <DestinationCards records={currentRecords} />
    </ScrollPage>
  );
}
