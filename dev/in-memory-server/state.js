export function createState() {
  return {
    mode: "normal",
    revision: 0,
    users: new Map(),
    facilities: new Map(),
    units: new Map(),
    incidents: new Map(),
    records: new Map(),
    deletedRecords: new Map(),
    responsesByIdempotencyKey: new Map(),
    userIdsByAuthorizationCode: new Map(),
    userIdsBySessionId: new Map(),
    sessionIdsByAccessToken: new Map(),
  };
}

export function saveRecord(state, record) {
  const savedRecord = { ...record, revision: ++state.revision };
  state.records.set(record.id, savedRecord);
  return savedRecord;
}

export function removeRecord(state, record) {
  state.records.delete(record.id);
  state.deletedRecords.set(record.id, { ...record, revision: ++state.revision });
}
