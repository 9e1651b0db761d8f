import { createSerialQueue } from "~/db/createSerialQueue";
import { generateId } from "~/storage/generateId";
import { PhotoMissingError } from "~/storage/photoFiles";

import { queuePhoto } from "../handlers/photo";
import { createImageCleaner, isImageUnsent } from "./createImageCleaner";

/** Keeps the encrypted image files consistent with the records and the outbox of `localStore`. */
export function createPhotoLibrary({ adapters, localStore, photoFiles, coordinator }) {
  const { api, signal, status } = coordinator;
  const cleaner = createImageCleaner({ localStore, photoFiles });
  // A file is written before its outbox item commits, and a concurrent cleanup would delete it.
  const enqueueTask = createSerialQueue();
  // Spares the commits of all other records a directory listing.
  const recordIdsWithImages = new Set();
  const downloadsByName = new Map();
  // Android runs five requests per host, so concurrent image downloads would delay every upload.
  const enqueueDownload = createSerialQueue();

  const enqueueBackgroundTask = (task) => enqueueTask(task).catch(status.reportOutcome);

  /** Removes what a process that was killed during a save has left. */
  async function recoverFiles() {
    await adapters.imageCompression.deleteTemporaryFiles();
    (await photoFiles.listKeys()).forEach((key) => recordIdsWithImages.add(key.recordId));
    await cleaner.deleteOrphanedImages([...recordIdsWithImages]);
  }

  function handleCommit({ changedViews }) {
    const recordIds = [...recordIdsWithImages].filter((id) => changedViews.has(id));
    if (recordIds.length > 0) enqueueBackgroundTask(() => cleaner.deleteOrphanedImages(recordIds));
  }

  function writeImage(key, bytes) {
    recordIdsWithImages.add(key.recordId);
    return photoFiles.writeImage(key, bytes);
  }

  async function savePhoto(recordId, { image: { bytes, width, height }, thumbnail, caption }) {
    const photo = { id: generateId(adapters.random), caption: caption.trim(), width, height };
    const fileKey = { recordId, photoId: photo.id, variant: "file" };
    const thumbnailKey = { ...fileKey, variant: "thumbnail" };
    try {
      await writeImage(fileKey, bytes);
      await writeImage(thumbnailKey, thumbnail.bytes);
      await localStore.runTransaction(async (transaction) =>
        queuePhoto(transaction, await transaction.getView(recordId), photo),
      );
    } catch (error) {
      await Promise.all([fileKey, thumbnailKey].map(photoFiles.deleteImage));
      throw error;
    }
  }

  async function downloadImage(key) {
    const bytes = await enqueueDownload(() => api.downloadPhoto(key));
    // The session can close, or the record leave the device, during the download.
    await enqueueBackgroundTask(async () => {
      if (signal.aborted) return;
      await writeImage(key, bytes);
      await cleaner.deleteOrphanedImages([key.recordId]);
    });
    return bytes;
  }

  function joinDownload(key) {
    const name = `${key.photoId}/${key.variant}`;
    if (!downloadsByName.has(name)) {
      downloadsByName.set(
        name,
        downloadImage(key).finally(() => downloadsByName.delete(name)),
      );
    }
    return downloadsByName.get(name);
  }

  enqueueBackgroundTask(recoverFiles);
  localStore.subscribe(handleCommit);

  return {
    /** Encrypts and queues a photo. `image` and `thumbnail` are results of `compressPicture`. */
    addPhoto: (recordId, photo) => enqueueTask(() => savePhoto(recordId, photo)),

    /**
     * Resolves with the JPEG bytes, which it downloads and caches if the device lacks them.
     *
     * @param {import("~/storage/photoFiles").ImageKey} key
     */
    async loadImage(key) {
      const bytes = await photoFiles.readImage(key);
      if (bytes !== null) return bytes;
      if (isImageUnsent(localStore, key)) throw new PhotoMissingError(key.photoId);
      return joinDownload(key);
    },

    deleteSyncedImages: () => enqueueTask(cleaner.deleteSyncedImages),
  };
}
