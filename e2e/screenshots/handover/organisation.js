import { randomUUID } from "node:crypto";

import { runServerTool } from "../../../dev/launcher/processes.mjs";
import { getServerEnvironment } from "../../../dev/launcher/server.mjs";
import { DATABASE_SUFFIX, USES_DEV_SERVERS } from "../../support/environment.js";

export const FACILITY_NAME = "Saint Bartholomew’s Regional Medical Center";
export const UNIT_NAME = "Advanced Life Support 114";
const FACILITIES = [
  { name: FACILITY_NAME, capabilities: ["stroke", "stemi", "trauma", "general"] },
  { name: "Westmoreland Community Hospital", capabilities: ["general"], diversion: true },
  { name: "Eastgate", capabilities: ["general", "trauma"] },
];
const PROFILES_BY_ROLE = {
  supervisor: { displayName: "Anastasia Featherstonehaugh" },
  transport: { displayName: "Christopher Vanderhoeven", unit: UNIT_NAME },
  receiver: { displayName: "Oluwadamilola Adeyemi-Clarke", facility: FACILITY_NAME },
};

/** Creates an organisation with long names throughout, and returns its accounts by role. */
export function createOrganisation() {
  const suffix = randomUUID().slice(0, 8);
  const organisation = { name: `Tri-County Rescue ${suffix}`, facilities: FACILITIES, units: [UNIT_NAME] };
  const password = randomUUID();
  const accounts = Object.entries(PROFILES_BY_ROLE).map(([role, profile]) => ({
    username: `${role}-${suffix}`,
    password,
    organisation: organisation.name,
    roles: [role],
    ...profile,
  }));

  runServerTool(
    "python",
    ["../dev/database/create_directory.py", JSON.stringify({ organisations: [organisation], accounts })],
    { env: getServerEnvironment({ databaseSuffix: USES_DEV_SERVERS ? "" : DATABASE_SUFFIX }) },
  );
  return Object.fromEntries(accounts.map((account) => [account.roles[0], account]));
}
