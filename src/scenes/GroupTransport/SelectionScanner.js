import { useState } from "react";
import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import TagScanner from "~/containers/TagScanner";
import useAdapters from "~/hooks/useAdapters";
import { formatRecordName, getDisplayTag } from "~/i18n/formatRecord";
import { joinParts } from "~/i18n/joinParts";

/** Adds each scanned tag's record to `selection`, without a tap between scans. */
export default function SelectionScanner({
  selection: { allRecords, selectedIds, setRecordsSelected },
  isPaused,
}) {
  const { t } = useTranslation("groupTransport");
  const { haptics } = useAdapters();
  const [notice, setNotice] = useState(null);

  function selectTag(tagNumber) {
    const matches = allRecords.filter((record) => getDisplayTag(record) === tagNumber);
    if (matches.length !== 1) {
      const textKey = matches.length === 0 ? "scan.notFound" : "scan.ambiguous";
      haptics.signalError();
      setNotice({ tone: "warning", title: t(textKey, { tagNumber }), message: t(`${textKey}Hint`) });
      return;
    }
    const [record] = matches;
    const isRepeat = selectedIds.has(record.id);
    setRecordsSelected(matches, true);
    setNotice({
      tone: isRepeat ? "info" : "success",
      title: t(isRepeat ? "scan.alreadySelected" : "scan.added", { tagNumber }),
      message: joinParts(formatRecordName(record), t(`domain:triage.${record.triage}`)),
    });
  }

  return <TagScanner isPaused={isPaused} overlay={notice && <Notice {...notice} />} onTag={selectTag} />;
}
