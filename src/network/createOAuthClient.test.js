import { startScriptedServer } from "../../dev/fakes/startScriptedServer";
import { createOAuthClient } from "./createOAuthClient";
import { NetworkError, SessionEndedError } from "./errors";

let server;

afterEach(() => server.close());

test("exchanges an authorization code with its PKCE verifier as a form", async () => {
  server = await startScriptedServer([
    { status: 200, body: { access_token: "access", refresh_token: "refresh" } },
  ]);
  const grant = { code: "a+b/c=", codeVerifier: "verifier", redirectUri: "tagtrail://auth" };

  const tokens = await createOAuthClient(server.url).exchangeAuthorizationCode(grant);

  expect(tokens).toEqual({ accessToken: "access", refreshToken: "refresh" });
  expect(server.requests[0]).toMatchObject({
    headers: { "content-type": "application/x-www-form-urlencoded" },
    body: {
      client_id: "tagtrail",
      grant_type: "authorization_code",
      code: "a+b/c=",
      code_verifier: "verifier",
      redirect_uri: "tagtrail://auth",
    },
  });
});

test.each([
  ["invalid_grant", { status: 400, body: { error: "invalid_grant" } }, SessionEndedError],
  ["a connection reset", "reset", NetworkError],
  ["status 502", { status: 502, body: "Bad Gateway" }, NetworkError],
  ["status 429", { status: 429, body: { code: "throttled", message: "Throttled." } }, NetworkError],
  ["HTML with status 401", { status: 401, body: "<h1>Log in</h1>" }, NetworkError],
  ["HTML with status 200", { status: 200, body: "<h1>Guest Wi-Fi</h1>" }, NetworkError],
  ["a proxy's JSON error", { status: 400, body: { error: "Bad Request" } }, NetworkError],
])("classifies a refresh that gets %s", async (_description, response, expectedError) => {
  server = await startScriptedServer([response]);

  await expect(createOAuthClient(server.url).exchangeRefreshToken("refresh")).rejects.toThrow(expectedError);
});
