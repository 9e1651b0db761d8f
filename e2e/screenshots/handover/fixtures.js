import { randomUUID } from "node:crypto";

import { openApiSession } from "../../../dev/launcher/apiSession.mjs";
import { SERVER_URL } from "../../support/environment.js";
import { test as base } from "../../support/fixtures.js";
import { openIncident } from "../../support/screens.js";
import { openLoginPopup, submitLoginForm } from "../../support/signIn.js";
import { createOrganisation, FACILITY_NAME } from "./organisation.js";

const INCIDENT_NAME = "Interstate 35 northbound multi-vehicle collision";
const PATIENT_FIELDS = {
  kind: "patient",
  triage: "immediate",
  firstName: "Maria Guadalupe",
  lastName: "Hernández-Villanueva",
  sex: "f",
  dob: "1959-03-14",
  chiefComplaint: "Facial droop and slurred speech after a prolonged extrication",
};
const TRANSPORT_STATUSES = ["awaiting_transport", "in_transport", "arrived"];

// An inbox spans incidents, so each test has its own organisation.
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
  accounts: async ({}, provide) => {
    await provide(createOrganisation());
  },

  api: async ({ accounts }, provide) => {
    await provide(await openApiSession({ serverUrl: SERVER_URL, account: accounts.supervisor }));
  },

  receiverApi: async ({ accounts }, provide) => {
    await provide(await openApiSession({ serverUrl: SERVER_URL, account: accounts.receiver }));
  },

  /** The id of a facility other than the receiver's. */
  otherFacilityId: async ({ api }, provide) => {
    await provide((await api.listFacilities()).find(({ name }) => name !== FACILITY_NAME).id);
  },

  incident: async ({ api }, provide) => {
    await provide(await api.createIncident({ name: INCIDENT_NAME }));
  },

  /** `createPatient(tagNumber, fields)` creates a patient with a long name and a positive stroke assessment. */
  createPatient: async ({ api, incident }, provide) => {
    await provide(async (tagNumber, fields) => {
      const record = await api.createRecord({
        incidentId: incident.id,
        tagNumber,
        ...PATIENT_FIELDS,
        ...fields,
      });
      const assessment = await api.sendRequest("POST", `/records/${record.id}/assessments`, {
        id: randomUUID(),
        type: "stroke",
        answers: { facialDroop: 1, armDrift: 0, speech: 1 },
        onsetTime: new Date(),
        createdAt: new Date(),
      });
      return { ...record, assessments: [assessment] };
    });
  },

  /** `sendPatient(record, fields)` notifies the receiver, moves `record` to `fields.status`, and returns the notification. */
  sendPatient: async ({ api, receiverApi }, provide) => {
    const [{ id: unitId }] = await api.listUnits();

    await provide(
      async (
        { id: recordId, assessments },
        { status = "awaiting_transport", facilityId = receiverApi.profile.facilityId, ...fields } = {},
      ) => {
        const assessmentIds = assessments.map(({ id }) => id);
        const notification = await api.sendNotification({
          recordId,
          facilityId,
          unitId,
          assessmentIds,
          ...fields,
        });
        for (let index = 0; index < TRANSPORT_STATUSES.indexOf(status); index += 1) {
          const [from, to] = TRANSPORT_STATUSES.slice(index);
          await api.createStatusEvent(recordId, { from, to, facilityId, unitId });
        }
        return notification;
      },
    );
  },

  /** `openApp(role)` signs `page` in and opens `incident`. */
  openApp: async ({ page, accounts, incident }, provide) => {
    await provide(async (role) => {
      await page.goto("/");
      await submitLoginForm(await openLoginPopup(page), accounts[role], { noWaitAfter: true });
      await openIncident(page, incident.name, accounts[role].facility);
    });
  },
});
