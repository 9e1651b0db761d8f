import { createTransport } from "./createTransport";
import { NetworkError, SessionEndedError } from "./errors";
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
    const accessToken = await rejectOnAbort(getAccessToken(), config.signal);
    const response = await sendWithToken(config, accessToken);
    if (!isTokenRejected(response)) return response;

    const refreshedToken = await rejectOnAbort(refreshAccessToken(accessToken), config.signal);
    const retryResponse = await sendWithToken(config, refreshedToken);
    if (isTokenRejected(retryResponse)) throw new SessionEndedError();
    return retryResponse;
  }

  return async function sendAuthenticatedRequest(config) {
    try {
      return await sendWithRefresh(config);
    } catch (error) {
      if (error instanceof SessionEndedError) onSessionEnded?.(error);
      throw error;
    }
  };
}

/** A refresh is shared, so an aborted request stops waiting for it instead of cancelling it. */
function rejectOnAbort(pendingToken, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new NetworkError("The request was aborted."));
    if (signal?.aborted) handleAbort();
    signal?.addEventListener("abort", handleAbort);
    Promise.resolve(pendingToken)
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener("abort", handleAbort));
  });
}

function isTokenRejected({ status, data }) {
  return isErrorResponse({ status, body: data }) && data.code === "not_authenticated";
}
