import i18n from "./index";

/**
 * Returns the text that users see for an API error `code`, worded for `entity` where that differs.
 * A code without its own text gets a general one.
 */
export function formatErrorCode(code, entity) {
  return i18n.t([`errors:${code}`, "errors:unknown"], { context: entity });
}
