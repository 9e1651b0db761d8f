import { randomUUID } from "node:crypto";

const PASSWORD = randomUUID();

/** Returns the organisation and the five accounts of one worker, which shares no incident with another. */
export function buildParticipants(workerIndex) {
  const name = `County ${workerIndex}`;
  const units = [`${name} Ambulance 1`, `${name} Ambulance 2`];
  const facilities = [`${name} General`, `${name} Clinic`];
  const accounts = [
    { displayName: "supervisor", roles: ["supervisor"] },
    { displayName: "responder", roles: ["responder"] },
    { displayName: "responder_transport", roles: ["responder", "transport"], unit: units[1] },
    { displayName: "transport", roles: ["transport"], unit: units[0] },
    { displayName: "receiver", roles: ["receiver"], facility: facilities[0] },
  ];
  return {
    organisation: {
      name,
      units,
      facilities: facilities.map((facility) => ({ name: facility, capabilities: ["general"] })),
    },
    accounts: accounts.map((account) => ({
      ...account,
      username: `${account.displayName}${workerIndex}`,
      password: PASSWORD,
      organisation: name,
    })),
  };
}
