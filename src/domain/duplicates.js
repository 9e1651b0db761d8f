// When two offline devices use one tag, the later record reaches the server with that tag in
// `duplicateTagNumber`. A record that is discharged as a duplicate keeps the value, which links it to the survivor.
import { memoizeByIdentity } from "./memoizeByIdentity";
import { DEFAULT_RECORD_FIELDS, pickEditableFields } from "./recordFields";
import { isDischargedDuplicate } from "./status";

const NO_TAG_FIELDS = { tagNumber: null, duplicateTagNumber: null };

/** Returns the records of `recordsById` that lists and counts include. */
export const getCountedRecords = memoizeByIdentity((recordsById) =>
  [...recordsById.values()].filter((record) => !isDischargedDuplicate(record)),
);

/** Returns a Map from each `duplicateTagNumber` to the records under that tag, its holder first. */
const groupByDuplicateTag = memoizeByIdentity((recordsById) => {
  const groups = new Map();
  recordsById.forEach((record) => {
    const tag = record.duplicateTagNumber;
    if (tag) groups.set(tag, [...(groups.get(tag) ?? []), record]);
  });
  if (groups.size > 0) recordsById.forEach((record) => groups.get(record.tagNumber)?.unshift(record));
  return groups;
});

function getRecordsSharingTag(recordsById, record) {
  const group = groupByDuplicateTag(recordsById).get(record.tagNumber ?? record.duplicateTagNumber) ?? [];
  return group.filter(({ id }) => id !== record.id);
}

/** Returns another counted record under the tag of `record`, preferably the tag's holder, or undefined. */
export function findCounterpart(recordsById, record) {
  return getRecordsSharingTag(recordsById, record).find((other) => !isDischargedDuplicate(other));
}

/** Returns the other records under the tag of `record` that were discharged as duplicates. */
export function getDischargedDuplicates(recordsById, record) {
  return getRecordsSharingTag(recordsById, record).filter(isDischargedDuplicate);
}

/** True for both records of an unresolved pair, and for a record that has yet to claim a released tag. */
export function isPossibleDuplicate(recordsById, record) {
  if (isDischargedDuplicate(record)) return false;
  return Boolean(record.duplicateTagNumber ?? findCounterpart(recordsById, record));
}

/**
 * Returns `{survivor, duplicate}` for two records of one patient, or null if neither is registered.
 * Only a registered record can be discharged on site. If both are, the tag's holder survives.
 */
export function planMerge(first, second) {
  const candidates = first.tagNumber ? [second, first] : [first, second];
  const duplicate = candidates.find(({ status }) => status === "registered");
  return duplicate ? { survivor: duplicate === first ? second : first, duplicate } : null;
}

/**
 * Presents a merge as a conflict in which `duplicate` is the local side. Its base is an empty record,
 * so a field that only one record has is preselected. `kind` has no empty value and is always a choice.
 *
 * @returns {import("./conflicts").Conflict}
 */
export function buildMergeConflict({ survivor, duplicate }) {
  return {
    base: { ...DEFAULT_RECORD_FIELDS, kind: null },
    local: { ...pickEditableFields(duplicate), ...NO_TAG_FIELDS },
    server: { ...pickEditableFields(survivor), ...NO_TAG_FIELDS },
  };
}
