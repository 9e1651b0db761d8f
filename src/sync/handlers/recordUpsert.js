import { appendObservation } from "~/domain/clinicalHistory";
import { DEFAULT_RECORD_FIELDS, getChangedFields } from "~/domain/recordFields";

import { saveRecordResponse } from "../outbox/acknowledgedWrites";
import { getTriagePriority } from "../outbox/priorities";
import { queueRestoration, resolveRestorationConflict } from "../outbox/restoration";
import { getReleasedTagKeys, getTagKeys } from "../outbox/tagDependencies";
import { correctFirstUpsert, getUpserts, isCreation, RECORD_UPSERT } from "../outbox/upserts";
import { advanceVersionChain } from "../outbox/versionChain";
import { restoreHistory } from "../restore/restoreRecords";

/** @type {import(".").Handler} */
export const recordUpsertHandler = {
  ...RECORD_UPSERT,
  queue: "edits",
  getPriority: getTriagePriority,
  getRequiredKeys: (item) => getTagKeys(item, item.payload.fields.tagNumber),
  isDependant: (item, other) => isCreation(item) && other.recordId === item.recordId,

  getProvidedKeys(item) {
    if (isCreation(item)) return [item.recordId];
    const { base, fields } = item.payload;
    return "tagNumber" in fields ? getReleasedTagKeys(item, base.tagNumber) : [];
  },

  applyToView(view, item, user) {
    if (view === null && !isCreation(item)) return null;
    const { fields, updatedAt } = item.payload;
    const record = view ?? buildEmptyRecord(item, user);
    const vitalsUpdatedAt = "vitals" in getChangedFields(record, fields) ? updatedAt : record.vitalsUpdatedAt;
    const observations = appendObservation(record, fields, { at: updatedAt, byName: user.displayName });
    return {
      ...record,
      ...fields,
      updatedAt,
      updatedByName: user.displayName,
      vitalsUpdatedAt,
      observations,
    };
  },

  sendItem: (api, item) => api.putRecord(buildWrite(item)),
  sendBatch: (api, items) => api.putRecordBatch(items.map(buildWrite)),

  async storeResponse(transaction, item, record) {
    const isRecreated = !isCreation(item) && record.version === 1;
    if (isRecreated) return completeRecreatedRecord(transaction, item, record);
    await saveRecordResponse(transaction, item, record);
    await advanceVersionChain(transaction, item, record.version);
  },

  storeHiddenResult: (transaction, item) => advanceVersionChain(transaction, item, item.payload.version + 1),

  handleRefusal(transaction, item, { code, record }) {
    if (code === "version_conflict") return storeConflict(transaction, item, record);
    if (code === "duplicate_tag" && item.payload.fields.tagNumber)
      return requeueAsDuplicate(transaction, item);
    return correctFirstUpsert(transaction, item.recordId);
  },
};

function buildWrite({ id, incidentId, recordId, payload: { fields, location, version, updatedAt } }) {
  return {
    idempotencyKey: id,
    record: { location, ...fields, id: recordId, incidentId, version, updatedAt },
  };
}

function buildEmptyRecord({ recordId, incidentId, createdAt }, user) {
  return {
    ...DEFAULT_RECORD_FIELDS,
    id: recordId,
    incidentId,
    location: null,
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
    revision: 0,
  };
}

/** After a restore or a corrupt creation, the server has created the record from the edit's fields alone. */
async function completeRecreatedRecord(transaction, { payload }, serverRecord) {
  const storedRecord = await transaction.getServerRecord(serverRecord.id);
  if (storedRecord) await restoreHistory(transaction, storedRecord, serverRecord);
  await transaction.overwriteRecord(serverRecord);
  const lostRecord = { ...serverRecord, ...payload.base, ...payload.fields };
  await queueRestoration(transaction, { lostRecord, serverRecord });
}

async function storeConflict(transaction, item, serverRecord) {
  await saveRecordResponse(transaction, item, serverRecord);

  if (item.payload.isRestoration && (await resolveRestorationConflict(transaction, item, serverRecord)))
    return;
  await transaction.updateItemStatus(item, { state: "conflict" });
}

/** The record must reach the server even though another record has its tag. */
async function requeueAsDuplicate(transaction, item) {
  const { payload } = item;
  const fields = { ...payload.fields, tagNumber: null, duplicateTagNumber: payload.fields.tagNumber };
  await transaction.removeItems([item]);

  const retag = getUpserts(transaction, item.recordId).find((edit) => "tagNumber" in edit.payload.fields);
  if (retag) {
    await transaction.updateItemPayload(retag, {
      fields: { ...retag.payload.fields, duplicateTagNumber: null },
    });
  }
  await transaction.addItem({ ...item, payload: { ...payload, fields } });
}
