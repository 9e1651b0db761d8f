import { parseWholeNumber } from "./parseWholeNumber";

/** Returns null for blank `text`, and NaN, which fails validation, if it is not a whole number. */
export function parseVital(text) {
  if (text.trim() === "") return null;
  return parseWholeNumber(text, Infinity) ?? NaN;
}
