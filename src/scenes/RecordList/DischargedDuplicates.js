import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import RecordRow from "~/containers/RecordRow";
import { getCountedRecords } from "~/domain/duplicates";
import { isDischargedDuplicate } from "~/domain/status";
import useRecordsStore from "~/hooks/useRecordsStore";

/** A collapsed section that keeps a discharged duplicate reachable after its survivor is retagged or deleted. */
export default function DischargedDuplicates({ onOpen }) {
  const { t } = useTranslation("recordList");
  const recordsById = useRecordsStore((state) => state.recordsById);
  const [isExpanded, setIsExpanded] = useState(false);
  const count = recordsById.size - getCountedRecords(recordsById).length;
  if (count === 0) return null;

  const records = isExpanded ? [...recordsById.values()].filter(isDischargedDuplicate) : [];
  return (
    <>
      <Button
        variant="text"
        icon={isExpanded ? "chevron-up" : "chevron-down"}
        label={t("dischargedDuplicates", { count })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {records.map((record) => (
        <RecordRow key={record.id} record={record} onPress={onOpen} />
      ))}
    </>
  );
}
