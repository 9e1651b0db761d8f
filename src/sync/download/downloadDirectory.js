import { saveIncidentList } from "../local/incidents";
import { eraseExpiredIncidents, updateRetentionPeriods } from "../retention/incidentRetention";
import { listIncidents } from "./listIncidents";
import { storeDownload } from "./storeDownload";

/** Replaces the stored profile, incidents, facilities and units, unless `signal` aborts first. */
export async function downloadDirectory({ api, localStore, signal }) {
  const { invalidationCount, values } = localStore.getState();
  // With the two polls, four concurrent requests would fill the connection pool and delay the uploads.
  const [user, incidents] = await Promise.all([api.getProfile(), listIncidents({ api, localStore, signal })]);
  const [facilities, units] = await Promise.all([api.listFacilities(), api.listUnits()]);

  const isStored = await storeDownload({ localStore, signal, invalidationCount }, async (transaction) => {
    await transaction.saveValues({ user, facilities, units });
    await updateRetentionPeriods(transaction, incidents);
    await saveIncidentList(transaction, incidents, values.incidents ?? []);
  });
  if (isStored) await eraseExpiredIncidents(localStore);
  else if (!signal.aborted) await downloadDirectory({ api, localStore, signal });
}
