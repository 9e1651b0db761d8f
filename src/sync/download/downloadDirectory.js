import { saveIncidentList } from "../local/incidents";
import { eraseIncidents, findUnlistedExpiredIds } from "../retention/incidentRetention";
import { storeDownload } from "./storeDownload";

/** Replaces the stored profile, incidents, facilities and units, unless `signal` aborts first. */
export async function downloadDirectory({ api, localStore, signal }) {
  const { invalidationCount, values } = localStore.getState();
  const [user, incidents, facilities, units] = await Promise.all([
    api.getProfile(),
    api.listIncidents(),
    api.listFacilities(),
    api.listUnits(),
  ]);
  const expiredIds = await findUnlistedExpiredIds({ api, localStore, listedIncidents: incidents });

  const isStored = await storeDownload({ localStore, signal, invalidationCount }, async (transaction) => {
    await transaction.saveValues({ user, facilities, units });
    await eraseIncidents(transaction, expiredIds);
    await saveIncidentList(transaction, incidents, values.incidents ?? []);
  });
  if (!isStored && !signal.aborted) await downloadDirectory({ api, localStore, signal });
}
