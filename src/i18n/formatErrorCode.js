import i18n from "./index";

/** Returns the text that users see for an API error `code`. A code without its own text gets a general one. */
export function formatErrorCode(code) {
  return i18n.t([`errors:${code}`, "errors:unknown"]);
}
