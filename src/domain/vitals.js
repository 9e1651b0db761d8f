/** Inclusive bounds of each vital. */
export const VITAL_RANGES = {
  hr: { min: 0, max: 300 },
  rr: { min: 0, max: 80 },
  sbp: { min: 0, max: 300 },
  dbp: { min: 0, max: 200 },
  spo2: { min: 0, max: 100 },
  gcs: { min: 3, max: 15 },
};

export const VITAL_NAMES = Object.keys(VITAL_RANGES);

/** Returns the names of the invalid vitals. A null or missing vital is valid. */
export function getInvalidVitals(vitals) {
  return VITAL_NAMES.filter((name) => hasVital(vitals, name) && !isVitalValid(vitals, name));
}

/** Returns `vitals` as the server stores it: all six keys, or null if no vital has a value. */
export function normalizeVitals(vitals) {
  if (!VITAL_NAMES.some((name) => hasVital(vitals, name))) {
    return null;
  }
  return Object.fromEntries(VITAL_NAMES.map((name) => [name, vitals[name] ?? null]));
}

export function areVitalsEqual(first, second) {
  return VITAL_NAMES.every((name) => (first?.[name] ?? null) === (second?.[name] ?? null));
}

function hasVital(vitals, name) {
  return (vitals?.[name] ?? null) !== null;
}

function isVitalValid(vitals, name) {
  const value = vitals[name];
  if (name === "dbp" && hasVital(vitals, "sbp") && value >= vitals.sbp) {
    return false;
  }
  const { min, max } = VITAL_RANGES[name];
  return Number.isInteger(value) && value >= min && value <= max;
}
