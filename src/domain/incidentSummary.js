import { RECORD_STATUSES, TRIAGE_CATEGORIES } from "./enums";
import { isDischargedDuplicate } from "./status";

export const PEOPLE_KINDS = ["person", "patient"];
export const ON_SCENE_STATUSES = ["registered", "awaiting_transport"];

/** @typedef {{total: number, byTriage: Record<string, number>}} TriageCounts */

/** Counts the iterable `records` in one pass. Only `countByKind` includes pets and property. */
export function summarizeIncident(records) {
  const summary = {
    people: createCounts(),
    countsByStatus: new Map(RECORD_STATUSES.map((status) => [status, createCounts()])),
    countsByFacilityId: new Map(),
    countByKind: { pet: 0, property: 0 },
    immediateOnSceneCount: 0,
    peopleOnScene: [],
    peopleInTransport: [],
  };
  for (const record of records) {
    if (isDischargedDuplicate(record)) continue;
    if (PEOPLE_KINDS.includes(record.kind)) addPerson(summary, record);
    else summary.countByKind[record.kind] += 1;
  }
  return summary;
}

function addPerson(summary, record) {
  const { triage, status, destinationFacilityId: facilityId } = record;
  incrementCounts(summary.people, triage);
  incrementCounts(summary.countsByStatus.get(status), triage);

  if (facilityId) {
    const { countsByFacilityId } = summary;
    if (!countsByFacilityId.has(facilityId)) countsByFacilityId.set(facilityId, createCounts());
    incrementCounts(countsByFacilityId.get(facilityId), triage);
  }

  if (status === "in_transport") summary.peopleInTransport.push(record);
  if (ON_SCENE_STATUSES.includes(status)) {
    summary.peopleOnScene.push(record);
    if (triage === "immediate") summary.immediateOnSceneCount += 1;
  }
}

/** @returns {TriageCounts} */
function createCounts() {
  return { total: 0, byTriage: Object.fromEntries(TRIAGE_CATEGORIES.map((triage) => [triage, 0])) };
}

function incrementCounts(counts, triage) {
  counts.total += 1;
  counts.byTriage[triage] += 1;
}
