import { randomUUID } from "node:crypto";

const ORGANISATION_NAME = "Harbour County EMS";
const FACILITY_NAME = "Harbour General";
const PASSWORD = randomUUID();

export const FACILITY_EMAIL = "desk@harbour.example";
export const SUPERVISOR = buildAccount("supervisor", "supervisor");
export const RECEIVER = { ...buildAccount("receiver", "receiver"), facility: FACILITY_NAME };
export const RESPONDERS = ["responder1", "responder2"].map((username) => buildAccount(username, "responder"));

export const DIRECTORY = {
  organisations: [
    {
      name: ORGANISATION_NAME,
      facilities: [{ name: FACILITY_NAME, capabilities: ["general"], contact_email: FACILITY_EMAIL }],
    },
  ],
  accounts: [SUPERVISOR, RECEIVER, ...RESPONDERS],
};

function buildAccount(username, role) {
  return {
    username,
    displayName: username,
    password: PASSWORD,
    organisation: ORGANISATION_NAME,
    roles: [role],
  };
}
