import { createHash, randomBytes, randomUUID } from "node:crypto";

import { request } from "@playwright/test";

import { getDemoAccount } from "./accounts.mjs";

const OAUTH_CLIENT = { client_id: "tagtrail", redirect_uri: "tagtrail://auth" };

/** Signs a demo account in over HTTP, for tests and benchmarks to arrange and inspect server data. */
export async function openApiSession({ serverUrl, username }) {
  const accessToken = await requestAccessToken(serverUrl, getDemoAccount(username));

  async function sendRequest(method, path, body) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: { Authorization: `Bearer ${accessToken}`, "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.json();
  }

  async function listRecords(incidentId, query = "") {
    const { records, cursor, hasMore } = await sendRequest("GET", `/incidents/${incidentId}/records${query}`);
    return hasMore
      ? records.concat(await listRecords(incidentId, `?since=${encodeURIComponent(cursor)}`))
      : records;
  }

  return {
    accessToken,
    profile: await sendRequest("GET", "/me"),
    sendRequest,
    listRecords,
    createIncident: (fields) =>
      sendRequest("POST", "/incidents", { id: randomUUID(), type: "mci", ...fields }),
    createRecord: (fields) => sendRequest("PUT", `/records/${randomUUID()}`, { version: 0, ...fields }),
    listFacilities: () => sendRequest("GET", "/facilities"),
    listUnits: () => sendRequest("GET", "/units"),
    sendNotification: (fields) =>
      sendRequest("POST", "/notifications", {
        id: randomUUID(),
        etaMinutes: 10,
        assessmentIds: [],
        sentAt: new Date(),
        ...fields,
      }),
    replyToNotification: (id, fields) => sendRequest("POST", `/notifications/${id}/reply`, fields),
    createStatusEvent: (recordId, fields) =>
      sendRequest("POST", `/records/${recordId}/status-events`, {
        id: randomUUID(),
        at: new Date(),
        ...fields,
      }),
  };
}

async function requestAccessToken(serverUrl, { username, password }) {
  // Unlike fetch, this client keeps the session and CSRF cookies of the login form.
  const client = await request.newContext({ baseURL: serverUrl, failOnStatusCode: true });
  const codeVerifier = randomBytes(32).toString("base64url");
  try {
    const loginPage = await client.get("/auth/authorize", {
      params: {
        ...OAUTH_CLIENT,
        response_type: "code",
        state: randomUUID(),
        code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
        code_challenge_method: "S256",
      },
    });
    const [, csrfToken] = (await loginPage.text()).match(/name="csrfmiddlewaretoken" value="(\w+)"/);
    const login = await client.post(loginPage.url(), {
      form: { login: username, password, csrfmiddlewaretoken: csrfToken },
      maxRedirects: 0,
    });
    if (!login.headers().location) throw new Error(`The login page refused username "${username}".`);

    const authorization = await client.get(login.headers().location, { maxRedirects: 0 });
    const code = new URL(authorization.headers().location).searchParams.get("code");
    const tokens = await client.post("/auth/token", {
      form: { ...OAUTH_CLIENT, grant_type: "authorization_code", code, code_verifier: codeVerifier },
    });
    return (await tokens.json()).access_token;
  } finally {
    await client.dispose();
  }
}
