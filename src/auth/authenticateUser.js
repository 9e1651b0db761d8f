import { createApiClient } from "~/network/createApiClient";
import { createOAuthClient } from "~/network/createOAuthClient";

import { createTokenProvider } from "./createTokenProvider";
import { addRefreshTime } from "./credentials";

/** Runs the authorization code flow. Resolves with `{credentials, profile}`, or null if cancelled. */
export async function authenticateUser({ signInBrowser, serverUrl }) {
  const grant = await signInBrowser.requestAuthorizationCode({ serverUrl });
  if (grant === null) return null;

  const tokens = addRefreshTime(await createOAuthClient(serverUrl).exchangeAuthorizationCode(grant));
  const apiClient = createApiClient({ serverUrl, ...createTokenProvider({ serverUrl, tokens }) });
  const profile = await apiClient.getProfile();
  return { credentials: { userId: profile.id, ...tokens }, profile };
}
