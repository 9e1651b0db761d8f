import Badge from "~/components/Badge";
import ChipGroup from "~/components/ChipGroup";
import Notice from "~/components/Notice";
import { formatRecordName, getDisplayTag } from "~/i18n/formatRecord";

// Sorts "T-2" before "T-12".
const TAG_COLLATOR = new Intl.Collator("en", { numeric: true });

/** A warning that lists `records` by tag, or by name if untagged. It renders nothing without `records`. */
export default function RecordsNotice({ title, records }) {
  if (records.length === 0) return null;

  const labels = records.map((record) => getDisplayTag(record) ?? formatRecordName(record));
  return (
    <Notice testID="records-notice" tone="warning" title={title}>
      <ChipGroup>
        {labels.sort(TAG_COLLATOR.compare).map((label, index) => (
          <Badge key={index} tone="neutral" label={label} />
        ))}
      </ChipGroup>
    </Notice>
  );
}
