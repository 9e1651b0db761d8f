import { getAge } from "~/domain/dateOfBirth";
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

/** Returns the age from `dob`, as in "67 years", otherwise the estimate, or null if both are unknown. */
export function formatAge({ dob, estimatedAge }, currentTime) {
  if (!dob) return formatEstimatedAge(estimatedAge);
  const { unit, value } = getAge(dob, currentTime);
  return i18n.t(`domain:age.${unit}`, { count: value });
}

/** Returns the estimate, as in "about 40", or null if there is none. */
export function formatEstimatedAge(estimatedAge) {
  return Number.isInteger(estimatedAge) ? i18n.t("domain:age.estimated", { count: estimatedAge }) : null;
}

/** Returns the title of `owner`, the result of findOwner, or says that this device does not have it. */
export function formatOwner(owner) {
  return owner ? formatRecordTitle(owner) : i18n.t("belongings:owner.unavailable");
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
