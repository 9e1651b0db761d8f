import { PhotoMissingError } from "~/storage/photoFiles";

import { getRecordReference, hasItemType, hasUploadFailed } from "../outbox/items";
import { PRIORITY } from "../outbox/priorities";

const PHOTO = { entity: "photo", op: "upsert" };

/** The caller has already written the photo's files. */
export function queuePhoto(transaction, record, { id, caption, width, height }) {
  const payload = { id, recordId: record.id, caption, width, height, takenAt: transaction.getTimestamp() };
  return transaction.addItem({ ...PHOTO, ...getRecordReference(record), payload });
}

/** Returns the outbox item that uploads `photoId`, or undefined. */
export function findPhotoItem(items, photoId) {
  return items.find((item) => hasItemType(item, PHOTO) && item.payload.id === photoId);
}

/** @type {import(".").Handler} */
export const photoHandler = {
  ...PHOTO,
  queue: "photos",
  isFileUpload: true,
  getPriority: () => PRIORITY.low,

  applyToView(record, item, user) {
    // The feed can deliver the photo before its upload is acknowledged.
    if (record === null || record.photos.some(({ id }) => id === item.payload.id)) return record;
    const photo = {
      ...item.payload,
      remoteKey: null,
      takenByName: user.displayName,
      uploadState: hasUploadFailed(item) ? "failed" : "pending",
    };
    return { ...record, photos: [...record.photos, photo] };
  },

  async sendItem(api, { id, recordId, payload: photo }, photoFiles) {
    const jpegBytes = await photoFiles.readImage({ recordId, photoId: photo.id, variant: "file" });
    if (jpegBytes === null) throw new PhotoMissingError(photo.id);
    return api.uploadPhoto({ photo, jpegBytes, idempotencyKey: id });
  },

  async storeResponse(transaction, { recordId }, photo) {
    await transaction.saveResponseChild(recordId, "photos", photo);
    // A feed page from before the upload lacks the photo, and storing it would delete the photo's files.
    transaction.invalidateDownloads();
  },
};
