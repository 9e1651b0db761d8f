import { createHash } from "node:crypto";

import { openAuthSessionAsync } from "expo-web-browser";

import signInBrowser from "./signInBrowser";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
// In a native build, makeRedirectUri returns its `native` option.
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  makeRedirectUri: ({ native }) => native,
}));
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) => crypto.hash(algorithm, text, encoding),
  };
});

function requestAuthorizationCode() {
  return signInBrowser.requestAuthorizationCode({ serverUrl: "https://tagtrail.example" });
}

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (url) => {
    const query = new URLSearchParams({ state: new URL(url).searchParams.get("state"), ...parameters });
    return { type: "success", url: `tagtrail://auth?${query}` };
  });
}

test("opens the server's authorization route in an ephemeral browser session", async () => {
  mockRedirect({ code: "code-1" });

  await requestAuthorizationCode();

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    expect.stringContaining("https://tagtrail.example/auth/authorize?"),
    "tagtrail://auth",
    { preferEphemeralSession: true },
  );
});

test("returns the code with the verifier of the S256 challenge", async () => {
  mockRedirect({ code: "code-1" });

  const grant = await requestAuthorizationCode();

  const [url] = openAuthSessionAsync.mock.lastCall;
  expect(grant).toMatchObject({ code: "code-1", redirectUri: "tagtrail://auth" });
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    client_id: "tagtrail",
    response_type: "code",
    code_challenge_method: "S256",
    code_challenge: createHash("sha256").update(grant.codeVerifier).digest("base64url"),
  });
});

test.each(["cancel", "dismiss"])("returns null for the browser result %s", async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await requestAuthorizationCode()).toBeNull();
});

test.each([
  [{ error: "access_denied" }, "access_denied"],
  [{ code: "code-1", state: "another-request" }, "state_mismatch"],
])("rejects a redirect with %j", async (parameters, expectedMessage) => {
  mockRedirect(parameters);

  await expect(requestAuthorizationCode()).rejects.toThrow(expectedMessage);
});
