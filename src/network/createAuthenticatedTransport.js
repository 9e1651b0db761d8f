import { createTransport } from "./createTransport";
import { SessionEndedError } from "./errors";
import { isErrorResponse } from "./responses";

/** Returns a `sendRequest` that adds the bearer token and refreshes it once after a 401. */
export function createAuthenticatedTransport({
  serverUrl,
  getAccessToken,
  refreshAccessToken,
  onSessionEnded,
}) {
  const sendRequest = createTransport(serverUrl);

  function sendWithToken(config, accessToken) {
    const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
    return sendRequest({ ...config, headers });
  }

  async function sendWithRefresh(config) {
    const accessToken = await getAccessToken();
    const response = await sendWithToken(config, accessToken);
    if (!isTokenRejected(response)) return response;

    const retryResponse = await sendWithToken(config, await refreshAccessToken(accessToken));
    if (isTokenRejected(retryResponse)) throw new SessionEndedError();
    return retryResponse;
  }

  return async function sendAuthenticatedRequest(config) {
    try {
      return await sendWithRefresh(config);
    } catch (error) {
      if (error instanceof SessionEndedError) onSessionEnded?.();
      throw error;
    }
  };
}

function isTokenRejected({ status, data }) {
  return isErrorResponse({ status, body: data }) && data.code === "not_authenticated";
}
