import { Gzip, strToU8 } from "fflate";

import { yieldToEventLoop } from "~/db/batches";
import { concatBytes } from "~/storage/concatBytes";

/** A chunk takes about 15 ms on a slow processor. Each further chunk adds about 170 bytes. */
const CHUNK_BYTES = 12_000;

/** Resolves with the gzipped JSON of `value`, yielding between chunks. */
export async function gzipJson(value) {
  let remainingBytes = strToU8(JSON.stringify(value));
  const parts = [];
  const stream = new Gzip((part) => parts.push(part));
  while (remainingBytes.length > CHUNK_BYTES) {
    await yieldToEventLoop();
    stream.push(remainingBytes.subarray(0, CHUNK_BYTES));
    // Without a flush, fflate buffers the chunks and compresses them all in the last push.
    stream.flush();
    remainingBytes = remainingBytes.subarray(CHUNK_BYTES);
  }
  stream.push(remainingBytes, true);
  return concatBytes(...parts);
}
