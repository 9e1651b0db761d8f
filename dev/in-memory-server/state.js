export function createState() {
  return {
    mode: "normal",
    epoch: 0,
    revision: 0,
    users: new Map(),
    facilities: new Map(),
    units: new Map(),
    incidents: new Map(),
    records: new Map(),
    deletedRecords: new Map(),
    imagesByPhotoId: new Map(),
    responsesByIdempotencyKey: new Map(),
    userIdsByAuthorizationCode: new Map(),
    userIdsBySessionId: new Map(),
    sessionIdsByAccessToken: new Map(),
  };
}

/** The stored `revision` counts only the changes of the incident itself. */
export function saveIncident(state, incident) {
  const savedIncident = { ...incident, revision: (state.incidents.get(incident.id)?.revision ?? 0) + 1 };
  state.incidents.set(incident.id, savedIncident);
  return savedIncident;
}

export function saveRecord(state, record) {
  const savedRecord = { ...record, revision: ++state.revision };
  state.records.set(record.id, savedRecord);
  return savedRecord;
}

export function restoreBackup(state, records) {
  state.epoch += 1;
  state.revision = 0;
  state.records.clear();
  state.deletedRecords.clear();
  state.responsesByIdempotencyKey.clear();
  records.forEach((record) => saveRecord(state, record));
}

export function removeRecord(state, record) {
  state.records.delete(record.id);
  state.deletedRecords.set(record.id, { ...record, revision: ++state.revision });
}
