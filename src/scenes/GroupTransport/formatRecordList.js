import { formatRecordName, getDisplayTag } from "~/i18n/formatRecord";

// Sorts "T-2" before "T-12".
const TAG_COLLATOR = new Intl.Collator("en", { numeric: true });

/** Lists `records` by tag, or by name if untagged, as in "T-1004, T-1009, Tom Okafor". */
export function formatRecordList(records) {
  return records
    .map((record) => getDisplayTag(record) ?? formatRecordName(record))
    .sort(TAG_COLLATOR.compare)
    .join(", ");
}
