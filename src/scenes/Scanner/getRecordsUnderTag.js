import { isDischargedDuplicate } from "~/domain/status";
import { getDisplayTag } from "~/i18n/formatRecord";

/** Returns the holders of `tagNumber` among `records`, followed by its unresolved duplicates. */
export function getRecordsUnderTag(records, tagNumber) {
  const matches = [...records].filter(
    (record) => getDisplayTag(record) === tagNumber && !isDischargedDuplicate(record),
  );
  return [...matches.filter((record) => record.tagNumber), ...matches.filter((record) => !record.tagNumber)];
}
