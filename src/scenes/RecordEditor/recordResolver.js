import { MAX_AGE_YEARS, parseDateOfBirth, parseEstimatedAge } from "~/domain/dateOfBirth";
import { MAX_ADDRESS_LENGTH, MAX_NOTES_LENGTH, MAX_TAG_LENGTH, MAX_TEXT_LENGTH } from "~/domain/limits";
import { getInvalidVitals, VITAL_RANGES } from "~/domain/vitals";
import createFormResolver from "~/hooks/createFormResolver";

import { parseVitals } from "./formValues";

// Lengths are validated here because an input's maxLength would truncate pasted text silently.
const RECORD_SCHEMA = {
  type: "object",
  properties: {
    tagNumber: { type: "string", maxLength: MAX_TAG_LENGTH },
    firstName: { type: "string", maxLength: MAX_TEXT_LENGTH },
    lastName: { type: "string", maxLength: MAX_TEXT_LENGTH },
    address: { type: "string", maxLength: MAX_ADDRESS_LENGTH },
    chiefComplaint: { type: "string", maxLength: MAX_TEXT_LENGTH },
    notes: { type: "string", maxLength: MAX_NOTES_LENGTH },
  },
};

export const recordResolver = createFormResolver(RECORD_SCHEMA, (values, context) => ({
  ...getDateOfBirthErrors(values.dob, context),
  ...getEstimatedAgeErrors(values),
  ...getVitalErrors(parseVitals(values)),
}));

function getDateOfBirthErrors(text, { savedDobText, currentTime }) {
  // A saved dob can be out of range on another day or in another time zone. That must not block an edit.
  if (text === savedDobText) {
    return {};
  }
  const { error } = parseDateOfBirth(text, currentTime);
  return error ? { dob: { type: `dob.${error}`, params: { maxAgeYears: MAX_AGE_YEARS } } } : {};
}

function getEstimatedAgeErrors({ dob, estimatedAge }) {
  // The input is hidden while dob has text, so its error could not be corrected.
  if (dob.trim() !== "" || parseEstimatedAge(estimatedAge).isValid) {
    return {};
  }
  return { estimatedAge: { type: "estimatedAgeRange", params: { maxAgeYears: MAX_AGE_YEARS } } };
}

function getVitalErrors(vitals) {
  return Object.fromEntries(
    getInvalidVitals(vitals).map((name) => [
      name,
      { type: getVitalErrorType(name, vitals.sbp), params: { ...VITAL_RANGES[name], sbp: vitals.sbp } },
    ]),
  );
}

function getVitalErrorType(name, sbp) {
  if (name !== "dbp" || !Number.isInteger(sbp)) {
    return "vitalRange";
  }
  return sbp === 0 ? "dbpWithZeroSbp" : "dbpRange";
}
