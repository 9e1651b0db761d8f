import { isDischargedDuplicate } from "~/domain/status";

import { buildRecordView } from "./views";

/** Returns the ids of the incident's records, those with outbox items first. */
export async function getRecordIds(state, recordRepository, incidentId) {
  const pendingIds = state.items
    .filter((item) => item.incidentId === incidentId && item.recordId !== null)
    .map((item) => item.recordId);
  return [...new Set([...pendingIds, ...(await recordRepository.getIncidentRecordIds(incidentId))])];
}

/** Returns a Map from each of `recordIds` to its view or null. */
export async function getViewsById(state, recordRepository, recordIds) {
  const recordsById = await recordRepository.getRecordsById(recordIds);
  return new Map(recordIds.map((id) => [id, buildRecordView(state, id, recordsById.get(id))]));
}

/** Queries the database and the outbox, so the result does not depend on which views are loaded. */
export async function findViewByTag(state, recordRepository, { incidentId, tagNumber }) {
  if (!tagNumber) return null;
  const storedIds = await recordRepository.findIdsByTag({ incidentId, tagNumber });
  const pendingIds = state.items
    .filter((item) => item.incidentId === incidentId && item.subject.tagNumber === tagNumber)
    .map((item) => item.recordId);
  const candidatesById = await getViewsById(state, recordRepository, [...storedIds, ...pendingIds]);
  const isTagHolder = (view) => view?.tagNumber === tagNumber && !isDischargedDuplicate(view);
  return [...candidatesById.values()].find(isTagHolder) ?? null;
}
