import { createOAuthClient } from "~/network/createOAuthClient";

import { addRefreshTime } from "./credentials";

/**
 * Returns the `getAccessToken` and `refreshAccessToken` of an API client.
 *
 * Refresh tokens do not rotate, so a refreshed access token is kept in memory only. A refresh that
 * completes after sign-out therefore cannot write credentials back to the key store.
 */
export function createTokenProvider({ serverUrl, tokens }) {
  const oauthClient = createOAuthClient(serverUrl);
  let currentTokens = tokens;
  let pendingRefresh = null;

  async function requestAccessToken() {
    try {
      currentTokens = addRefreshTime(await oauthClient.exchangeRefreshToken(tokens.refreshToken));
      return currentTokens.accessToken;
    } finally {
      pendingRefresh = null;
    }
  }

  /** All requests that were sent with `rejectedToken` share one refresh, however late they fail. */
  async function refreshAccessToken(rejectedToken) {
    if (rejectedToken === currentTokens.accessToken) pendingRefresh ??= requestAccessToken();
    return pendingRefresh ?? currentTokens.accessToken;
  }

  async function getAccessToken() {
    const { accessToken, refreshAt } = currentTokens;
    return Date.now() < refreshAt ? accessToken : refreshAccessToken(accessToken);
  }

  return { getAccessToken, refreshAccessToken };
}
