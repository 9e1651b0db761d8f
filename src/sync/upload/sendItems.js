import { ApiError, createApiError, NetworkError } from "~/network/errors";
import { isSuccessStatus } from "~/network/responses";
import { PhotoMissingError } from "~/storage/photoFiles";

import { getHandler } from "../handlers";

/** The server failed a batch as a whole, which any one of its items can cause. */
export class BatchFailedError extends Error {
  constructor({ code }) {
    super(`The batch failed with code ${code}.`);
    this.name = "BatchFailedError";
  }
}

/** Sends `items` in one request, and resolves with `{item, body}` or `{item, error}` for each. */
export async function sendItems(api, items, photoFiles) {
  const [firstItem] = items;
  const { sendItem, sendBatch } = getHandler(firstItem);
  try {
    if (items.length === 1) return [{ item: firstItem, body: await sendItem(api, firstItem, photoFiles) }];

    const responses = await sendBatch(api, items);
    return items.map((item, index) => buildResult(item, responses[index]));
  } catch (error) {
    const isApiError = error instanceof ApiError;
    if (!isApiError && !(error instanceof NetworkError || error instanceof PhotoMissingError)) throw error;
    if (isApiError && items.length > 1 && error.code !== "throttled") throw new BatchFailedError(error);
    return items.map((item) => ({ item, error }));
  }
}

function buildResult(item, response) {
  return isSuccessStatus(response.status)
    ? { item, body: response.body }
    : { item, error: createApiError(response) };
}
