import { SERVER_URL } from "../support/environment.js";
import { setAirplaneMode } from "../support/screens.js";

export const FEED_PATH = "/incidents/*/records*";

export function buildErrorResponse(status, code) {
  return { status, json: { code, message: code } };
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

/** Answers every POST request to `path` with an API error. */
export function refuseWrites(page, path, { status, code }) {
  return page.route(SERVER_URL + path, (route) =>
    route.request().method() === "POST" ? route.fulfill(buildErrorResponse(status, code)) : route.fallback(),
  );
}
