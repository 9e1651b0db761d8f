// One flat form holds all three checklists, so a change of type keeps the answers. A vital is its text
// as typed, a time is a TimeValue, and any other unanswered question is null.
import moment from "moment";

import { ANSWER_NAMES_BY_TYPE, ASSESSMENT_TYPES, TRAUMA_VITALS } from "~/domain/assessments";
import { parseVital } from "~/domain/parseVital";
import { getInvalidVitals, VITAL_RANGES } from "~/domain/vitals";

/**
 * @typedef {object} TimeValue
 * @property {string | null} time An ISO timestamp, or null for "Unknown".
 * @property {number} [minutesAgo] The preset that produced `time`.
 * @property {number} enteredAtMs
 */

/** @returns {TimeValue} */
export function buildPresetTime(minutesAgo, enteredAtMs) {
  const time = moment(enteredAtMs).subtract(minutesAgo, "minutes").toISOString();
  return { time, minutesAgo, enteredAtMs };
}

export function buildDefaultValues({ vitals }, type) {
  const emptyEntries = ASSESSMENT_TYPES.flatMap(getInputNames).map((name) => [name, null]);
  const vitalEntries = TRAUMA_VITALS.map((name) => [name, String(vitals?.[name] ?? "")]);
  return { type, ...Object.fromEntries([...emptyEntries, ...vitalEntries]) };
}

export function getInputNames(type) {
  return type === "stroke" ? [...ANSWER_NAMES_BY_TYPE.stroke, "onsetTime"] : ANSWER_NAMES_BY_TYPE[type];
}

export function getEditedTypes(values, defaultValues) {
  return ASSESSMENT_TYPES.filter((type) =>
    getInputNames(type).some((name) => values[name] !== defaultValues[name]),
  );
}

export function isVitalTextValid(name, text) {
  return getInvalidVitals({ [name]: parseVital(text) }).length === 0;
}

/** Whether `text` is below the vital's range and one more digit would not exceed it, as "1" of "15". */
export function isVitalTextPartial(name, text) {
  const value = parseVital(text);
  const { min, max } = VITAL_RANGES[name];
  return value > 0 && value < min && value * 10 <= max;
}

/** Returns the `{type, answers, onsetTime}` of one checklist. An invalid vital is a missing answer. */
export function toDraft(values, type) {
  const entries = ANSWER_NAMES_BY_TYPE[type].map((name) => [name, toAnswer(name, values[name])]);
  return {
    type,
    answers: Object.fromEntries(entries.filter(([, answer]) => answer !== null)),
    onsetTime: type === "stroke" ? toTimestamp(values.onsetTime) : null,
  };
}

/** Returns the non-empty drafts of the displayed and the edited checklists. Prefilled vitals are no edit. */
export function getDraftsToSave(values, defaultValues) {
  const types = new Set([...getEditedTypes(values, defaultValues), values.type]);
  return [...types]
    .map((type) => toDraft(values, type))
    .filter(({ answers, onsetTime }) => Object.keys(answers).length > 0 || onsetTime !== null);
}

function toAnswer(name, value) {
  if (TRAUMA_VITALS.includes(name)) return isVitalTextValid(name, value) ? parseVital(value) : null;
  return name === "ecgTime" ? toTimestamp(value) : value;
}

function toTimestamp(timeValue) {
  return timeValue?.time ?? null;
}
