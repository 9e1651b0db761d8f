import { getHandler, isItemVoid } from "../handlers";
import { getOwnerItems, isItemRefused } from "../outbox/items";
import { getConflict } from "../outbox/upserts";

/**
 * @typedef {import("~/network/api").components["schemas"]["Record"]} ServerRecord
 * @typedef {ServerRecord & {
 *   syncState: "synced" | "queued" | "conflict" | "local",
 *   conflict: {base: object, local: object, server: ServerRecord, readings: object[]} | null,
 *   photos: {uploadState: "pending" | "failed" | "uploaded"}[],
 * }} RecordView `syncState` is "local" if the server refused a change.
 */

// A copy that an earlier release stored lacks these fields until the server next sends it.
const RECORD_DEFAULTS = { estimatedAge: null, ownerId: null, observations: [] };
const INCIDENT_DEFAULTS = { capacities: [], arrivalReports: [] };

/**
 * Returns `storedRecord` with the record's outbox items applied.
 *
 * @returns {RecordView | null} Null if the record does not exist or its deletion is pending.
 */
export function buildRecordView(state, recordId, storedRecord) {
  const serverRecord = storedRecord && { ...RECORD_DEFAULTS, ...storedRecord };
  const items = getOwnerItems(state, recordId);
  const record = applyItems(serverRecord ? addUploadStates(serverRecord) : null, items, state.values.user);
  return record && { ...record, syncState: getSyncState(items), conflict: getConflict(items, serverRecord) };
}

/** Returns the downloaded and the locally created incidents, with their outbox items applied. */
export function buildIncidentViews(state) {
  const { incidents, user } = state.values;
  const incidentsById = new Map(
    incidents?.map((incident) => [incident.id, { ...INCIDENT_DEFAULTS, ...incident }]),
  );
  const pendingIds = state.items.filter((item) => item.recordId === null).map((item) => item.incidentId);
  return [...new Set([...pendingIds, ...incidentsById.keys()])]
    .map((id) => applyItems(incidentsById.get(id) ?? null, getOwnerItems(state, id), user))
    .filter(Boolean);
}

function addUploadStates(serverRecord) {
  const photos = serverRecord.photos.map((photo) => ({ ...photo, uploadState: "uploaded" }));
  return { ...serverRecord, photos };
}

function applyItems(serverCopy, items, user) {
  return items
    .filter((item) => !isItemVoid(item))
    .reduce((view, item) => getHandler(item).applyToView(view, item, user), serverCopy);
}

function getSyncState(items) {
  if (items.length === 0) return "synced";
  if (items.some((item) => item.state === "conflict")) return "conflict";
  return items.some(isItemRefused) ? "local" : "queued";
}
