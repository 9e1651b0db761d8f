import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import { formatFieldValue } from "~/containers/FieldChoiceForm/formatFieldValue";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatClockTime } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";

/** Lists those of the unsent `readings` that `choice` discards by keeping the server's triage or vitals. */
export default function DiscardedReadingsNotice({ readings, choice: { field, selectedSide } }) {
  const { t } = useTranslation("conflict");
  const currentTime = useCurrentTime();
  const fieldReadings = readings.filter(({ fields }) => field in fields);
  const count = fieldReadings.length;
  if (selectedSide !== "server" || count === 0) return null;

  const lines = fieldReadings.map(({ fields, updatedAt }) => {
    const valueText = formatFieldValue(field, fields[field]).replaceAll("\n", ", ");
    return joinParts(formatClockTime(updatedAt, currentTime), valueText || t("empty"));
  });

  return (
    <Notice
      tone="warning"
      title={t("discarded.title", { count })}
      message={[t("discarded.message", { count }), ...lines].join("\n")}
    />
  );
}
