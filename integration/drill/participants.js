import { randomUUID } from "node:crypto";

export const MERCY = "Mercy General";
export const ST_LUKES = "St. Luke’s";
export const NORTHSIDE = "Northside Community";
export const LAKESHORE = "Lakeshore Clinic";

const ORGANISATION_NAME = "Drill County EMS";
const FACILITY_NAMES = [MERCY, ST_LUKES, NORTHSIDE, LAKESHORE];
const UNIT_NAMES = [...getRange(1, 11).map((number) => `Ambulance ${number}`), "Bus"];
const PASSWORD = randomUUID();

export const ORGANISATIONS = [
  {
    name: ORGANISATION_NAME,
    units: UNIT_NAMES,
    facilities: FACILITY_NAMES.map((name) => ({ name, capabilities: ["general"] })),
  },
];

/** A crew's display name is that of its unit, and a receiver's that of its facility. */
export const ACCOUNTS = [
  { displayName: "Supervisor", roles: ["supervisor"] },
  ...getRange(1, 4).map((number) => ({ displayName: `Medic ${number}`, roles: ["responder"] })),
  ...UNIT_NAMES.map((unit) => ({ displayName: unit, roles: ["transport"], unit })),
  ...FACILITY_NAMES.map((facility) => ({ displayName: facility, roles: ["receiver"], facility })),
].map((account, index) => ({
  ...account,
  username: `${account.roles[0]}${index}`,
  password: PASSWORD,
  organisation: ORGANISATION_NAME,
}));

const PATIENT_NUMBERS_BY_TRIAGE = {
  immediate: getRange(1, 12),
  delayed: getRange(13, 28),
  minor: getRange(29, 57),
  expectant: [58],
  deceased: [59, 60],
};

/** Returns the record fields of patient `number`, from 1 to 60. */
export function buildPatient(number, overrides) {
  const [triage] = Object.entries(PATIENT_NUMBERS_BY_TRIAGE).find(([, numbers]) => numbers.includes(number));
  return {
    kind: "patient",
    tagNumber: formatTag(number),
    lastName: `Passenger ${number}`,
    triage,
    ...overrides,
  };
}

export function formatTag(number) {
  return `T-${1000 + number}`;
}

/** Returns the integers from `first` to `last`, inclusive. */
export function getRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
