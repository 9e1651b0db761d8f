import { isItemRefused } from "./items";

// A record that reuses a tag waits for the deletion or retagging that releases it. Otherwise the
// server would report a duplicate of a record that no longer has the tag on this device.

export function getTagKeys({ incidentId }, tagNumber) {
  return tagNumber ? [`${incidentId}/tag/${tagNumber}`] : [];
}

/** A refused item provides no key, because it could delay the other record indefinitely. */
export function getReleasedTagKeys(item, tagNumber) {
  return isItemRefused(item) ? [] : getTagKeys(item, tagNumber);
}
