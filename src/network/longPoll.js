import { isNoContentResponse } from "./responses";

/** The server holds a request for at most 25 s. */
const LONG_POLL_TIMEOUT_MS = 35_000;

/**
 * Reads what follows `cursor`. With `wait`, the server holds the request until something changes,
 * and the result is null if nothing did.
 */
export async function callLongPoll(callApi, { cursor, wait, isExpected, ...config }) {
  if (!wait) return callApi({ ...config, params: { since: cursor }, isExpected });

  const responseBody = await callApi({
    ...config,
    params: { since: cursor, wait },
    timeout: LONG_POLL_TIMEOUT_MS,
    isExpected: (body, response) => isNoContentResponse(response) || isExpected(body),
  });
  return responseBody || null;
}
