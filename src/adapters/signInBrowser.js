import { AuthRequest, makeRedirectUri } from "expo-auth-session";

const CANCELLED_RESULT_TYPES = ["cancel", "dismiss"];

const signInBrowser = {
  /** Opens the login page in the system browser. Resolves with null if the user closes it. */
  async requestAuthorizationCode({ serverUrl }) {
    const redirectUri = makeRedirectUri({ native: "tagtrail://auth", path: "auth" });
    const request = new AuthRequest({ clientId: "tagtrail", redirectUri, usePKCE: true });
    const result = await request.promptAsync(
      { authorizationEndpoint: `${serverUrl}/auth/authorize` },
      // Phones are shared, so the browser must not keep the previous user's cookies.
      { preferEphemeralSession: true },
    );

    if (CANCELLED_RESULT_TYPES.includes(result.type)) return null;
    if (result.type !== "success") {
      throw new Error(`The authorization request failed: ${result.error?.code ?? result.type}.`);
    }
    return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
  },
};

export default signInBrowser;
