import { fromByteArray } from "base64-js";

/** React Native decodes a data URI in memory, whereas it writes a remote image to a disk cache. */
export function toJpegDataUri(bytes) {
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}
