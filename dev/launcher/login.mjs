import { createHash, randomBytes, randomUUID } from "node:crypto";

import { request } from "@playwright/test";

export const OAUTH_CLIENT = { client_id: "tagtrail", redirect_uri: "tagtrail://auth" };

/** Does over HTTP what the app's sign-in browser does, and resolves with the same result. */
export function requestAuthorizationCode({ serverUrl, account }) {
  const codeVerifier = randomBytes(32).toString("base64url");
  const query = new URLSearchParams({
    ...OAUTH_CLIENT,
    response_type: "code",
    state: randomUUID(),
    code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
    code_challenge_method: "S256",
  });
  return requestAfterLogin({ serverUrl, account, path: `/auth/authorize?${query}` }, (response) => ({
    code: new URL(response.headers().location).searchParams.get("code"),
    codeVerifier,
    redirectUri: OAUTH_CLIENT.redirect_uri,
  }));
}

/** Signs `account` in, and resolves with the body that exchanges the code at POST /auth/token. */
export async function requestCodeGrant({ serverUrl, account }) {
  const { code, codeVerifier } = await requestAuthorizationCode({ serverUrl, account });
  return new URLSearchParams({
    ...OAUTH_CLIENT,
    grant_type: "authorization_code",
    code,
    code_verifier: codeVerifier,
  });
}

/** Signs `account` in to the console and resolves with the response body of `path`. */
export function requestConsoleText({ serverUrl, account, path }) {
  return requestAfterLogin({ serverUrl, account, path }, (response) => response.text());
}

/** Submits the login form to which `path` redirects, and passes the response of `path` to `readResponse`. */
async function requestAfterLogin({ serverUrl, account: { username, password }, path }, readResponse) {
  // Unlike fetch, this client keeps the session and CSRF cookies of the login form.
  const client = await request.newContext({ baseURL: serverUrl, failOnStatusCode: true });
  try {
    const loginPage = await client.get(path);
    const [, csrfToken] = (await loginPage.text()).match(/name="csrfmiddlewaretoken" value="(\w+)"/);
    const login = await client.post(loginPage.url(), {
      form: { login: username, password, csrfmiddlewaretoken: csrfToken },
      maxRedirects: 0,
    });
    if (!login.headers().location) throw new Error(`The login page refused username "${username}".`);

    return await readResponse(await client.get(login.headers().location, { maxRedirects: 0 }));
  } finally {
    await client.dispose();
  }
}
