/** Returns the actions and the state of every store of `session` as one object. */
export function createDeviceDriver({ adapters, session }) {
  const { alerts, directory, inbox, records, sync } = session.stores;

  return {
    ...pickActions(alerts),
    ...pickActions(directory),
    ...pickActions(inbox),
    ...pickActions(records),
    ...pickActions(sync),
    adapters,
    session,
    getDirectory: directory.getState,
    getAlerts: () => alerts.getState().alerts,
    getInbox: inbox.getState,
    getRecordsState: records.getState,
    getSyncState: sync.getState,
    getItems: () => sync.getState().items,
    getView: (recordId) => records.getState().recordsById.get(recordId),

    editRecord(recordId, fields) {
      const { recordsById, updateRecord } = records.getState();
      return updateRecord(recordsById.get(recordId), fields);
    },
  };
}

function pickActions(store) {
  return Object.fromEntries(
    Object.entries(store.getState()).filter(([, value]) => typeof value === "function"),
  );
}
