import { strToU8 } from "fflate";

import { concatBytes } from "~/storage/concatBytes";

/**
 * Returns the axios `{data, headers}` of a form with the text `fields` and a JPEG part named "file".
 * React Native's FormData takes a file only as a URI, and its Blob cannot be built from bytes.
 */
export function encodeMultipart({ boundary, fields, jpegBytes }) {
  const getPartHeader = (name) => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const textParts = Object.entries(fields).map(
    ([name, value]) => `${getPartHeader(name)}\r\n\r\n${value}\r\n`,
  );
  const fileHeader = `${getPartHeader("file")}; filename="photo.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`;

  return {
    data: concatBytes(
      strToU8(textParts.join("") + fileHeader),
      jpegBytes,
      strToU8(`\r\n--${boundary}--\r\n`),
    ),
    headers: { "Content-Type": `multipart/form-data; boundary=${boundary}` },
  };
}
