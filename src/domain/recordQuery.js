// Hermes has no JIT, so the per-record keys are derived once and cached by object identity.
// The store replaces a record's object whenever that record changes.
import { RECORD_KINDS, RECORD_STATUSES, TRIAGE_CATEGORIES } from "./enums";
import { memoizeByIdentity } from "./memoizeByIdentity";

/** A filter with no selected value matches every record. */
export const EMPTY_FILTERS = { status: [], triage: [], kind: [], destinationFacilityId: [] };

// ASCII punctuation, combining accents, and typographic dashes and quotes.
const IGNORED_CHARACTER_PATTERN = /[!-/:-@[-`{-~\u0300-\u036f\u2010-\u2027]/g;

// Letters that Unicode normalization does not decompose into a base letter and an accent.
const BASE_LETTERS = { æ: "ae", đ: "d", ı: "i", ł: "l", ø: "o", œ: "oe", ß: "ss" };
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join("")}]`, "g");

const getSortEntry = memoizeByIdentity((record) => ({
  record,
  priority: TRIAGE_CATEGORIES.indexOf(record.triage),
  updatedAtMs: Date.parse(record.updatedAt),
}));

const getSearchKey = memoizeByIdentity(({ tagNumber, duplicateTagNumber, firstName, lastName }) =>
  normalizeSearchText([tagNumber ?? duplicateTagNumber, firstName, lastName].join(" ")),
);

/** Returns the iterable `records` as an array, by triage priority and then most recently updated first. */
export function sortRecords(records) {
  return Array.from(records, getSortEntry)
    .sort(compareSortEntries)
    .map((entry) => entry.record);
}

/** Returns the records whose tag or name contains every word of `searchText`, in any order. */
export function searchRecords(records, searchText) {
  const terms = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  return terms.reduce(
    (matches, term) => matches.filter((record) => getSearchKey(record).includes(term)),
    records,
  );
}

/** Returns the records that have one of the selected values in each field of `filters`. */
export function filterRecords(records, filters) {
  return Object.entries(filters)
    .filter(([, values]) => values.length > 0)
    .reduce(
      (matches, [field, values]) => matches.filter((record) => values.includes(record[field])),
      records,
    );
}

/** Returns the values that each filter can select. The facilities are the destinations of `records`. */
export function getFilterOptions(records) {
  const facilityIds = new Set(records.map((record) => record.destinationFacilityId));
  facilityIds.delete(null);
  return {
    status: RECORD_STATUSES,
    triage: TRIAGE_CATEGORIES,
    kind: RECORD_KINDS,
    destinationFacilityId: [...facilityIds],
  };
}

export function toggleFilterValue(filters, field, value) {
  const values = filters[field];
  return {
    ...filters,
    [field]: values.includes(value) ? values.filter((selected) => selected !== value) : [...values, value],
  };
}

export function countRecordsByTriage(records) {
  const countByTriage = Object.fromEntries(TRIAGE_CATEGORIES.map((triage) => [triage, 0]));
  for (const record of records) {
    countByTriage[record.triage] += 1;
  }
  return countByTriage;
}

/** The id breaks ties, so that the order does not depend on the order of download. */
function compareSortEntries(first, second) {
  return (
    first.priority - second.priority ||
    second.updatedAtMs - first.updatedAtMs ||
    (first.record.id < second.record.id ? -1 : 1)
  );
}

function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(IGNORED_CHARACTER_PATTERN, "")
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]);
}
