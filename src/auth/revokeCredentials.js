import { createOAuthClient } from "~/network/createOAuthClient";
import { NetworkError } from "~/network/errors";

/**
 * Ends the device session if the server is reachable. Otherwise the session expires unused, because
 * sign-out deletes the only copy of its tokens.
 */
export async function revokeCredentials({ serverUrl, credentials }) {
  try {
    await createOAuthClient(serverUrl).revokeRefreshToken(credentials.refreshToken);
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
  }
}
