import axios from "axios";
import axiosRetry, { isNetworkError } from "axios-retry";

import { NetworkError } from "./errors";

const DEFAULT_TIMEOUT_MS = 10_000;
/** A full feed page or batch takes several seconds on a congested cell network. */
export const BULK_TIMEOUT_MS = 30_000;

const RETRY_DELAY_MS = 200;
const GATEWAY_ERROR_STATUSES = [502, 503, 504];

/**
 * Returns `sendRequest(axiosConfig)`, which resolves with the response whatever its status, and
 * rejects with a NetworkError if none arrived.
 */
export function createTransport(serverUrl) {
  const client = axios.create({ baseURL: serverUrl, timeout: DEFAULT_TIMEOUT_MS });
  // One retry within the original timeout covers a stale connection without delaying the offline
  // state. Writes are retried by the outbox.
  axiosRetry(client, {
    retries: 1,
    retryDelay: () => RETRY_DELAY_MS,
    retryCondition: isTransientReadError,
  });

  return async function sendRequest(config) {
    try {
      return await client.request(config);
    } catch (error) {
      if (error.response) return error.response;
      // The axios error is not attached as `cause`, because it holds the token and patient data.
      throw new NetworkError(`The request to ${config.url} failed: ${error.message}`);
    }
  };
}

function isTransientReadError(error) {
  return (
    error.config.method === "get" &&
    (isNetworkError(error) || GATEWAY_ERROR_STATUSES.includes(error.response?.status))
  );
}
