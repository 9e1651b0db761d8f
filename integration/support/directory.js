import { randomUUID } from "node:crypto";

export const FACILITY_EMAIL = "desk@tagtrail.example";

const ORGANISATION = {
  name: "Test County EMS",
  units: ["Medic 1", "Medic 2"],
  facilities: [{ name: "Mercy General", capabilities: ["general"], contact_email: FACILITY_EMAIL }],
};

function buildAccount(username, fields) {
  return {
    username,
    displayName: username,
    password: randomUUID(),
    organisation: ORGANISATION.name,
    ...fields,
  };
}

export const ACCOUNTS = {
  supervisor: buildAccount("supervisor", { roles: ["supervisor"] }),
  responder: buildAccount("responder", { roles: ["responder"] }),
  responder2: buildAccount("responder2", { roles: ["responder"] }),
  transport: buildAccount("transport", { roles: ["transport"], unit: "Medic 1" }),
  receiver: buildAccount("receiver", { roles: ["receiver"], facility: "Mercy General" }),
};

export const DIRECTORY = { organisations: [ORGANISATION], accounts: Object.values(ACCOUNTS) };
