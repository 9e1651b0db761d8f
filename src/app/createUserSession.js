import { eraseUserData } from "~/db/eraseUserData";
import { openUserDatabase } from "~/db/openUserDatabase";
import { createDirectoryStore } from "~/stores/createDirectoryStore";
import { createRecordsStore } from "~/stores/createRecordsStore";
import { createSyncStore } from "~/stores/createSyncStore";
import { createSyncCoordinator } from "~/sync/createSyncCoordinator";
import { createLocalStore } from "~/sync/local/createLocalStore";

/**
 * Builds one user's database, sync and stores without using the network. `profile` replaces the cached
 * profile; with neither, `directory.user` is null. The other options are those of `createApiClient`.
 */
export async function createUserSession({ adapters, userId, profile, ...apiOptions }) {
  const { random } = adapters;
  const database = await openUserDatabase({ adapters, userId });
  const localStore = await loadLocalStore({ database, random, profile });
  const coordinator = createSyncCoordinator({ adapters, localStore, apiOptions });
  let closeResult = null;

  async function closeSession({ erase }) {
    coordinator.stop();
    const { unsentCount } = await database.close({ erase });
    if (erase && unsentCount === 0) await eraseUserData({ adapters, userId });
    return { unsentCount };
  }

  return {
    stores: {
      directory: createDirectoryStore({ localStore, coordinator, random }),
      records: createRecordsStore({ localStore, coordinator, random }),
      sync: createSyncStore({ localStore, coordinator }),
    },

    start: coordinator.start,

    /** Aborts every request. `erase` deletes the synced data; unsent items stay, encrypted. */
    close({ erase = false } = {}) {
      closeResult ??= closeSession({ erase });
      return closeResult;
    },
  };
}

async function loadLocalStore({ database, random, profile }) {
  try {
    const localStore = await createLocalStore({ database, random });
    if (profile) await localStore.runTransaction((transaction) => transaction.saveValues({ user: profile }));
    return localStore;
  } catch (error) {
    await database.close({ erase: false });
    throw error;
  }
}
