// A date of birth is a calendar string (YYYY-MM-DD). All arithmetic is in UTC, so that the
// device's time zone cannot shift it.
import moment from "moment";

// The file extension lets Node import this module without a bundler.
import { parseWholeNumber } from "./parseWholeNumber.js";

export const MAX_AGE_YEARS = 120;

const ISO_FORMAT = "YYYY-MM-DD";
const DISPLAY_FORMAT = "MM/DD/YYYY";
const MONTH_FORMATS = ["M", "MM", "MMM", "MMMM"];

// Matched against the input's digit and letter groups, joined by single spaces.
// A numeric month precedes the day, as is usual in the US.
const INPUT_PATTERNS = [
  /^(?<month>\d{1,2}|[a-z]+) (?<day>\d{1,2}) (?<year>\d{2}|\d{4})$/,
  /^(?<day>\d{1,2}) (?<month>[a-z]+) (?<year>\d{2}|\d{4})$/,
  /^(?<year>\d{4}) (?<month>\d{1,2}) (?<day>\d{1,2})$/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<month>\d{2})(?<day>\d{2})(?<year>\d{2}|\d{4})$/,
  /^(?<month>\d{2})(?<day>\d)(?<year>\d{4})$/,
  /^(?<month>\d)(?<day>\d{1,2})(?<year>\d{4})$/,
];

// Excludes accidental matches, such as the year 0230 in "02301101".
const PLAUSIBLE_YEAR_PATTERN = /^(18|19|20)/;

/**
 * Parses a typed date of birth. Blank `text` is valid and gives a null `dob`.
 *
 * @param {string} text
 * @param {Date | number | string} referenceDate The current time.
 * @returns {{dob: string | null, error: null | "invalid" | "future" | "tooOld" | "ambiguous"}}
 */
export function parseDateOfBirth(text, referenceDate) {
  if (text.trim() === "") {
    return { dob: null, error: null };
  }

  const today = getCalendarDate(referenceDate);
  const earliestDate = today.clone().subtract(MAX_AGE_YEARS, "years");
  const candidates = getCandidateDates(text, today.year());
  const datesInRange = candidates.filter((date) => date.isBetween(earliestDate, today, "day", "[]"));

  if (candidates.length === 0) {
    return { dob: null, error: "invalid" };
  }
  if (datesInRange.length === 0) {
    return { dob: null, error: candidates[0].isAfter(today) ? "future" : "tooOld" };
  }
  if (datesInRange.some((date) => !date.isSame(datesInRange[0]))) {
    return { dob: null, error: "ambiguous" };
  }
  return { dob: datesInRange[0].format(ISO_FORMAT), error: null };
}

/** Parses a typed age in whole years. Blank `text` is valid and gives a null `estimatedAge`. */
export function parseEstimatedAge(text) {
  const estimatedAge = parseWholeNumber(text, MAX_AGE_YEARS);
  return { estimatedAge, isValid: estimatedAge !== null || text.trim() === "" };
}

/** Returns `dob` as MM/DD/YYYY, or an empty string if it is null. */
export function formatDateOfBirth(dob) {
  return dob ? moment.utc(dob, ISO_FORMAT).format(DISPLAY_FORMAT) : "";
}

/**
 * Returns the age in the unit that clinicians use: days below 1 month, months below 2 years.
 *
 * @returns {{value: number, unit: "years" | "months" | "days"}}
 */
export function getAge(dob, referenceDate) {
  const today = getCalendarDate(referenceDate);
  const birthDate = moment.utc(dob, ISO_FORMAT);
  const unit = getAgeUnit(today.diff(birthDate, "months"));
  // A birth recorded in a time zone further east can be one day after `today`.
  return { value: Math.max(today.diff(birthDate, unit), 0), unit };
}

function getAgeUnit(monthCount) {
  if (monthCount >= 24) {
    return "years";
  }
  return monthCount >= 1 ? "months" : "days";
}

/** Returns the device's local date at `time`, as midnight UTC. */
function getCalendarDate(time) {
  return moment.utc(moment(time).format(ISO_FORMAT), ISO_FORMAT);
}

/** Returns every existing date that `text` can mean. */
function getCandidateDates(text, currentYear) {
  const normalizedText = (text.toLowerCase().match(/\d+|[a-z]+/g) ?? []).join(" ");

  return INPUT_PATTERNS.map((pattern) => pattern.exec(normalizedText)?.groups)
    .filter(Boolean)
    .flatMap(({ year, month, day }) =>
      expandYear(year, currentYear).map((fullYear) => createDate(fullYear, month, day)),
    )
    .filter((date) => date.isValid());
}

/** A two-digit `year` can be in the current or the previous century. */
function expandYear(year, currentYear) {
  if (year.length === 4) {
    return PLAUSIBLE_YEAR_PATTERN.test(year) ? [Number(year)] : [];
  }
  const fullYear = currentYear - (currentYear % 100) + Number(year);
  return [fullYear, fullYear - 100];
}

function createDate(year, month, day) {
  const formats = MONTH_FORMATS.map((monthFormat) => `YYYY ${monthFormat} D`);
  return moment.utc(`${year} ${month} ${Number(day)}`, formats, true);
}
