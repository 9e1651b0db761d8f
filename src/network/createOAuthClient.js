import { createTransport } from "./createTransport";
import { createMalformedResponseError, SessionEndedError } from "./errors";

const CLIENT_ID = "tagtrail";

/** The form-encoded /auth routes, which take no bearer token. */
export function createOAuthClient(serverUrl) {
  const sendRequest = createTransport(serverUrl);

  function postForm(url, fields) {
    return sendRequest({
      method: "post",
      url,
      data: { client_id: CLIENT_ID, ...fields },
      headers: { "Content-Type": "application/x-www-form-urlencoded" },
    });
  }

  async function requestTokens(grant) {
    const response = await postForm("/auth/token", grant);
    const { status, data } = response;
    if (status === 400 && data?.error === "invalid_grant") {
      throw new SessionEndedError({ isDeviceRevoked: data.error_reason === "device_revoked" });
    }
    if (status !== 200 || !data?.access_token || !data.refresh_token) {
      throw createMalformedResponseError(response);
    }
    return { accessToken: data.access_token, refreshToken: data.refresh_token };
  }

  return {
    exchangeAuthorizationCode: ({ code, codeVerifier, redirectUri }) =>
      requestTokens({
        grant_type: "authorization_code",
        code,
        code_verifier: codeVerifier,
        redirect_uri: redirectUri,
      }),

    exchangeRefreshToken: (refreshToken) =>
      requestTokens({ grant_type: "refresh_token", refresh_token: refreshToken }),

    async revokeRefreshToken(refreshToken) {
      const response = await postForm("/auth/revoke", { token: refreshToken });
      if (response.status !== 200) throw createMalformedResponseError(response);
    },
  };
}
