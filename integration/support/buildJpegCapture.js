// A grey 8 × 8 image. The server decodes each upload, so it refuses the fake camera's bytes.
export const JPEG_BYTES = Uint8Array.from(
  Buffer.from(
    "/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z",
    "base64",
  ),
);

/** Returns the second argument of `addPhoto`. */
export function buildJpegCapture(caption = "") {
  const image = { bytes: JPEG_BYTES, width: 8, height: 8 };
  return { caption, image, thumbnail: image };
}
