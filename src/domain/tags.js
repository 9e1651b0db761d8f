/**
 * Returns the canonical form of a tag number, or null if `text` is blank.
 * Leading zeros are significant: "007" and "7" are different tags.
 *
 * @param {string | null | undefined} text
 */
export function normalizeTagNumber(text) {
  return text?.trim().toUpperCase() || null;
}
