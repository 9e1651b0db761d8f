// These functions take a list of records, because one unit can carry several to the same facility.
import { ASSESSMENT_TYPES, getAbnormalAnswerNames, isAssessmentPositive } from "./assessments";
import { findCapacity, getExceededUsages } from "./capacity";

/**
 * @typedef {object} FacilityWarning
 * @property {"positive"|"signsPresent"|"onDiversion"|"alreadyDiverted"|"overCapacity"} type
 * @property {string} [capability] The missing capability, for "positive" and "signsPresent".
 * @property {import("./capacity").CapacityUsage} [usage] The usage after sending, for "overCapacity".
 */

const CAPABILITIES_BY_KIND = {
  patient: ["general", ...ASSESSMENT_TYPES],
  person: ["shelter"],
  pet: ["vet"],
  property: ["shelter"],
};
const URGENT_TRIAGE_CATEGORIES = ["immediate", "delayed"];

/** Returns the facilities of the participants of `incident`, the most suitable for `records` first. */
export function getFacilityChoices({ facilities, incident, records }) {
  return facilities
    .filter((facility) => incident.participantIds.includes(facility.organisationId))
    .map((facility) => ({
      facility,
      kindMismatchCount: records.filter((record) => !isSuitableForKind(facility, record)).length,
      missingCapabilityCount: getCapabilityWarnings(facility, records).length,
      hasDiverted: hasDivertedAny(facility, records),
    }))
    .sort(
      (first, second) =>
        first.kindMismatchCount - second.kindMismatchCount ||
        first.hasDiverted - second.hasDiverted ||
        first.missingCapabilityCount - second.missingCapabilityCount ||
        first.facility.diversion - second.facility.diversion ||
        first.facility.name.localeCompare(second.facility.name),
    )
    .map(({ facility }) => facility);
}

/** @returns {FacilityWarning[]} The reasons to reconsider `facility`. None of them blocks the choice. */
export function getFacilityWarnings(facility, records, capacities = []) {
  const capacity = findCapacity(capacities, facility.id);
  const exceededUsages = capacity ? getExceededUsages(capacity, records) : [];
  return [
    ...getCapabilityWarnings(facility, records),
    facility.diversion && { type: "onDiversion" },
    hasDivertedAny(facility, records) && { type: "alreadyDiverted" },
    ...exceededUsages.map((usage) => ({ type: "overCapacity", usage })),
  ].filter(Boolean);
}

// A later negative assessment does not clear a warning: transient signs need the same capability.
function getCapabilityWarnings(facility, records) {
  const abnormalAssessments = records
    .flatMap((record) => record.assessments)
    .filter((assessment) => getAbnormalAnswerNames(assessment).length > 0);
  return ASSESSMENT_TYPES.filter((type) => !facility.capabilities.includes(type)).flatMap((capability) => {
    const assessments = abnormalAssessments.filter(({ type }) => type === capability);
    if (assessments.length === 0) return [];
    return { type: assessments.some(isAssessmentPositive) ? "positive" : "signsPresent", capability };
  });
}

function isSuitableForKind(facility, record) {
  const kind = record.kind === "person" && needsMedicalCare(record) ? "patient" : record.kind;
  return CAPABILITIES_BY_KIND[kind].some((capability) => facility.capabilities.includes(capability));
}

function needsMedicalCare({ triage, assessments }) {
  return (
    URGENT_TRIAGE_CATEGORIES.includes(triage) ||
    assessments.some((assessment) => getAbnormalAnswerNames(assessment).length > 0)
  );
}

function hasDivertedAny(facility, records) {
  return records.some(
    ({ notifications }) =>
      notifications.findLast(({ facilityId }) => facilityId === facility.id)?.status === "diverted",
  );
}
