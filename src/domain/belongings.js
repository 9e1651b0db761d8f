// A belonging is a pet or property. Its `ownerId` can name a record that this device does not have.
import { findCounterpart, getCountedRecords } from "./duplicates";
import { PEOPLE_KINDS } from "./incidentSummary";
import { memoizeByIdentity } from "./memoizeByIdentity";
import { isDischargedDuplicate } from "./status";

const NO_BELONGINGS = [];

/**
 * Returns the record that `ownerId` names, or undefined. A discharged duplicate resolves to its survivor,
 * because an offline device can link to it after the merge.
 */
export function findOwner(recordsById, ownerId) {
  const owner = recordsById.get(ownerId);
  return owner && isDischargedDuplicate(owner) ? (findCounterpart(recordsById, owner) ?? owner) : owner;
}

const groupByOwnerId = memoizeByIdentity((recordsById) => {
  const groups = new Map();
  for (const record of getCountedRecords(recordsById)) {
    if (!record.ownerId || PEOPLE_KINDS.includes(record.kind)) continue;
    const ownerId = findOwner(recordsById, record.ownerId)?.id ?? record.ownerId;
    groups.set(ownerId, [...(groups.get(ownerId) ?? []), record]);
  }
  return groups;
});

/** Returns the pets and property of the record `ownerId`. */
export function getBelongings(recordsById, ownerId) {
  return groupByOwnerId(recordsById).get(ownerId) ?? NO_BELONGINGS;
}

/**
 * Returns why `taggedRecord`, the result of a tag lookup, cannot own the record `belongingId`.
 *
 * @returns {null | "unknownTag" | "ownTag" | "notPerson"}
 */
export function getOwnerError(taggedRecord, belongingId) {
  if (!taggedRecord) return "unknownTag";
  if (taggedRecord.id === belongingId) return "ownTag";
  return PEOPLE_KINDS.includes(taggedRecord.kind) ? null : "notPerson";
}

/** Tells whether `belonging` has its own destination or unit, such as a pet that is sent to a vet. */
export function hasSeparateTransport(belonging, owner) {
  return ["destinationFacilityId", "unitId"].some(
    (field) => belonging[field] !== null && belonging[field] !== owner[field],
  );
}
