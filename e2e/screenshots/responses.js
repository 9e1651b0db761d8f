import { SERVER_URL } from "../support/environment.js";
import { setAirplaneMode } from "../support/screens.js";

export const FEED_PATH = "/incidents/*/records*";

const STATUS_BY_ERROR_CODE = {
  not_authenticated: 401,
  permission_denied: 403,
  not_found: 404,
  duplicate_tag: 409,
  invalid_transition: 409,
  stale_status: 409,
  record_deleted: 410,
  server_restored: 410,
  payload_too_large: 413,
  throttled: 429,
  server_error: 500,
};

export function buildErrorResponse(code) {
  return { status: STATUS_BY_ERROR_CODE[code] ?? 400, json: { code, message: code } };
}

/** Holds the requests to `path`. The returned function fails them, and every later one. */
export async function holdRequests(page, path) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(SERVER_URL + path, (route) => failure.then(() => route.abort()));
  return failRequests;
}

/**
 * Answers each path of `responsesByPath` with its options of `route.fulfill`; a later path takes precedence.
 * The reconnection makes the app request every path again.
 */
export async function replaceResponses(page, responsesByPath) {
  await setAirplaneMode(page, true);
  for (const [path, response] of Object.entries(responsesByPath)) {
    await page.route(SERVER_URL + path, (route) => route.fulfill(response));
  }
  await setAirplaneMode(page, false);
}

/** Answers every write to `path` with the API error `code`, or with the result of `code(request)`. */
export function refuseWrites(page, path, code) {
  return page.route(SERVER_URL + path, (route, request) =>
    request.method() === "GET"
      ? route.fallback()
      : route.fulfill(buildErrorResponse(typeof code === "function" ? code(request) : code)),
  );
}
