// A capacity is a facility's total for one incident. Its load counts every person with that destination.
import { PEOPLE_KINDS } from "./incidentSummary";
import { parseWholeNumber } from "./parseWholeNumber";

/**
 * @typedef {import("~/network/api").components["schemas"]["Incident"]["capacities"][number]} Capacity
 * @typedef {{triage: string, load: number, limit: number, isExceeded: boolean}} CapacityUsage
 */

export const CAPACITY_CATEGORIES = ["immediate", "delayed", "minor"];
export const MAX_CAPACITY = 9999;

/** Returns `{immediate, delayed, minor}`, each with the result of `getValue(triage)`. */
export function mapCapacityCategories(getValue) {
  return Object.fromEntries(CAPACITY_CATEGORIES.map((triage) => [triage, getValue(triage)]));
}

/** Returns the number in `text`, or null unless it is a whole number from 0 to MAX_CAPACITY. */
export function parseCapacity(text) {
  return parseWholeNumber(text, MAX_CAPACITY);
}

/** Adds `step` to the number in `text`, within the valid range. Invalid text counts as 0. */
export function stepCapacity(text, step) {
  return Math.min(Math.max((parseCapacity(text) ?? 0) + step, 0), MAX_CAPACITY);
}

/** @returns {Capacity | undefined} */
export function findCapacity(capacities, facilityId) {
  return capacities.find((capacity) => capacity.facilityId === facilityId);
}

/** Returns `incident` with the facility's `statement`, unless it already has a later one. */
export function applyCapacityStatement(incident, statement) {
  const previous = findCapacity(incident.capacities, statement.facilityId);
  if (previous && Date.parse(previous.statedAt) > Date.parse(statement.statedAt)) return incident;

  const capacity = { ...statement, load: previous?.load ?? mapCapacityCategories(() => 0) };
  return {
    ...incident,
    capacities: [...incident.capacities.filter((other) => other !== previous), capacity],
  };
}

/** `summary` is a result of summarizeIncident. */
export function getFacilityLoad(summary, facilityId) {
  return mapCapacityCategories((triage) => summary.countsByFacilityId.get(facilityId)?.byTriage[triage] ?? 0);
}

/** Returns `capacities` with the loads of `summary`, which must cover every record of the incident. */
export function replaceLoads(capacities, summary) {
  return capacities.map((capacity) => ({ ...capacity, load: getFacilityLoad(summary, capacity.facilityId) }));
}

/** @returns {CapacityUsage[]} One entry per category. */
export function getCapacityUsages(capacity) {
  return CAPACITY_CATEGORIES.map((triage) => buildUsage(capacity, triage, 0));
}

/** @returns {CapacityUsage[]} The categories of `records`, or all if no record is in one of them. */
export function getRelevantUsages(capacity, records) {
  const usages = getCapacityUsages(capacity);
  const relevantUsages = usages.filter(({ triage }) => filterPeople(records, triage).length > 0);
  return relevantUsages.length > 0 ? relevantUsages : usages;
}

/** @returns {CapacityUsage[]} The categories of `records` that exceed `capacity` once they are sent. */
export function getExceededUsages(capacity, records) {
  return CAPACITY_CATEGORIES.flatMap((triage) => {
    const people = filterPeople(records, triage);
    // The load already includes a record that is sent to its current destination again.
    const addedCount = people.filter((record) => record.destinationFacilityId !== capacity.facilityId).length;
    const usage = buildUsage(capacity, triage, addedCount);
    return people.length > 0 && usage.isExceeded ? usage : [];
  });
}

function filterPeople(records, triage) {
  return records.filter((record) => record.triage === triage && PEOPLE_KINDS.includes(record.kind));
}

function buildUsage(capacity, triage, addedCount) {
  const load = capacity.load[triage] + addedCount;
  return { triage, load, limit: capacity[triage], isExceeded: load > capacity[triage] };
}
