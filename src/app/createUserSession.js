import { eraseUserData } from "~/db/eraseUserData";
import { openUserDatabase } from "~/db/openUserDatabase";
import { createPhotoFiles } from "~/storage/photoFiles";
import { createAlertsStore } from "~/stores/createAlertsStore";
import { createDirectoryStore } from "~/stores/createDirectoryStore";
import { createInboxStore } from "~/stores/createInboxStore";
import { createLocationStore } from "~/stores/createLocationStore";
import { createRecordsStore } from "~/stores/createRecordsStore";
import { createSyncStore } from "~/stores/createSyncStore";
import { createHandoverCache } from "~/stores/handover/createHandoverCache";
import { createSyncCoordinator } from "~/sync/createSyncCoordinator";
import { resetAllFeeds } from "~/sync/download/feedReset";
import { createLocalStore } from "~/sync/local/createLocalStore";
import { createPhotoLibrary } from "~/sync/photos/createPhotoLibrary";

/**
 * Builds one user's database, sync and stores without using the network. `profile` replaces the cached
 * profile; with neither, `directory.user` is null. The other options are those of `createApiClient`.
 */
export async function createUserSession({ adapters, userId, profile, ...apiOptions }) {
  const { random } = adapters;
  const database = await openUserDatabase({ adapters, userId });
  const localStore = await loadLocalStore({ database, random, profile });
  const photoFiles = createPhotoFiles({ files: adapters.files, cipher: database.cipher, userId });
  const coordinator = createSyncCoordinator({ adapters, localStore, photoFiles, apiOptions });
  const photoLibrary = createPhotoLibrary({ adapters, localStore, photoFiles, coordinator });
  const location = createLocationStore({ adapters });
  const { getRecentLocation } = location.getState();
  const onError = coordinator.status.reportOutcome;
  const handoverCache = createHandoverCache({ localStore, onError });
  const inbox = createInboxStore({ localStore, handoverCache, coordinator });
  let closeResult = null;
  let isErased = false;

  async function closeSession({ erase }) {
    isErased = erase;
    coordinator.stop();
    const { unsentCount } = await database.close({ erase });
    if (erase) await photoLibrary.deleteSyncedImages();
    if (erase && unsentCount === 0) await eraseUserData({ adapters, userId });
    return { unsentCount };
  }

  return {
    userId,
    stores: {
      alerts: createAlertsStore({ localStore, handoverCache, inbox, onError }),
      directory: createDirectoryStore({ localStore, coordinator, random }),
      inbox,
      location,
      records: createRecordsStore({ localStore, coordinator, photoLibrary, getRecentLocation, random }),
      sync: createSyncStore({ localStore, coordinator }),
    },

    start: coordinator.start,
    isErased: () => isErased,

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
    if (localStore.corruptValueNames.includes("feeds")) await localStore.runTransaction(resetAllFeeds);
    return localStore;
  } catch (error) {
    await database.close({ erase: false });
    throw error;
  }
}
