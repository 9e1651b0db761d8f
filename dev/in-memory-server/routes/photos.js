import { canTakePhoto, canViewRecord } from "~/domain/permissions";

import { createErrorResponse } from "../http";
import { saveRecord } from "../state";
import { withIdempotency } from "../withIdempotency";
import { checkRecordWrite } from "./records";

// This server decodes no image, so each photo has this size and is its own thumbnail.
const IMAGE_SIZE = { width: 2048, height: 1536 };

export const photoRoutes = [
  { method: "POST", path: "/photos", handle: withIdempotency(createPhoto) },
  { method: "GET", path: "/photos/{id}/file", handle: getImage },
  { method: "GET", path: "/photos/{id}/thumbnail", handle: getImage },
];

function createPhoto({ state, user, body: { file, ...fields } }) {
  const errorResponse = checkRecordWrite(state, fields.recordId, () => canTakePhoto(user));
  if (errorResponse) return errorResponse;

  const record = state.records.get(fields.recordId);
  const photo = {
    ...fields,
    ...IMAGE_SIZE,
    remoteKey: `photos/${fields.id}.jpg`,
    takenByName: user.displayName,
  };
  state.imagesByPhotoId.set(photo.id, file);
  saveRecord(state, { ...record, photos: [...record.photos, photo] });
  return { status: 201, body: photo };
}

function getImage({ state, user, id }) {
  const record = [...state.records.values()].find(({ photos }) => photos.some((photo) => photo.id === id));
  const bytes = record && canViewRecord(user, record) && state.imagesByPhotoId.get(id);
  return bytes ? { status: 200, body: bytes } : createErrorResponse(404, "not_found");
}
