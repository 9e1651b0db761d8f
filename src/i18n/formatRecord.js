import { getFullName } from "~/domain/recordFields";

import i18n from "./index";
import { joinParts } from "./joinParts";

export const MISSING_VITAL_TEXT = "–";

/** A possible duplicate has no tag of its own, and is listed under the tag that it collided with. */
export function getDisplayTag({ tagNumber, duplicateTagNumber }) {
  return tagNumber ?? duplicateTagNumber ?? null;
}

export function formatRecordName(record) {
  return getFullName(record) ?? i18n.t("unknown");
}

/** Returns the tag and the name, as in "T-1003 · Tom Okafor". */
export function formatRecordTitle(record) {
  return joinParts(getDisplayTag(record), formatRecordName(record));
}

/** Returns `{name, text}` for each reading, with both pressures as "bp". `text` is null if not measured. */
export function formatVitals(vitals) {
  const { hr, sbp, dbp, rr, spo2, gcs } = vitals ?? {};
  const hasPressure = [sbp, dbp].some(Number.isInteger);
  const bp = hasPressure ? `${sbp ?? MISSING_VITAL_TEXT}/${dbp ?? MISSING_VITAL_TEXT}` : null;
  return Object.entries({ hr, bp, rr, spo2, gcs }).map(([name, value]) => ({
    name,
    text: value?.toString() ?? null,
  }));
}
