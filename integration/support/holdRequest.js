import { setTimeout as delay } from "node:timers/promises";

// No response reveals that a request is held. On a slow machine this only makes the check less strict.
const OBSERVATION_PERIOD_MS = 500;

/**
 * Starts a long poll of `path` from its current cursor, and fails if the server answers without a change.
 * `readResponse` resolves with `{status, body}`; the status is 204 if no change event woke the request.
 */
export async function holdRequest({ serverUrl, api, path }) {
  const { cursor } = await api.sendRequest("GET", path);
  const pendingResponse = fetch(`${serverUrl}${path}?${new URLSearchParams({ since: cursor, wait: true })}`, {
    headers: { Authorization: `Bearer ${api.accessToken}` },
  });
  const earlyResponse = await Promise.race([pendingResponse, delay(OBSERVATION_PERIOD_MS)]);
  if (earlyResponse) throw new Error(`GET ${path} was not held: it returned ${earlyResponse.status}.`);

  return {
    async readResponse() {
      const response = await pendingResponse;
      return { status: response.status, body: response.body && (await response.json()) };
    },
  };
}
