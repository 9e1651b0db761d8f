import { randomUUID } from "node:crypto";

import { buildJpegBytes } from "../fakes/createFakeImageCompression";

/** Returns the second argument of `addPhoto`. */
export function buildCapture(caption = "") {
  return {
    caption,
    image: { bytes: buildJpegBytes("full image"), width: 2048, height: 1536 },
    thumbnail: { bytes: buildJpegBytes("thumbnail image"), width: 320, height: 240 },
  };
}

export function buildPhoto({ recordId, caption = "" }) {
  const id = randomUUID();
  return {
    id,
    recordId,
    caption,
    remoteKey: `photos/${id}.jpg`,
    takenAt: "2026-03-14T21:08:00.000Z",
    takenByName: "Sam Okoye",
    width: 2048,
    height: 1536,
  };
}

export const isPhotoUpload = ({ path }) => path === "/photos";
export const isPhotoDownload = ({ path }) => path.startsWith("/photos/");
