import { areVitalsEqual } from "./vitals";

export const DEFAULT_RECORD_FIELDS = {
  kind: "patient",
  tagNumber: null,
  duplicateTagNumber: null,
  firstName: null,
  lastName: null,
  dob: null,
  estimatedAge: null,
  sex: "unknown",
  address: null,
  chiefComplaint: "",
  triage: "none",
  vitals: null,
  notes: "",
  ownerId: null,
};

/** The fields that a record's `version` covers. */
export const EDITABLE_FIELDS = Object.keys(DEFAULT_RECORD_FIELDS);

// For a pet or property, firstName holds the name or item, and chiefComplaint the description.
const EXCLUDED_FIELDS_BY_KIND = {
  person: ["ownerId"],
  patient: ["ownerId"],
  pet: ["lastName", "dob", "estimatedAge", "sex", "vitals"],
  property: ["lastName", "dob", "estimatedAge", "sex", "vitals", "triage"],
};

/** Returns every editable field of `record`, with the default value for each missing one. */
export function pickEditableFields(record) {
  return Object.fromEntries(
    EDITABLE_FIELDS.map((field) => [field, record[field] ?? DEFAULT_RECORD_FIELDS[field]]),
  );
}

/** Returns the editable fields of `after` that differ from `before`. `after` may be partial. */
export function getChangedFields(before, after) {
  const changedFields = EDITABLE_FIELDS.filter(
    (field) => after[field] !== undefined && !isFieldEqual(field, before, after),
  );
  return Object.fromEntries(changedFields.map((field) => [field, after[field]]));
}

/** Returns the names of the editable fields that apply to `kind`. */
export function getFieldsForKind(kind) {
  return EDITABLE_FIELDS.filter((field) => !EXCLUDED_FIELDS_BY_KIND[kind].includes(field));
}

/**
 * Returns the fields of `record.kind` and every other field that has a non-default value,
 * so that a change of kind never hides data.
 */
export function getVisibleFields(record) {
  const kindFields = getFieldsForKind(record.kind);
  const populatedFields = getChangedFields(DEFAULT_RECORD_FIELDS, record);
  return EDITABLE_FIELDS.filter((field) => kindFields.includes(field) || field in populatedFields);
}

/** Returns null if the record has neither name. */
export function getFullName({ firstName, lastName }) {
  return [firstName, lastName].filter(Boolean).join(" ") || null;
}

function isFieldEqual(field, first, second) {
  return field === "vitals" ? areVitalsEqual(first.vitals, second.vitals) : first[field] === second[field];
}
