// The form holds each input's text as typed, with one input per vital.
import { formatDateOfBirth, parseDateOfBirth, parseEstimatedAge } from "~/domain/dateOfBirth";
import { parseVital } from "~/domain/parseVital";
import { getChangedFields, getVisibleFields, pickEditableFields } from "~/domain/recordFields";
import { normalizeTagNumber } from "~/domain/tags";
import { normalizeVitals, VITAL_NAMES } from "~/domain/vitals";

export const VITAL_ROWS = [
  ["hr", "sbp", "dbp"],
  ["rr", "spo2", "gcs"],
];

/** In screen order, which is also the focus order. */
export const TEXT_INPUT_NAMES = [
  "tagNumber",
  "firstName",
  "lastName",
  "dob",
  "estimatedAge",
  ...VITAL_ROWS.flat(),
  "chiefComplaint",
  "address",
  "notes",
];

/** Returns the record field that stores the value of `inputName`. */
export function getFieldName(inputName) {
  return VITAL_NAMES.includes(inputName) ? "vitals" : inputName;
}

/** `fields` is a record, or the partial initial fields of a new one. */
export function toFormValues(fields) {
  const record = pickEditableFields(fields);
  return {
    kind: record.kind,
    // A new record has no category selected, not even "none".
    triage: fields.triage ?? null,
    tagNumber: record.tagNumber ?? "",
    firstName: record.firstName ?? "",
    lastName: record.lastName ?? "",
    dob: formatDateOfBirth(record.dob),
    estimatedAge: String(record.estimatedAge ?? ""),
    sex: record.sex,
    address: record.address ?? "",
    chiefComplaint: record.chiefComplaint,
    ...mapVitals((name) => String(record.vitals?.[name] ?? "")),
    notes: record.notes,
    ownerId: record.ownerId,
  };
}

export function toRecordFields(values, referenceDate) {
  return {
    kind: values.kind,
    triage: values.triage ?? "none",
    tagNumber: normalizeTagNumber(values.tagNumber),
    firstName: values.firstName.trim() || null,
    lastName: values.lastName.trim() || null,
    dob: parseDateOfBirth(values.dob, referenceDate).dob,
    estimatedAge: parseEstimatedAge(values.estimatedAge).estimatedAge,
    sex: values.sex,
    address: values.address.trim() || null,
    chiefComplaint: values.chiefComplaint.trim(),
    vitals: parseVitals(values),
    notes: values.notes.trim(),
    ownerId: values.ownerId,
  };
}

/**
 * Returns the fields of `record` that the user changed. Unedited inputs are skipped, because
 * normalizing one could change a field that the user's role may not edit.
 */
export function getEditedFields(record, values, referenceDate) {
  const initialValues = toFormValues(record);
  const fields = toRecordFields(values, referenceDate);
  const editedEntries = Object.keys(values)
    .filter((inputName) => values[inputName] !== initialValues[inputName])
    .map(getFieldName)
    .map((fieldName) => [fieldName, fields[fieldName]]);
  return getChangedFields(record, Object.fromEntries(editedEntries));
}

/** Returns the fields of the selected kind, and every other field whose input is not empty. */
export function getVisibleFormFields(values, referenceDate) {
  // An invalid dob or estimatedAge parses to null, but its text and error must stay visible.
  return getVisibleFields({
    ...toRecordFields(values, referenceDate),
    dob: values.dob.trim() || null,
    estimatedAge: values.estimatedAge.trim() || null,
  });
}

/** Text that is not a whole number becomes NaN, which fails validation. */
export function parseVitals(values) {
  return normalizeVitals(mapVitals((name) => parseVital(values[name])));
}

function mapVitals(getValue) {
  return Object.fromEntries(VITAL_NAMES.map((name) => [name, getValue(name)]));
}
