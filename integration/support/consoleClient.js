import http from "node:http";
import { setTimeout as delay } from "node:timers/promises";

import { request } from "@playwright/test";

const RECONNECT_DELAY_MS = 200;

/** Reads the login form from `formServerUrl`, submits it to `serverUrl`, and resolves with a Cookie header. */
export async function signInToConsole({ serverUrl, formServerUrl = serverUrl, account }) {
  const client = await request.newContext({ failOnStatusCode: true, maxRedirects: 0 });
  try {
    const loginPage = await client.get(`${formServerUrl}/accounts/login/`);
    const [, csrfToken] = (await loginPage.text()).match(/name="csrfmiddlewaretoken" value="(\w+)"/);
    await client.post(`${serverUrl}/accounts/login/`, {
      form: { login: account.username, password: account.password, csrfmiddlewaretoken: csrfToken },
    });
    const { cookies } = await client.storageState();
    return cookies.map(({ name, value }) => `${name}=${value}`).join("; ");
  } finally {
    await client.dispose();
  }
}

/**
 * Opens the WebSocket of an incident board, and retries while the server refuses it for lack of Redis.
 * `getMessageCount` counts the messages received, of which the server sends the first on connection.
 */
export async function openBoardSocket({ serverUrl, cookie, incidentId }) {
  const url = `${serverUrl}/console/live/incidents/${incidentId}`;
  let socket;
  while (!(socket = await requestUpgrade(url, { Cookie: cookie, Origin: serverUrl }))) {
    await delay(RECONNECT_DELAY_MS);
  }

  // A server's frames are unmasked, so the messages are readable in the byte stream.
  let receivedText = "";
  socket.on("data", (chunk) => (receivedText += chunk));
  return {
    getMessageCount: () => receivedText.split('"changed"').length - 1,
    close: () => socket.destroy(),
  };
}

/** Resolves with the upgraded socket, or with null if the server refuses the handshake. */
function requestUpgrade(url, headers) {
  const handshakeHeaders = {
    Connection: "Upgrade",
    Upgrade: "websocket",
    "Sec-WebSocket-Key": Buffer.alloc(16).toString("base64"),
    "Sec-WebSocket-Version": "13",
  };
  return new Promise((resolve, reject) => {
    http
      .get(url, { agent: false, headers: { ...handshakeHeaders, ...headers } })
      .on("upgrade", (response, socket, initialBytes) => {
        socket.unshift(initialBytes);
        resolve(socket);
      })
      .on("response", (response) => {
        response.resume();
        resolve(null);
      })
      .on("error", reject);
  });
}
