// An arrival report states that a tag arrived at a facility. It has no record id: a supervisor matches it.
import { getCountedRecords } from "./duplicates";
import { PRE_ARRIVAL_STATUSES } from "./enums";
import { getEffectiveStatusEvents } from "./status";

/** @typedef {import("~/network/api").components["schemas"]["ArrivalReport"]} ArrivalReport */

/** @returns {ArrivalReport[]} Empty if `incident` is undefined. */
export function getArrivalReports(incident) {
  return incident?.arrivalReports ?? [];
}

export function getOpenArrivalReports(incident) {
  return getArrivalReports(incident).filter(({ status }) => status === "open");
}

export function findArrivalReport(incident, reportId) {
  return getArrivalReports(incident).find(({ id }) => id === reportId);
}

/** Returns `incident` itself if it has the report, because its copy may already be resolved. */
export function addArrivalReport(incident, report) {
  if (findArrivalReport(incident, report.id)) return incident;
  return { ...incident, arrivalReports: [...getArrivalReports(incident), report] };
}

/** The first resolution of a report is final. */
export function resolveArrivalReport(incident, reportId, status) {
  const arrivalReports = getArrivalReports(incident).map((report) =>
    report.id === reportId && report.status === "open" ? { ...report, status } : report,
  );
  return { ...incident, arrivalReports };
}

export function sortByNewestReport(reports) {
  return [...reports].sort((first, second) => Date.parse(second.reportedAt) - Date.parse(first.reportedAt));
}

/** A possible duplicate has its tag in `duplicateTagNumber`, because another record holds `tagNumber`. */
export function hasTagNumber(record, tagNumber) {
  return (record.tagNumber ?? record.duplicateTagNumber) === tagNumber;
}

export function findMatchingRecords(recordsById, { tagNumber }) {
  return getCountedRecords(recordsById).filter((record) => hasTagNumber(record, tagNumber));
}

/** A record that is arrived or beyond cannot move, so it confirms only a report of its own facility. */
export function canConfirmArrival(record, { facilityId }) {
  return PRE_ARRIVAL_STATUSES.includes(record.status) || record.destinationFacilityId === facilityId;
}

/** Returns the statuses that lead from that of `record` to arrived; none if it is arrived or beyond. */
export function getStatusesToArrival({ status }) {
  const index = PRE_ARRIVAL_STATUSES.indexOf(status);
  return index === -1 ? [] : [...PRE_ARRIVAL_STATUSES.slice(index + 1), "arrived"];
}

/** Tells whether `record` has yet to arrive and is assigned to a unit that never logged its pickup. */
export function hasUnitWithoutPickup(record) {
  if (!PRE_ARRIVAL_STATUSES.includes(record.status)) return false;
  const isPickupByUnit = ({ to, unitId }) => to === "in_transport" && unitId === record.unitId;
  return record.unitId !== null && !getEffectiveStatusEvents(record).some(isPickupByUnit);
}
