import { once } from "node:events";
import { createServer } from "node:http";
import { setTimeout as delay } from "node:timers/promises";

import { createState, saveRecord } from "./state";
import { readRequest, writeResponse } from "./http";
import { routeRequest } from "./routeRequest";
import { createAuthorizationCode, createDeviceSession } from "./tokens";

const SLOW_RESPONSE_DELAY_MS = 500;

/** Starts the routes that the app's tests need, over HTTP on a free loopback port. */
export async function startInMemoryServer() {
  const state = createState();
  const requests = [];

  const server = createServer(async (incomingMessage, serverResponse) => {
    const { mode } = state;
    if (mode === "offline") return serverResponse.destroy();
    if (mode === "captivePortal") {
      return serverResponse.writeHead(200, { "Content-Type": "text/html" }).end("<h1>Guest Wi-Fi</h1>");
    }

    const request = await readRequest(incomingMessage);
    requests.push(request);
    const response = routeRequest(state, request);
    if (mode === "loseResponses") return serverResponse.destroy();
    if (mode === "slow") await delay(SLOW_RESPONSE_DELAY_MS, null, { ref: false });
    writeResponse(serverResponse, response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Each request that reached the routes, as `{method, path, query, headers, body}`. */
    requests,

    /**
     * - slow: commits at once and delays the response
     * - offline: drops the connection
     * - forbidden: answers each write with 403
     * - conflict: answers each PUT of an existing record with 409
     * - loseResponses: commits, then drops the connection
     * - captivePortal: answers everything with 200 and HTML
     *
     * @param {"normal"|"slow"|"offline"|"forbidden"|"conflict"|"loseResponses"|"captivePortal"} mode
     */
    setMode(mode) {
      state.mode = mode;
    },

    /** Adds or replaces a user, and returns the token response of a new device session. */
    addUser(profile) {
      state.users.set(profile.id, profile);
      return createDeviceSession(state, profile.id);
    },
    createAuthorizationCode: (userId) => createAuthorizationCode(state, userId),
    expireAccessTokens: () => state.sessionIdsByAccessToken.clear(),
    revokeSessions: () => state.userIdsBySessionId.clear(),

    addIncident: (incident) => addEntity(state.incidents, incident),
    addFacility: (facility) => addEntity(state.facilities, facility),
    addUnit: (unit) => addEntity(state.units, unit),
    /** Adds or replaces a record, as another device's write would. */
    addRecord: (record) => saveRecord(state, record),
    getRecord: (recordId) => state.records.get(recordId),
    getRecords: () => [...state.records.values()],

    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}

function addEntity(entitiesById, entity) {
  entitiesById.set(entity.id, entity);
  return entity;
}
