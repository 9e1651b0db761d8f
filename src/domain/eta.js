import { getDueTime } from "./notifications";
import { parseWholeNumber } from "./parseWholeNumber";

export const DEFAULT_ETA_MINUTES = 10;
export const MAX_ETA_MINUTES = 1440;
const ETA_STEP_MINUTES = 5;
const MINUTE_MS = 60_000;

/** Returns the minutes in `text`, or null unless it is a whole number from 0 to MAX_ETA_MINUTES. */
export function parseEta(text) {
  return parseWholeNumber(text, MAX_ETA_MINUTES);
}

export function incrementEta(minutes) {
  return Math.min((Math.floor(minutes / ETA_STEP_MINUTES) + 1) * ETA_STEP_MINUTES, MAX_ETA_MINUTES);
}

export function decrementEta(minutes) {
  return Math.max((Math.ceil(minutes / ETA_STEP_MINUTES) - 1) * ETA_STEP_MINUTES, 0);
}

/** A record in transport keeps its due time. Before departure, the whole travel time is still ahead. */
export function getResendEta(record, notification, currentTime) {
  if (record.status !== "in_transport") return notification.etaMinutes;
  return Math.max(Math.round((getDueTime(notification) - currentTime) / MINUTE_MS), 0);
}
