import { randomUUID } from "node:crypto";
import { gunzipSync } from "node:zlib";

/** Returns `request` with new idempotency keys, so that the server cannot recognize a repeated write. */
export function randomizeIdempotencyKeys(request) {
  if (request.url !== "/records/batch") {
    return { ...request, headers: { ...request.headers, "idempotency-key": randomUUID() } };
  }
  const { "content-encoding": encoding, ...headers } = request.headers;
  const writes = JSON.parse(encoding === "gzip" ? gunzipSync(request.body) : request.body);
  const body = Buffer.from(
    JSON.stringify(writes.map((write) => ({ ...write, idempotencyKey: randomUUID() }))),
  );
  return { ...request, headers: { ...headers, "content-length": body.length }, body };
}
