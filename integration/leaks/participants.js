import { randomUUID } from "node:crypto";

const ORGANISATION_NAME = "Leak County EMS";
const UNIT_NAME = "Medic 1";
const FACILITY_NAME = "Mercy General";
const PASSWORD = randomUUID();

export const ORGANISATIONS = [
  {
    name: ORGANISATION_NAME,
    units: [UNIT_NAME],
    facilities: [{ name: FACILITY_NAME, capabilities: ["general"], contact_email: "desk@tagtrail.example" }],
  },
];

export const ACCOUNTS_BY_USERNAME = Object.fromEntries(
  Object.entries({
    responder: { roles: ["responder"] },
    supervisor: { roles: ["supervisor"], groups: ["reunification", "privacy_officer"] },
    crew: { roles: ["transport"], unit: UNIT_NAME },
    receiver: { roles: ["receiver"], facility: FACILITY_NAME },
    administrator: { roles: [], groups: ["administrator"] },
  }).map(([username, fields]) => [
    username,
    { ...fields, username, displayName: username, password: PASSWORD, organisation: ORGANISATION_NAME },
  ]),
);
