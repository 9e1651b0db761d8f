import { findPhotoItem } from "../handlers/photo";
import { getOwnerItems } from "../outbox/items";

/** Deletes the image files that the local store no longer refers to. */
export function createImageCleaner({ localStore, photoFiles }) {
  async function deleteImages(keys) {
    for (const key of keys) {
      if (!isImageUnsent(localStore, key)) await photoFiles.deleteImage(key);
    }
  }

  return {
    async deleteOrphanedImages(recordIds) {
      const keys = (await photoFiles.listKeys()).filter((key) => recordIds.includes(key.recordId));
      const viewsById = await localStore.getViewsById([...new Set(keys.map((key) => key.recordId))]);
      const isInView = (key) => viewsById.get(key.recordId)?.photos.some(({ id }) => id === key.photoId);
      await deleteImages(keys.filter((key) => !isInView(key)));
    },

    /** Needs no open database. */
    deleteSyncedImages: async () => deleteImages(await photoFiles.listKeys()),
  };
}

export function isImageUnsent(localStore, { recordId, photoId }) {
  return findPhotoItem(getOwnerItems(localStore.getState(), recordId), photoId) !== undefined;
}
