import { strFromU8 } from "fflate";

import { BULK_TIMEOUT_MS } from "../createTransport";
import { encodeMultipart } from "../encodeMultipart";

/** @typedef {import("../api").components["schemas"]} Schemas */

// Half of a 400 kbit/s link, which a photo shares with the record feed and other writes.
const MIN_BYTES_PER_MS = 25;
const DOWNLOAD_TIMEOUTS_MS = { thumbnail: BULK_TIMEOUT_MS, file: 120_000 };

export function createPhotoCalls(callApi) {
  return {
    /** @returns {Promise<Schemas["Photo"]>} */
    uploadPhoto: ({ photo: { id, recordId, caption, takenAt }, jpegBytes, idempotencyKey }) =>
      callApi({
        method: "post",
        url: "/photos",
        // The key is random, so no part contains it, and constant, so a retry sends the same bytes.
        ...encodeMultipart({
          boundary: idempotencyKey,
          fields: { id, recordId, caption, takenAt },
          jpegBytes,
        }),
        idempotencyKey,
        timeout: BULK_TIMEOUT_MS + Math.ceil(jpegBytes.length / MIN_BYTES_PER_MS),
        isExpected: (body) => body?.id === id && typeof body.remoteKey === "string",
      }),

    /** @returns {Promise<Uint8Array>} */
    downloadPhoto: ({ photoId, variant }) =>
      callApi({
        url: `/photos/${photoId}/${variant}`,
        responseType: "arraybuffer",
        transformResponse: parseBinaryBody,
        timeout: DOWNLOAD_TIMEOUTS_MS[variant],
        isExpected: isCompleteJpeg,
      }),
  };
}

/** An error response is JSON, and the token refresh depends on its code. */
function parseBinaryBody(buffer, headers) {
  const bytes = new Uint8Array(buffer);
  return headers["content-type"]?.startsWith("application/json") ? JSON.parse(strFromU8(bytes)) : bytes;
}

/** Checks the start-of-image and end-of-image markers. */
function isCompleteJpeg(body) {
  return body?.[0] === 0xff && body[1] === 0xd8 && body.at(-2) === 0xff && body.at(-1) === 0xd9;
}
