import { randomUUID } from "node:crypto";

import { getDemoAccount } from "./accounts.mjs";
import { requestCodeGrant } from "./login.mjs";

/** Signs `account`, or the demo account `username`, in over HTTP to arrange and inspect server data. */
export async function openApiSession({ serverUrl, username, account = getDemoAccount(username) }) {
  const accessToken = await requestAccessToken(serverUrl, account);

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

async function requestAccessToken(serverUrl, account) {
  const response = await fetch(`${serverUrl}/auth/token`, {
    method: "POST",
    body: await requestCodeGrant({ serverUrl, account }),
  });
  if (!response.ok) throw new Error(`POST /auth/token returned ${response.status}.`);
  return (await response.json()).access_token;
}
