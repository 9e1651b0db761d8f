// An observation is `{at, byName, triage, vitals}`: the values after a write that changed triage or vitals.
import { DEFAULT_RECORD_FIELDS } from "./recordFields";
import { areVitalsEqual, VITAL_NAMES } from "./vitals";

const READING_FIELDS = ["triage", "vitals"];

/** Separates the fields that the clinical history logs, as `reading`, from `otherFields`. */
export function splitReading(fields) {
  const entries = Object.entries(fields);
  return {
    reading: Object.fromEntries(entries.filter(([field]) => READING_FIELDS.includes(field))),
    otherFields: Object.fromEntries(entries.filter(([field]) => !READING_FIELDS.includes(field))),
  };
}

export function hasReading(fields) {
  return READING_FIELDS.some((field) => field in fields);
}

/** Returns the observations of `record` after a write of `fields`, as the server will store them. */
export function appendObservation(record, fields, { at, byName }) {
  const { triage, vitals } = { ...record, ...fields };
  const isUnchanged = triage === record.triage && areVitalsEqual(vitals, record.vitals);
  const { observations } = record;
  return isUnchanged ? observations : [...observations, { at, byName, triage, vitals }];
}

/**
 * Compares each vital of the latest reading with its last measured value in an earlier reading.
 * A vital that is equal, or was measured only once, has no entry.
 *
 * @returns {Record<string, {direction: "up" | "down", previousValue: number}>}
 */
export function getVitalTrends(observations) {
  // An observation that changed only triage repeats the vitals, and is not a new reading.
  const [latestVitals, ...earlierVitals] = observations
    .map(({ vitals }) => vitals)
    .filter((vitals, index, allVitals) => !areVitalsEqual(vitals, allVitals[index - 1]))
    .reverse();

  const trends = {};
  for (const name of VITAL_NAMES) {
    const value = latestVitals?.[name];
    const previousValue = earlierVitals.map((vitals) => vitals?.[name]).find(Number.isInteger);
    if ([value, previousValue].every(Number.isInteger) && value !== previousValue) {
      trends[name] = { direction: value > previousValue ? "up" : "down", previousValue };
    }
  }
  return trends;
}

/** Returns `observations`, oldest first, each with what it changed. */
export function getClinicalChanges(observations) {
  return observations.map((observation, index) => {
    const previous = observations[index - 1] ?? DEFAULT_RECORD_FIELDS;
    return {
      ...observation,
      previousTriage: previous.triage,
      hasTriageChanged: observation.triage !== previous.triage,
      haveVitalsChanged: !areVitalsEqual(observation.vitals, previous.vitals),
      trends: getVitalTrends(observations.slice(0, index + 1)),
    };
  });
}

/** Tells whether triage or vitals had an earlier value, which the record's own fields do not show. */
export function hasClinicalHistory(observations) {
  const changes = getClinicalChanges(observations);
  return (
    changes.filter(({ hasTriageChanged }) => hasTriageChanged).length > 1 ||
    changes.filter(({ haveVitalsChanged }) => haveVitalsChanged).length > 1
  );
}
