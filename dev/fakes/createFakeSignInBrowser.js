/** Behaves as if the user closed the browser, until `setAuthorizationCode` supplies a code. */
export function createFakeSignInBrowser() {
  let code = null;

  return {
    requestAuthorizationCode: async () =>
      code === null ? null : { code, codeVerifier: "verifier", redirectUri: "tagtrail://auth" },
    setAuthorizationCode(authorizationCode) {
      code = authorizationCode;
    },
  };
}
