import { findOwner } from "~/domain/belongings";
import { formatDateOfBirth } from "~/domain/dateOfBirth";
import i18n from "~/i18n";
import { formatEstimatedAge, formatOwner, formatVitals } from "~/i18n/formatRecord";

/** Returns the text that users see for the `value` of an editable `field`, or "" if it has none. */
export function formatFieldValue(field, value, recordsById) {
  switch (field) {
    case "kind":
    case "sex":
    case "triage":
      return i18n.t(`domain:${field}.${value}`);
    case "dob":
      return formatDateOfBirth(value);
    case "estimatedAge":
      return formatEstimatedAge(value) ?? "";
    case "ownerId":
      return value ? formatOwner(findOwner(recordsById, value)) : "";
    case "vitals":
      return formatVitals(value)
        .filter(({ text }) => text !== null)
        .map(({ name, text }) => `${i18n.t(`domain:vitalShort.${name}`)} ${text}`)
        .join("\n");
    default:
      return value ?? "";
  }
}
