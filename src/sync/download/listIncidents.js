import { downloadRecords } from "./downloadRecords";

/**
 * Resolves with the server's incidents. Storing that list drops the others, and only an incident's feed
 * tells a restore from the end of the user's access, so the feed of each unlisted one is read first.
 */
export async function listIncidents({ api, localStore, signal }) {
  const listedIncidents = await api.listIncidents();
  const listedIds = new Set(listedIncidents.map(({ id }) => id));
  const { incidents, feeds } = localStore.getState().values;

  for (const { id } of incidents ?? []) {
    if (listedIds.has(id) || !feeds[id]) continue;
    try {
      await downloadRecords({ api, localStore, incidentId: id, signal });
    } catch (error) {
      if (error.code !== "not_found") throw error;
    }
  }
  return listedIncidents;
}
