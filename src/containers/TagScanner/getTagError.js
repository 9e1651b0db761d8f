import { MAX_TAG_LENGTH } from "~/domain/limits";

const URL_PATTERN = /:\/\/|^WWW\./;
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f\u007f]/;

/** Returns why the normalized `tagNumber` is not a tag, as a key under scanner:invalidTag, or null. */
export function getTagError(tagNumber) {
  if (tagNumber === null) return "empty";
  if (URL_PATTERN.test(tagNumber)) return "url";
  if (tagNumber.length > MAX_TAG_LENGTH) return "tooLong";
  return CONTROL_CHARACTER_PATTERN.test(tagNumber) ? "controlCharacter" : null;
}
