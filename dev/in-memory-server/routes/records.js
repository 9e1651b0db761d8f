import { appendObservation } from "~/domain/clinicalHistory";
import {
  canAssignUnit,
  canCreateRecord,
  canDeleteRecord,
  canViewRecord,
  getEditableFields,
} from "~/domain/permissions";
import { DEFAULT_RECORD_FIELDS, getChangedFields } from "~/domain/recordFields";
import { normalizeTagNumber } from "~/domain/tags";
import { getInvalidVitals, normalizeVitals } from "~/domain/vitals";

import { createErrorResponse } from "../http";
import { removeRecord, saveRecord } from "../state";
import { withIdempotency } from "../withIdempotency";

const putRecord = withIdempotency(upsertRecord);

export const recordRoutes = [
  { method: "POST", path: "/records/batch", handle: putRecordBatch },
  { method: "PUT", path: "/records/{id}", handle: putRecord },
  { method: "DELETE", path: "/records/{id}", handle: withIdempotency(deleteRecord) },
  { method: "POST", path: "/records/{id}/assignment", handle: withIdempotency(assignUnit) },
];

function putRecordBatch({ state, user, body }) {
  const results = body.map(({ idempotencyKey, record }) =>
    putRecord({ state, user, idempotencyKey, id: record.id, body: record }),
  );
  return { status: 200, body: results };
}

function upsertRecord({ state, user, id, body }) {
  const invalidVitals = getInvalidVitals(body.vitals);
  if (invalidVitals.length > 0) {
    const fields = Object.fromEntries(invalidVitals.map((name) => [`vitals.${name}`, ["Out of range."]]));
    return createErrorResponse(400, "validation_error", { fields });
  }
  if (state.deletedRecords.has(id)) return createErrorResponse(403, "record_deleted");

  const updatedAt = body.updatedAt ?? new Date().toISOString();
  const isNew = !state.records.has(id);
  const record = isNew ? buildEmptyRecord({ user, id, body, createdAt: updatedAt }) : state.records.get(id);
  const changes = getChangedFields(record, body);
  const errorResponse =
    checkAccess(state, record, isNew ? canCreateRecord(user) : canViewRecord(user, record)) ??
    (isNew ? null : checkVersion(state, record, body.version)) ??
    checkChanges(state, user, record, changes);
  if (errorResponse) return errorResponse;

  if ("vitals" in changes) changes.vitals = normalizeVitals(changes.vitals);
  const changedRecord = { ...record, ...changes };
  const savedRecord = saveRecord(state, {
    ...changedRecord,
    tagNumber: normalizeTagNumber(changedRecord.tagNumber),
    observations: appendObservation(record, changes, { at: updatedAt, byName: user.displayName }),
    vitalsUpdatedAt: "vitals" in changes ? updatedAt : record.vitalsUpdatedAt,
    updatedByName: user.displayName,
    updatedAt,
    version: record.version + 1,
  });
  return { status: isNew ? 201 : 200, body: savedRecord };
}

function deleteRecord({ state, user, id }) {
  if (state.deletedRecords.has(id)) return { status: 204 };
  const record = state.records.get(id);
  if (!record) return createErrorResponse(404, "not_found");
  const errorResponse = checkAccess(state, record, canDeleteRecord(user, record));
  if (errorResponse) return errorResponse;

  removeRecord(state, record);
  return { status: 204 };
}

function assignUnit({ state, user, id, body: { unitId } }) {
  const errorResponse = checkRecordWrite(state, id, () => canAssignUnit(user));
  return errorResponse ?? { status: 200, body: saveRecord(state, { ...state.records.get(id), unitId }) };
}

function buildEmptyRecord({ user, id, body, createdAt }) {
  return {
    id,
    incidentId: body.incidentId,
    ...DEFAULT_RECORD_FIELDS,
    location: body.location ?? null,
    status: "registered",
    destinationFacilityId: null,
    unitId: null,
    createdBy: user.id,
    createdByName: user.displayName,
    createdAt,
    vitalsUpdatedAt: null,
    observations: [],
    assessments: [],
    photos: [],
    statusEvents: [],
    notifications: [],
    version: 0,
  };
}

// Each check returns an error response, or null if the write may proceed.

export function checkRecordWrite(state, recordId, isPermitted) {
  if (state.deletedRecords.has(recordId)) return createErrorResponse(403, "record_deleted");
  const record = state.records.get(recordId);
  return record ? checkAccess(state, record, isPermitted(record)) : createErrorResponse(404, "not_found");
}

function checkAccess(state, record, isPermitted) {
  const incident = state.incidents.get(record.incidentId);
  if (!incident) return createErrorResponse(404, "not_found");
  if (!isPermitted) return createErrorResponse(403, "permission_denied");
  return incident.status === "closed" ? createErrorResponse(403, "incident_closed") : null;
}

function checkVersion(state, record, version) {
  const isConflict = version !== record.version || state.mode === "conflict";
  return isConflict ? createErrorResponse(409, "version_conflict", { record }) : null;
}

function checkChanges(state, user, record, changes) {
  const editableFields = getEditableFields(user, record);
  if (Object.keys(changes).some((field) => !editableFields.includes(field))) {
    return createErrorResponse(403, "permission_denied");
  }
  const tagNumber = normalizeTagNumber(changes.tagNumber);
  if (tagNumber === null) return null;
  const taggedRecord = [...state.records.values()].find(
    (other) => other !== record && other.incidentId === record.incidentId && other.tagNumber === tagNumber,
  );
  return taggedRecord ? createErrorResponse(409, "duplicate_tag", { record: taggedRecord }) : null;
}
