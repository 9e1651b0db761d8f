import { createSerialQueue } from "~/db/createSerialQueue";

import { BULK_TIMEOUT_MS } from "../createTransport";
import { gzipJson } from "../gzipJson";
import { callLongPoll } from "../longPoll";
import { isEntityList, isErrorResponse, isNoContentResponse, isSuccessStatus } from "../responses";

/** @typedef {import("../api").components["schemas"]} Schemas */

export function createRecordCalls(callApi) {
  // Concurrent batches would each compress a chunk in the same turn of the event loop.
  const enqueueCompression = createSerialQueue();

  return {
    /** @returns {Promise<Schemas["RecordFeed"] | null>} Null if a `wait` found no change. */
    getRecordFeed: ({ incidentId, cursor, wait }) =>
      callLongPoll(callApi, {
        url: `/incidents/${incidentId}/records`,
        cursor,
        wait,
        timeout: BULK_TIMEOUT_MS,
        isExpected: (body) => isRecordFeed(body, incidentId),
      }),

    /**
     * @param {Schemas["BatchItemRequest"]} write
     * @returns {Promise<Schemas["Record"]>}
     */
    putRecord: ({ record: { id, ...fields }, idempotencyKey }) =>
      callApi({
        method: "put",
        url: `/records/${id}`,
        data: fields,
        idempotencyKey,
        isExpected: (body) => isRecord(body, id),
      }),

    /**
     * @param {Schemas["BatchItemRequest"][]} writes
     * @returns {Promise<Schemas["BatchResult"][]>}
     */
    putRecordBatch: async (writes) =>
      callApi({
        method: "post",
        url: "/records/batch",
        data: await enqueueCompression(() => gzipJson(writes)),
        // React Native on Android requires Content-Type for a binary body and removes its
        // Content-Encoding, so the server identifies gzip by the magic bytes.
        headers: { "Content-Type": "application/json", "Content-Encoding": "gzip" },
        timeout: BULK_TIMEOUT_MS,
        isExpected: (body) => isBatchResponse(body, writes),
      }),

    deleteRecord: ({ recordId, idempotencyKey }) =>
      callApi({
        method: "delete",
        url: `/records/${recordId}`,
        idempotencyKey,
        isExpected: (_body, response) => isNoContentResponse(response),
      }),

    /** @returns {Promise<Schemas["Record"]>} */
    assignUnit: ({ recordId, unitId, idempotencyKey }) =>
      callApi({
        method: "post",
        url: `/records/${recordId}/assignment`,
        data: { unitId },
        idempotencyKey,
        isExpected: (body) => isRecord(body, recordId),
      }),
  };
}

function isRecord(body, recordId) {
  return body?.id === recordId && Number.isInteger(body.revision);
}

function isRecordFeed(body, incidentId) {
  return (
    body?.incident?.id === incidentId &&
    isEntityList(body.records) &&
    Array.isArray(body.removedIds) &&
    typeof body.cursor === "string"
  );
}

function isBatchResponse(body, writes) {
  return (
    Array.isArray(body) && writes.every(({ record }, index) => isBatchResult(body[index] ?? {}, record.id))
  );
}

function isBatchResult(result, recordId) {
  return isSuccessStatus(result.status) ? isRecord(result.body, recordId) : isErrorResponse(result);
}
