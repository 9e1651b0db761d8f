import { Gzip, strToU8 } from "fflate";

import { splitIntoBatches, yieldToEventLoop } from "~/db/batches";
import { concatBytes } from "~/storage/concatBytes";

/** A chunk takes about 7 ms on a slow processor. Each further chunk adds about 40 bytes. */
const CHUNK_BYTES = 6_000;
/** By default, fflate changes the hash size for the last chunk, which then matches no earlier chunk. */
const GZIP_OPTIONS = { mem: 4 };

/** Resolves with the gzipped JSON of `value`, yielding between chunks. */
export async function gzipJson(value) {
  const chunks = splitIntoBatches(strToU8(JSON.stringify(value)), CHUNK_BYTES);
  const parts = [];
  const stream = new Gzip(GZIP_OPTIONS, (part) => parts.push(part));
  for (const chunk of chunks) {
    if (chunks.length > 1) await yieldToEventLoop();
    const isLastChunk = chunk === chunks.at(-1);
    stream.push(chunk, isLastChunk);
    // Without a flush, fflate buffers the chunks and compresses them all in the last push.
    if (!isLastChunk) stream.flush();
  }
  return concatBytes(...parts);
}
