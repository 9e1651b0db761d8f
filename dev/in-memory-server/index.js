import { setTimeout as delay } from "node:timers/promises";

import { readRequest, startHttpServer, writeResponse } from "./http";
import { routeRequest } from "./routeRequest";
import { createState, removeRecord, restoreBackup, saveIncident, saveRecord } from "./state";
import { createAuthorizationCode, createDeviceSession } from "./tokens";

const SLOW_RESPONSE_DELAY_MS = 500;

/** Starts the routes that the app's tests need, over HTTP on a free loopback port. */
export async function startInMemoryServer() {
  const state = createState();
  const requests = [];
  let interceptor = null;

  const server = await startHttpServer(async (incomingMessage, serverResponse) => {
    const { mode } = state;
    if (mode === "offline") return serverResponse.destroy();
    if (mode === "captivePortal") {
      return serverResponse.writeHead(200, { "Content-Type": "text/html" }).end("<h1>Guest Wi-Fi</h1>");
    }

    const request = await readRequest(incomingMessage);
    requests.push(request);
    const getResponse = () => routeRequest(state, request);
    const response = interceptor ? await interceptor(request, getResponse) : getResponse();
    if (mode === "loseResponses") return serverResponse.destroy();
    if (mode === "slow") await delay(SLOW_RESPONSE_DELAY_MS, null, { ref: false });
    writeResponse(serverResponse, response);
  });

  return {
    ...server,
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

    /** `intercept(request, getResponse)` can delay or replace each `{status, body}`; null removes it. */
    setInterceptor(intercept) {
      interceptor = intercept;
    },

    /** Adds or replaces a user, and returns the token response of a new device session. */
    addUser(profile) {
      state.users.set(profile.id, profile);
      return createDeviceSession(state, profile.id);
    },
    createAuthorizationCode: (userId) => createAuthorizationCode(state, userId),
    expireAccessTokens: () => state.sessionIdsByAccessToken.clear(),
    revokeSessions: () => state.userIdsBySessionId.clear(),

    addIncident: (incident) => saveIncident(state, incident),
    addFacility: (facility) => addEntity(state.facilities, facility),
    addUnit: (unit) => addEntity(state.units, unit),
    /** Adds or replaces a record, as another device's write would. */
    addRecord: (record) => saveRecord(state, record),
    addImage: (photoId, bytes) => state.imagesByPhotoId.set(photoId, bytes),
    removeRecord: (recordId) => removeRecord(state, state.records.get(recordId)),
    /** Keeps only `records` and starts a new epoch. Device sessions stay valid. */
    restoreBackup: (records) => restoreBackup(state, records),
    getIncident: (incidentId) => state.incidents.get(incidentId),
    getRecord: (recordId) => state.records.get(recordId),
    getRecords: () => [...state.records.values()],
  };
}

function addEntity(entitiesById, entity) {
  entitiesById.set(entity.id, entity);
  return entity;
}
