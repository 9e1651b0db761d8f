import { randomUUID } from "node:crypto";

import { OAUTH_CLIENT, requestCodeGrant } from "../../../dev/launcher/login.mjs";
import { JPEG_BYTES } from "../../support/buildJpegCapture";
import { ACCOUNTS } from "../../support/directory";

async function requestRefreshToken(fixture) {
  const response = await fetch(`${fixture.server.url}/auth/token`, {
    method: "POST",
    body: await requestCodeGrant({ serverUrl: fixture.server.url, account: ACCOUNTS.responder }),
  });
  return (await response.json()).refresh_token;
}

/**
 * One case per write route. `buildRequest(fixture, recordId)` returns the route's `id`, the `body` and the
 * `sender`, a supervisor by default. `expectedChanges` has the new rows per table and per audit action.
 */
export const WRITE_CASES = [
  {
    route: "POST /incidents",
    buildRequest: () => ({ body: { id: randomUUID(), name: "Marina fire", type: "mci" } }),
    expectedChanges: { incidents_incident: 1, incidents_incident_participants: 1, incident_created: 1 },
  },
  {
    route: "POST /incidents/{id}/close",
    buildRequest: ({ incidentId }) => ({ id: incidentId }),
    expectedChanges: { incident_closed: 1, revision: 1 },
  },
  {
    route: "POST /incidents/{id}/reopen",
    async buildRequest({ api, incidentId }) {
      await api.sendRequest("POST", `/incidents/${incidentId}/close`);
      return { id: incidentId };
    },
    expectedChanges: { incident_reopened: 1, revision: 1 },
  },
  {
    route: "PUT /incidents/{id}/capacity",
    buildRequest: ({ incidentId, receiverApi }) => ({
      id: incidentId,
      sender: receiverApi,
      body: { immediate: 1, delayed: 2, minor: 3 },
    }),
    expectedChanges: { incidents_facilitycapacity: 1, capacity_stated: 1, revision: 1 },
  },
  {
    route: "POST /incidents/{id}/arrival-reports",
    buildRequest: ({ incidentId, receiverApi }) => ({
      id: incidentId,
      sender: receiverApi,
      body: { id: randomUUID(), tagNumber: "T-1" },
    }),
    expectedChanges: { incidents_arrivalreport: 1, arrival_reported: 1, revision: 1 },
  },
  {
    route: "POST /arrival-reports/{id}/resolution",
    async buildRequest({ incidentId, receiverApi }) {
      const id = randomUUID();
      await receiverApi.sendRequest("POST", `/incidents/${incidentId}/arrival-reports`, {
        id,
        tagNumber: "T-1",
      });
      return { id, body: { status: "dismissed" } };
    },
    expectedChanges: { arrival_dismissed: 1, revision: 1 },
  },
  {
    route: "PUT /records/{id}",
    buildRequest: ({ incidentId }) => ({ id: randomUUID(), body: { incidentId, version: 0 } }),
    expectedChanges: { records_trackingrecord: 1, records_observation: 1, record_created: 1, revision: 1 },
  },
  {
    route: "POST /records/batch",
    buildRequest: ({ incidentId }, id) => ({
      body: [{ idempotencyKey: randomUUID(), record: { id, incidentId, version: 1, triage: "minor" } }],
    }),
    expectedChanges: { records_observation: 1, record_updated: 1, revision: 1 },
  },
  {
    route: "DELETE /records/{id}",
    buildRequest: (_fixture, id) => ({ id }),
    expectedChanges: { record_deleted: 1, revision: 1 },
  },
  {
    route: "POST /records/{id}/assignment",
    buildRequest: ({ unitIdsByName }, id) => ({ id, body: { unitId: unitIdsByName["Medic 1"] } }),
    expectedChanges: { unit_assigned: 1, revision: 1 },
  },
  {
    route: "POST /records/{id}/status-events",
    buildRequest: ({ facilityId }, id) => ({
      id,
      body: { id: randomUUID(), from: "registered", to: "awaiting_transport", facilityId },
    }),
    expectedChanges: { records_statusevent: 1, status_changed: 1, revision: 1 },
  },
  {
    route: "POST /records/{id}/assessments",
    buildRequest: (_fixture, id) => ({
      id,
      body: { id: randomUUID(), type: "stroke", answers: { speech: 1 } },
    }),
    expectedChanges: { records_assessment: 1, assessment_created: 1, revision: 1 },
  },
  {
    route: "POST /notifications",
    buildRequest: ({ facilityId }, recordId) => ({
      body: { id: randomUUID(), recordId, facilityId, etaMinutes: 10 },
    }),
    expectedChanges: { records_notification: 1, records_statusevent: 1, notification_sent: 1, revision: 1 },
  },
  {
    route: "POST /notifications/{id}/reply",
    async buildRequest({ api, facilityId, receiverApi }, recordId) {
      const { id } = await api.sendNotification({ recordId, facilityId });
      return { id, sender: receiverApi, body: { status: "confirmed" } };
    },
    expectedChanges: { notification_confirmed: 1, revision: 1 },
  },
  {
    route: "POST /photos",
    buildRequest(_fixture, recordId) {
      const body = new FormData();
      body.set("id", randomUUID());
      body.set("recordId", recordId);
      body.set("file", new Blob([JPEG_BYTES], { type: "image/jpeg" }), "photo.jpg");
      return { body };
    },
    expectedChanges: { records_photo: 1, photo_created: 1, mediaFiles: 2, revision: 1 },
  },
  {
    route: "POST /auth/token",
    buildRequest: async (fixture) => ({
      body: new URLSearchParams({
        ...OAUTH_CLIENT,
        grant_type: "refresh_token",
        refresh_token: await requestRefreshToken(fixture),
      }),
    }),
    expectedChanges: {},
  },
  {
    route: "POST /auth/revoke",
    buildRequest: async (fixture) => ({
      body: new URLSearchParams({ ...OAUTH_CLIENT, token: await requestRefreshToken(fixture) }),
    }),
    expectedChanges: { signed_out: 1 },
  },
];
